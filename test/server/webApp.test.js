import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { describe, it } from 'node:test';
import { gunzipSync, gzipSync } from 'node:zlib';
import { assertRefused, bodyOf } from './support/apiClient.js';
import { tempFolder } from './support/engines.js';
import { openServer } from './support/testServer.js';

const BUNDLE = '/_expo/static/js/web/index-0123456789abcdef0123456789abcdef.js';
const PACKAGE_ASSET = '/assets/node_modules/@expo/fonts/Icons.0123456789abcdef0123456789abcdef.ttf';
const PAGE = `<!doctype html><script>start()</script><script src="${BUNDLE}"></script>`;

async function serveBuild(t) {
  const webRoot = join(tempFolder(t), 'dist');
  const files = {
    '/index.html': PAGE,
    '/sw.js': 'worker',
    '/decoder.wasm': 'wasm',
    [BUNDLE]: 'bundle',
    [`${BUNDLE}.gz`]: gzipSync('bundle'),
    [PACKAGE_ASSET]: 'font',
    '/../outside.txt': 'private',
  };
  for (const [path, content] of Object.entries(files)) {
    mkdirSync(dirname(join(webRoot, path)), { recursive: true });
    writeFileSync(join(webRoot, path), content);
  }
  const server = await openServer(t, { inMemory: true, webRoot });
  return (url, headers = { 'accept-encoding': 'gzip, br' }) => server.call('GET', url, { headers });
}

describe('the web app', () => {
  it("answers a screen's address with the page, and nothing else with it", async (t) => {
    const get = await serveBuild(t);
    for (const url of ['/', '/bills/12?from=a.b', '/accounting', '/assets']) {
      const { status, headers, bytes } = await get(url);
      assert.deepEqual([url, status, headers['cache-control'], String(bytes)], [url, 200, 'no-cache', PAGE]);
    }
    for (const url of ['/old-bundle.js', '/sync/other', '/auth'])
      assertRefused(await get(url), 404, 'not_found');
    assert.notEqual(String((await get('/..%2Foutside.txt')).bytes), 'private');
  });

  it('lets a browser keep hashed files for good, and neither the worker nor API answers', async (t) => {
    const get = await serveBuild(t);
    for (const url of [BUNDLE, PACKAGE_ASSET])
      assert.match((await get(url)).headers['cache-control'], /immutable/);
    assert.equal((await get('/sw.js')).headers['cache-control'], 'no-cache');
    assert.equal((await get('/auth/methods')).headers['cache-control'], 'no-store');
  });

  it('sends a precompressed file to those who accept it, with its own type', async (t) => {
    const get = await serveBuild(t);
    const { headers, bytes } = await get(BUNDLE);
    assert.deepEqual([headers['content-encoding'], String(gunzipSync(bytes))], ['gzip', 'bundle']);
    assert.match(headers['content-type'], /javascript/);
    assert.equal(String((await get(BUNDLE, {})).bytes), 'bundle');
    assert.equal((await get('/decoder.wasm')).headers['content-type'], 'application/wasm');
  });

  it("allows the page's own scripts, wasm and devices, and no other host", async (t) => {
    const { headers } = await (await serveBuild(t))('/');
    const policy = headers['content-security-policy'].split(';');
    const hash = createHash('sha256').update('start()').digest('base64');
    assert.ok(policy.includes(`script-src 'self' 'wasm-unsafe-eval' 'sha256-${hash}'`));
    assert.doesNotMatch(policy.join(), /http|\*/);
    assert.match(headers['permissions-policy'], /camera=\(self\), microphone=\(self\), serial=\(self\)/);
    assert.equal(headers['x-content-type-options'], 'nosniff');
    assert.equal(headers['cross-origin-opener-policy'], undefined);
  });

  it('serves the API with no build', async (t) => {
    const server = await openServer(t, { inMemory: true, webRoot: join(tempFolder(t), 'missing') });
    assert.deepEqual(bodyOf(await server.call('GET', '/health')), { status: 'ok' });
    assert.match((await server.call('GET', '/')).body.message, /not been built/);
  });
});
