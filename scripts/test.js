// The suites run side by side, so that no core waits for one's last test. Their reports print one after another.
import { availableParallelism } from 'node:os';
import { Readable } from 'node:stream';
import { runModernNode } from './support/modernNode.js';
import { ensurePackages } from './support/packages.js';
import { inProject } from './support/project.js';
import { CommandError, commandFile, script } from './support/run.js';

// Each test file and each test's server is a process of its own, which would compile the same libraries again.
const env = { NODE_COMPILE_CACHE: inProject('node_modules/.cache/node') };

function startSuite(name, args) {
  const report = new Readable({ read() {} });
  const failure = runModernNode(args, { env, onOutput: (chunk) => report.push(chunk) })
    .catch((error) => error)
    .finally(() => report.push(null));
  return { name, report, failure };
}

await script(async () => {
  await ensurePackages();
  const halfTheCores = Math.ceil(availableParallelism() / 2);
  const suites = [
    startSuite('unit', ['scripts/testUnit.js', `--test-concurrency=${halfTheCores}`]),
    startSuite('component', [commandFile('jest'), `--maxWorkers=${halfTheCores}`]),
    startSuite('browser', [commandFile('@playwright/test', 'playwright'), 'test']),
  ];

  const failed = [];
  for (const { name, report, failure } of suites) {
    console.log(`\nThe ${name} tests:`);
    for await (const chunk of report) process.stdout.write(chunk);
    const error = await failure;
    // Any other code means that the suite was interrupted.
    if (error && (error.exitCode !== 1 || error.message)) throw error;
    if (error) failed.push(name);
  }
  if (failed.length > 0) throw new CommandError(`\nFailed: the ${failed.join(' and ')} tests.`);
  console.log('\nAll tests passed.');
});
