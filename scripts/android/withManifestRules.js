// An Expo config plugin for what the manifest must say beyond permissions.
import { X509Certificate } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { rootCertificates } from 'node:tls';
import configPlugins from 'expo/config-plugins';

const { getMainActivityOrThrow, getMainApplicationOrThrow } = configPlugins.AndroidConfig.Manifest;

/** Connecting a scanner or a keyboard changes these. Any that the activity doesn't claim restarts it. */
export const INPUT_CHANGES = ['keyboard', 'keyboardHidden', 'navigation'];

/**
 * ML Kit, which reads barcodes, has no switch for its usage reports. It hands them to Google's open-source data
 * transport, which finds its uploader through this service, and drops a report when it finds none.
 */
export const REPORT_UPLOADER = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/** It has Play services download a scanner screen that the app never opens. */
const PLAY_DOWNLOADS = 'com.google.mlkit.vision.DEPENDENCIES';

/** Android trusts Let's Encrypt only from 7.1.1. Its roots are taken from Node's own store. */
export const EXTRA_ROOTS = { isrg_root_x1: 'ISRG Root X1', isrg_root_x2: 'ISRG Root X2' };

const withRemoved = (name, elements = []) => [
  ...elements.filter(({ $ }) => $['android:name'] !== name),
  { $: { 'android:name': name, 'tools:node': 'remove' } },
];

function editManifest(mod) {
  const { $: activity } = getMainActivityOrThrow(mod.modResults);
  const changes = new Set([...activity['android:configChanges'].split('|'), ...INPUT_CHANGES]);
  activity['android:configChanges'] = [...changes].join('|');

  const application = getMainApplicationOrThrow(mod.modResults);
  application.$['android:networkSecurityConfig'] = '@xml/network_security_config';
  application.service = withRemoved(REPORT_UPLOADER, application.service);
  application['meta-data'] = withRemoved(PLAY_DOWNLOADS, application['meta-data']);
  return mod;
}

const networkRules = ({ allowsPlainHttp }) => `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${allowsPlainHttp}">
    <trust-anchors>
      <certificates src="system" />
      ${Object.keys(EXTRA_ROOTS)
        .map((file) => `<certificates src="@raw/${file}" />`)
        .join('')}
    </trust-anchors>
  </base-config>
</network-security-config>
`;

function rootNamed(name) {
  const root = rootCertificates.find((pem) =>
    new X509Certificate(pem).subject.split('\n').includes(`CN=${name}`),
  );
  if (!root) throw new Error(`This Node no longer trusts ${name}. Take it out of EXTRA_ROOTS.`);
  return `${root}\n`;
}

function writeResources(mod) {
  function write(path, text) {
    const file = join(mod.modRequest.platformProjectRoot, 'app/src', path);
    mkdirSync(dirname(file), { recursive: true });
    writeFileSync(file, text);
  }
  for (const [file, name] of Object.entries(EXTRA_ROOTS)) write(`main/res/raw/${file}.pem`, rootNamed(name));
  write('main/res/xml/network_security_config.xml', networkRules({ allowsPlainHttp: false }));
  // A debug build loads its code from Metro.
  write('debug/res/xml/network_security_config.xml', networkRules({ allowsPlainHttp: true }));
  return mod;
}

export const withManifestRules = (config) =>
  configPlugins.withDangerousMod(configPlugins.withAndroidManifest(config, editManifest), [
    'android',
    writeResources,
  ]);
