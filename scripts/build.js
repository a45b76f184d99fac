import { inProject } from './support/project.js';
import { runExpo, script } from './support/run.js';
import { FIRST_LOAD_LIMIT_KB, firstLoadKb } from './web/firstLoad.js';

await script(async (args) => {
  await runExpo(['export', '--platform', 'web', '--output-dir', 'dist', ...args]);
  console.log(`First load: ${firstLoadKb(inProject('dist'))} KB gzipped (limit ${FIRST_LOAD_LIMIT_KB} KB)`);
});
