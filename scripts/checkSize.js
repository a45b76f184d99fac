import { inProject } from './support/project.js';
import { CommandError, script } from './support/run.js';
import { ensureWebApp } from './web/buildWebApp.js';
import { FIRST_LOAD_LIMIT_KB, firstLoadKb } from './web/firstLoad.js';

await script(async () => {
  await ensureWebApp();
  const kb = firstLoadKb(inProject('dist'));
  if (kb > FIRST_LOAD_LIMIT_KB)
    throw new CommandError(`The first load is ${kb} KB, over ${FIRST_LOAD_LIMIT_KB}.`);
  console.log(`The first load is ${kb} KB, within ${FIRST_LOAD_LIMIT_KB}.`);
});
