import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { FIRST_TEXTS } from '../../src/locales/firstTexts.web.js';
import { inProject } from '../support/project.js';

// The first bundle, by following static imports: each file's source, and the way to each file and library.
const sources = new Map();
const ways = new Map();
(function follow(file, way) {
  if (ways.has(file)) return;
  ways.set(file, way);
  if (!file.startsWith(inProject())) return;
  sources.set(file, readFileSync(file, 'utf8'));
  for (const [, name] of sources.get(file).matchAll(/^(?:import |(?:import|export|}) .*?from )'(.+)';$/gm)) {
    const own = ['.web.js', '.js', ''].map((ending) => join(dirname(file), name + ending)).find(existsSync);
    follow(name.startsWith('.') ? own : name, `${way} > ${name.split('/').at(-1)}`);
  }
})(inProject('index.js'), 'index.js');

test('the first bundle holds no library that Billing can be drawn without', () => {
  assert.ok(ways.has('i18next'));
  const later =
    /^(axios|moment|react-hook-form|expo-camera|@gorhom|react-native-(paper|svg|toast|reanimated))/;
  assert.deepEqual(
    [...ways].filter(([name]) => later.test(name)).map(([, way]) => way),
    [],
  );
});

test('what the first bundle draws needs only the first texts', () => {
  const uses = [...sources]
    .filter(([file]) => /[\\/]src[\\/](components|navigation|screens)[\\/]/.test(file))
    .flatMap(([file, source]) =>
      [...source.matchAll(/\bt\([^'`)]*['`](\w+)\.(\w*)/g)].map(([, group, key]) => ({ file, group, key })),
    );
  assert.ok(uses.length > 20);
  assert.deepEqual(
    uses
      .filter(({ group }) => !FIRST_TEXTS.en[group])
      .map(({ file, group, key }) => `${ways.get(file)}: ${group}.${key}`),
    [],
  );
});
