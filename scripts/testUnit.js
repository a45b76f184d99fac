import { globSync } from 'node:fs';
import { PROJECT_ROOT } from './support/project.js';
import { CommandError, runNode, script } from './support/run.js';
import { JEST_FOLDERS } from './support/testFolders.js';

const withSlashes = (path) => path.replaceAll('\\', '/');

await script(async (args) => {
  const flags = args.filter((arg) => arg.startsWith('-'));
  const filters = args.filter((arg) => !arg.startsWith('-')).map(withSlashes);
  const files = globSync('{src,server,scripts,bench,test}/**/*.test.js', { cwd: PROJECT_ROOT })
    .map(withSlashes)
    .filter((file) => !JEST_FOLDERS.some((folder) => file.startsWith(`${folder}/`)))
    .filter((file) => filters.length === 0 || filters.some((filter) => file.includes(filter)));
  if (files.length === 0) throw new CommandError(`No unit test file matches "${filters.join(' ')}".`);

  await runNode(['--test', '--test-reporter=spec', ...flags, ...files]);
});
