import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { createI18n } from './createI18n.js';
import * as en from './en/index.js';
import * as hi from './hi/index.js';

const flatten = (node, path = []) =>
  typeof node === 'string'
    ? [[path.join('.'), node]]
    : Object.entries(node).flatMap(([key, child]) => flatten(child, [...path, key]));
const english = new Map(flatten(en));
const hindi = new Map(flatten(hi));
const blanksIn = (text) =>
  [...new Set([...text.matchAll(/{{(\w+)/g)].map(([, name]) => name))]
    .filter((name) => name !== 'count')
    .sort();

const SOURCE = join(import.meta.dirname, '..');
const sourceFiles = readdirSync(SOURCE, { recursive: true }).filter(
  (file) => /(?<!\.test)\.js$/.test(file) && !file.startsWith('locales'),
);

test('Hindi and English have the same keys, with the same blanks to fill', () => {
  assert.deepEqual([...hindi.keys()].sort(), [...english.keys()].sort());
  for (const [key, text] of english) assert.deepEqual(blanksIn(hindi.get(key)), blanksIn(text), key);
});

test('every key that the code names exists', () => {
  // A whole key in quotes, or the fixed start of one in a template.
  const named = new RegExp(`['\`]((?:${Object.keys(en).join('|')})\\.[\\w.]*)(?:'|\\$)`, 'g');
  const used = sourceFiles.flatMap((file) => [...readFileSync(join(SOURCE, file), 'utf8').matchAll(named)]);
  assert.ok(used.length > 500);
  const keys = [...english.keys()];
  const exists = ([match, name]) =>
    match.endsWith('$')
      ? keys.some((key) => key.startsWith(name))
      : english.has(name) || english.has(`${name}_other`);
  assert.deepEqual(
    used.filter((use) => !exists(use)).map(([, name]) => name),
    [],
  );
});

test('counts are grouped the Indian way, and what was typed stays as typed', () => {
  const { t } = createI18n('hi');
  assert.equal(t('billing.unsynced', { count: 100000 }), '1,00,000 बदलाव सिंक होने बाकी');
  assert.equal(
    t('billing.removed', { name: '<b>$t(common.ok) & {{name}}' }),
    '<b>$t(common.ok) & {{name}} हटाया',
  );
});
