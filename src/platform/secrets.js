import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

// Kept under a key in the Android Keystore.
export const secrets = {
  getItem: (key) => getItemAsync(key),
  setItem: (key, value) => setItemAsync(key, value),
  removeItem: (key) => deleteItemAsync(key),
};
