import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { BROKEN_RULES } from './brokenRules.js';

test('each rule that breakRules.js breaks is still in the source', () => {
  const sourceOf = (file) => readFileSync(new URL(`../../${file}`, import.meta.url), 'utf8');
  const stale = Object.entries(BROKEN_RULES).filter(([, [file, text]]) => !sourceOf(file).includes(text));
  assert.deepEqual(stale, []);
});
