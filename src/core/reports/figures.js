import partition from 'lodash/partition.js';
import { ENTRY_KINDS } from '../khata/entries.js';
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

// The money that moved. `otherSums` are expenses and the khata's lines without a bill, by type and mode.
export function moneyFigures({ period, sales, returns, otherSums, suppliers }) {
  const ofType = (wanted, sign = 1) =>
    otherSums
      .filter(({ type }) => type === wanted)
      .map((row) => ({ ...row, amountPaise: sign * row.amountPaise }));
  const entries = ({ type, sign }) => byMode(ofType(type, sign));
  const collected = entries(ENTRY_KINDS.payment);
  const paidOut = entries(ENTRY_KINDS.paidOut);
  const udharPaise = entries(ENTRY_KINDS.udhar).totalPaise;
  const expenses = expenseFigures(ofType('expense'));
  const net = (field) =>
    sumOf([sales, collected], field) - sumOf([returns, paidOut, expenses, suppliers], field);
  return {
    period,
    sales,
    returns,
    collected,
    paidOut,
    suppliers,
    expenses,
    udharPaise,
    writtenOffPaise: entries(ENTRY_KINDS.writeOff).totalPaise,
    creditGivenPaise: sales.creditPaise + udharPaise,
    netCashPaise: net('cashPaise'),
    netUpiPaise: net('upiPaise'),
  };
}

export const lossFigures = (writtenOffPaise, stock) => ({
  ...stock,
  writtenOffPaise,
  totalPaise: writtenOffPaise + stock.damagePaise + stock.shortagePaise,
});

// `rates` are lines summed by GST rate. A line of unknown cost stays out of the profit, and a figure is null
// when that leaves it unknown: no sale had a cost, or it shows a loss that those lines may well have covered.
export function profitFigures(rates, { expenses, losses }) {
  const taxablePaise = sumOf(rates, 'taxablePaise');
  const costedPaise = sumOf(rates, 'costedPaise');
  const costPaise = sumOf(rates, 'costPaise');
  const uncostedPaise = taxablePaise - costedPaise;
  const hasNoCosts = uncostedPaise !== 0 && costedPaise === 0 && costPaise === 0;
  const known = (paise) => (hasNoCosts || (paise < 0 && paise + uncostedPaise >= 0) ? null : paise);
  const grossPaise = costedPaise - costPaise;
  return {
    taxablePaise,
    uncostedPaise,
    costPaise,
    grossPaise: known(grossPaise),
    netPaise: known(grossPaise - expenses.totalPaise),
    afterLossesPaise: known(grossPaise - expenses.totalPaise - losses.totalPaise),
  };
}

export function gstFigures(rateSums) {
  const [outside, rated] = partition(rateSums, ({ gstRateBp }) => gstRateBp === null);
  const rates = rated.map(({ gstRateBp, taxablePaise, cgstPaise, sgstPaise, igstPaise }) => ({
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
  return { rates, ...Object.fromEntries(totals), outsidePaise: 0 - sumOf(outside, 'taxablePaise') };
}

export const hasActivity = ({
  sales,
  returns,
  collected,
  paidOut,
  suppliers,
  expenses,
  losses,
  udharPaise,
}) =>
  [
    sales.billCount,
    returns.count,
    udharPaise,
    ...Object.values(suppliers),
    ...[collected, paidOut, expenses, losses].map(({ totalPaise }) => totalPaise),
  ].some(Boolean);
