import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { inProject } from '../../../scripts/support/project.js';

const OWN_SERVER = [process.execPath, inProject('server/main.js')];

// A developer's own settings must never point a test at a real shop's data.
const SERVER_SETTING =
  /^(ACCOUNT_LIMIT|BACKUP|DATABASE_URL|GOOGLE_|HOST$|MASTER_KEY|PUBLIC_URL|TLS_|TRUST_PROXY|WEB_ROOT)/;
const PLAIN_ENV = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !SERVER_SETTING.test(name)),
);

/** The real server in a process of its own, on a port (by default a free one) that it keeps across restarts. */
export async function startServerProcess({
  folder,
  env,
  port = 0,
  command: [program, ...args] = OWN_SERVER,
}) {
  let child;

  const server = {
    dataDir: join(folder, 'server'),
    url: null,
    ownerLink: null,
    log: '',

    async start(changedEnv) {
      const settings = { PORT: port, DATA_DIR: server.dataDir, RATE_LIMITS: 'off', ...env, ...changedEnv };
      child = spawn(program, args, { env: { ...PLAIN_ENV, ...settings } });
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

    async stop(signal = 'SIGKILL') {
      if (child.kill(signal)) await once(child, 'exit');
    },
  };

  await server.start();
  return server;
}
