import assert from 'node:assert/strict';
import { test } from 'node:test';
import { asKind, periodCode, periodOf, rangeOf, readPeriodCode, shiftPeriod } from './periods.js';

const ends = ({ from, to }) => [from, to];

test('a week runs from Monday to Sunday, across a new year too', () => {
  assert.deepEqual(ends(periodOf('week', '2027-01-03')), ['2026-12-28', '2027-01-03']);
  assert.deepEqual(ends(periodOf('week', '2027-01-04')), ['2027-01-04', '2027-01-10']);
});

test('months keep their own lengths when stepped through', () => {
  const january = periodOf('month', '2028-01-31');
  assert.deepEqual(ends(shiftPeriod(january, 1)), ['2028-02-01', '2028-02-29']);
  assert.deepEqual(ends(shiftPeriod(january, -1)), ['2027-12-01', '2027-12-31']);
});

test('a range takes its days in either order, and steps by its own length', () => {
  const range = rangeOf('2027-03-02', '2027-02-28');
  assert.deepEqual([range.from, range.to], ['2027-02-28', '2027-03-02']);
  assert.deepEqual(ends(shiftPeriod(range, 1)), ['2027-03-03', '2027-03-05']);
});

test('changing the kind never lands in the future', () => {
  const today = '2027-01-06';
  assert.deepEqual(ends(asKind(periodOf('month', today), 'day', today)), [today, today]);
  assert.deepEqual(ends(asKind(periodOf('month', today), 'range', today)), ['2027-01-01', today]);
  assert.deepEqual(ends(asKind(periodOf('day', '2026-11-11'), 'month', today)), ['2026-11-01', '2026-11-30']);
});

test('a period is read back from its code, and the present one follows the day', () => {
  const today = '2027-01-06';
  for (const period of [
    periodOf('month', '2026-12-09'),
    periodOf('week', today),
    rangeOf('2026-03-01', today),
  ]) {
    assert.deepEqual(readPeriodCode(periodCode(period, today), today), period);
  }
  const present = periodCode(periodOf('day', today), today);
  assert.deepEqual(ends(readPeriodCode(present, '2027-01-07')), ['2027-01-07', '2027-01-07']);
  for (const code of [
    undefined,
    '',
    'decade',
    'constructor',
    'day_2027-02-30',
    'range',
    'range_2027-01-01',
  ]) {
    assert.equal(readPeriodCode(code, today), null, code);
  }
});

test('a year is the financial one, from April to March', () => {
  const year = { kind: 'year', from: '2026-04-01', to: '2027-03-31' };
  for (const day of ['2026-04-01', '2026-05-31', '2027-03-31']) assert.deepEqual(periodOf('year', day), year);
  assert.deepEqual(shiftPeriod(periodOf('year', '2027-04-01'), -1), year);
});

test('a quarter is three months, from January, April, July or October', () => {
  const quarter = periodOf('quarter', '2027-02-28');
  assert.deepEqual(ends(quarter), ['2027-01-01', '2027-03-31']);
  assert.deepEqual(ends(shiftPeriod(quarter, -1)), ['2026-10-01', '2026-12-31']);
});
