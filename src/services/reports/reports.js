import { addDays } from '../../core/calendar/businessDay.js';
import { gstFigures, lossFigures, moneyFigures, profitFigures } from '../../core/reports/figures.js';
import { sumOf } from '../../core/money/integers.js';
import { itemFigures } from '../../core/reports/itemFigures.js';
import { KHATA_TOPICS } from '../khata/balances.js';
import { readSupplierPayments, SUPPLIER_PAYMENT_TABLES } from '../purchases/supplierPayments.js';
import { readStockLosses } from '../stock/losses.js';
import { readItemSums, readRateSums, readTopSellers } from './lineSums.js';
import { readDailySales, SALES_TOPICS, sumSales } from './sales.js';

export const MONEY_TOPICS = [
  ...SALES_TOPICS,
  ...KHATA_TOPICS,
  ...SUPPLIER_PAYMENT_TABLES,
  'expenses',
  'stockMoves',
];
export const ITEM_TOPICS = [...SALES_TOPICS, 'products', 'categories', 'mergedRecords'];

const REPORT_TOP = 10;
const DASHBOARD_TOP = 5;
const DASHBOARD_DAYS = 7;

// Not from core/calendar/periods.js, so that the Dashboard opens without loading moment.
const daysEnding = (today) =>
  Array.from({ length: DASHBOARD_DAYS }, (_, at) => addDays(today, at + 1 - DASHBOARD_DAYS));
const weekEnding = (today) => ({ from: daysEnding(today)[0], to: today });

// One statement, since each is several trips to the browser's worker.
// A bill's credit is read from the bill and not from here, so that a cancelled one counts on no day.
const readOtherSums = (reader, { from, to }) =>
  reader.all(
    `SELECT type, NULL AS category, mode, sum(amountPaise) AS amountPaise FROM khataLines
     WHERE day BETWEEN ? AND ? AND billId IS NULL GROUP BY type, mode
     UNION ALL SELECT 'expense', category, mode, sum(amountPaise) FROM expenses
     WHERE day BETWEEN ? AND ? AND NOT deleted GROUP BY category, mode`,
    [from, to, from, to],
  );

const readReturnSums = (reader, { from, to }) =>
  reader.first(
    `SELECT count(*) AS count, total(totalPaise) AS totalPaise, total(refundCashPaise) AS cashPaise,
       total(refundUpiPaise) AS upiPaise, total(khataPaise) AS khataPaise, total(roundOffPaise) AS roundOffPaise
     FROM returns WHERE day BETWEEN ? AND ? AND status = 'active'`,
    [from, to],
  );

export async function readMoney(reader, period, dailySales) {
  const [days, returns, otherSums, suppliers] = await Promise.all([
    dailySales ?? readDailySales(reader, period),
    readReturnSums(reader, period),
    readOtherSums(reader, period),
    readSupplierPayments(reader, period),
  ]);
  return moneyFigures({ period, sales: sumSales(days), returns, otherSums, suppliers });
}

async function readSummary(reader, period) {
  const [money, stockLosses] = await Promise.all([
    readMoney(reader, period),
    readStockLosses(reader, period),
  ]);
  return { ...money, losses: lossFigures(money.writtenOffPaise, stockLosses) };
}

export function createReports({ store }) {
  const summary = (period) => store.read((reader) => readSummary(reader, period));

  const report = (period) =>
    store.read(async (reader) => {
      const [money, rates] = await Promise.all([readSummary(reader, period), readRateSums(reader, period)]);
      return {
        ...money,
        gst: gstFigures(rates),
        lineDiscountPaise: sumOf(rates, 'lineDiscountPaise'),
        profit: profitFigures(rates, money),
      };
    });

  const dashboard = (today) =>
    store.read(async (reader) => {
      const dailySales = await readDailySales(reader, weekEnding(today));
      const salesOn = (day) => dailySales.filter((row) => row.day === day);
      return {
        today: await readMoney(reader, { kind: 'day', from: today, to: today }, salesOn(today)),
        days: daysEnding(today).map((day) => ({ day, ...sumSales(salesOn(day)) })),
      };
    });

  // Rankings are read apart from the figures: they take longest, and are drawn last on the page.
  const topSellers = (period) => readTopSellers(store, period, REPORT_TOP);
  const dashboardTopSellers = (today) => readTopSellers(store, weekEnding(today), DASHBOARD_TOP);

  const itemSales = async (period) => itemFigures(await readItemSums(store, period));

  return { summary, report, dashboard, topSellers, dashboardTopSellers, itemSales };
}
