import memoize from 'lodash/memoize.js';
import once from 'lodash/once.js';

import { derivedId } from '../sync/derivedId.js';
import { likenessOf } from './likeness.js';
import { looseNameKey, looseWords } from './text.js';

const MOST_CANDIDATES = 4;

export function indexBy(records, keysOf) {
  const index = new Map();
  for (const record of records) {
    for (const key of keysOf(record)) {
      if (index.has(key)) index.get(key).push(record);
      else index.set(key, [record]);
    }
  }
  return (keys) =>
    keys.length === 1
      ? (index.get(keys[0]) ?? [])
      : [...new Set(keys.flatMap((key) => index.get(key) ?? []))];
}

/**
 * Pairs each row with the one record that it surely means, and each record with at most one row. `records` include
 * those that were deleted or merged away. Gives for each row `{ row, newId() }` and, unless it is plainly new:
 *   held        the record, with `keepsName` if the row has a name that the owner has since replaced
 *   candidates  records that it may mean, for the owner to choose from by `answerOf(row)`
 *   joined      the record that this row's was merged into, which another row speaks for
 */
export function matchRows(rows, records, identity, answerOf) {
  const [codesOf, labelOf] = [identity.codesOf, identity.labelOf].map((keysOf) => memoize(keysOf));
  const nameOf = memoize((record) => looseNameKey(record.name));
  const byId = new Map(records.map((record) => [record.id, record]));
  const open = new Set(records.filter(({ deleted, keptId }) => !deleted && !keptId));
  const matches = new Map();
  const unmatched = () => rows.filter((row) => !matches.has(row));

  function pair(row, held, more) {
    if (open.delete(held)) matches.set(row, { held, ...more });
  }

  // An id follows from its row, so two devices that import one file offline make the same records. It also
  // finds a record that was renamed since. A deleted one keeps its id, and its moves or entries with it.
  function ownId(row, isFree) {
    for (let generation = 0; ; generation += 1) {
      const id = derivedId(identity.purpose, `${generation}:${identity.keyOf(row)}`);
      if (!byId.has(id) || isFree?.(byId.get(id))) return id;
    }
  }
  const ownRecord = (row) => byId.get(ownId(row, (record) => open.has(record)));

  const sureCodesOf = (record) => codesOf(record).filter(identity.identifies);
  const holdersOf = indexBy(open, sureCodesOf);
  const marksOf = memoize((record) => codesOf(record).filter(identity.tellsApart));
  function clash(row, record) {
    if (identity.differs(row, record)) return true;
    if (marksOf(row).some((code) => marksOf(record).includes(code))) return false;
    return (marksOf(row).length > 0 && marksOf(record).length > 0) || holdersOf(sureCodesOf(row)).length > 0;
  }

  // Only where one row meets one record.
  function pairBy(likeness, fits = () => true) {
    if (open.size === 0 || matches.size === rows.length) return;
    const keysOf = memoize(likeness);
    const [recordsLike, rowsLike] = [open, unmatched()].map((list) => indexBy(list, keysOf));
    for (const row of unmatched()) {
      const alike = recordsLike(keysOf(row));
      const record = alike.find((each) => fits(row, each));
      if (!record || alike.some((each) => each !== record && fits(row, each))) continue;
      if (!rowsLike(keysOf(record)).some((other) => other !== row && fits(other, record))) pair(row, record);
    }
  }

  const namedAs = (list) => {
    const index = indexBy(list, (record) => [nameOf(record)]);
    return (row) => index([nameOf(row)]);
  };
  const agree = (row, record) => !clash(row, record);
  const stillOpenNamed = once(() => namedAs(open));
  const merged = records.filter(({ keptId }) => open.has(byId.get(keptId)));
  const mergedNamed = merged.length > 0 ? namedAs(merged) : () => [];

  for (const row of rows) if (row.namesakeId) pair(row, byId.get(row.namesakeId) ?? ownRecord(row));
  pairBy((record) => codesOf(record).map((code) => `${code}|${labelOf(record)}`));
  pairBy((record) => codesOf(record).map((code) => `${code}|${nameOf(record)}`));
  // A barcode beside another product's name may be a column that was sorted by itself.
  // So may a product's name beside another code: the file has numbered its rows anew.
  const rowsNamed = once(() => namedAs(unmatched()));
  const isRenumbered = (record) => rowsNamed()(record).some((other) => codesOf(other).length > 0);
  pairBy(
    sureCodesOf,
    (row, record) =>
      stillOpenNamed()(row).length === 0 && mergedNamed(row).length === 0 && !isRenumbered(record),
  );
  pairBy((record) => [labelOf(record)], agree);
  pairBy((record) => [`${nameOf(record)}|${identity.detailOf(record)}`], agree);
  pairBy((record) => [nameOf(record)], agree);

  for (const row of unmatched()) {
    const kept = byId.get(mergedNamed(row).find((gone) => agree(row, gone))?.keptId);
    if (kept && !open.has(kept)) matches.set(row, { joined: kept });
    else if (open.size > 0)
      pair(row, kept ?? (holdersOf(sureCodesOf(row)).length === 0 && ownRecord(row)), { keepsName: true });
  }

  const hintsOf = (record) => [
    ...codesOf(record),
    `name ${nameOf(record)}`,
    `words ${looseWords(record.name).sort()}`,
    `like ${likenessOf(record.name)}`,
  ];
  const suspectsOf = matches.size < rows.length && indexBy(open, hintsOf);
  for (const row of open.size > 0 ? unmatched() : []) {
    const candidates = [
      ...new Set(hintsOf(row).flatMap((hint) => suspectsOf([hint]).slice(0, MOST_CANDIDATES))),
    ];
    if (candidates.length === 0) continue;
    matches.set(row, { candidates });
    pair(
      row,
      candidates.find(({ id }) => id === answerOf(row)),
      { candidates },
    );
  }

  return rows.map((row) => ({ row, newId: once(() => ownId(row)), ...matches.get(row) }));
}
