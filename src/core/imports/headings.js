import { wordKey } from './text.js';

const BRACKETS = /\([^)]*\)|\[[^\]]*\]/g;

// "Quantity (Opening Balance)" is read only where the file has no later figure.
const EARLIER_FIGURE = /[([](opening|outwards|transactions)/i;
const LAST_RANK = 1000;
const LONGEST_HEADING = 200;

const withoutBrackets = (heading) => heading.replace(BRACKETS, '');

const QUALIFIER =
  /(?:\bper |\bin (?!stock|hand)|प्रति |\/ ?(?=(?:kg|l|ltr|doz|dozen|box|case|ctn|carton|bag|qtl|pack|pkt|strip|piece|pc|pcs|unit)\b)|\b(?:incl?|excl?|including|excluding|inclusive|exclusive|with|without|before|after)\b\.? ?(?:of )?(?:[\d.]+ ?% ?)?(?:gst|tax))[^()]*$/i;

// "Cost per dozen" and "weightInGms" as "Cost (per dozen)" and "weight (In Gms)".
export const withBrackets = (heading) =>
  heading
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/_/g, ' ')
    .replace(QUALIFIER, (qualifier, at) => (at > 0 ? `(${qualifier})` : qualifier));

// Whether a heading is one of `names`, which are separated by commas.
export const isAmong = (names, heading = '') =>
  names.split(',').some((name) => wordKey(name) === wordKey(withoutBrackets(withBrackets(heading))));

// `namesByField` lists each field's usual headings, the surest first. Only whole names match, with or
// without their brackets. `rulesOut` holds, by field, the bracketed words that make it something else.
export function createHeadings(namesByField, rulesOut = {}) {
  const known = new Map(
    Object.entries(namesByField).flatMap(([field, names]) =>
      names.split(',').map((name, rank) => [wordKey(name), { field, rank }]),
    ),
  );

  function lookUp(written) {
    if (written.length > LONGEST_HEADING) return undefined;
    const heading = withBrackets(written);
    const bare = withoutBrackets(heading);
    const plain = known.get(wordKey(bare));
    // "Rate (Purchase)" is the purchase rate, but "Name (Hindi)" may be the only name that there is.
    const turned =
      plain?.field === 'name' ? undefined : known.get(wordKey((heading.match(BRACKETS)?.[0] ?? '') + bare));
    const match = known.get(wordKey(heading)) ?? turned ?? plain;
    if (!match || rulesOut[match.field]?.test(heading.normalize('NFD'))) return undefined;
    return EARLIER_FIGURE.test(heading) ? { ...match, rank: LAST_RANK + match.rank } : match;
  }

  // The column of each field that has one, as { name: 0, price: 3 }.
  function matchColumns(headings) {
    const matches = headings.map(lookUp);
    const columns = {};
    matches.forEach((match, at) => {
      const held = match && matches[columns[match.field]];
      if (match && (!held || match.rank < held.rank)) columns[match.field] = at;
    });
    return columns;
  }

  const fieldOf = (heading) => lookUp(heading)?.field;

  return { fields: Object.keys(namesByField), fieldOf, matchColumns };
}

// A column holds one field, and a field comes from one column. A null field leaves the column out.
export function assignColumn(columns, at, field) {
  const others = Object.entries(columns).filter(([, column]) => column !== at);
  return Object.fromEntries(field ? [...others, [field, at]] : others);
}

// A, B … Z, AA
export const columnLetter = (at) =>
  (at >= 26 ? columnLetter(Math.floor(at / 26) - 1) : '') + String.fromCharCode(65 + (at % 26));
