import orderBy from 'lodash/orderBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { toAsciiDigits } from '../../core/money/parse.js';
import { createCustomerSearch } from '../../core/search/customerSearch.js';
import { numbered } from '../../utils/numbered.js';
import { IN_LIST } from '../database/reader.js';

const MOST_CUSTOMERS = 30;
const LONGEST_TEXT = 80;
const SHORTEST_REFERENCE = 4;

const partsUsed = (parts) => parts.map((part) => `(${part} > 0)`).join(' + ');
const modeFrom = (cash, upi, credit) => `
  CASE WHEN ${partsUsed([cash, upi, credit])} > 1 THEN 'split'
    WHEN ${upi} > 0 THEN 'upi' WHEN ${credit} > 0 THEN 'credit' ELSE 'cash' END`;

const BILLS = `
  SELECT 'bill' AS kind, id, billNo AS number, day, createdAt, buyer ->> 'name' AS customer, totalPaise, upiRef,
    status <> 'active' AS undone, ${modeFrom('paidCashPaise', 'paidUpiPaise', 'creditPaise')} AS mode
  FROM billsAsPaid`;

const RETURNS = `
  SELECT 'return' AS kind, id, returnNo AS number, day, createdAt, buyer ->> 'name' AS customer,
    -totalPaise AS totalPaise, NULL AS upiRef, status <> 'active' AS undone, 'return' AS mode
  FROM returnsAsCorrected`;

// A split bill also shows under each mode that it used, so that every rupee of UPI can be traced.
const BY_MODE = {
  cash: '(paidCashPaise > 0 OR totalPaise = 0)',
  upi: 'paidUpiPaise > 0',
  credit: 'creditPaise > 0',
  split: `mode = 'split'`,
  return: 'false',
};

const SORT_KEYS = ['number', 'customer', 'mode', 'totalPaise'];

// Each way of finding documents is { bills, returns, params }, with a condition that one index answers.

// The time of the oldest bill that a page can hold. The index alone finds it, so years of bills stay unread.
const PAGE_START = `coalesce((
  SELECT createdAt FROM bills WHERE customerId ${IN_LIST}
    AND rowid NOT IN (SELECT bills.rowid FROM paymentChanges CROSS JOIN bills USING (id))
  ORDER BY createdAt DESC LIMIT 1 OFFSET ?), 0)`;

function ofCustomers(ids, { limit, isPlain }) {
  const params = [JSON.stringify(ids)];
  const moved = `(SELECT id FROM paymentChanges WHERE customerId ${IN_LIST})`;
  const unchanged = `firstCustomerId ${IN_LIST} AND paymentChangedAt IS NULL`;
  return [
    isPlain
      ? { bills: `${unchanged} AND createdAt >= ${PAGE_START}`, params: [...params, ...params, limit] }
      : { bills: unchanged, params },
    { returns: `firstCustomerId ${IN_LIST} AND NOT moved`, params },
    { bills: `id IN ${moved}`, returns: `billId IN ${moved}`, params },
  ];
}

// SQL for the digits at the end of a document's number. SQLite uses their index only for this very expression.
const runningNumber = (column) =>
  `CAST(substr(${column}, length(rtrim(${column}, '0123456789')) + 1) AS INTEGER)`;

// "4", "A1-4" and "RAM-A1-000004" all name one bill.
function byNumber(typed) {
  const [, series, running] = /^#?(|.*[a-z].*?)(\d{1,9})$/.exec(typed) ?? [];
  if (!running) return [];
  const named = (column) =>
    `${runningNumber(column)} = ? AND instr(replace(replace(lower(rtrim(${column}, '0123456789')), '-', ''), '/', ''), ?)`;
  const params = [Number(running), series.replace(/[\s/-]/g, '')];
  return [{ bills: named('billNo'), returns: named('returnNo'), params, isExact: true }];
}

// By either end, which is what people read off a bank's message.
function byReference(typed) {
  const wanted = typed.replace(/ /g, '');
  if (wanted.length < SHORTEST_REFERENCE) return [];
  const reference = `lower(replace(upiRef, ' ', ''))`;
  const ends = [
    `${reference} BETWEEN ?1 AND ?1 || char(65535)`,
    `substr(${reference}, -4) = substr(?1, -4) AND instr(${reference}, ?1)`,
  ];
  const holders = ['bills', 'paymentChanges'].flatMap((table) =>
    ends.map((end) => `SELECT id FROM ${table} WHERE upiRef IS NOT NULL AND ${end}`),
  );
  const [bills, params] = numbered(`id IN (${holders.join(' UNION ALL ')}) AND instr(${reference}, ?1)`, [
    wanted,
  ]);
  return [{ bills, params }];
}

