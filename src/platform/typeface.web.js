import { BASE_SCRIPT } from '../core/receipt/paper/scripts.js';
import { fontAsset, loadEngine } from './printing/fontFiles.js';

const CACHE = 'receipt-fonts';

// The service worker holds the base font. The others are kept under their script's name, so that they outlast
// an update of the app. A page with no HTTPS has no caches.
async function keep(script) {
  const cache = script === BASE_SCRIPT ? null : await globalThis.caches?.open(CACHE);
  const key = `/${CACHE}/${script}`;
  const held = await cache?.match(key);
  if (held) return held;
  const response = await fetch(fontAsset(script).uri);
  if (!response.ok || response.headers.get('content-type')?.includes('html')) {
    throw new Error(`The server has no ${script} font`);
  }
  await cache?.put(key, response.clone());
  return response;
}

export const fonts = {
  loadEngine,
  keep,
  read: async (script) => new Uint8Array(await (await keep(script)).arrayBuffer()),
};
