import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { inProject } from '../../../scripts/support/project.js';

const OWN_SERVER = [process.execPath, inProject('server/main.js')];

// A developer's own settings must never point a test at a real shop's data.
const NO_OUTSIDE_SETTINGS = {
  DATABASE_URL: undefined,
  GOOGLE_CLIENT_ID: undefined,
  HOST: undefined,
  MASTER_KEY: undefined,
  MASTER_KEY_FILE: undefined,
  PUBLIC_URL: undefined,
  WEB_ROOT: undefined,
};

/** The real server in a process of its own, on a free port that it keeps across restarts. */
export async function startServerProcess({ folder, env, command: [program, ...args] = OWN_SERVER }) {
  let child;
  let port = '0';

  const server = {
    dataDir: join(folder, 'server'),
    url: null,
    ownerLink: null,
    log: '',

    async start(changedEnv) {
      const settings = { PORT: port, DATA_DIR: server.dataDir, RATE_LIMITS: 'off', ...env, ...changedEnv };
      child = spawn(program, args, { env: { ...process.env, ...NO_OUTSIDE_SETTINGS, ...settings } });
      child.stderr.on('data', (text) => (server.log += text));

      for await (const line of createInterface(child.stdout)) {
        const [link] = line.match(/http:\/\/127\.0\.0\.1:\d+\S*/) ?? [];
        if (!link) continue;
        ({ port, origin: server.url } = new URL(link));
        server.ownerLink = link;
        return;
      }
      throw new Error(`The server did not start:\n${server.log}`);
    },

    async stop() {
      if (child.kill('SIGKILL')) await once(child, 'exit');
    },
  };

  await server.start();
  return server;
}
