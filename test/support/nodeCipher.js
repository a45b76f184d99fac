const IV_BYTES = 12;

const randomBytes = (count) => crypto.getRandomValues(new Uint8Array(count));

// The interface and the byte layout of src/platform/cipher.js, on Node's AES-GCM.
export const nodeCipher = {
  randomBytes,
  async withKey(bytes) {
    const key = await crypto.subtle.importKey('raw', bytes, 'AES-GCM', false, ['encrypt', 'decrypt']);
    const apply = async (way, iv, data) =>
      new Uint8Array(await crypto.subtle[way]({ name: 'AES-GCM', iv }, key, data));
    return {
      seal: async (plain, iv = randomBytes(IV_BYTES)) =>
        Buffer.concat([iv, await apply('encrypt', iv, plain)]),
      open: (sealed) => apply('decrypt', sealed.subarray(0, IV_BYTES), sealed.subarray(IV_BYTES)),
    };
  },
};
