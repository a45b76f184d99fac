import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { InputError } from '../InputError.js';
import { toAsciiDigits } from '../money/parse.js';

export const EXPIRING_DAYS = 30;

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const YEAR_FIRST = /^(20\d\d) (\d\d?)(?: (\d\d?))?$/;
const YEAR_LAST = /^(?:(\d\d?) )?(\d\d?) (?:20)?(\d\d)$/;
const DIGITS_ALONE = /^(\d\d)??(0\d|1[0-2])(?:20)?(\d\d)$/;

// 15/03/2027, 15.3.27, 150327, 2027-03-15 or 15-Mar-27. A month alone, as in 03/27, lasts to its end.
export function parseExpiry(typed) {
  const text = toAsciiDigits(typed)
    .toLowerCase()
    .replace(/([a-z]{3})[a-z]*/, (word, start) => ` ${MONTHS.indexOf(start) + 1} `)
    .replace(/[\s/.,'-]+/g, ' ')
    .trim();
  const [date, month, year] =
    YEAR_FIRST.exec(text)?.slice(1).reverse() ??
    (YEAR_LAST.exec(text) ?? DIGITS_ALONE.exec(text))?.slice(1) ??
    [];
  const fullYear = 2000 + (year % 100);
  const day = new Date(date ? Date.UTC(fullYear, month - 1, date) : Date.UTC(fullYear, month, 0));
  // 10/03 is a day with no year, and not October 2003.
  if (day.getUTCMonth() !== month - 1 || fullYear < 2020) throw new InputError('purchases.badExpiry');
  return day.toISOString().slice(0, 10);
}

function takeFrom(lots, qtyMilli) {
  let wantedMilli = qtyMilli;
  for (const lot of lots) {
    const takenMilli = Math.min(lot.qtyMilli, wantedMilli);
    lot.qtyMilli -= takenMilli;
    wantedMilli -= takenMilli;
  }
}

// Which dated lots are still on a shelf that holds `stockMilli`. `events` are its arrivals and write-offs, in order:
// { beforeMilli, deltaMilli, lots }, where a lot is { expiryDay, qtyMilli }.
// The earliest date sells first, and goods with no date take their turn by when they came. Goods that are thrown
// away or sent back are the dated ones.
export function lotsLeft(events, stockMilli) {
  const undated = { turn: '', qtyMilli: 0 };
  let shelf = [undated];
  function sellDownTo(qtyMilli) {
    const soldMilli = sumBy(shelf, 'qtyMilli') - Math.max(qtyMilli, 0);
    if (soldMilli > 0) takeFrom(shelf, soldMilli);
    else undated.qtyMilli -= soldMilli;
  }
  const dated = () => shelf.filter((lot) => lot.expiryDay && lot.qtyMilli > 0);

  for (const { beforeMilli, deltaMilli, lots } of events) {
    sellDownTo(beforeMilli);
    if (deltaMilli < 0) takeFrom(dated(), -deltaMilli);
    else {
      const rest = { turn: dated().at(-1)?.turn ?? '', qtyMilli: deltaMilli - sumBy(lots, 'qtyMilli') };
      shelf = sortBy([...shelf, ...lots.map((lot) => ({ ...lot, turn: lot.expiryDay })), rest], 'turn');
    }
  }
  sellDownTo(stockMilli);
  return dated();
}
