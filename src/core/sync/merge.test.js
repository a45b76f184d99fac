import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY_MS } from '../calendar/businessDay.js';
import { editRow, mergeRows, newRowStamp } from './merge.js';
import { mergeOf, resolveMerges } from './mergedRecords.js';

const YEAR_MS = 365 * DAY_MS;
const SHOP = { id: 's', name: 'Kirana', upiId: null, footer: null, gstin: null, stateCode: '27' };
const made = { ...SHOP, ...newRowStamp(10, 'A1') };
const ofOldApp = (fields, updatedAt) => ({ ...SHOP, ...fields, updatedAt, updatedBy: 'Z9' });
const edit = (row, patch, nowMs, deviceCode) => editRow('shops', row, patch, nowMs, deviceCode);
const mergeAll = (rows, table = 'shops') => rows.reduce((held, row) => mergeRows(table, held, row), null);

function bothWays(a, b, table) {
  assert.deepEqual(mergeAll([a, b], table), mergeAll([b, a], table));
  return mergeAll([a, b], table);
}

test('edits of different fields both last, and the later edit of one field wins', () => {
  const one = edit(made, { upiId: 'shop@upi', name: 'Early' }, 20, 'A1');
  const other = edit(made, { ...SHOP, footer: 'Thanks', name: 'Late' }, 30, 'A2');
  assert.partialDeepStrictEqual(bothWays(one, other), {
    upiId: 'shop@upi',
    footer: 'Thanks',
    name: 'Late',
    updatedAt: 30,
    updatedBy: 'A2',
  });
});

test('the fields of a group win or lose together', () => {
  const registered = edit(made, { gstin: '27AAPFU0939F1ZV' }, 20, 'A1');
  const moved = edit(made, { stateCode: '24' }, 30, 'A2');
  assert.partialDeepStrictEqual(bothWays(registered, moved), { gstin: null, stateCode: '24' });
});

test('an older app never beats an edited field, and says nothing of a field that it lacks', () => {
  const edited = edit(ofOldApp({ language: 'hi' }, 10), { upiId: 'shop@upi' }, 20, 'A1');
  assert.partialDeepStrictEqual(bothWays(edited, ofOldApp({ name: 'Renamed' }, 99)), {
    name: 'Renamed',
    upiId: 'shop@upi',
    language: 'hi',
  });
});

test('a cancellation wins, whatever its stamp', () => {
  const active = { id: 'b', status: 'active', cancelledAt: null, ...newRowStamp(50, 'A1') };
  const cancelled = { id: 'b', status: 'cancelled', cancelledAt: 7, updatedAt: 7, updatedBy: 'A2' };
  assert.partialDeepStrictEqual(bothWays(active, cancelled, 'bills'), {
    status: 'cancelled',
    cancelledAt: 7,
  });
});

test('an edit beats a stamp of a year ahead, and keeps its own time', () => {
  const wrong = edit(made, { name: 'Wrong clock' }, YEAR_MS, 'A2');
  const right = edit(wrong, { name: 'Right clock' }, 20, 'A1');
  assert.partialDeepStrictEqual(bothWays(wrong, right), { name: 'Right clock', updatedAt: 20 });
});

const patch = fc.record(
  Object.fromEntries(
    ['name', 'upiId', 'gstin', 'stateCode', 'language'].map((name) => [name, fc.constantFrom('a', 'b', 'c')]),
  ),
  { requiredKeys: [] },
);
const step = fc.record({
  kind: fc.constantFrom('edit', 'edit', 'edit', 'merge', 'made', 'oldApp'),
  sources: fc.tuple(fc.nat(), fc.nat()),
  patch,
  time: fc.oneof(fc.nat(5), fc.constant(YEAR_MS)),
});

// Every version of one row that devices with any clocks could hold.
function versionsFrom(steps) {
  const versions = [ofOldApp({}, 1)];
  for (const [at, { kind, sources, patch, time }] of steps.entries()) {
    const [one, other] = sources.map((source) => versions[source % versions.length]);
    const make = {
      edit: () => edit(one, patch, time, `D${at}`),
      merge: () => mergeAll([one, other]),
      made: () => ({ ...SHOP, language: null, ...patch, ...newRowStamp(time, `D${at}`) }),
      oldApp: () => ({ ...ofOldApp(patch, time), updatedBy: `D${at}` }),
    };
    versions.push(make[kind]());
  }
  return versions;
}
const versions = fc.array(step, { minLength: 2, maxLength: 12 }).map(versionsFrom);

test('order, grouping and repeats never matter', () => {
  const reordered = versions.chain((rows) =>
    fc.tuple(fc.constant(rows), fc.shuffledSubarray([...rows, ...rows], { minLength: 2 * rows.length })),
  );
  fc.assert(
    fc.property(reordered, ([rows, shuffled]) => {
      const merged = mergeAll(rows);
      assert.deepEqual(mergeAll(shuffled), merged);
      assert.deepEqual(mergeAll([mergeAll(shuffled.slice(0, 3)), mergeAll(shuffled.slice(3))]), merged);
      for (const row of rows) assert.equal(mergeRows('shops', merged, row), merged);
    }),
    { seed: 14, numRuns: 1000 },
  );
});

test('an edit lasts against all that its device had seen, at any clock', () => {
  fc.assert(
    fc.property(versions, step, (rows, { patch, time }) => {
      const edited = edit(mergeAll(rows), patch, time, 'A0');
      assert.partialDeepStrictEqual(mergeAll([...rows, edited]), { ...patch });
    }),
    { seed: 14, numRuns: 500 },
  );
});

test('merges in a chain or a circle leave one record, in any order', () => {
  const merges = ['ab', 'bc', 'ca'].map(([goneId, keptId], at) =>
    mergeOf('customers', { goneId, keptId }, at),
  );
  const pairs = (rows) => resolveMerges(rows).map(({ id, keptId }) => id + keptId);
  assert.deepEqual(pairs(merges), ['ac', 'bc']);
  assert.deepEqual(pairs(merges.toReversed()), ['ac', 'bc']);
  assert.deepEqual(pairs([merges[0], { ...merges[1], undone: true }]), ['ab']);
});
