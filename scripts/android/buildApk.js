import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { delimiter, dirname, join, resolve } from 'node:path';
import { isInside, userDataFolder } from '../../server/settings.js';
import { inProject, PROJECT_ROOT } from '../support/project.js';
import { CommandError } from '../support/run.js';
import { findBuildTools } from './buildTools.js';

// Android takes no update with a lower version code, so by default it is the minutes since this day.
const VERSION_CODE_START = Date.UTC(2026, 0, 1);

// Through Java and not gradlew, so that Windows needs no shell.
const GRADLE = ['-cp', 'gradle/wrapper/gradle-wrapper.jar', 'org.gradle.wrapper.GradleWrapperMain'];
const GRADLE_FLAGS = [
  '-Pandroid.builder.sdkDownload=false',
  '-PreactNativeArchitectures=armeabi-v7a,arm64-v8a',
];
const NEW_KEY = '-genkeypair -alias shop -dname CN=shop -keyalg RSA -keysize 4096 -validity 20000'.split(' ');

function keyFilesFor(env) {
  const folder = resolve(
    env.ANDROID_KEY_DIR || join(userDataFolder(env), 'retail-shop-billing', 'android-key'),
  );
  if (isInside(PROJECT_ROOT, folder)) throw new CommandError('ANDROID_KEY_DIR must be outside the checkout.');
  const key = { folder, store: join(folder, 'shop.keystore'), password: join(folder, 'password.txt') };
  if (existsSync(key.store) && !existsSync(key.password)) {
    throw new CommandError(`Put the password of ${key.store} in ${key.password}.`);
  }
  return key;
}

async function makeKey(key, tools, run) {
  mkdirSync(key.folder, { recursive: true, mode: 0o700 });
  if (!existsSync(key.password))
    writeFileSync(key.password, `${randomBytes(24).toString('hex')}\n`, { mode: 0o600 });
  await run(tools.keytool, [...NEW_KEY, '-keystore', key.store, '-storepass:file', key.password]);
}

// Prebuild adds scripts of its own to package.json.
async function prebuild(runExpo, env) {
  const manifest = readFileSync(inProject('package.json'));
  try {
    await runExpo(['prebuild', '--platform', 'android', '--clean', '--no-install'], { env });
  } finally {
    if (!manifest.equals(readFileSync(inProject('package.json'))))
      writeFileSync(inProject('package.json'), manifest);
  }
}

/** `run` and `runExpo` are those of support/run.js. Gives the signed APK's path and its key's folder. */
export async function buildApk({ env, gradleFlags = [], run, runExpo }) {
  const tools = findBuildTools(env);
  const key = keyFilesFor(env);
  if (env.SERVER_URL && !/^https:\/\/[^/\s]+$/.test(env.SERVER_URL)) {
    throw new CommandError(
      'SERVER_URL must be an address such as https://shop.example.com, with no slash at the end.',
    );
  }
  if (!existsSync(key.store)) await makeKey(key, tools, run);

  const buildEnv = {
    ANDROID_HOME: tools.sdk,
    ANDROID_VERSION_CODE:
      env.ANDROID_VERSION_CODE || String(Math.floor((Date.now() - VERSION_CODE_START) / 60_000)),
    EXPO_NO_GIT_STATUS: '1',
    EXPO_NO_TELEMETRY: '1',
    NODE_ENV: 'production',
    // Gradle runs `node`, and the machine's own may be too old.
    PATH: [dirname(process.execPath), env.PATH].join(delimiter),
  };
  await prebuild(runExpo, buildEnv);
  await run(tools.java, [...GRADLE, ':app:assembleRelease', ...GRADLE_FLAGS, ...gradleFlags], {
    cwd: inProject('android'),
    env: buildEnv,
  });

  // Gradle signs with a debug key that is public. This replaces that signature.
  const built = inProject('android/app/build/outputs/apk/release/app-release.apk');
  const apk = inProject('android/retail-shop-billing.apk');
  const apksigner = (...args) => run(tools.java, ['-jar', tools.apksigner, ...args]);
  await apksigner('sign', '--ks', key.store, '--ks-pass', `file:${key.password}`, '--out', apk, built);
  await apksigner('verify', '--print-certs', apk);
  return { apk, keyFolder: key.folder };
}
