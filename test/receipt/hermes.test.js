import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import Metro from 'metro';
import { withTemporaryFolder } from '../../scripts/support/temporaryFolder.js';
import { readFontBytes, readTypeface } from '../support/receiptFont.js';
import { sampleJobs } from './hermes/sampleJobs.js';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const HERMES = {
  'linux-x64': 'linux64-bin/hermes',
  'darwin-x64': 'osx-bin/hermes',
  'win32-x64': 'win64-bin/hermes.exe',
}[`${process.platform}-${process.arch}`];

// Metro picks the same files as for a phone. The only Hermes that runs from npm is older than a phone's,
// so the bundle is then lowered to ES5.
async function bundleForHermes() {
  const config = await Metro.loadConfig({ cwd: ROOT, config: join(ROOT, 'metro.config.cjs') });
  const { code } = await Metro.runBuild(
    { ...config, maxWorkers: 1, reporter: { update() {} } },
    { entry: 'test/receipt/hermes/entry.js', platform: 'android', dev: false, minify: false },
  );
  const presets = [['@babel/preset-env', { targets: 'ie 11', modules: false }]];
  const lowered = await transformAsync(code, {
    presets,
    configFile: false,
    sourceType: 'script',
    compact: true,
  });
  const fonts = ['devanagari', 'gujarati', 'tamil'].map((script) => [
    script,
    Buffer.from(readFontBytes(script)).toString('base64'),
  ]);
  return `var FONTS_BASE64 = ${JSON.stringify(Object.fromEntries(fonts))};\n${lowered.code}`;
}

test('Hermes gives the same bytes as Node', { skip: !HERMES && 'npm has no Hermes for this processor' }, () =>
  withTemporaryFolder(async (folder) => {
    const file = join(folder, 'receipt.js');
    writeFileSync(file, await bundleForHermes());
    const hermes = join(ROOT, 'node_modules/hermes-engine-cli', HERMES);
    const output = execFileSync(hermes, ['-w', file], { maxBuffer: 16e6, encoding: 'utf8' });
    const asHex = (jobs) => jobs.map((bytes) => Buffer.from(bytes).toString('hex'));
    // Before it, i18next remarks that this old engine has no Intl.
    const lastLine = output.trim().split('\n').at(-1);
    assert.deepEqual(asHex(JSON.parse(lastLine)), asHex(sampleJobs(readTypeface())));
  }),
);
