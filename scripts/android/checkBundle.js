import assert from 'node:assert/strict';
import { globSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { inProject } from '../support/project.js';
import { runExpo } from '../support/run.js';

const NOT_FOR_A_PHONE = /^\/(test|server|scripts|bench)\/|^\/src\/.*\.(web|test)\.js$/;

// React Native ships no Hermes compiler for Linux on Arm.
const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');

export async function checkBundle() {
  const folder = inProject('.expo/android-bundle');
  const flags = ['--source-maps', ...(hasHermesCompiler ? [] : ['--no-bytecode'])];
  await runExpo(['export', '--platform', 'android', '--output-dir', folder, ...flags]);

  const bundles = globSync(`**/index-*.${hasHermesCompiler ? 'hbc' : 'js'}`, { cwd: folder });
  assert.equal(bundles.length, 1, 'The export must hold one bundle');
  const bundle = join(folder, bundles[0]);

  const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
  assert.ok(sources.includes('/App.js'), 'The bundle must hold the app');
  assert.deepEqual(
    sources.filter((source) => NOT_FOR_A_PHONE.test(source)),
    [],
  );
  console.log(`The bundle builds: ${(statSync(bundle).size / 1e6).toFixed(1)} MB, with no test or web code.`);
}
