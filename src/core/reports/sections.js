import { categoryName } from '../expenses/expenseRules.js';
import { chargesGst } from '../gst/rates.js';
import { stateTaxName } from '../gst/states.js';
import { formatPercent, formatRupees } from '../money/format.js';
import { scale } from '../money/integers.js';

// A section is { id, title, rows, note }, and a row { id, label, paise, detail, kind }, whose kind is
// plain, total or result. The screen, the PDF and the thermal slip all draw these.
const row = (id, label, paise, more) => ({ id, label, paise, kind: 'plain', ...more });
const total = (id, label, paise, more) => row(id, label, paise, { kind: 'total', ...more });
const section = (id, title, rows, note) => ({ id, title, rows: rows.filter(Boolean), note: note || null });

// Subtracted, since negating nothing would give -0.
const less = (id, label, paise) => row(id, label, 0 - paise);
const unlessZero = (line) => line.paise !== 0 && line;

const salesSection = (t, { sales }) =>
  section(
    'sales',
    t('reports.sales'),
    [
      ...['cash', 'upi', 'credit'].map((mode) => row(mode, t(`modes.${mode}`), sales[`${mode}Paise`])),
      total('totalSales', t('reports.totalSales'), sales.totalPaise, {
        detail: t('reports.billCount', { count: sales.billCount }),
      }),
    ],
    sales.discountPaise > 0 && t('reports.discountsGiven', { amount: formatRupees(sales.discountPaise) }),
  );

const khataSection = (t, { creditGivenPaise, udharPaise, collected }) =>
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
  ]);

const expensesSection = (t, { expenses }) =>
  section('expenses', t('expenses.title'), [
    ...expenses.categories.map(({ category, amountPaise }) =>
      row(category, categoryName(category, t), amountPaise),
    ),
    total('totalExpenses', t('reports.totalExpenses'), expenses.totalPaise),
  ]);

const cashSection = (t, { sales, collected, expenses, netCashPaise, netUpiPaise }) =>
  section('cash', t('reports.cashTitle'), [
    row('cashSales', t('reports.cashSales'), sales.cashPaise),
    row('cashIn', t('reports.cashCollected'), collected.cashPaise),
    less('cashSpent', t('reports.cashSpent'), expenses.cashPaise),
    total('netCash', t('reports.netCash'), netCashPaise, { kind: 'result' }),
    row('netUpi', t('reports.netUpi'), netUpiPaise),
  ]);

export const profitLabel = (t, stage, paise) => t(`reports.${stage}${paise < 0 ? 'Loss' : 'Profit'}`);

export function uncostedNote(t, { uncostedPaise, taxablePaise }) {
  const shareBp = scale(uncostedPaise, 1000, taxablePaise) * 10;
  // Some sales are left out, so the share never reads as nothing.
  const share = shareBp > 0 ? formatPercent(shareBp) : `<${formatPercent(10)}`;
  return t('reports.uncostedNote', { share });
}

// From the till's total down to the profit, so that each step can be checked by hand.
const profitSection = (t, { sales, gst, profit, expenses }) =>
  section('profit', t('reports.profit'), [
    row('salesWithGst', t('reports.totalSales'), sales.totalPaise),
    unlessZero(less('lessGst', t('reports.gst'), gst.taxPaise)),
    unlessZero(less('roundOff', t('reports.roundOff'), sales.roundOffPaise)),
    unlessZero(less('uncosted', t('reports.uncosted'), profit.uncostedPaise)),
    less('cost', t('reports.cost'), profit.costPaise),
    total('gross', profitLabel(t, 'gross', profit.grossPaise), profit.grossPaise),
    less('lessExpenses', t('expenses.title'), expenses.totalPaise),
    total('net', profitLabel(t, 'net', profit.netPaise), profit.netPaise, { kind: 'result' }),
  ]);

// The names of the taxes, by the field that holds each.
export const taxNames = (shop) => ({
  cgstPaise: 'CGST',
  sgstPaise: stateTaxName(shop.stateCode),
  igstPaise: 'IGST',
});

function gstSection(t, { gst }, shop) {
  const splitOf = (sums) =>
    Object.entries(taxNames(shop))
      .filter(([field]) => sums[field] !== 0)
      .map(([field, name]) => `${name}\u00a0${formatRupees(sums[field])}`)
      .join(' · ');
  return section('gst', t('reports.gst'), [
    ...gst.rates.map((rate) => {
      const values = { rate: formatPercent(rate.gstRateBp), amount: formatRupees(rate.taxablePaise) };
      return row(`gst${rate.gstRateBp}`, t('reports.gstOn', values), rate.taxPaise, {
        detail: splitOf(rate),
      });
    }),
    total('totalGst', t('reports.totalGst'), gst.taxPaise, { detail: splitOf(gst) }),
  ]);
}

export const summarySections = (t, figures) =>
  [salesSection, cashSection, khataSection, expensesSection].map((sectionOf) => sectionOf(t, figures));

// A shop that has left GST still sees the tax that it collected in an earlier period.
const showsGst = (report, shop) =>
  report.gst.taxPaise > 0 || (chargesGst(shop) && report.sales.billCount > 0);

export const reportSections = (t, report, shop) =>
  [salesSection, profitSection, showsGst(report, shop) && gstSection, khataSection, expensesSection]
    .filter(Boolean)
    .map((sectionOf) => sectionOf(t, report, shop));
