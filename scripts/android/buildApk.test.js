// The SDK here is empty folders, and no tool is run: these tests show what is asked for, not that it builds.
import assert from 'node:assert/strict';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { inProject } from '../support/project.js';
import { withTemporaryFolder } from '../support/temporaryFolder.js';
import { buildApk } from './buildApk.js';
import { neededPackages } from './buildTools.js';

function machineIn(folder) {
  const env = {
    ANDROID_HOME: join(folder, 'sdk'),
    JAVA_HOME: join(folder, 'jdk'),
    ANDROID_KEY_DIR: join(folder, 'key'),
  };
  const commands = [];
  async function run(program, args) {
    commands.push([program, ...args].join(' '));
    if (args.includes('-genkeypair')) writeFileSync(args[args.indexOf('-keystore') + 1], '');
  }
  const build = (more) => buildApk({ env: { ...env, ...more }, run, runExpo: (args) => run('expo', args) });
  return { env, commands, build };
}

test('with no SDK it names all that is missing, and runs and makes nothing', () =>
  withTemporaryFolder(async (folder) => {
    const { env, commands, build } = machineIn(folder);
    await assert.rejects(build(), /JDK 17.*\n.*ANDROID_HOME.*\n.*sdkmanager "platforms;android-\d+/);
    assert.deepEqual([commands, existsSync(env.ANDROID_KEY_DIR)], [[], false]);
  }));

test(
  'it makes one key outside the checkout, lets Gradle fetch no SDK, and signs',
  { skip: process.platform === 'win32' },
  () =>
    withTemporaryFolder(async (folder) => {
      const { env, commands, build } = machineIn(folder);
      for (const name of Object.values(neededPackages()))
        mkdirSync(join(env.ANDROID_HOME, ...name.split(';')), { recursive: true });
      mkdirSync(join(env.JAVA_HOME, 'bin'), { recursive: true });
      const java = `#!/bin/sh\necho "java.home = ${env.JAVA_HOME}\njava.specification.version = 21" >&2`;
      for (const name of ['java', 'javac'])
        writeFileSync(join(env.JAVA_HOME, 'bin', name), java, { mode: 0o700 });

      await assert.rejects(build({ ANDROID_KEY_DIR: inProject('keys') }), /outside the checkout/);
      await assert.rejects(build({ SERVER_URL: 'http://shop.example.com' }), /SERVER_URL/);
      await build();
      await build();
      const steps = commands.map(
        (command) => /genkeypair|prebuild|sdkDownload=false|sign --ks|verify/.exec(command)[0],
      );
      const eachBuild = ['prebuild', 'sdkDownload=false', 'sign --ks', 'verify'];
      assert.deepEqual(steps, ['genkeypair', ...eachBuild, ...eachBuild]);
      const password = readFileSync(join(env.ANDROID_KEY_DIR, 'password.txt'), 'utf8').trim();
      assert.equal(commands.join().includes(password), false);
    }),
);
