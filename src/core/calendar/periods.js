import moment from 'moment';

// A period is { kind, from, to }, both days included. Its kind is day, week, month, quarter, year or range.
const UNITS = { day: 'day', week: 'isoWeek', month: 'month', quarter: 'quarter', year: 'year' };

// The kinds that reports offer.
export const PERIOD_KINDS = ['day', 'week', 'month', 'year', 'range'];

// A business day is a plain date. UTC keeps the device's zone and its summer time out of the sums.
const dateOf = (day) => moment.utc(day);
const dayOf = (date) => date.format('YYYY-MM-DD');

export const isDay = (text) => moment.utc(text, 'YYYY-MM-DD', true).isValid();

// A year is the financial one, which begins three months into the calendar's.
export function periodOf(kind, day) {
  const lag = kind === 'year' ? 3 : 0;
  const start = dateOf(day).subtract(lag, 'months').startOf(UNITS[kind]).add(lag, 'months');
  return { kind, from: dayOf(start), to: dayOf(start.add(1, kind).subtract(1, 'day')) };
}

export const rangeOf = (oneDay, otherDay) => {
  const [from, to] = [oneDay, otherDay].sort();
  return { kind: 'range', from, to };
};

const dayCount = ({ from, to }) => dateOf(to).diff(dateOf(from), 'days') + 1;

export function shiftPeriod(period, steps) {
  if (period.kind !== 'range') return periodOf(period.kind, dateOf(period.from).add(steps, period.kind));
  const shift = (day) => dayOf(dateOf(day).add(steps * dayCount(period), 'days'));
  return rangeOf(shift(period.from), shift(period.to));
}

// The same stretch of time seen as another kind, ending no later than today where the kind allows.
export function asKind(period, kind, today) {
  const lastDay = period.to < today ? period.to : today;
  return kind === 'range' ? rangeOf(period.from, lastDay) : periodOf(kind, lastDay);
}

// The present period is written as its kind alone, so that a screen left open moves on at midnight.
export function periodCode({ kind, from, to }, today) {
  if (kind === 'range') return `${kind}_${from}_${to}`;
  return from <= today && today <= to ? kind : `${kind}_${from}`;
}

// Null for any text that periodCode doesn't write.
export function readPeriodCode(code, today) {
  const [kind, from = today, to] = String(code).split('_');
  if (!isDay(from)) return null;
  if (kind === 'range') return isDay(to) ? rangeOf(from, to) : null;
  return Object.hasOwn(UNITS, kind) ? periodOf(kind, from) : null;
}
