import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import { TIME_HEADER, VERSION_HEADER } from '../../src/core/sync/protocol.js';

const SELF = "'self'";
const MADE_IN_THE_PAGE = [SELF, 'blob:', 'data:'];
// Bluetooth is (self) by default, and naming it is a console error in browsers that lack it.
const PERMISSIONS = 'camera=(self), microphone=(self), serial=(self), geolocation=()';

// The page's own inline scripts may run, and no others.
function inlineScriptHashes(webRoot) {
  const page = join(webRoot, 'index.html');
  if (!existsSync(page)) return [];
  // A browser hashes the script after turning its line ends into \n.
  const html = readFileSync(page, 'utf8').replaceAll('\r\n', '\n');
  return [...html.matchAll(/<script\b[^>]*>(.*?)<\/script>/gs)]
    .filter(([, script]) => script)
    .map(([, script]) => `'sha256-${createHash('sha256').update(script).digest('base64')}'`);
}

export async function registerSecurityHeaders(app, { webRoot, allowedOrigins }) {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        scriptSrc: [SELF, "'wasm-unsafe-eval'", ...inlineScriptHashes(webRoot)],
        // React Native for Web writes its styles into the page.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: MADE_IN_THE_PAGE,
        fontSrc: MADE_IN_THE_PAGE,
        mediaSrc: MADE_IN_THE_PAGE,
        connectSrc: MADE_IN_THE_PAGE,
        workerSrc: [SELF, 'blob:'],
        frameSrc: [SELF, 'blob:'],
        frameAncestors: [SELF],
        objectSrc: ["'none'"],
        baseUri: [SELF],
        formAction: [SELF],
      },
    },
    // It would cut the app off from Google's sign-in window.
    crossOriginOpenerPolicy: false,
    strictTransportSecurity: { includeSubDomains: false },
  });
  app.addHook('onRequest', async (request, reply) => {
    reply.header('permissions-policy', PERMISSIONS);
  });
  if (allowedOrigins.length > 0) {
    await app.register(cors, {
      origin: allowedOrigins,
      methods: ['GET', 'POST', 'DELETE'],
      exposedHeaders: ['retry-after', VERSION_HEADER, TIME_HEADER],
    });
  }
}
