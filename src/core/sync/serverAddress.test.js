import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseOwnerSecret, parseServerAddress } from './serverAddress.js';

test('an address is reduced to its origin, and is https unless it says otherwise', () => {
  assert.deepEqual(parseServerAddress(' Shop.Example.com '), {
    origin: 'https://shop.example.com',
    secret: null,
  });
  assert.equal(
    parseServerAddress('https://shop.example.com:8443/bills').origin,
    'https://shop.example.com:8443',
  );
  assert.equal(parseServerAddress('http://127.0.0.1:4780').origin, 'http://127.0.0.1:4780');
});

test('an owner link gives its secret too', () => {
  const link = 'https://shop.example.com/#owner=aB-9_z';
  assert.deepEqual(parseServerAddress(link), { origin: 'https://shop.example.com', secret: 'aB-9_z' });
  assert.equal(parseOwnerSecret(link), 'aB-9_z');
  assert.throws(() => parseOwnerSecret('https://shop.example.com'), { key: 'signIn.badLink' });
});

test('plain HTTP to another machine, and anything that is no address, is refused', () => {
  assert.throws(() => parseServerAddress('http://shop.example.com'), {
    key: 'serverProblems.https_required',
  });
  for (const text of ['my shop', 'upi://pay?pa=a@b', 'https://', 'https://a@b.example']) {
    assert.throws(() => parseServerAddress(text), { key: 'signIn.badAddress' });
  }
});
