import { plainAmount, plainQty } from '../money/format.js';

// A cell is text, a number, null, or a code: digits that a spreadsheet must not take for a number.

export const amountCell = (paise) => (paise == null ? null : Number(plainAmount(paise)));

export const qtyCell = (qtyMilli) => (qtyMilli == null ? null : Number(plainQty(qtyMilli)));

export const percentCell = (rateBp) => (rateBp == null ? null : rateBp / 100);

export const codeCell = (code) => (code ? { code } : null);

export const yesNoCell = (flag) => (flag ? 'Yes' : 'No');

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
