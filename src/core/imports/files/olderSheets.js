import { countUpTo, MAX_CELLS, tooManyCells } from '../limits.js';

// As for an XLSX, the library is kept from whatever covers a range of cells, since it would visit each.

const LINK_RECORDS = [0x01b8, 0x0800];
const IGNORED_RECORD = 0x01c0;
const MOST_MERGES = 2000;

const sheetsOf = ({ SheetNames, Sheets, Workbook }) =>
  SheetNames.map((name, at) => ({
    name,
    isHidden: Boolean(Workbook?.Sheets?.[at]?.Hidden),
    read: () => Sheets[name],
  }));

export function xlsSheets(bytes, { CFB, parse_xlscfb: parse }, options) {
  const container = CFB.read(bytes, { type: 'array' });
  if (CFB.find(container, 'EncryptedPackage')) throw new RangeError('The workbook has a password');
  const stream = CFB.find(container, '/Workbook')?.content ?? [];
  const short = (at) => stream[at] + 256 * stream[at + 1];
  for (let at = 0; at + 4 <= stream.length; at += 4 + short(at + 2)) {
    if (LINK_RECORDS.includes(short(at)))
      [stream[at], stream[at + 1]] = [IGNORED_RECORD % 256, IGNORED_RECORD >> 8];
  }
  return sheetsOf(parse(container, { ...options }));
}

// The web pages and XML that some apps save as .xls.
export function markupSheets(text, { read }, options) {
  if (/<(office:document|uof:)/i.test(text)) throw new RangeError('Neither a web page nor an Excel sheet');
  const isOver = (pattern, most) => countUpTo(text, pattern, most) > most;
  if (isOver(/<[^/]/g, MAX_CELLS) || isOver(/(?:row|col)span=["']?(?!1\b)\d/gi, MOST_MERGES))
    throw tooManyCells();
  return sheetsOf(read(text.replace(/\s(?:ss:)?Span=["']\d{3,}["']/g, ''), { ...options, type: 'string' }));
}
