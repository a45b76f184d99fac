import Constants from 'expo-constants';

// Android has one window, storage that is never evicted, and no address bar.
export const appWindow = {
  serverUrl: Constants.expoConfig?.extra?.serverUrl || null,
  canChooseServer: true,
  claim: async () => true,
  takeOver: async () => true,
  keepStorage() {},
  forgetScreen() {},
  finishSignInPopUp: () => false,
  watchOwnerLink: () => () => {},
};
