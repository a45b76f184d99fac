import { addDays } from '../../core/calendar/businessDay.js';
import { gstFigures, moneyFigures, profitFigures } from '../../core/reports/figures.js';
import { readRateSums, readTopSellers } from './lineSums.js';
import { readDailySales, sumSales } from './sales.js';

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
    `SELECT type, NULL AS category, mode, sum(amountPaise) AS amountPaise FROM ledgerEntries
     WHERE day BETWEEN ? AND ? AND billId IS NULL GROUP BY type, mode
     UNION ALL SELECT 'expense', category, mode, sum(amountPaise) FROM expenses
     WHERE day BETWEEN ? AND ? AND NOT deleted GROUP BY category, mode`,
    [from, to, from, to],
  );

async function readMoney(reader, period, dailySales) {
  const sales = sumSales(dailySales ?? (await readDailySales(reader, period)));
  return moneyFigures({ period, sales, otherSums: await readOtherSums(reader, period) });
}

export function createReports({ store }) {
  const summary = (period) => store.read((reader) => readMoney(reader, period));

  const report = (period) =>
    store.read(async (reader) => {
      const money = await readMoney(reader, period);
      const rates = await readRateSums(reader, period);
      return {
        ...money,
        gst: gstFigures(rates),
        profit: profitFigures(rates, money.expenses.totalPaise),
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

  return { summary, report, dashboard, topSellers, dashboardTopSellers };
}
