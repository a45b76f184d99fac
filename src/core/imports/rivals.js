import { looksLikeAmount } from './cells.js';

const PHONE_DIGITS = /\d{10}/;
const SAMPLES = 20;

// Row numbers and phones are no amounts.
function holdsAmounts(lines, at) {
  const cells = lines
    .map((line) => line.cells[at])
    .filter(Boolean)
    .slice(0, SAMPLES);
  const countsRows = cells.every((cell, place) => cell === String(place + 1));
  const amounts = cells.filter((cell) => looksLikeAmount(cell) && !PHONE_DIGITS.test(cell));
  return !countsRows && amounts.length * 2 > cells.length;
}

// Tells of columns that are left out though they might be `field`, or alter it: those whose heading is known
// as one of `kin`, and where the heading in use `isVague`, as "Rate" and "Amount" are, any unknown amounts.
export function rivalNotices({ headings, lines }, columns, { fieldOf, field, kin = [field], isVague }) {
  const used = headings[columns[field]];
  if (used == null) return [];
  const taken = Object.values(columns);
  const rivals = headings.filter((heading, at) => {
    if (!heading || taken.includes(at)) return false;
    return fieldOf(heading) ? kin.includes(fieldOf(heading)) : isVague(used) && holdsAmounts(lines, at);
  });
  const values = { used, rivals: rivals.map((heading) => `“${heading}”`).join(', ') };
  return rivals.length > 0 ? [{ key: 'imports.notice.rivalColumn', field, values }] : [];
}
