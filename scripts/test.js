import { runModernNode } from './support/modernNode.js';
import { ensurePackages } from './support/packages.js';
import { CommandError, commandFile, script } from './support/run.js';

await script(async () => {
  await ensurePackages();
  const suites = {
    unit: ['scripts/testUnit.js'],
    component: [commandFile('jest')],
    browser: [commandFile('@playwright/test', 'playwright'), 'test'],
  };

  const failed = [];
  for (const [name, args] of Object.entries(suites)) {
    console.log(`\nRunning the ${name} tests…`);
    await runModernNode(args).catch((error) => {
      // Any other code means that the suite was interrupted.
      if (error.exitCode !== 1 || error.message) throw error;
      failed.push(name);
    });
  }
  if (failed.length > 0) throw new CommandError(`\nFailed: the ${failed.join(' and ')} tests.`);
  console.log('\nAll tests passed.');
});
