import assert from 'node:assert/strict';
import { X509Certificate } from 'node:crypto';
import { cpSync, existsSync, globSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import configPlugins from 'expo/config-plugins';
import { inProject } from '../support/project.js';
import { commandFile, runExpo, runNode } from '../support/run.js';
import { withTemporaryFolder } from '../support/temporaryFolder.js';
import { OPTIONAL_HARDWARE, PERMISSIONS } from './permissions.js';
import { EXTRA_ROOTS, INPUT_CHANGES, REPORT_UPLOADER } from './withManifestRules.js';

const readXml = (path) => configPlugins.XML.readXMLAsync({ path });

const SERVER_URL = 'https://shop.example.com';
const PICTURES = [
  'ic_launcher_foreground',
  'ic_launcher_monochrome',
  'notification_icon',
  'splashscreen_logo',
];

const nameOf = (element) => element.$['android:name'];
const permissionsIn = (manifest) =>
  ['uses-permission', 'uses-permission-sdk-23'].flatMap((tag) => manifest[tag] ?? []);

// Prebuild edits package.json, so it runs on a copy of what it reads.
async function prebuildIn(folder) {
  for (const path of ['package.json', 'app.config.js', 'assets', 'scripts', 'src']) {
    cpSync(inProject(path), join(folder, path), { recursive: true });
  }
  symlinkSync(inProject('node_modules'), join(folder, 'node_modules'), 'junction');
  await runExpo(['prebuild', '--platform', 'android', '--no-install'], { cwd: folder });
}

// Asks the two commands that Gradle asks.
async function linkedLibraries() {
  const autolinking = commandFile('expo-modules-autolinking');
  const ask = async (command) =>
    JSON.parse(await runNode([autolinking, command, '--platform', 'android', '--json'], { capture: true }));
  const { modules } = await ask('resolve');
  const { dependencies } = await ask('react-native-config');
  return [...new Set([...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)])];
}

function checkLinking(linked) {
  const { devDependencies } = JSON.parse(readFileSync(inProject('package.json'), 'utf8'));
  const native = Object.keys(devDependencies).filter((name) =>
    ['build.gradle', 'build.gradle.kts'].some((file) =>
      existsSync(inProject('node_modules', name, 'android', file)),
    ),
  );
  assert.ok(native.includes('expo-sqlite'), 'Native libraries must be found by their Gradle files');
  assert.deepEqual(
    native.filter((name) => !linked.includes(name)),
    [],
  );
  console.log(`All ${native.length} native libraries are linked.`);
}

// Gradle adds each library's permissions to the app's, less those that the app removes.
async function checkPermissions(manifest, linked) {
  const files = linked.flatMap((name) =>
    globSync(`node_modules/${name}/android/src/main/AndroidManifest*.xml`, { cwd: inProject() }),
  );
  const libraries = await Promise.all(files.map((file) => readXml(inProject(file))));
  const own = permissionsIn(manifest);
  const removed = own.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
  const declared = [...own, ...libraries.flatMap((library) => permissionsIn(library.manifest))].map(nameOf);
  const merged = new Set(declared.filter((name) => !removed.includes(name)));
  assert.deepEqual(merged, new Set(Object.keys(PERMISSIONS)));

  for (const { $ } of own.filter((element) => merged.has(nameOf(element)))) {
    assert.equal($['android:maxSdkVersion'], PERMISSIONS[$['android:name']]['android:maxSdkVersion']);
  }
  const optional = manifest['uses-feature'].filter(({ $ }) => $['android:required'] === 'false');
  assert.deepEqual(optional.map(nameOf), OPTIONAL_HARDWARE);
  console.log(`The app asks for its ${merged.size} permissions and no others.`);
}

function checkApplication(manifest, main) {
  const [{ $: application }] = manifest.application;
  assert.equal(application['android:allowBackup'], 'false');
  assert.equal(application['android:dataExtractionRules'], '@xml/secure_store_data_extraction_rules');
  assert.notEqual(application['android:usesCleartextTraffic'], 'true');
  for (const picture of PICTURES) {
    assert.notDeepEqual(globSync(`res/*/${picture}.{png,webp}`, { cwd: main }), [], `${picture} is missing`);
  }
  console.log('Backup and plain HTTP are off. The icons and the splash screen are in place.');
}

async function checkRules(manifest, main) {
  const [application] = manifest.application;
  const claimed = application.activity[0].$['android:configChanges'].split('|');
  assert.deepEqual(
    INPUT_CHANGES.filter((change) => !claimed.includes(change)),
    [],
  );
  assert.equal(
    application.service.find((service) => nameOf(service) === REPORT_UPLOADER).$['tools:node'],
    'remove',
  );

  const fileOf = (resource, extension) => join(main, 'res', resource.slice(1) + extension);
  const rules = await readXml(fileOf(application.$['android:networkSecurityConfig'], '.xml'));
  const [base] = rules['network-security-config']['base-config'];
  assert.equal(base.$.cleartextTrafficPermitted, 'false');
  const [system, ...added] = base['trust-anchors'][0].certificates.map(({ $ }) => $.src);
  const subjectOf = (resource) =>
    new X509Certificate(readFileSync(fileOf(resource, '.pem'))).toLegacyObject().subject.CN;
  assert.deepEqual([system, ...added.map(subjectOf)], ['system', ...Object.values(EXTRA_ROOTS)]);
  console.log("A scanner restarts nothing, ML Kit's uploader is removed, and Let's Encrypt is trusted.");
}

async function checkServerAddress() {
  const config = await runExpo(['config', '--type', 'public', '--json'], {
    env: { SERVER_URL },
    capture: true,
  });
  assert.equal(JSON.parse(config).extra.serverUrl, SERVER_URL);
  console.log("The server's address reaches the app.");
}

export const checkProject = () =>
  withTemporaryFolder(async (folder) => {
    await prebuildIn(folder);
    const main = join(folder, 'android/app/src/main');
    const { manifest } = await readXml(join(main, 'AndroidManifest.xml'));
    const linked = await linkedLibraries();
    checkLinking(linked);
    await checkPermissions(manifest, linked);
    checkApplication(manifest, main);
    await checkRules(manifest, main);
    await checkServerAddress();
  });
