// Finds the JDK and the Android SDK that are already on this machine. Nothing is ever downloaded.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { inProject } from '../support/project.js';
import { CommandError } from '../support/run.js';

const LEAST_JDK = 17;

// Where Android Studio puts it.
const usualSdk = ({ LOCALAPPDATA = '' }) =>
  ({ win32: join(LOCALAPPDATA, 'Android/Sdk'), darwin: join(homedir(), 'Library/Android/sdk') })[
    process.platform
  ] ?? join(homedir(), 'Android/Sdk');

/** The SDK's packages that this React Native builds with, as sdkmanager names them. */
export function neededPackages() {
  const catalogue = readFileSync(inProject('node_modules/react-native/gradle/libs.versions.toml'), 'utf8');
  const version = (name) => new RegExp(`^${name} = "(.+)"`, 'm').exec(catalogue)[1];
  return {
    platform: `platforms;android-${version('compileSdk')}`,
    buildTools: `build-tools;${version('buildTools')}`,
    ndk: `ndk;${version('ndkVersion')}`,
    cmake: 'cmake;3.22.1',
  };
}

function findJdk(env) {
  const java = env.JAVA_HOME ? join(env.JAVA_HOME, 'bin', 'java') : 'java';
  const { stderr } = spawnSync(java, ['-XshowSettings:properties', '-version'], { env, encoding: 'utf8' });
  const property = (name) => new RegExp(`java\\.${name} = (.+)`).exec(stderr)?.[1].trim();
  const home = property('home');
  const hasCompiler = home && ['javac', 'javac.exe'].some((name) => existsSync(join(home, 'bin', name)));
  return hasCompiler && Number(property('specification.version')) >= LEAST_JDK ? home : null;
}

export function findBuildTools(env) {
  const sdk = env.ANDROID_HOME || env.ANDROID_SDK_ROOT || usualSdk(env);
  const folderOf = (name) => join(sdk, ...name.split(';'));
  const packages = neededPackages();
  // The newest platforms have a minor version in their name.
  const absent = Object.values(packages).filter(
    (name) => ![name, `${name}.0`].map(folderOf).some(existsSync),
  );
  const jdk = findJdk(env);
  const missing = [
    !jdk && `JDK ${LEAST_JDK} or later. Install one, and set JAVA_HOME to its folder.`,
    !existsSync(sdk) &&
      `The Android SDK, which is not at ${sdk}. Install it, or set ANDROID_HOME to its folder.`,
    absent.length > 0 &&
      `These packages of the SDK: sdkmanager ${absent.map((name) => `"${name}"`).join(' ')}`,
  ].filter(Boolean);
  if (missing.length > 0)
    throw new CommandError(['An APK needs what this machine lacks:', ...missing].join('\n- '));
  return {
    sdk,
    java: join(jdk, 'bin', 'java'),
    keytool: join(jdk, 'bin', 'keytool'),
    apksigner: join(folderOf(packages.buildTools), 'lib', 'apksigner.jar'),
  };
}
