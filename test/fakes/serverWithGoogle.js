// The real server as a process that trusts googleIssuer.js, whose `settings` come as JSON in TEST_ISSUER.
import { optionsFromEnv } from '../../server/settings.js';
import { startServer } from '../../server/startServer.js';

const google = process.env.TEST_ISSUER ? JSON.parse(process.env.TEST_ISSUER) : undefined;
const server = await startServer({ ...optionsFromEnv(process.env), google });
console.log(server.ownerLink ?? server.url);

// A benchmark that forked this process asks for its peak memory.
process.on('message', () => process.send({ url: server.url, peakKb: process.resourceUsage().maxRSS }));
process.send?.({ url: server.url });
