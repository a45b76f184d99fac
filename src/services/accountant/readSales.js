import { keyOf, TAX_FIELDS } from '../../core/accountant/items.js';
import { keptIdOf } from '../sync/merges.js';

// Bills and returns in one shape. A return's figures are below zero.
const SOURCES = [
  {
    kind: 'bill',
    sign: 1,
    documents: 'billsAsPaid',
    lines: 'billLines AS line ON line.billId = document.id',
    number: 'document.billNo',
    qty: '(line.qtyMilli * coalesce(line.packFactorMilli, 1000) + 500) / 1000',
    billTotal: 'document.totalPaise',
    onMrp: 'max(line.taxedOnMrp)',
  },
  {
    kind: 'return',
    sign: -1,
    documents: 'returns',
    lines: 'returnLines AS line ON line.returnId = document.id',
    number: 'document.returnNo',
    qty: 'line.qtyMilli',
    billTotal: '(SELECT totalPaise FROM bills WHERE id = document.billId)',
    onMrp: '0',
  },
];

const FACTS = `taxMode, seller ->> 'gstin' AS sellerGstin, seller ->> 'composition' AS isComposition`;

const sums = (sign) => TAX_FIELDS.map((field) => `${sign} * sum(line.${field}) AS ${field}`);

const fromBoth = async (reader, { from, to }, sqlOf) =>
  (await Promise.all(SOURCES.map((source) => reader.all(sqlOf(source), [from, to])))).flat();

// A row for each rate of each document, cancelled ones too.
export const readRateRows = (reader, period) =>
  fromBoth(
    reader,
    period,
    ({ kind, sign, documents, lines, number, billTotal, onMrp }) => `
      SELECT '${kind}' AS kind, document.id, ${number} AS number, billNo, day, status, ${FACTS},
        buyer ->> 'name' AS buyerName, buyer ->> 'gstin' AS buyerGstin,
        iif(taxMode = 'inter', buyer, seller) ->> 'stateCode' AS placeCode,
        ${sign} * roundOffPaise AS roundOffPaise, ${sign} * totalPaise AS totalPaise, ${billTotal} AS billTotalPaise,
        ${onMrp} AS taxedOnMrp, gstRateBp, ${sums(sign)}
      FROM ${documents} AS document JOIN ${lines} WHERE day BETWEEN ? AND ?
      GROUP BY document.id, gstRateBp ORDER BY day, createdAt, number, gstRateBp`,
  );

// What stands, summed by item, with the HSN that its lines froze and what its product says now.
// `onlyOpen` leaves out taxed lines with a whole HSN, about which there is nothing to ask.
export const readItemRows = (reader, period, { onlyOpen } = {}) =>
  fromBoth(
    reader,
    period,
    ({ sign, documents, lines, qty }) => `
      SELECT sold.*, product.id AS productId, coalesce(product.name, soldName) AS name, product.deleted,
        product.hsn AS presentHsn, product.gstRateBp AS presentRateBp, chosen.kind AS chosenKind
      FROM (
        SELECT line.productId AS soldId, line.name AS soldName, hsn AS frozenHsn, unit, gstRateBp, ${FACTS},
          buyer ->> 'gstin' IS NOT NULL AS isB2b, ${sign} * sum(${qty}) AS qtyMilli, ${sums(sign)}
        FROM ${documents} AS document JOIN ${lines} WHERE day BETWEEN ? AND ? AND status = 'active'
          ${onlyOpen ? "AND (gstRateBp = 0 OR length(coalesce(hsn, 0)) NOT IN (4, 6, 8) OR hsn GLOB '*[^0-9]*')" : ''}
        GROUP BY coalesce(soldId, soldName), hsn, unit, gstRateBp, taxMode, sellerGstin, isComposition, isB2b) AS sold
      LEFT JOIN products AS product ON product.id = ${keptIdOf('soldId')}
      LEFT JOIN supplyKinds AS chosen ON chosen.id = product.id`,
  );

// A row for each run of numbers that share a beginning. `counter` names the count that they were taken from.
export const readSeries = (reader, period) =>
  fromBoth(
    reader,
    period,
    ({ kind, documents, number }) => `
      SELECT '${kind}' AS kind, '${kind}' || deviceId || (billNo IS NULL) AS counter, stem, sellerGstin,
        taxMode <> 'none' AS isTaxed, min(running) AS first, max(running) AS last, min(number) AS firstNo,
        max(number) AS lastNo, count(*) AS count,
        sum(status <> 'active') AS cancelled
      FROM (
        SELECT *, CAST(substr(number, length(stem) + 1) AS INTEGER) AS running FROM (
          SELECT deviceId, billNo, status, ${FACTS}, ${number} AS number, rtrim(${number}, '0123456789') AS stem
          FROM ${documents} AS document WHERE day BETWEEN ? AND ?))
      GROUP BY stem, sellerGstin, isTaxed ORDER BY stem`,
  );

const ITEM_KEYS = [
  'soldId',
  'name',
  'frozenHsn',
  'unit',
  'gstRateBp',
  'taxMode',
  'sellerGstin',
  'isComposition',
  'isB2b',
];

// Sums rows that agree in `keys`, as each day's arrive. `also(held, row)` joins what can't be summed.
function tally(keys, fields, also) {
  const rows = new Map();
  function add(row) {
    const held = rows.get(keyOf(row, keys));
    if (!held) return rows.set(keyOf(row, keys), row);
    for (const field of fields) held[field] += row[field];
    return also?.(held, row);
  }
  return { add, rows: () => [...rows.values()] };
}

export const tallyItems = () => tally(ITEM_KEYS, ['qtyMilli', ...TAX_FIELDS]);

export const tallySeries = () =>
  tally(
    ['kind', 'stem', 'sellerGstin', 'isTaxed'],
    ['count', 'cancelled'],
    (held, { first, firstNo, last, lastNo }) =>
      Object.assign(held, first < held.first && { first, firstNo }, last > held.last && { last, lastNo }),
  );
