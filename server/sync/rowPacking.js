// As JSON, rows would take over twice the device's space. So an account keeps each list of field names once, as a
// layout, with the values of its first row as a sample. A row is stored as its layout's number and its values,
// deflated against that sample. Any other row is plain JSON, as are those of release 1.0.0.
import { deflateRawSync, inflateRawSync } from 'node:zlib';
import { accountCipher } from '../encryption/accountKeys.js';

// A layout's number is one byte, below the "{" that plain JSON starts with.
const MOST_LAYOUTS = 100;
// Of a layout's names, and of a row's values. So layouts are quick to read, and a page can't unpack to any size.
const MOST_CHARACTERS = 1024;

const zlibOptions = (sample) => ({
  dictionary: Buffer.from(sample),
  windowBits: 12,
  memLevel: 3,
  chunkSize: 1024,
});

export function openRowPacking(masterKey, account) {
  const cipher = accountCipher(masterKey, account);
  const layouts = account.rowLayouts ? JSON.parse(cipher.openLayouts(account.rowLayouts)) : [];
  const storedCount = layouts.length;

  function layoutOf(names, values) {
    if (values.length > MOST_CHARACTERS) return -1;
    const at = layouts.findIndex(
      (layout) =>
        layout.names.length === names.length && layout.names.every((name, index) => name === names[index]),
    );
    if (at >= 0 || layouts.length === MOST_LAYOUTS || names.join().length > MOST_CHARACTERS) return at;
    return layouts.push({ names, sample: values }) - 1;
  }

  function pack(row) {
    const names = Object.keys(row)
      .filter((name) => name !== 'id')
      .sort();
    const values = JSON.stringify(names.map((name) => row[name]));
    const at = layoutOf(names, values);
    if (at < 0) return JSON.stringify(row);
    return Buffer.concat([Uint8Array.of(at), deflateRawSync(values, zlibOptions(layouts[at].sample))]);
  }

  function unpack(id, bytes) {
    if (bytes[0] >= MOST_LAYOUTS) return JSON.parse(bytes);
    const { names, sample } = layouts[bytes[0]];
    const values = JSON.parse(inflateRawSync(bytes.subarray(1), zlibOptions(sample)));
    const row = { id };
    names.forEach((name, at) => (row[name] = values[at]));
    return row;
  }

  return {
    seal: (table, row) => cipher.sealRow(table, row.id, pack(row)),
    open: (table, id, sealed) => unpack(id, cipher.openRow(table, id, sealed)),
    // To be stored on the account, under its lock, with the rows that were sealed.
    changes: () =>
      layouts.length > storedCount ? { rowLayouts: cipher.sealLayouts(JSON.stringify(layouts)) } : null,
  };
}
