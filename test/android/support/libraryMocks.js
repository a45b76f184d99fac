// Stand-ins for the native halves of libraries that the whole app uses.

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-crypto', () => {
  const { webcrypto } = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomBytes: (count) => webcrypto.getRandomValues(new Uint8Array(count)),
    getRandomValues: (array) => webcrypto.getRandomValues(array),
    randomUUID: () => webcrypto.randomUUID(),
  };
});

// The library's own web half stands in for its Android half.
jest.mock('../../../node_modules/expo-crypto/build/aes/ExpoCryptoAES.js', () =>
  require('../../../node_modules/expo-crypto/build/aes/ExpoCryptoAES.web.js'),
);

jest.mock('expo-task-manager', () => {
  const tasks = new Map();
  return { tasks, defineTask: (name, work) => tasks.set(name, work) };
});
jest.mock('expo-background-task', () => {
  const registered = new Set();
  return {
    registered,
    BackgroundTaskResult: { Success: 1, Failed: 2 },
    registerTaskAsync: async (name) => void registered.add(name),
    unregisterTaskAsync: async (name) => void registered.delete(name),
  };
});

jest.mock('expo-secure-store', () => {
  const secrets = new Map();
  return {
    getItemAsync: async (key) => secrets.get(key) ?? null,
    setItemAsync: async (key, value) => void secrets.set(key, value),
    deleteItemAsync: async (key) => void secrets.delete(key),
  };
});

jest.mock('@react-native-community/datetimepicker', () => ({ DateTimePickerAndroid: {} }));

jest.mock('expo-sqlite', () => require('./expoSqlite.js'));

jest.mock('expo-speech-recognition', () =>
  require('../../fakes/androidRecogniser.js').createAndroidRecogniser(),
);

jest.mock('react-native-nitro-google-signin', () => ({
  isCancelledResponse: ({ type }) => type === 'cancelled',
  GoogleOneTapSignIn: {
    configure: jest.fn(),
    checkPlayServices: jest.fn(),
    presentExplicitSignIn: jest.fn(),
  },
}));

jest.mock('expo-notifications', () =>
  require('../../fakes/androidNotifications.js').createAndroidNotifications(),
);

// React Native has these on a phone, but its Jest preset leaves them out.
globalThis.requestIdleCallback = (work) => setTimeout(work, 0);
globalThis.cancelIdleCallback = (id) => clearTimeout(id);

require('babel-plugin-require-context-hook/register')();
