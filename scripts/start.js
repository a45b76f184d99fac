import { runModernNode } from './support/modernNode.js';
import { ensurePackages } from './support/packages.js';
import { inProject } from './support/project.js';
import { script } from './support/run.js';

await script(async (args) => {
  await ensurePackages();
  await runModernNode(['scripts/build.js', '--if-stale']);
  // A file named in the arguments is relative to where npm was typed.
  await runModernNode([inProject('server/main.js'), ...args], { cwd: process.env.INIT_CWD });
});
