import assert from 'node:assert/strict';
import { test } from 'node:test';
import { keysOf } from '../../../test/support/blindSales.js';
import { createKeyRuns, looksScanned } from './keyRuns.js';
import { latinKey } from './latinKey.js';
import { readEdit } from './readEdit.js';
import { createSightings } from './sightings.js';

// Each part is [text, the gap before each of its keys]. Gives what each Enter or Tab was taken for.
function scansIn(parts, field = {}) {
  const feed = createKeyRuns();
  let timeMs = 0;
  return parts.flatMap(([text, gapMs]) =>
    keysOf(text).flatMap((key) => {
      const { run, echoOf } = feed({ key, latin: latinKey(key), timeMs: (timeMs += gapMs) });
      if (echoOf) return 'echo';
      return run ? [looksScanned(run, field) ? run.code : null] : [];
    }),
  );
}

test('keys under 50 ms apart are a scan, and a fast typist is not', () => {
  assert.deepEqual(scansIn([['8901030865275\n8901030865275\t', 49]]), ['8901030865275', '8901030865275']);
  assert.deepEqual(
    scansIn([
      ['2000\n', 70],
      ['500\nsugar\n2 kg rice\n', 10],
    ]),
    [null, null, null, null],
  );
});

test('where a number is expected, its length decides and not its speed', () => {
  const parts = [
    ['2000\n750g\n12.5%\n', 10],
    ['89012344\n', 200],
    ['TEA-250\n', 10],
  ];
  assert.deepEqual(scansIn(parts, { expectsNumber: true }), [null, null, null, '89012344', 'TEA-250']);
});

test('a scan leaves out what was typed before it, and survives one late key', () => {
  const parts = [
    ['50', 90],
    ['8', 200],
    ['9010', 8],
    ['3', 120],
    ['0865275\n', 8],
  ];
  assert.deepEqual(scansIn(parts), ['8901030865275']);
});

test('a paste is no scan, since a hand presses the Enter', () => {
  assert.deepEqual(
    scansIn([
      ['parle100', 0],
      ['\n', 600],
    ]),
    [null],
  );
});

test("a scanner's second ending is no key press, but a hand's Enter 30 ms later is", () => {
  assert.deepEqual(
    scansIn([
      ['AB-12\n\n96385074\n', 5],
      ['\n', 30],
    ]),
    ['AB-12', 'echo', '96385074'],
  );
});

test('on a Hindi layout a key is read as on the US keyboard that a scanner expects', () => {
  assert.equal([...'ऊआओ-२५०'].map((key) => latinKey(key)).join(''), 'TEA-250');
  assert.equal([...'पूूजेछययग्.ुे१.दीुय'].map((key) => latinKey(key)).join(''), 'https://id.gs1.org/');
  assert.deepEqual(
    [latinKey('क्ष', 'Digit7', true), latinKey('Process', 'KeyZ', true), latinKey('Enter', 'Enter')],
    ['&', 'Z', undefined],
  );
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
    edits.map(([value, text]) => readEdit({ value, reported: value, text }).typed),
    ['3', '78', '8', ''],
  );
});

test('a field that has not heard of its clearing yet gives only the new key', () => {
  assert.deepEqual(readEdit({ value: '', reported: '89012344', text: '890123449' }), {
    typed: '9',
    text: '9',
  });
  assert.deepEqual(readEdit({ value: '9', reported: '890123449', text: '8901234496' }), {
    typed: '6',
    text: '96',
  });
});
