// What React Native and Expo add to a bare Hermes.
import { Buffer } from 'buffer';

globalThis.atob = (base64) => Buffer.from(base64, 'base64').toString('latin1');

globalThis.TextEncoder = class {
  encode = (text) => new Uint8Array(Buffer.from(text));
};

// Like Expo's, it knows only UTF-8.
globalThis.TextDecoder = class {
  constructor(label = 'utf-8') {
    if (!/^utf-?8$/i.test(label)) throw new RangeError(`Unknown encoding: ${label}`);
  }

  decode = (bytes = []) => Buffer.from(bytes).toString();
};
