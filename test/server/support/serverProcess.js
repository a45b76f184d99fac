import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { parseOwnerLink } from '../../../src/core/sync/protocol.js';
import { clientAt } from './apiClient.js';
import { cleanUp } from './engines.js';

const MAIN = fileURLToPath(new URL('../../../server/main.js', import.meta.url));

// The child gets none of this process's environment, which might name a real database.
function spawnMain(t, { dataDir, databaseUrl }, args, env) {
  const child = spawn(process.execPath, [MAIN, ...args], {
    env: { PORT: '0', DATA_DIR: dataDir, DATABASE_URL: databaseUrl, ...env },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (text) => (output.stdout += text));
  child.stderr.on('data', (text) => (output.stderr += text));
  const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
  const stop = (signal) => {
    child.kill(signal);
    return ended;
  };
  cleanUp(t, () => stop('SIGKILL'));
  return { child, output, ended, stop };
}

// Runs the command line to its end, and gives { code, stdout, stderr }.
export const runMain = (t, storage, args = [], env = {}) => spawnMain(t, storage, args, env).ended;

// Starts the command line's server, and waits for its owner link.
export async function spawnServer(t, storage, env = {}) {
  const { child, output, ended, stop } = spawnMain(t, storage, [], env);
  const { origin, secret } = await new Promise((resolve, reject) => {
    child.stdout.on('data', () => {
      const link = output.stdout.split('\n').slice(0, -1).map(parseOwnerLink).find(Boolean);
      if (link) resolve(link);
    });
    ended.then(({ stderr }) => reject(new Error(`The server ended: ${stderr}`)));
  });
  const client = clientAt(origin);
  return { ...client, origin, secret, stop, owner: (held) => client.signInByLink(secret, held) };
}
