import { sumOf } from '../../core/money/integers.js';
import { numbered } from '../../utils/numbered.js';

const FIELDS = [
  'billCount',
  'totalPaise',
  'cashPaise',
  'upiPaise',
  'creditPaise',
  'discountPaise',
  'roundOffPaise',
];

const SUMS = [...FIELDS, 'returnedPaise'].map((field) => `sum(${field}) AS ${field}`);

export const SALES_TOPICS = ['bills', 'billLines', 'paymentChanges', 'returns', 'returnLines'];

// One row for each day that has a bill or a return. Every screen's sales figure is a sum of these.
// A changed payment moves money between the modes of its bill's own day.
export const readDailySales = (reader, { from, to }) =>
  reader.all(
    ...numbered(
      `SELECT day, ${SUMS} FROM (
       SELECT day, ${FIELDS}, 0 AS returnedPaise FROM daySales WHERE day BETWEEN ?1 AND ?2
       UNION ALL
       SELECT bill.day, 0, 0, change.paidCashPaise - bill.paidCashPaise, change.paidUpiPaise - bill.paidUpiPaise,
         change.creditPaise - bill.creditPaise, 0, 0, 0
       FROM paymentChanges AS change JOIN bills AS bill USING (id)
       WHERE change.day BETWEEN ?1 AND ?2 AND status = 'active'
       UNION ALL
       SELECT day, 0, 0, 0, 0, 0, 0, 0, totalPaise FROM returns WHERE day BETWEEN ?1 AND ?2 AND status = 'active')
     GROUP BY day ORDER BY day`,
      [from, to],
    ),
  );

// `totalPaise` is what was billed, and `netPaise` what is left of it after returns.
export function sumSales(days) {
  const sums = Object.fromEntries(FIELDS.map((field) => [field, sumOf(days, field)]));
  return { ...sums, netPaise: sums.totalPaise - sumOf(days, 'returnedPaise') };
}

// Apart from the reports, so that Billing's header loads none of their code.
export function createSales({ store }) {
  return { onDay: async (day) => sumSales(await readDailySales(store, { from: day, to: day })) };
}
