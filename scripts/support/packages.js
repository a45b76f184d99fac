import { existsSync, readFileSync } from 'node:fs';
import { delimiter } from 'node:path';
import { packagedNode } from './modernNode.js';
import { inProject } from './project.js';
import { CommandError, run } from './run.js';

const packagesIn = (lockFile) =>
  existsSync(lockFile) ? JSON.parse(readFileSync(lockFile, 'utf8')).packages : {};

/** The paths of the locked packages that are missing, or installed at another version. */
export const missingPackages = (locked, installed) =>
  Object.entries(locked)
    .filter(([path, { optional }]) => path !== '' && (!optional || path in installed))
    .filter(([path, { version }]) => installed[path]?.version !== version)
    .map(([path]) => path);

/** Runs the npm that started this script, on the machine's own Node rather than the `node` package's. */
export function runNpm(args, options) {
  const { npm_execpath: npm, npm_node_execpath: node, PATH } = process.env;
  if (!npm) throw new CommandError('Run this through npm, as in "npm start".');
  const folders = PATH.split(delimiter).filter((folder) => !/node_modules[\\/]\.bin$/.test(folder));
  // Windows spells it Path, and a second spelling would hide ours.
  const pathName = Object.keys(process.env).find((name) => name.toUpperCase() === 'PATH');
  return run(node, [npm, ...args], {
    ...options,
    env: { ...options?.env, [pathName]: folders.join(delimiter) },
  });
}

async function install(count) {
  console.log(`Installing ${count} packages. The first time takes a few minutes…`);
  // Not `npm ci`: it empties node_modules, and Windows won't delete the Node that is running this script.
  // No scripts: npm would start a compiler for better-sqlite3, which comes built, and a shop's PC has none.
  await runNpm(['install', '--no-save', '--include=dev', '--ignore-scripts', '--loglevel=error']).catch(
    () => {
      throw new CommandError('The packages could not be installed. Check the connection, and try again.');
    },
  );
}

export async function ensurePackages() {
  const missing = missingPackages(
    packagesIn(inProject('package-lock.json')),
    packagesIn(inProject('node_modules/.package-lock.json')),
  );
  if (missing.length > 0) await install(missing.length);
  if (packagedNode()) return;

  console.log('Fetching the Node version that the app runs on…');
  await runNpm(['rebuild', 'node', '--loglevel=error']);
}
