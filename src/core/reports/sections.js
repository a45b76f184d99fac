import { categoryName } from '../expenses/expenseRules.js';
import { chargesGst } from '../gst/rates.js';
import { stateTaxName } from '../gst/states.js';
import { formatPercent, formatRupees } from '../money/format.js';
import { scale } from '../money/integers.js';

// A section is { id, title, rows, note }, and a row { id, label, paise, detail, kind }, whose kind is
// plain, total or result. The screen, the PDF and the thermal slip all draw these.
export const row = (id, label, paise, more) => ({ id, label, paise, kind: 'plain', ...more });
export const total = (id, label, paise, more) => row(id, label, paise, { kind: 'total', ...more });
export const section = (id, title, rows, note) => ({
  id,
  title,
  rows: rows.filter(Boolean),
  note: note || null,
});

// Subtracted, since negating nothing would give -0.
export const less = (id, label, paise, more) => row(id, label, 0 - paise, more);
export const unlessZero = (line) => line.paise !== 0 && line;

// A row's `paise` is null when the figure can't be known.
export const figureText = (t, paise, format = formatRupees) =>
  paise === null ? t('reports.notKnown') : format(paise);

function discountNote(t, { sales: { discountPaise }, lineDiscountPaise }) {
  const amounts = { amount: formatRupees(discountPaise), onItems: formatRupees(lineDiscountPaise ?? 0) };
  return (
    discountPaise > 0 &&
    t(lineDiscountPaise ? 'reports.discountsWithItems' : 'reports.discountsGiven', amounts)
  );
}

function salesSection(t, figures) {
  const { sales, returns } = figures;
  const returnRows = [
    less('returns', t('reports.returns'), returns.totalPaise, {
      detail: t('reports.returnCount', { count: returns.count }),
    }),
    total('netSales', t('reports.netSales'), sales.netPaise),
  ];
  return section(
    'sales',
    t('reports.sales'),
    [
      ...['cash', 'upi', 'credit'].map((mode) => row(mode, t(`modes.${mode}`), sales[`${mode}Paise`])),
      total('totalSales', t('reports.totalSales'), sales.totalPaise, {
        detail: t('reports.billCount', { count: sales.billCount }),
      }),
      ...(returns.count > 0 ? returnRows : []),
    ],
    discountNote(t, figures),
  );
}

const khataSection = (t, { creditGivenPaise, udharPaise, collected, returns, paidOut }) =>
  section('khata', t('reports.khata'), [
    row('creditGiven', t('reports.creditGiven'), creditGivenPaise, {
      detail: udharPaise !== 0 && t('reports.udharShare', { amount: formatRupees(udharPaise) }),
    }),
    ...['cash', 'upi'].map((mode) =>
      row(
        `${mode}Collected`,
        t('reports.collectedIn', { mode: t(`modes.${mode}`) }),
        collected[`${mode}Paise`],
      ),
    ),
    unlessZero(row('returnedToKhata', t('reports.returnedToKhata'), returns.khataPaise)),
    unlessZero(row('paidOut', t('reports.paidOut'), paidOut.totalPaise)),
  ]);

const expensesSection = (t, { expenses }) =>
  section('expenses', t('expenses.title'), [
    ...expenses.categories.map(({ category, amountPaise }) =>
      row(category, categoryName(category, t), amountPaise),
    ),
    total('totalExpenses', t('reports.totalExpenses'), expenses.totalPaise),
  ]);

const cashSection = (
  t,
  { sales, returns, collected, paidOut, suppliers, expenses, netCashPaise, netUpiPaise },
) =>
  section('cash', t('reports.cashTitle'), [
    row('cashSales', t('reports.cashSales'), sales.cashPaise),
    row('cashIn', t('reports.cashCollected'), collected.cashPaise),
    unlessZero(less('cashRefunds', t('reports.cashRefunds'), returns.cashPaise)),
    unlessZero(less('cashPaidOut', t('reports.paidOut'), paidOut.cashPaise)),
    unlessZero(less('cashToSuppliers', t('reports.paidToSuppliers'), suppliers.cashPaise)),
    less('cashSpent', t('reports.cashSpent'), expenses.cashPaise),
    total('netCash', t('reports.netCash'), netCashPaise, { kind: 'result' }),
    row('netUpi', t('reports.netUpi'), netUpiPaise),
  ]);

export const profitLabel = (t, stage, paise) => t(`reports.${stage}${paise < 0 ? 'Loss' : 'Profit'}`);

