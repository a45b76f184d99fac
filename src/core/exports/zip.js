import sumBy from 'lodash/sumBy.js';

const [FILE_MARK, DIRECTORY_MARK, END_MARK] = [0x04034b50, 0x02014b50, 0x06054b50];
const [VERSION, DEFLATED, FIRST_DAY_OF_1980] = [20, 8, 33];
const [GZIP_HEAD, GZIP_TAIL] = [10, 8];

const short = (value) => [value & 255, (value >>> 8) & 255];
const long = (value) => [...short(value), ...short(value >>> 16)];

function joined(pieces) {
  const bytes = new Uint8Array(sumBy(pieces, 'length'));
  pieces.reduce((at, piece) => (bytes.set(piece, at), at + piece.length), 0);
  return bytes;
}

// A zip whose files are packed as their text arrives, so that only the packed bytes are ever held.
export async function openZip() {
  const { Deflate } = await import('pako');
  const pieces = [];
  const directory = [];

  // Gzip wraps the same packed bytes as zip does, and ends with the checksum and size that zip wants.
  function store(path, gzip) {
    const packed = gzip.subarray(GZIP_HEAD, -GZIP_TAIL);
    const [checksum, size] = [gzip.subarray(-GZIP_TAIL, -4), gzip.subarray(-4)];
    const name = new TextEncoder().encode(path);
    const facts = joined([
      [VERSION, 0, DEFLATED, 0, FIRST_DAY_OF_1980].flatMap(short),
      checksum,
      long(packed.length),
      size,
      [name.length, 0].flatMap(short),
    ]);
    const noAttributes = new Uint8Array(10);
    const place = long(sumBy(pieces, 'length'));
    directory.push(joined([long(DIRECTORY_MARK), short(VERSION), facts, noAttributes, place, name]));
    pieces.push(long(FILE_MARK), facts, name, packed);
  }

  return {
    openFile(path) {
      const deflate = new Deflate({ gzip: true, level: 3 });
      return {
        write: (text) => deflate.push(text),
        end(text) {
          deflate.push(text, true);
          store(path, deflate.result);
        },
      };
    },

    finish() {
      const counts = [0, 0, directory.length, directory.length].flatMap(short);
      const sizes = [directory, pieces].flatMap((part) => long(sumBy(part, 'length')));
      return joined([...pieces, ...directory, long(END_MARK), counts, sizes, short(0)]);
    },
  };
}
