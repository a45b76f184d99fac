import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { get } from 'node:https';
import { join } from 'node:path';
import { describe, it } from 'node:test';
import { startServer } from '../../server/startServer.js';
import { assertRefused, bodyOf } from './support/apiClient.js';
import { cleanUp, tempFolder } from './support/engines.js';
import { openGoogleServer, openServer } from './support/testServer.js';

// Addresses reserved for documentation. Requests "from" them are injected, and touch no network.
const PHONE = '203.0.113.7';
const PROXY = '192.0.2.1';

const statusFrom = async ({ app }, remoteAddress, headers, url = '/auth/methods') =>
  (await app.inject({ url, remoteAddress, headers })).statusCode;

const forwarded = (protocol, address = PHONE) => ({
  'x-forwarded-for': address,
  'x-forwarded-proto': protocol,
});

describe('HTTPS', () => {
  it('answers plain HTTP on loopback only, and believes no undeclared proxy', async (t) => {
    const server = await openServer(t);
    for (const address of ['127.0.0.1', '::1', '::ffff:127.0.0.1'])
      assert.equal(await statusFrom(server, address), 200);
    assert.equal(await statusFrom(server, PHONE), 403);
    assert.equal(await statusFrom(server, PHONE, {}, '/'), 403);
    assert.equal(await statusFrom(server, PHONE, forwarded('https', '127.0.0.1')), 403);
    assert.equal(await statusFrom(server, PHONE, {}, '/health'), 200);
  });

  it('believes a declared proxy about the protocol', async (t) => {
    const server = await openServer(t, { inMemory: true, trustProxy: `${PROXY}, loopback` });
    assert.equal(await statusFrom(server, PROXY, forwarded('https')), 200);
    assert.equal(await statusFrom(server, PROXY, forwarded('http')), 403);
    assert.equal(await statusFrom(server, PROXY, forwarded('http', '127.0.0.1')), 403);
    assert.equal(await statusFrom(server, '127.0.0.1', forwarded('http')), 403);
    assert.equal(await statusFrom(server, PHONE, forwarded('https')), 403);
  });

  const skip = spawnSync('openssl', ['version']).error && 'needs openssl to make a certificate';
  it('serves from a given certificate', { skip }, async (t) => {
    const [tlsCertFile, tlsKeyFile] = ['cert.pem', 'key.pem'].map((name) => join(tempFolder(t), name));
    const selfSigned =
      'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
    execFileSync('openssl', [...selfSigned.split(' '), '-out', tlsCertFile, '-keyout', tlsKeyFile], {
      stdio: 'ignore',
    });
    const server = await startServer({ inMemory: true, port: 0, tlsCertFile, tlsKeyFile });
    cleanUp(t, server.close);

    assert.match(server.ownerLink, /^https:\/\/127\.0\.0\.1:/);
    const [reply] = await once(get(`${server.url}/health`, { ca: readFileSync(tlsCertFile) }), 'response');
    assert.equal(reply.resume().statusCode, 200);
    assert.match(reply.headers['strict-transport-security'], /^max-age=\d+$/);
  });
});

describe('limits', () => {
  it('stops guesses at the owner link, from loopback too, and not other addresses', async (t) => {
    const server = await openServer(t, { inMemory: true, rateLimits: true, trustProxy: 'loopback' });
    for (let guess = 0; guess < 30; guess++) {
      assertRefused(await server.post('/auth/link', { secret: `guess-${guess}` }), 401, 'sign_in_failed');
    }
    const json = { secret: server.ownerSecret };
    const refused = await server.post('/auth/link', json);
    assertRefused(refused, 429, 'too_many_requests');
    assert.ok(Number(refused.headers['retry-after']) > 0);
    bodyOf(await server.call('POST', '/auth/link', { json, headers: forwarded('https') }));
  });

  it('slows one busy account, and not its neighbour at the same address', async (t) => {
    const server = await openGoogleServer(t, { inMemory: true, rateLimits: true });
    const [busy, neighbour] = [await server.user('asha'), await server.user('bala')];
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
    for (let call = 0; call < 3000; call++) bodyOf(await busy.call('GET', '/account'));
    assertRefused(await busy.pull(), 429, 'too_many_requests');
    bodyOf(await neighbour.pull());
    t.mock.timers.tick(61_000);
    bodyOf(await busy.pull());
  });

  it('reads no large body from a stranger', async (t) => {
    const server = await openServer(t);
    assertRefused(await server.post('/auth/link', { secret: 'x'.repeat(20_000) }), 413, 'too_large');
  });
});

it('lets only the listed origins call it from a page', async (t) => {
  const allowedFor = async (server, origin) => {
    const headers = { origin, 'access-control-request-method': 'DELETE' };
    return (await server.call('OPTIONS', '/account', { headers })).headers['access-control-allow-origin'];
  };
  const origin = 'http://localhost:8081';
  const open = await openServer(t, { inMemory: true, allowedOrigins: [origin] });
  assert.equal(await allowedFor(open, origin), origin);
  assert.equal(await allowedFor(open, 'https://other.example'), undefined);
  assert.equal(await allowedFor(await openServer(t), origin), undefined);
});