export function uncostedNote(t, { uncostedPaise, taxablePaise }) {
  const shareBp = scale(uncostedPaise, 1000, Math.max(taxablePaise, uncostedPaise)) * 10;
  // Some sales are left out, so the share never reads as nothing.
  const share = shareBp > 0 ? formatPercent(shareBp) : `<${formatPercent(10)}`;
  return t('reports.uncostedNote', { share });
}

// From the till's total down to the profit, so that each step can be checked by hand.
const profitSection = (t, { sales, returns, gst, profit, expenses }) =>
  section('profit', t('reports.profit'), [
    row('salesWithGst', t('reports.totalSales'), sales.totalPaise),
    unlessZero(less('lessReturns', t('reports.returns'), returns.totalPaise)),
    unlessZero(less('lessGst', t('reports.gst'), gst.taxPaise)),
    unlessZero(less('roundOff', t('reports.roundOff'), sales.roundOffPaise - returns.roundOffPaise)),
    unlessZero(less('uncosted', t('reports.uncosted'), profit.uncostedPaise)),
    less('cost', t('reports.cost'), profit.costPaise),
    total('gross', profitLabel(t, 'gross', profit.grossPaise), profit.grossPaise),
    less('lessExpenses', t('expenses.title'), expenses.totalPaise),
    total('net', profitLabel(t, 'net', profit.netPaise), profit.netPaise, { kind: 'result' }),
  ]);

function lossesSection(t, { losses, profit }) {
  const rows = [
    less('writtenOff', t('reports.writtenOff'), losses.writtenOffPaise),
    less('damage', t('reports.damage'), losses.damagePaise),
    less('shortage', t('reports.shortage'), losses.shortagePaise),
  ].filter(unlessZero);
  if (rows.length === 0 && !losses.unknownCount) return null;
  const afterPaise = profit?.afterLossesPaise;
  return section(
    'losses',
    t('reports.losses'),
    [
      ...rows,
      less('totalLosses', t('reports.totalLosses'), losses.totalPaise, { kind: 'total' }),
      profit && total('afterLosses', profitLabel(t, 'final', afterPaise), afterPaise, { kind: 'result' }),
    ],
    losses.unknownCount > 0 && t('reports.uncostedLosses'),
  );
}

function suppliersSection(t, { suppliers }) {
  const rows = [
    row('suppliersCash', t('modes.cash'), suppliers.cashPaise),
    row('suppliersUpi', t('modes.upi'), suppliers.upiPaise),
    row('suppliersOther', t('reports.otherWays'), suppliers.otherPaise),
  ].filter(unlessZero);
  return rows.length > 0 && section('suppliers', t('reports.paidToSuppliers'), rows);
}

// The names of the taxes, by the field that holds each.
export const taxNames = (shop) => ({
  cgstPaise: 'CGST',
  sgstPaise: stateTaxName(shop.stateCode),
  igstPaise: 'IGST',
});

export const outsideGstNote = (t, { outsidePaise }) =>
  outsidePaise > 0 && t('reports.outsideGst', { amount: formatRupees(outsidePaise) });

function gstSection(t, { gst }, shop) {
  const splitOf = (sums) =>
    Object.entries(taxNames(shop))
      .filter(([field]) => sums[field] !== 0)
      .map(([field, name]) => `${name}\u00a0${formatRupees(sums[field])}`)
      .join(' · ');
  return section(
    'gst',
    t('reports.gst'),
    [
      ...gst.rates.map((rate) => {
        const values = { rate: formatPercent(rate.gstRateBp), amount: formatRupees(rate.taxablePaise) };
        return row(`gst${rate.gstRateBp}`, t('reports.gstOn', values), rate.taxPaise, {
          detail: splitOf(rate),
        });
      }),
      total('totalGst', t('reports.totalGst'), gst.taxPaise, { detail: splitOf(gst) }),
    ],
    outsideGstNote(t, gst),
  );
}

export const summarySections = (t, figures) =>
  [salesSection, cashSection, khataSection, expensesSection, suppliersSection, lossesSection]
    .map((sectionOf) => sectionOf(t, figures))
    .filter(Boolean);

// A shop that has left GST still sees the tax that it collected in an earlier period.
const showsGst = ({ gst }, shop) => gst.taxPaise !== 0 || (chargesGst(shop) && gst.rates.length > 0);

export const reportSections = (t, report, shop) =>
  [
    salesSection(t, report),
    profitSection(t, report),
    lossesSection(t, report),
    showsGst(report, shop) && gstSection(t, report, shop),
    khataSection(t, report),
    expensesSection(t, report),
    suppliersSection(t, report),
  ].filter(Boolean);
