// Parsing costs by the value, not by the byte: 32 MB of `{},` becomes 1.6 GB. So a push is measured first.
import { MAX_PUSH_ROWS } from '../../src/core/sync/protocol.js';
import { ApiError } from '../errors.js';

// A row has at most about 60 values, and the many rows of a long bill or an import have about 30.
const MAX_VALUES = 40 * MAX_PUSH_ROWS;
const MAX_CONTAINERS = 10 * MAX_PUSH_ROWS;
const MAX_DEPTH = 16;
// V8 keeps a hidden class for each run of keys that begins an object. All of a shop's tables make a few hundred.
const MAX_KEY_RUNS = 50_000;

const [QUOTE, BACKSLASH, COMMA, COLON, OPEN_OBJECT, OPEN_ARRAY, CLOSE_OBJECT, CLOSE_ARRAY] =
  Buffer.from('"\\,:{[}]');
const FNV_PRIME = 16777619;

const tooMany = (limit, what) => new ApiError('too_large', `A push holds at most ${limit} ${what}.`);

// Malformed JSON passes, and is left for the parser to refuse.
export function checkJsonLimits(bytes) {
  const keyRuns = new Set();
  // For each open container, a hash of its keys so far.
  const open = [];
  let [values, containers, textStart, textEnd] = [0, 0, 0, 0];

  for (let at = 0; at < bytes.length; at++) {
    const byte = bytes[at];
    if (byte === QUOTE) {
      textStart = at++;
      while (at < bytes.length && bytes[at] !== QUOTE) at += bytes[at] === BACKSLASH ? 2 : 1;
      textEnd = at;
    } else if (byte === COLON) {
      let hash = open.pop();
      while (textStart < textEnd) hash = Math.imul(hash ^ bytes[textStart++], FNV_PRIME);
      open.push(hash);
      if (keyRuns.add(hash).size > MAX_KEY_RUNS) throw tooMany(MAX_KEY_RUNS, 'different runs of keys');
    } else if (byte === COMMA) {
      if (++values > MAX_VALUES) throw tooMany(MAX_VALUES, 'values');
    } else if (byte === OPEN_OBJECT || byte === OPEN_ARRAY) {
      if (open.push(0) > MAX_DEPTH) throw tooMany(MAX_DEPTH, 'levels of nesting');
      if (++containers > MAX_CONTAINERS) throw tooMany(MAX_CONTAINERS, 'objects and arrays');
    } else if (byte === CLOSE_OBJECT || byte === CLOSE_ARRAY) {
      open.pop();
    }
  }
}
