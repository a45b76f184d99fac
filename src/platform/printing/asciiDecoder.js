// fontkit reads a font's tags with TextDecoder('ascii'), and Expo's decoder on Android knows only UTF-8.
// It throws on import, and later takes each tag for raw bytes. ASCII is a part of UTF-8, so an alias will do.
const Utf8Decoder = globalThis.TextDecoder;

function AliasingDecoder(label, options) {
  return new Utf8Decoder(label === 'ascii' ? 'utf-8' : label, options);
}
AliasingDecoder.prototype = Utf8Decoder.prototype;

globalThis.TextDecoder = AliasingDecoder;
