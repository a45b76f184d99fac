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
  },
  {
    kind: 'return',
    sign: -1,
    documents: 'returns',
    lines: 'returnLines AS line ON line.returnId = document.id',
    number: 'document.returnNo',
    qty: 'line.qtyMilli',
    billTotal: '(SELECT totalPaise FROM bills WHERE id = document.billId)',
  },
];

const FACTS = `taxMode, seller ->> 'gstin' AS sellerGstin, seller ->> 'composition' AS isComposition`;

const sums = (sign) =>
  ['taxablePaise', 'cgstPaise', 'sgstPaise', 'igstPaise'].map(
    (field) => `${sign} * sum(line.${field}) AS ${field}`,
  );

const fromBoth = async (reader, { from, to }, sqlOf) =>
  (await Promise.all(SOURCES.map((source) => reader.all(sqlOf(source), [from, to])))).flat();

// A row for each rate of each document, cancelled ones too.
export const readRateRows = (reader, period) =>
  fromBoth(
    reader,
    period,
    ({ kind, sign, documents, lines, number, billTotal }) => `
      SELECT '${kind}' AS kind, document.id, ${number} AS number, billNo, day, status, ${FACTS},
        buyer ->> 'name' AS buyerName, buyer ->> 'gstin' AS buyerGstin,
        iif(taxMode = 'inter', buyer, seller) ->> 'stateCode' AS placeCode,
        ${sign} * roundOffPaise AS roundOffPaise, ${sign} * totalPaise AS totalPaise, ${billTotal} AS billTotalPaise,
        gstRateBp, ${sums(sign)}
      FROM ${documents} AS document JOIN ${lines} WHERE day BETWEEN ? AND ?
      GROUP BY document.id, gstRateBp ORDER BY day, createdAt, number, gstRateBp`,
  );

// What stands, summed by item, with the HSN that its lines froze and what its product says now.
export const readItemRows = (reader, period) =>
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
