import assert from 'node:assert/strict';
import { resolve } from 'node:path';
import { test } from 'node:test';
import { optionsFromEnv, serverSettings } from './settings.js';

const settingsOf = (env) => serverSettings(optionsFromEnv(env));

test('with nothing set, the server is on loopback, with limits on and Google off', () => {
  const { host, port, rateLimits, google, databaseUrl } = settingsOf({ PORT: '', GOOGLE_CLIENT_ID: ' ' });
  assert.deepEqual(
    [host, port, rateLimits, google, databaseUrl],
    ['127.0.0.1', 4780, true, undefined, undefined],
  );
});

test('the master key is beside the data folder, and may not be inside it', () => {
  assert.equal(settingsOf({ DATA_DIR: 'shop/data/' }).masterKeyFile, resolve('shop/data.key'));
  for (const file of ['data/master.key', 'data/..key']) {
    assert.throws(() => settingsOf({ DATA_DIR: 'data', MASTER_KEY_FILE: file }), /must be outside DATA_DIR/);
  }
});

test('any host but loopback needs a certificate or a declared proxy', () => {
  for (const HOST of ['0.0.0.0', '::', '192.0.2.1', 'shop.example', '127.example']) {
    assert.throws(() => settingsOf({ HOST }), /needs HTTPS/);
    assert.equal(settingsOf({ HOST, TRUST_PROXY: '192.0.2.2' }).host, HOST);
    assert.equal(settingsOf({ HOST, TLS_CERT_FILE: 'a', TLS_KEY_FILE: 'b' }).host, HOST);
  }
  for (const HOST of ['localhost', '127.0.0.2', '::1']) assert.equal(settingsOf({ HOST }).host, HOST);
});

test('a bad value is refused by its name', () => {
  const bad = {
    PORT: '80a',
    PUBLIC_URL: 'shop.example',
    ALLOWED_ORIGINS: '*',
    DATABASE_URL: 'mysql://user:secret@db',
    RATE_LIMITS: 'no',
    BACKUPS: 'daily',
    BACKUP_DAYS: '0',
    BACKUP_DIR: '/',
    ACCOUNT_LIMIT_MB: '1GB',
    LOG_LEVEL: 'loud',
    TLS_CERT_FILE: 'without-its-key',
  };
  for (const [name, value] of Object.entries(bad)) {
    assert.throws(
      () => settingsOf({ [name]: value }),
      ({ message }) => message.includes(name) && !message.includes('secret'),
    );
  }
});
