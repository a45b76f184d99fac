import { fold } from '../text/tokens.js';

const LINE_BREAK = /[\r\n;|\u2028\u2029]+/;
// WhatsApp puts "[06/01, 9:12 am] Name: " or "06/01/27, 9:12 am - Name: " before each copied message.
const MESSAGE_HEADER =
  /^\W*(?:\[[\d\s/.,:apm-]{8,30}\]|\d\d?\/\d\d?\/\d{2,4},? \d\d?:\d\d\s?(?:[ap]m)? -)(?:[^:]{1,40}:)?/;
const LINK_PHONE_OR_DATE =
  /https?:\S+|(?:\+91[ -]?)?\b[6-9]\d{4}[ -]?\d{5}\b|\b\d\d?[/.-]\d\d?[/.-]\d{2,4}\b/g;
// What WhatsApp shows struck out is copied between tildes. A lone one means "about": "aloo ~2 kg".
const STRUCK_OUT = /(^|[\s*_.)])~[^~\s](?:[^~]*[^~\s])?~(?=[\s*_,.]|$)/g;
// A cross before a number means "times".
const CROSSED_OFF = /(?:^|,)[^,❌]*❌(?!\W*\d)[^,]*/g;
const BULLET = /^(?:\d\ufe0f?\u20e3|\[[ x]?\]|[a-z]\)|[^a-z\d₹.\u0900-\u1fff])+/;
const LIST_NUMBER = /^\d{1,3} ?(?:[.:](?!\d)|\.?[)\]])/;
const FIRST_NUMBER = /^(\d{1,3})(?![\d/])(\.|\s*-)?/;
const UNIT_FIRST = /^\s*(?:kg|kilo|g|gm|l|ltr|litre|किलो|लीटर)(?:\s|$)/;
const NUMBER_IN_LINE = /(?:^|[\s,:])\(?(\d\d?)(?:\)|\.(?![\d.]))\s*(?=\S)/g;
const LIST_LETTER = /^(?:[a-z]\.\s|[ivx]{2,4}[.)])/;
// Counts may happen to run 1, 2, 3, but hardly further.
const LONGEST_CHANCE_RUN = 3;
const HEADING = /^[^\d,]*:[\s*_-]*$/;

/** Left where a list number was taken out that may have been a count: "2 Amul butter 100 g" on a second line. */
export const MAYBE_A_COUNT = ';';

const SPELLINGS = [
  // Recognisers write डेढ़, ढाई and सवा दो as times of day.
  [/\b(\d{1,2}):(00|15|30|45)\b/g, (_, hours, minutes) => Number(hours) + minutes / 60],
  [/((?:₹|\brs\.?) ?\d+),(\d{3})\b/g, '$1$2'],
  // With no item after it, "1,5 kg" or "1,500 g" is one amount.
  [/(\d),(\d{3})(?= ?(?:gm?|ml) *(?:,|$))/gm, '$1$2'],
  [/(\d),(?=\d{1,3} ?(?:kgs?|kilo|l|ltr) *(?:,|$))/gm, '$1.'],
  [/\/-/g, ' rs '],
  // A row from a spreadsheet: "Milk, 2, L".
  [/(\d), ?(?=(?:kgs?|gm?|l|ltr|ml|pcs|pkt) *(?:,|$))/gm, '$1 '],
  [/@/g, ' rate '],
  [/×|\*(?= ?\d)/g, ' x '],
  [/(\b(?:rs|kgs?|gms?|ltr?|pkts?|pcs?|nos?|dr|mr|doz)|रु|कि|ग्रा|ली)\./g, '$1 '],
  [/\.+(?=\s|$)|\.{2,}|[?!•]/g, ','],
];

// "1. sabudana 9 kg 2. rajma 11 kg" is a list that has lost its line breaks.
function breakAtListNumbers(line) {
  const numbers = [];
  const broken = line.replace(NUMBER_IN_LINE, (whole, digits, at) => {
    const isNext = numbers.length > 0 ? digits - numbers.at(-1) === 1 : at === 0 || digits === '1';
    if (!isNext) return whole;
    numbers.push(digits);
    return `\n${digits}. `;
  });
  return numbers.length > 1 ? broken.split('\n') : line;
}

// On one line alone, the "t." of "t. dal" is part of the name.
function withoutListLetters(lines) {
  const lettered = lines.filter((line) => LIST_LETTER.test(line));
  const isList = /^ii/.test(lettered[0]) || (lettered.length > 1 && /^[ai]/.test(lettered[0]));
  return isList ? lines.map((line) => line.replace(LIST_LETTER, '')) : lines;
}

// With no dot after them, numbers that count up are list numbers if the lines have quantities besides, or are many.
function withoutListNumbers(lines) {
  const numbered = lines.filter((line) => FIRST_NUMBER.test(line));
  const rests = numbered.map((line) => line.replace(FIRST_NUMBER, ''));
  const first = parseInt(numbered[0], 10);
  const withQuantity = rests.filter((rest) => /\d/.test(rest)).length;
  const hasHint = withQuantity > 0 || numbered.every((line) => /^\d+\s*-/.test(line));
  const countsUp =
    numbered.length > (first > 1 || numbered.every((line) => /^\d+\.\d/.test(line)) ? 2 : 1) &&
    numbered.every((line, at) => parseInt(line, 10) === first + at && !UNIT_FIRST.test(rests[at])) &&
    (withQuantity > numbered.length / 2 || numbered.length + (hasHint ? 1 : 0) > LONGEST_CHANCE_RUN);
  return lines.map((line) =>
    countsUp && !LIST_NUMBER.test(line)
      ? line.replace(FIRST_NUMBER, (_, number) => (number > 1 ? `${MAYBE_A_COUNT} ` : ''))
      : line.replace(LIST_NUMBER, ''),
  );
}

/** The text of a message without what only lays it out: senders, list numbers, bullets, headings and what is struck out. */
export function withoutLayout(text) {
  const lines = fold(text)
    .split(LINE_BREAK)
    .map((line) =>
      line
        .replace(MESSAGE_HEADER, '')
        .replace(STRUCK_OUT, '$1 ')
        .replace(CROSSED_OFF, (item) => LIST_NUMBER.exec(item)?.[0] ?? '')
        .replace(LINK_PHONE_OR_DATE, ',')
        .replace(BULLET, ''),
    )
    .flatMap(breakAtListNumbers)
    .filter((line, at, all) => at === all.length - 1 || !HEADING.test(line));
  return SPELLINGS.reduce(
    (plain, [from, to]) => plain.replace(from, to),
    withoutListNumbers(withoutListLetters(lines)).join('\n'),
  );
}
