import { runModernNode } from './support/modernNode.js';
import { ensurePackages } from './support/packages.js';
import { script } from './support/run.js';

await script(async (args) => {
  await ensurePackages();
  await runModernNode(['scripts/android/main.js', ...args]);
});
