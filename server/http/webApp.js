import { existsSync } from 'node:fs';
import { basename, extname, join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { API_PREFIXES } from '../../src/core/sync/protocol.js';
import { ApiError } from '../errors.js';

// A file with a hash of its content in its name never changes. Any other must be fetched each time,
// or a browser would keep an old page or service worker after an update.
const cacheControlOf = (file) =>
  /[0-9a-f]{16}/.test(basename(file)) ? 'public, max-age=31536000, immutable' : 'no-cache';

// A missing script must fail as such, not load as a page.
function isScreenRequest({ method, url }) {
  const [path] = url.split('?');
  const isApi = API_PREFIXES.some((prefix) => path === prefix || path.startsWith(`${prefix}/`));
  return ['GET', 'HEAD'].includes(method) && !isApi && !extname(path);
}

export const hasWebBuild = (webRoot) => existsSync(join(webRoot, 'index.html'));

export async function registerWebApp(app, { webRoot }) {
  await app.register(fastifyStatic, {
    root: webRoot,
    preCompressed: true,
    // Both come from a file's size and time, which two releases' pages can share in a container image.
    etag: false,
    lastModified: false,
    suppressWarning: true,
    setHeaders: (reply, file) => reply.header('cache-control', cacheControlOf(file)),
  });

  app.setNotFoundHandler((request, reply) => {
    if (!isScreenRequest(request)) throw new ApiError('not_found', 'There is nothing at this address.');
    if (!hasWebBuild(webRoot)) throw new ApiError('not_found', 'The web app has not been built.');
    return reply.sendFile('index.html');
  });
}
