const END_OF_DIRECTORY = 0x06054b50;

// What a zip says that it unpacks to, from its directory alone. A damaged one throws a RangeError.
export function unpackedSize(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const short = (at) => view.getUint16(at, true);
  const long = (at) => view.getUint32(at, true);

  let end = bytes.length - 22;
  while (long(end) !== END_OF_DIRECTORY) end -= 1;

  let size = 0;
  let entry = long(end + 16);
  for (let left = short(end + 10); left > 0; left -= 1) {
    size += long(entry + 24);
    entry += 46 + short(entry + 28) + short(entry + 30) + short(entry + 32);
  }
  return size;
}
