import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ownerLink, parseOwnerLink } from './protocol.js';

test('a pasted owner link gives the server and the secret', () => {
  const link = ownerLink('https://shop.example:8443', 'aB3-_x');
  assert.deepEqual(parseOwnerLink(` ${link}\n`), { origin: 'https://shop.example:8443', secret: 'aB3-_x' });
});

test('other text is no owner link', () => {
  for (const text of [
    '',
    'https://shop.example/',
    'https://shop.example/#owner=',
    'ftp://shop.example/#owner=a',
  ]) {
    assert.equal(parseOwnerLink(text), null);
  }
});
