// The real server as a process that trusts googleIssuer.js, whose `settings` come as JSON in TEST_ISSUER.
import { optionsFromEnv } from '../../server/settings.js';
import { startServer } from '../../server/startServer.js';

const google = process.env.TEST_ISSUER ? JSON.parse(process.env.TEST_ISSUER) : undefined;
const server = await startServer({ ...optionsFromEnv(process.env), google });
console.log(server.ownerLink ?? server.url);

// For a benchmark that forked this process. Linux's own peak would be the parent's, inherited at the fork.
if (process.send) {
  let peakBytes = 0;
  setInterval(() => (peakBytes = Math.max(peakBytes, process.memoryUsage.rss())), 50);
  process.on('message', () => process.send({ peakBytes }));
  process.on('disconnect', () => process.exit());
  process.send({ url: server.url });
}
