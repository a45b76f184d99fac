import configPlugins from 'expo/config-plugins';
import { BLOCKED_PERMISSIONS, OPTIONAL_HARDWARE, PERMISSIONS } from './permissions.js';

const element = (name, attributes) => ({ $: { 'android:name': name, ...attributes } });

/**
 * An Expo config plugin that writes the manifest's permissions from permissions.js. Expo's own setting
 * can't limit one to older versions of Android.
 */
export const withPermissions = (config) =>
  configPlugins.withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const isOurs = (name) => name in PERMISSIONS || BLOCKED_PERMISSIONS.includes(name);
    // One that is on neither list stays, so that the check in CI finds it.
    const others = manifest['uses-permission'].filter(({ $ }) => !isOurs($['android:name']));

    manifest['uses-permission'] = [
      // "replace" keeps a library's own declaration from widening ours.
      ...Object.entries(PERMISSIONS).map(([name, limits]) =>
        element(name, { ...limits, 'tools:node': 'replace' }),
      ),
      ...BLOCKED_PERMISSIONS.map((name) => element(name, { 'tools:node': 'remove' })),
      ...others,
    ];
    manifest['uses-feature'] = OPTIONAL_HARDWARE.map((name) =>
      element(name, { 'android:required': 'false' }),
    );
    return mod;
  });
