// This file, and whatever runs before the switch to a modern Node, must work on Node 20.
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { CommandError, run } from './run.js';

// Expo refuses an older Node, and better-sqlite3 crashes on one.
const LEAST_MAJOR_VERSION = 24;

/** The `node` package's program, or undefined until that package's install script has fetched it. */
export function packagedNode() {
  const folder = dirname(createRequire(import.meta.url).resolve('node/package.json'));
  return [join(folder, 'bin', process.platform === 'win32' ? 'node.exe' : 'node')].find(existsSync);
}

function modernNode() {
  const isModern = parseInt(process.versions.node, 10) >= LEAST_MAJOR_VERSION;
  const program = isModern ? process.execPath : packagedNode();
  if (program) return program;
  throw new CommandError(
    `This is Node ${process.versions.node}, and npm did not let the "node" package fetch a newer one.\n` +
      `Allow that package's install script and run "npm rebuild node", or install Node ${LEAST_MAJOR_VERSION}.`,
  );
}

/** Like `runNode`, but on the Node of the `node` package when this one is too old. */
export const runModernNode = (args, options) => run(modernNode(), args, options);
