import { hasLostLetters } from './cells.js';

// A list typed by hand often has a title above each kind of goods: GROCERY, STATIONERY.

const LONGEST_TITLE = 40;

const isCapitals = (text = '') => /[A-Z]/.test(text) && !/[a-z]/.test(text);

/** The titles' `lines`, and `groupOf`, the title that each other row stands under, by its row number. */
export function findSections({ lines }, columns) {
  const isFew = (test) => lines.filter(test).length * 2 <= lines.length;
  const otherFieldAts = Object.values(columns).filter((at) => at !== columns.category);
  let namesAreInLowerCase;

  // A lone name is a product with no price, unless its capitals or its missing serial number set it apart.
  function standsOut(cells, next) {
    if (columns.name > 0 && /^\d{1,4}\.?$/.test(next[0]) && !otherFieldAts.includes(0)) return true;
    namesAreInLowerCase ??= isFew((line) => isCapitals(line.cells[columns.name]));
    return namesAreInLowerCase && isCapitals(cells[columns.name]);
  }

  function titleAt(place) {
    const [{ cells }, next] = [lines[place], lines[place + 1]?.cells];
    const [text, other] = cells.filter(Boolean);
    if (other || !next || /\d/.test(text) || text.length > LONGEST_TITLE || hasLostLetters(text)) return null;
    const at = cells.indexOf(text);
    return (at === columns.name ? standsOut(cells, next) : !otherFieldAts.includes(at)) ? text : null;
  }

  const found = { lines: new Set(), groupOf: new Map() };
  let current = titleAt(0);
  if (!current) return found;
  lines.forEach((line, place) => {
    const title = titleAt(place);
    current = title ?? current;
    if (title) found.lines.add(line);
    else found.groupOf.set(line.row, current.replace(/^[-*= ]+|[-*=: ]+$/g, '') || null);
  });
  return found;
}
