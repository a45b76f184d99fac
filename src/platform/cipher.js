import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomValues,
} from 'expo-crypto';

// AES-GCM by Android's or the browser's own code. A sealed value is a random IV, the ciphertext and the tag.
export const cipher = {
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),

  async withKey(bytes) {
    const key = await AESEncryptionKey.import(bytes);
    return {
      seal: async (plain) => (await aesEncryptAsync(plain, key)).combined(),
      open: async (sealed) => aesDecryptAsync(AESSealedData.fromCombined(sealed), key),
    };
  },
};
