import assert from 'node:assert/strict';
import { test } from 'node:test';
import { insertedText } from './insertedText.js';
import { createScanBurst } from './scanBurst.js';
import { createSightings } from './sightings.js';

// Each run is [text, the gap before each of its keys]. Gives what each Enter was taken for.
function scansIn(...runs) {
  const burst = createScanBurst();
  let timeMs = 0;
  return runs.flatMap(([text, gapMs]) =>
    [...text].flatMap((key) => {
      const scan = burst.feed({ key: key === '\n' ? 'Enter' : key, timeMs: (timeMs += gapMs) });
      return key === '\n' ? [scan?.map((press) => press.key).join('') ?? null] : [];
    }),
  );
}

test('keys under 50 ms apart are a scan, and a fast typist is not', () => {
  assert.deepEqual(scansIn(['8901030865275\n', 49]), ['8901030865275']);
  assert.deepEqual(scansIn(['2000\n', 70]), [null]);
  assert.deepEqual(scansIn(['500\n', 10], ['sugar\n', 10], ['2 kg rice\n', 10]), [null, null, null]);
});

test('a scan leaves out what was typed before it, and survives one late key', () => {
  assert.deepEqual(scansIn(['50', 90], ['8', 400], ['9010', 8], ['3', 120], ['0865275\n', 8]), [
    '8901030865275',
  ]);
});

test("scans back to back stay apart, and a scanner's second Enter is no key press", () => {
  assert.deepEqual(scansIn(['AB-12\n\n96385074\n', 5], ['\n', 300]), ['AB-12', '', '96385074', null]);
});

test('a code held before the camera counts once, and again after it has been away', () => {
  const sightings = createSightings();
  const seen = [
    ['a', 0],
    ['a', 900],
    ['b', 1000],
    ['a', 1800],
    ['a', 2700],
    ['b', 2800],
    ['a', 5000],
  ];
  assert.deepEqual(
    seen.map(([code, atMs]) => sightings.isNew(code, atMs)),
    [true, false, true, false, false, true, true],
  );
});

test('an edit gives up the keys that made it', () => {
  const edits = [
    ['12', '123'],
    ['19', '1789'],
    ['100', '8'],
    ['123', '12'],
  ];
  assert.deepEqual(
    edits.map((edit) => insertedText(...edit)),
    ['3', '78', '8', ''],
  );
});
