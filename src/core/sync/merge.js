// The one merge rule, for device and server: field by field, the greater stamp wins.
//
// A stamp is [era, time, device]. A row's `stamps` holds those of its edited fields, and under WHOLE the one that
// all its other fields share. Until its first edit `stamps` is empty, and `updatedAt` and `updatedBy` give that one.
// A row of protocol 1 has no `stamps` at all. It is of era 1, so it never beats what a later app wrote.
import { isFarAhead } from './clockRules.js';
import { fieldsOf } from './tables.js';

const WHOLE = '*';
const FIELD_ERA = 2;
const UNSTAMPED = new Set(['id', 'updatedAt', 'updatedBy', 'stamps']);

function compare(a, b) {
  const at = a.findIndex((part, index) => part !== b[index]);
  if (at < 0) return 0;
  return a[at] > b[at] ? 1 : -1;
}

const greater = (a, b) => (compare(b, a) > 0 ? b : a);

const own = (object, name) => (object && Object.hasOwn(object, name) ? object[name] : undefined);

const wholeStamp = (row) => row.stamps?.[WHOLE] ?? [row.stamps ? FIELD_ERA : 1, row.updatedAt, row.updatedBy];

const stampOf = (row, name) => own(row.stamps, name) ?? wholeStamp(row);

// For each table, the status that is never undone, and the fields that go with it.
const CANCELLATIONS = new Map([
  ['bills', { status: 'cancelled', fields: ['status', 'cancelledAt'] }],
  ['returns', { status: 'void', fields: ['status', 'voidedAt'] }],
]);

function isCancellation(table, row, name) {
  const { status, fields = [] } = CANCELLATIONS.get(table) ?? {};
  return fields.includes(name) && row.status === status;
}

// A row says nothing of a field that it lacks, and a cancellation is never undone.
const claimTo = (table, row, name) => [
  own(row, name) !== undefined,
  isCancellation(table, row, name),
  ...stampOf(row, name),
];

function stamped(fields, whole, fieldStamps) {
  const apart = fieldStamps.filter(([, stamp]) => compare(stamp, whole) !== 0);
  const [era, updatedAt, updatedBy] = apart.map(([, stamp]) => stamp).reduce(greater, whole);
  const row = { ...fields, updatedAt, updatedBy };
  if (apart.length > 0) return { ...row, stamps: Object.fromEntries([[WHOLE, whole], ...apart]) };
  return era === 1 ? row : { ...row, stamps: {} };
}

// Gives `held` itself when `incoming` adds nothing, so a retry is harmless.
export function mergeRows(table, held, incoming) {
  if (!held) return incoming;
  const names = Object.keys({ ...held, ...incoming }).filter((name) => !UNSTAMPED.has(name));
  const winners = names.map((name) => [
    name,
    compare(claimTo(table, incoming, name), claimTo(table, held, name)) > 0 ? incoming : held,
  ]);
  const heldWhole = wholeStamp(held);
  const whole = greater(heldWhole, wholeStamp(incoming));
  if (whole === heldWhole && winners.every(([, row]) => row === held)) return held;
  return stamped(
    Object.fromEntries([['id', held.id], ...winners.map(([name, row]) => [name, row[name]])]),
    whole,
    winners.map(([name, row]) => [name, stampOf(row, name)]),
  );
}

// An edit beats all that it edits, even on a device whose clock is behind. A stamp from a wrong clock is beaten by
// starting a new era, so that it drags no later time forward.
function nextStamp(held, nowMs, deviceCode) {
  const [era, time] = Object.values(held.stamps ?? {}).reduce(greater, wholeStamp(held));
  return isFarAhead(time, nowMs)
    ? [era + 1, nowMs, deviceCode]
    : [Math.max(era, FIELD_ERA), Math.max(nowMs, time + 1), deviceCode];
}

export const newRowStamp = (nowMs, deviceCode) => ({ updatedAt: nowMs, updatedBy: deviceCode, stamps: {} });

// Stamps the fields that `patch` changes, and those of their groups. Gives `held` itself when there are none.
export function editRow(table, held, patch, nowMs, deviceCode) {
  const fields = fieldsOf(table).filter(({ name }) => !UNSTAMPED.has(name));
  const changed = fields.filter(
    ({ name }) => patch[name] !== undefined && JSON.stringify(patch[name]) !== JSON.stringify(held[name]),
  );
  if (changed.length === 0) return held;
  const stamp = nextStamp(held, nowMs, deviceCode);
  const groups = new Set(changed.map(({ group }) => group));
  const row = { ...held, ...Object.fromEntries(changed.map(({ name }) => [name, patch[name]])) };
  const stamps = { ...held.stamps };
  for (const { name, group } of fields) if (groups.has(group) && name in row) stamps[name] = stamp;
  return stamped(row, wholeStamp(held), Object.entries(stamps));
}

const isStamp = (stamp) =>
  Array.isArray(stamp) &&
  stamp.length === 3 &&
  Number.isSafeInteger(stamp[0]) &&
  Number.isSafeInteger(stamp[1]) &&
  typeof stamp[2] === 'string';

export const hasSoundStamps = ({ stamps }) =>
  stamps === undefined ||
  (stamps !== null && typeof stamps === 'object' && Object.values(stamps).every(isStamp));