const withProduct = (productId, limit) => ({
  bills: 'id IN (SELECT billId FROM billLines WHERE productId = ? ORDER BY rowid DESC LIMIT ?)',
  // Lines are stored as they arrive, which is nearly as they were sold, and a filter may drop some.
  params: [productId, limit * 10],
});

export function createBillList({ store }) {
  let buyers = null;
  store.subscribe((changes) => {
    if (changes.customers || changes.bills?.some((bill) => bill.customerId)) buyers = null;
  });

  // The records with these ids, and all that have been merged with them.
  async function withMerged(ids) {
    const records = await store.all(
      `WITH kept AS (
         SELECT coalesce(keptId, value) AS id FROM json_each(?) LEFT JOIN mergedRecords ON mergedRecords.id = value)
       SELECT id FROM kept UNION SELECT id FROM mergedRecords WHERE keptId IN kept`,
      [JSON.stringify(ids)],
    );
    return records.map(({ id }) => id);
  }

  // By the name and phone that a customer has now, or any that their bills were printed with.
  async function findCustomers(text) {
    const index =
      buyers ??
      createCustomerSearch(
        await store.all(
          `SELECT *, customerId || name || phone AS id FROM (
             SELECT id AS customerId, name, coalesce(phone, '') AS phone FROM customers
             UNION SELECT * FROM buyerNames)`,
        ),
      );
    buyers = index;
    return withMerged(index.search(text, MOST_CUSTOMERS).map(({ customerId }) => customerId));
  }

  async function waysFor({ from, to, text, productIds, customerId, ...page }) {
    if (productIds) return (await withMerged(productIds)).map((id) => withProduct(id, page.limit));
    if (customerId) return ofCustomers(await withMerged([customerId]), page);
    if (!text)
      return [
        { bills: 'day BETWEEN ? AND ?', returns: 'day BETWEEN ? AND ?', params: [from, to], byDay: true },
      ];
    const typed = toAsciiDigits(text.slice(0, LONGEST_TEXT)).trim().toLowerCase();
    return [...byNumber(typed), ...byReference(typed), ...ofCustomers(await findCustomers(typed), page)];
  }

  // Bills and returns, the newest first or by `sort`, { key, descending }. All but a period look through
  // every day, since one seldom knows a lost bill's date. A return's total is below zero.
  async function list({ mode, sort, ...filter }) {
    const direction = sort?.descending === false ? 'asc' : 'desc';
    const key = SORT_KEYS.find((name) => name === sort?.key);
    const order = key ? { [key]: direction, createdAt: 'desc' } : { createdAt: direction };
    order.number ??= direction;

    async function read(select, where, { params, isExact = false, byDay }) {
      const terms = Object.entries({ ...(byDay && !key && { day: direction }), ...order }).map(
        ([name, way]) => `${name === 'customer' ? 'lower(customer)' : name} ${way}`,
      );
      const rows = await store.all(`${select} WHERE ${where} ORDER BY ${terms} LIMIT ?`, [
        ...params,
        filter.limit,
      ]);
      return rows.map((row) => ({ ...row, undone: row.undone === 1, isExact }));
    }

    const found = await Promise.all(
      (await waysFor({ ...filter, isPlain: !mode && !key && direction === 'desc' })).flatMap((way) => [
        way.bills ? read(BILLS, `${way.bills} AND ${BY_MODE[mode] ?? 'true'}`, way) : [],
        way.returns && (mode ?? 'return') === 'return' ? read(RETURNS, way.returns, way) : [],
      ]),
    );
    const valueOf = (name) => (name === 'customer' ? (row) => row.customer?.toLowerCase() ?? '' : name);
    const sorted = orderBy(
      found.flat(),
      ['isExact', ...Object.keys(order).map(valueOf)],
      ['desc', ...Object.values(order)],
    );
    return uniqBy(sorted, 'id').slice(0, filter.limit);
  }

  // A customer's bills and returns, each with the names of its `items`.
  async function ofCustomer(customerId, limit) {
    const rows = await list({ customerId, limit });
    const names = await store.all(
      `SELECT coalesce(
         (SELECT group_concat(name, ', ' ORDER BY position) FROM billLines WHERE billId = value),
         (SELECT group_concat(name, ', ' ORDER BY position) FROM returnLines WHERE returnId = value)) AS items
       FROM json_each(?) ORDER BY key`,
      [JSON.stringify(rows.map(({ id }) => id))],
    );
    return rows.map((row, at) => ({ ...row, items: names[at].items }));
  }

  return { list, ofCustomer };
}
