import { inProject } from '../support/project.js';
import { runExpo } from '../support/run.js';
import { FIRST_LOAD_LIMIT_KB, firstLoadKb } from './firstLoad.js';
import { hashSources, isBuildFresh, markBuilt } from './freshness.js';
import { precompress } from './precompress.js';
import { addPreloads } from './preloads.js';
import { writeServiceWorker } from './serviceWorker.js';

export async function buildWebApp(expoArgs = []) {
  const sourcesHash = hashSources();
  const folder = inProject('dist');
  // SERVER_URL is for the Android build. The web app talks to the server that it came from.
  await runExpo(['export', '--platform', 'web', '--output-dir', folder, ...expoArgs], {
    env: { SERVER_URL: '' },
    // Expo lists every file that it writes. Its errors still show, since they go to standard error.
    capture: true,
  });
  addPreloads(folder);
  await Promise.all([precompress(folder), writeServiceWorker(folder)]);
  markBuilt(sourcesHash);
  console.log(`First load: ${firstLoadKb(folder)} KB gzipped (limit ${FIRST_LOAD_LIMIT_KB} KB)`);
}

export async function ensureWebApp() {
  if (isBuildFresh()) return;
  console.log('Building the web app. The first time takes a minute or two…');
  await buildWebApp();
}
