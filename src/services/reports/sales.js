import { sumOf } from '../../core/money/integers.js';

const FIELDS = [
  'billCount',
  'totalPaise',
  'cashPaise',
  'upiPaise',
  'creditPaise',
  'discountPaise',
  'roundOffPaise',
];

// One row for each day that has a bill. Every screen's sales figure is a sum of these.
export const readDailySales = (reader, { from, to }) =>
  reader.all(
    `SELECT day, count(*) AS billCount, sum(totalPaise) AS totalPaise, sum(paidCashPaise) AS cashPaise,
       sum(paidUpiPaise) AS upiPaise, sum(creditPaise) AS creditPaise, sum(discountPaise) AS discountPaise,
       sum(roundOffPaise) AS roundOffPaise
     FROM bills WHERE day BETWEEN ? AND ? AND status = 'active' GROUP BY day ORDER BY day`,
    [from, to],
  );

export const sumSales = (days) => Object.fromEntries(FIELDS.map((field) => [field, sumOf(days, field)]));

// Apart from the reports, so that Billing's header loads none of their code.
export function createSales({ store }) {
  return { onDay: async (day) => sumSales(await readDailySales(store, { from: day, to: day })) };
}
