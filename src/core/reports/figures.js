import { sumOf } from '../money/integers.js';

const sumWhere = (rows, matches) => sumOf(rows.filter(matches), 'amountPaise');

const byMode = (rows) => ({
  cashPaise: sumWhere(rows, ({ mode }) => mode === 'cash'),
  upiPaise: sumWhere(rows, ({ mode }) => mode === 'upi'),
  totalPaise: sumOf(rows, 'amountPaise'),
});

function byCategory(rows) {
  const categories = [...new Set(rows.map((row) => row.category))].sort();
  return categories
    .map((category) => ({ category, amountPaise: sumWhere(rows, (row) => row.category === category) }))
    .sort((a, b) => b.amountPaise - a.amountPaise);
}

// Rows are { category, mode, amountPaise }: single expenses, or sums of them.
export const expenseFigures = (rows) => ({ ...byMode(rows), categories: byCategory(rows) });

// The money that moved. `otherSums` are expenses and the khata's entries without a bill, by type and mode.
export function moneyFigures({ period, sales, otherSums }) {
  const payments = otherSums.filter(({ type }) => type === 'payment');
  const collected = byMode(payments.map(({ mode, amountPaise }) => ({ mode, amountPaise: -amountPaise })));
  const udharPaise = sumWhere(otherSums, ({ type }) => type === 'credit_sale');
  const expenses = expenseFigures(otherSums.filter(({ type }) => type === 'expense'));
  return {
    period,
    sales,
    collected,
    expenses,
    udharPaise,
    creditGivenPaise: sales.creditPaise + udharPaise,
    netCashPaise: sales.cashPaise + collected.cashPaise - expenses.cashPaise,
    netUpiPaise: sales.upiPaise + collected.upiPaise - expenses.upiPaise,
  };
}

// `rates` are bill lines summed by GST rate. A line of unknown cost stays out of the profit.
export function profitFigures(rates, expensesPaise) {
  const costedPaise = sumOf(rates, 'costedPaise');
  const costPaise = sumOf(rates, 'costPaise');
  const grossPaise = costedPaise - costPaise;
  return {
    taxablePaise: sumOf(rates, 'taxablePaise'),
    uncostedPaise: sumOf(rates, 'taxablePaise') - costedPaise,
    costPaise,
    grossPaise,
    netPaise: grossPaise - expensesPaise,
  };
}

export function gstFigures(rateSums) {
  const rates = rateSums.map(({ gstRateBp, taxablePaise, cgstPaise, sgstPaise, igstPaise }) => ({
    gstRateBp,
    taxablePaise,
    cgstPaise,
    sgstPaise,
    igstPaise,
    taxPaise: cgstPaise + sgstPaise + igstPaise,
  }));
  const totals = ['taxablePaise', 'cgstPaise', 'sgstPaise', 'igstPaise', 'taxPaise'].map((field) => [
    field,
    sumOf(rates, field),
  ]);
  return { rates, ...Object.fromEntries(totals) };
}

export const hasActivity = ({ sales, collected, expenses, udharPaise }) =>
  [sales.billCount, collected.cashPaise, collected.upiPaise, expenses.totalPaise, udharPaise].some(Boolean);
