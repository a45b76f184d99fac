import once from 'lodash/once.js';

import { countUpTo, MAX_CELLS, MAX_FILLED_ROWS, tooManyCells, tooManyRows } from '../limits.js';
import { openZipParts } from './zipParts.js';

// The xlsx library makes an object for every cell that a link, a note or a format touches, however many. So it is
// never given the owner's file, but a copy of one sheet that holds only values and number formats.

const MAIN = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
const TYPES = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
const CONTENT_TYPES = `<Types xmlns="http://schemas.openxmlformats.org/package/2006/content-types">
  <Override PartName="/xl/styles.xml" ContentType="${TYPES}.styles+xml"/>
  <Override PartName="/xl/sharedStrings.xml" ContentType="${TYPES}.sharedStrings+xml"/></Types>`;

// A cell or row with no address follows the one before it, which must then stay, though it be empty.
const EMPTY_CELL = /<c(?: [^<>]*)?(?:\/>|><\/c>)(?=\s*(?:<c r=|<\/row>))/g;
const EMPTY_ROW = /<row(?: [^<>]*)?(?:\/>|>\s*<\/row>)(?=\s*(?:<row r=|<\/sheetData>))/g;

const MOST_SHEETS = 1000;
const MOST_FORMATS = 200_000;
const TAGS_PER_CELL = 3;

// The first such element, or nothing. Some programs give every tag a prefix, which is dropped.
function element(xml, name) {
  const start = new RegExp(`<(\\w+:)?${name}[\\s>]`).exec(xml);
  const closing = start && `</${start[1] ?? ''}${name}>`;
  const end = start ? xml.indexOf(closing, start.index) : -1;
  if (end < 0) return '';
  const whole = xml.slice(start.index, end + closing.length);
  return start[1] ? whole.replace(/<\w+:/g, '<').replace(/<\/\w+:/g, '</') : whole;
}

function limited(xml, mostTags) {
  if (countUpTo(xml, /<[^/]/g, mostTags) > mostTags) throw tooManyCells();
  return xml;
}

function valuesOf(sheetXml) {
  const filled = element(sheetXml, 'sheetData').replace(EMPTY_CELL, '').replace(EMPTY_ROW, '');
  if (countUpTo(filled, /<(?:c|row)[ />]/g, MAX_CELLS) > MAX_CELLS) {
    throw countUpTo(filled, /<\/c>\s*<\/row>/g, MAX_FILLED_ROWS) > MAX_FILLED_ROWS
      ? tooManyRows()
      : tooManyCells();
  }
  // That a cell has a formula matters, but not the range that shares it.
  return limited(filled, MAX_CELLS * TAGS_PER_CELL)
    .replace(/<f [^<>]*\/>/g, '<f>…</f>')
    .replace(/<f [^<>]*>/g, '<f>');
}

/** Each sheet as `{ name, isHidden, read() }`. `parse(bytes)` is the library's. */
export async function xlsxSheets(bytes, parse) {
  const fflate = await import('fflate');
  const textOf = openZipParts(bytes, fflate);

  function parseParts({ sheets, styles = '', strings = '', values = '' }) {
    const parts = {
      '[Content_Types].xml': CONTENT_TYPES,
      'xl/workbook.xml': `<workbook ${MAIN}>${sheets}</workbook>`,
      'xl/styles.xml': `<styleSheet ${MAIN}>${styles}</styleSheet>`,
      'xl/sharedStrings.xml': strings || '<sst></sst>',
      'xl/worksheets/sheet1.xml': `<worksheet ${MAIN}>${values}</worksheet>`,
    };
    for (const path in parts) parts[path] = fflate.strToU8(parts[path]);
    return parse(fflate.zipSync(parts, { level: 0 }));
  }

  const links = limited(textOf('xl/_rels/workbook.xml.rels'), 2 * MOST_SHEETS).match(/<[^<>]*>/g) ?? [];
  const attribute = (tag, name) => new RegExp(`\\s${name}=["']([^"']*)`).exec(tag)?.[1] ?? '';
  function partLinked(isIt) {
    const target = attribute(links.find(isIt) ?? '', 'Target');
    return textOf(target.startsWith('/') ? target.slice(1) : `xl/${target}`);
  }
  const partOfType = (type) =>
    partLinked((link) => attribute(link, 'Type').endsWith(`/${type}`)) || textOf(`xl/${type}.xml`);

  const sharedParts = once(() => {
    const styles = partOfType('styles');
    return {
      sheets: '<sheets><sheet name="only" sheetId="1"/></sheets>',
      styles: limited(element(styles, 'numFmts') + element(styles, 'cellXfs'), MOST_FORMATS),
      strings: limited(element(partOfType('sharedStrings'), 'sst'), MAX_CELLS),
    };
  });

  const { Workbook } = parseParts({
    sheets: limited(element(textOf('xl/workbook.xml'), 'sheets'), MOST_SHEETS),
  });
  if (Workbook.Sheets.length === 0) throw new RangeError('The zip holds no workbook');
  return Workbook.Sheets.map(({ name, id, Hidden }) => ({
    name,
    isHidden: Boolean(Hidden),
    read() {
      const values = valuesOf(partLinked((link) => attribute(link, 'Id') === id));
      return parseParts({ ...sharedParts(), values }).Sheets.only;
    },
  }));
}
