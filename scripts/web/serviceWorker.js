import { copyFileSync, globSync } from 'node:fs';
import { join } from 'node:path';
import { BASE_SCRIPT, SCRIPTS } from '../../src/core/receipt/paper/scripts.js';
import { API_PREFIXES } from '../../src/core/sync/protocol.js';
import { inProject } from '../support/project.js';

// src/platform/typeface.web.js keeps these itself, and only in a shop that uses their script.
const OTHER_FONTS = `**/noto-sans-{${SCRIPTS.filter((script) => script !== BASE_SCRIPT)}}/**`;

// An adapter that needs an event in the service worker has a plain script for it, named x.worker.js.
function copyAdapterScripts(folder) {
  const names = globSync('*.worker.js', { cwd: inProject('src/platform') });
  for (const name of names) copyFileSync(inProject('src/platform', name), join(folder, name));
  return names;
}

/**
 * Writes sw.js, which keeps the build on the device. A new version downloads whole and then
 * waits, until the app asks for it (src/platform/appUpdate.web.js) or every window has closed.
 */
export async function writeServiceWorker(folder) {
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    swDest: join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    // This replaces the default, which skips the fonts and WebAssembly under assets/node_modules.
    globIgnores: ['metadata.json', '**/*.{map,br,gz}', OTHER_FONTS],
    maximumFileSizeToCacheInBytes: 20_000_000,
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    // Expo adds a query to some assets' addresses.
    ignoreURLParametersMatching: [/./],
    navigateFallback: '/index.html',
    navigateFallbackDenylist: API_PREFIXES.map((prefix) => new RegExp(`^${prefix}($|[/?])`)),
    importScripts: copyAdapterScripts(folder),
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    babelPresetEnvTargets: ['chrome >= 108'],
  });
  // A warning means that a file was left out, and the app would fail offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
