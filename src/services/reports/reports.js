import { addDays } from '../../core/calendar/businessDay.js';
import { daysOf, periodOf, rangeOf } from '../../core/calendar/periods.js';
import { gstFigures, moneyFigures, profitFigures } from '../../core/reports/figures.js';
import { readRateSums, readTopSellers } from './lineSums.js';
import { readDailySales, sumSales } from './sales.js';

const REPORT_TOP = 10;
const DASHBOARD_TOP = 5;
const DASHBOARD_DAYS = 7;

async function readMoney(reader, period) {
  const days = [period.from, period.to];
  return moneyFigures({
    period,
    sales: sumSales(await readDailySales(reader, period)),
    // A bill's credit is read from the bill, so that a cancelled one counts on no day.
    entrySums: await reader.all(
      `SELECT type, mode, sum(amountPaise) AS amountPaise FROM ledgerEntries
       WHERE day BETWEEN ? AND ? AND billId IS NULL GROUP BY type, mode`,
      days,
    ),
    expenseSums: await reader.all(
      `SELECT category, mode, sum(amountPaise) AS amountPaise FROM expenses
       WHERE day BETWEEN ? AND ? AND NOT deleted GROUP BY category, mode`,
      days,
    ),
  });
}

async function readEveryDay(reader, period) {
  const totals = new Map((await readDailySales(reader, period)).map((row) => [row.day, row.totalPaise]));
  return daysOf(period).map((day) => ({ day, totalPaise: totals.get(day) ?? 0 }));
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
        topSellers: await readTopSellers(reader, period, REPORT_TOP),
      };
    });

  const dashboard = (today) =>
    store.read(async (reader) => {
      const week = rangeOf(addDays(today, 1 - DASHBOARD_DAYS), today);
      return {
        today: await readMoney(reader, periodOf('day', today)),
        days: await readEveryDay(reader, week),
        topSellers: await readTopSellers(reader, week, DASHBOARD_TOP),
      };
    });

  return { summary, report, dashboard };
}
