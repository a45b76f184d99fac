import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ESLint } from 'eslint';
import { PROJECT_ROOT } from './support/project.js';

const eslint = new ESLint({ cwd: PROJECT_ROOT });

async function brokenRules(filePath, code) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return messages.map(({ ruleId }) => ruleId);
}

const LAYERS = 'import/no-restricted-paths';
const SYNTAX = 'no-restricted-syntax';

const MISTAKES = [
  ['a screen imports a service', 'src/screens/x.js', "import '../services/database/store.js';", LAYERS],
  ['a component imports a hook', 'src/components/x.js', "import '../hooks/common/useShop.js';", LAYERS],
  ['a hook imports an adapter', 'src/hooks/x.js', "import '../platform/database';", LAYERS],
  ['core imports a service', 'src/core/x.js', "import '../services/database/store.js';", LAYERS],
  ['the server imports a service', 'server/x.js', "import '../src/services/database/store.js';", LAYERS],
  ['the app imports a test helper', 'src/context/x.js', "import '../../test/support/testShop.js';", LAYERS],
  ['core imports React', 'src/core/x.js', "import 'react';", 'no-restricted-imports'],
  ['core reads the clock', 'src/core/x.js', 'export const now = Date.now();', SYNTAX],
  ['core uses the network', 'src/core/x.js', "fetch('/');", 'no-restricted-globals'],
  ['a screen has bare text', 'src/screens/x.js', 'export const x = <>Pay</>;', 'i18next/no-literal-string'],
  ['a label is not translated', 'src/screens/x.js', 'export const x = <a aria-label="Pay" />;', SYNTAX],
  ['a component has a colour', 'src/components/x.js', "export const x = { color: '#fff' };", SYNTAX],
];

for (const [mistake, filePath, code, rule] of MISTAKES) {
  test(`lint fails when ${mistake}`, async () => assert.deepEqual(await brokenRules(filePath, code), [rule]));
}

test('lint passes a screen that uses a hook, and signs that need no translation', async () => {
  const code = "import '../hooks/common/useShop.js';\nexport const x = <>₹ × 1</>;";
  assert.deepEqual(await brokenRules('src/screens/x.js', code), []);
});
