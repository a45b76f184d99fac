const ANDROID_9 = '28';
const ANDROID_11 = '30';

const android = (name) => `android.permission.${name}`;

/** Every permission that the app asks for, with its attributes in the manifest. */
export const PERMISSIONS = {
  [android('INTERNET')]: {},
  [android('ACCESS_NETWORK_STATE')]: {},
  [android('ACCESS_WIFI_STATE')]: {},
  [android('CAMERA')]: {},
  [android('RECORD_AUDIO')]: {},
  [android('POST_NOTIFICATIONS')]: {},
  [android('VIBRATE')]: {},
  // For syncing in the background, also after the phone restarts.
  [android('WAKE_LOCK')]: {},
  [android('RECEIVE_BOOT_COMPLETED')]: {},
  [android('BLUETOOTH_CONNECT')]: {},
  [android('BLUETOOTH_SCAN')]: { 'android:usesPermissionFlags': 'neverForLocation' },
  // Before Android 12, looking for a printer counts as finding the phone's location.
  [android('BLUETOOTH')]: { 'android:maxSdkVersion': ANDROID_11 },
  [android('BLUETOOTH_ADMIN')]: { 'android:maxSdkVersion': ANDROID_11 },
  [android('ACCESS_COARSE_LOCATION')]: { 'android:maxSdkVersion': ANDROID_11 },
  [android('ACCESS_FINE_LOCATION')]: { 'android:maxSdkVersion': ANDROID_11 },
  // Before Android 10, expo-image-picker won't take a photo without it.
  [android('WRITE_EXTERNAL_STORAGE')]: { 'android:maxSdkVersion': ANDROID_9 },
};

/** What Expo's template and the libraries would add, for features that the app doesn't use. */
export const BLOCKED_PERMISSIONS = [
  android('READ_EXTERNAL_STORAGE'),
  android('SYSTEM_ALERT_WINDOW'),
  // The rest come from Maven libraries: long jobs, fingerprints, push messages, install referrals and launcher badges.
  android('FOREGROUND_SERVICE'),
  android('USE_BIOMETRIC'),
  android('USE_FINGERPRINT'),
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  android('READ_APP_BADGE'),
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** A permission implies that its hardware is required, unless the manifest says otherwise. */
export const OPTIONAL_HARDWARE = [
  'bluetooth',
  'bluetooth_le',
  'camera',
  'camera.autofocus',
  'location',
  'location.gps',
  'location.network',
  'microphone',
  'wifi',
].map((name) => `android.hardware.${name}`);
