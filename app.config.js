import { withManifestRules } from './scripts/android/withManifestRules.js';
import { withPermissions } from './scripts/android/withPermissions.js';
import { BRAND } from './scripts/support/brand.js';

const { ANDROID_PACKAGE, ANDROID_VERSION_CODE, SERVER_URL } = process.env;
const MARK = './assets/adaptive-icon.png';

const config = {
  name: BRAND.shortName,
  slug: 'retail-shop-billing',
  platforms: ['android', 'web'],
  icon: './assets/icon.png',
  primaryColor: BRAND.color,
  userInterfaceStyle: 'automatic',
  android: {
    package: ANDROID_PACKAGE || 'app.retailshopbilling',
    versionCode: Number(ANDROID_VERSION_CODE || 1),
    adaptiveIcon: { foregroundImage: MARK, monochromeImage: MARK, backgroundColor: BRAND.color },
    // A database restored to another phone would repeat this phone's bill numbers.
    allowBackup: false,
  },
  web: { bundler: 'metro', output: 'single', name: BRAND.name },
  plugins: [
    'expo-camera',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND.color }],
    // Its rules also keep the database out of a phone-to-phone transfer, which allowBackup doesn't govern.
    'expo-secure-store',
    'expo-speech-recognition',
    ['expo-splash-screen', { image: MARK, imageWidth: 220, backgroundColor: BRAND.color }],
  ],
  extra: { serverUrl: SERVER_URL || undefined },
};

export default withManifestRules(withPermissions(config));
