// Metro serves the app with live reload, and passes API calls on to a real server (see metro.config.cjs).
// The port and the data are not those of `npm start`, so trying things can't touch a real shop.
import { startServer } from '../../server/startServer.js';
import { ownerLink } from '../../src/core/sync/protocol.js';
import { inProject } from '../support/project.js';
import { runExpo, script } from '../support/run.js';

const port = process.env.PORT ?? '4781';

await script(async () => {
  const server = await startServer({ port: 0, dataDir: inProject('.expo/dev-server/data') });
  console.log(
    `\nWhen "Waiting on" appears below, open this link to sign in:\n\n  ${ownerLink(`http://localhost:${port}`, server.ownerSecret)}\n`,
  );
  const env = { DEV_API_URL: server.url, EXPO_UNSTABLE_HEADLESS: '1', EXPO_UNSTABLE_BONJOUR: '0' };
  await runExpo(['start', '--localhost', '--port', port], { env }).finally(server.close);
});
