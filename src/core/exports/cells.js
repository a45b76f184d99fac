import { businessDay, DAY_MS, dayStartMs } from '../calendar/businessDay.js';
import { plainAmount, plainQty } from '../money/format.js';

// A cell is text, a number, null, or a code: digits that a spreadsheet must not take for a number.
// In a workbook it may also be a day or a time, which Excel counts in days.

export const amountCell = (paise) => (paise == null ? null : Number(plainAmount(paise)));

export const qtyCell = (qtyMilli) => (qtyMilli == null ? null : Number(plainQty(qtyMilli)));

export const percentCell = (rateBp) => (rateBp == null ? null : rateBp / 100);

export const codeCell = (code) => (code ? { code } : null);

const EXCEL_DAYS_TO_1970 = 25_569;

export const dayCell = (day) =>
  day ? { format: 'day', days: Date.parse(day) / DAY_MS + EXCEL_DAYS_TO_1970 } : null;

export const timeCell = (timeMs) => ({
  format: 'time',
  days: (timeMs - dayStartMs(businessDay(timeMs))) / DAY_MS,
});

// Apostrophes count too, so that reading takes off exactly the one that writing put on.
const LIKE_A_FORMULA = /^'*[=+\-@\t\r]/;
const PLAIN_CODE = /^\+?\d[\w./-]*$/;

// CSV has no types. ="0123" is the one form that Excel shows with its zeros and every digit.
export function escapeCell(cell) {
  if (cell?.code) return PLAIN_CODE.test(cell.code) ? `="${cell.code}"` : escapeCell(cell.code);
  return typeof cell === 'string' && LIKE_A_FORMULA.test(cell) ? `'${cell}` : cell;
}

export function unescapeCell(text) {
  if (text[0] === '=') return /^="([^"]*)"$/.exec(text)?.[1] ?? text;
  return text[0] === "'" && LIKE_A_FORMULA.test(text) ? text.slice(1) : text;
}
