// Builds a signed release APK. Any arguments go to Gradle.
import { buildApk } from './buildApk.js';
import { run, runExpo, script } from '../support/run.js';

await script(async (gradleFlags) => {
  const { apk, keyFolder } = await buildApk({ env: process.env, gradleFlags, run, runExpo });
  console.log(`\nThe APK is ${apk}`);
  console.log(`Keep a copy of ${keyFolder}. Android takes an update only under the same key.`);
});
