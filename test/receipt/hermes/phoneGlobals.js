// What a phone's Hermes has built in, and this older one lacks.
import { Buffer } from 'buffer';

globalThis.atob = (base64) => Buffer.from(base64, 'base64').toString('latin1');

globalThis.TextEncoder = class {
  encode = (text) => new Uint8Array(Buffer.from(text));
};

// The font's tags are all that is decoded, and they are ASCII.
globalThis.TextDecoder = class {
  decode = (bytes = []) => Buffer.from(bytes).toString();
};
