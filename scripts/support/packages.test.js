import assert from 'node:assert/strict';
import { test } from 'node:test';
import { missingPackages } from './packages.js';

const LOCKED = {
  '': { version: '1.0.0' },
  'node_modules/fastify': { version: '5.0.0' },
  'node_modules/windows-only': { version: '2.0.0', optional: true },
};

test('a bare clone lacks every package but the optional ones', () => {
  assert.deepEqual(missingPackages(LOCKED, {}), ['node_modules/fastify']);
});

test("another platform's package is not missed", () => {
  assert.deepEqual(missingPackages(LOCKED, { 'node_modules/fastify': { version: '5.0.0' } }), []);
});

test('a package at another version is installed again, optional or not', () => {
  const installed = {
    'node_modules/fastify': { version: '4.0.0' },
    'node_modules/windows-only': { version: '1.0.0' },
  };
  assert.deepEqual(missingPackages(LOCKED, installed), ['node_modules/fastify', 'node_modules/windows-only']);
});
