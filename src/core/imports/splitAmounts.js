import memoize from 'lodash/memoize.js';

// An unquoted 1,250 is two cells of a CSV. Where that leaves the row no longer than the headings, only the
// rest of the file can tell it from a 1 beside a 250.

const THOUSANDS = /^(?:₹|rs\.?)? ?-?[1-9]\d{0,2}$/i;
const LATER_GROUPS = /^(?:\d\d,)*\d{3}(?:\.\d+)?(?:\/-| ?[dc]r\.?)?(?=,|$)/i;
const SHORT_NUMBER = /^\d{1,3}(\.\d+)?$/;

const FAR_LARGER = 20;
const ORDINARY_SIZE = 10_000;

const sizeOf = (text = '') => Number(/\d[\d,]*/.exec(text)?.[0].replace(/,/g, '') ?? 0);

// Gives `findSplits(line)`: each number that may have been cut at its comma, with whether that
// `isLikely`, the `cells` that the line would then have, and `values` for a message.
export function createSplitFinder({ lines, isRagged }, columns, { numberFields, moneyFields }) {
  const placesOf = (fields) => fields.map((field) => columns[field]).filter((at) => at != null);
  const [numberAts, moneyAts] = [placesOf(numberFields), placesOf(moneyFields)];
  const largestOf = memoize((at) => Math.max(...lines.map(({ cells }) => sizeOf(cells[at]))));
  const shortNumbersIn = memoize((at) => lines.filter(({ cells }) => SHORT_NUMBER.test(cells[at])).length);

  function splitAt(cells, at) {
    const rest = THOUSANDS.test(cells[at]) && LATER_GROUPS.exec(cells.slice(at + 1).join())?.[0];
    if (!rest) return [];
    const whole = `${cells[at]},${rest}`;
    const nextIsNumber = numberAts.includes(at + 1);
    const isOrdinary = sizeOf(whole) < Math.max(ORDINARY_SIZE, 2 * largestOf(at));
    const isOutOfPlace = !nextIsNumber && shortNumbersIn(at + 1) <= 1;
    const dwarfsIt = (other) => sizeOf(cells[other]) >= FAR_LARGER * sizeOf(cells[at]);
    const isLikely =
      (nextIsNumber && rest.startsWith('0')) ||
      (moneyAts.includes(at) && moneyAts.some(dwarfsIt)) ||
      [isRagged, isOrdinary, isOutOfPlace].filter(Boolean).length >= 2;
    if (!isLikely && !isOrdinary) return [];
    const joined = [...cells.slice(0, at), whole, ...cells.slice(at + whole.split(',').length)];
    return [{ values: { whole, first: cells[at] }, isLikely, cells: joined }];
  }

  return ({ cells }) => numberAts.flatMap((at) => splitAt(cells, at));
}
