import escape from 'lodash/escape.js';

import { columnLetter } from '../imports/headings.js';
import { joinBytes } from '../joinBytes.js';
import { openZip } from './zip.js';

// The xlsx library holds every cell several times over: 450 MB for 10,000 bills, which a phone doesn't have.
// So the few parts of a workbook are written here, a row at a time.

const EXCEL_ROWS = 1_048_576;

const XML = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const LINKS = `${SCHEMAS}/officeDocument/2006/relationships`;
const TYPES = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

// Each is a place among the `cellXfs` of STYLES.
const STYLE_OF = { heading: 1, day: 2, time: 3 };
const STYLES = `<styleSheet ${MAIN}>
  <numFmts count="1"><numFmt numFmtId="164" formatCode="dd/mm/yyyy"/></numFmts>
  <fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
  <fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
  <borders count="1"><border/></borders>
  <cellStyleXfs count="1"><xf numFmtId="0" fontId="0"/></cellStyleXfs>
  <cellXfs count="4"><xf numFmtId="0" fontId="0"/><xf numFmtId="0" fontId="1" applyFont="1"/>
    <xf numFmtId="164" fontId="0" applyNumberFormat="1"/><xf numFmtId="18" fontId="0" applyNumberFormat="1"/></cellXfs>
  <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
  </styleSheet>`;
const FROZEN_HEADINGS =
  '<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>';

// XML can't hold control characters. Excel writes them as _x001D_, so text of that form needs escaping too.
const UNWRITABLE = /[\0-\x08\x0b-\x1f\ufffe\uffff]|_(?=x[\da-f]{4}_)/gi;
const asCode = (letter) => `_x${letter.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;

// A workbook's cells have types, so text is never run as a formula.
function cellXml(cell, address, style) {
  if (cell?.format) return `<c r="${address}" s="${STYLE_OF[cell.format]}"><v>${cell.days}</v></c>`;
  const value = cell?.code ?? cell;
  if (value == null) return '';
  if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
  const text = escape(value.replace(UNWRITABLE, asCode));
  return `<c r="${address}"${style} t="inlineStr"><is><t xml:space="preserve">${text}</t></is></c>`;
}

function rowXml(cells, row) {
  const style = row === 1 ? ` s="${STYLE_OF.heading}"` : '';
  return `<row r="${row}">${cells.map((cell, at) => cellXml(cell, columnLetter(at) + row, style)).join('')}</row>`;
}

function sheetStart(headings) {
  const columns = headings.map((heading, at) => {
    const width = /name|product|address|supplier|note|नाम|सामान|पता|सप्लायर|नोट/i.test(heading) ? 32 : 18;
    return `<col min="${at + 1}" max="${at + 1}" width="${width}" customWidth="1"/>`;
  });
  return `${XML}<worksheet ${MAIN}>${FROZEN_HEADINGS}<cols>${columns.join('')}</cols><sheetData>${rowXml(headings, 1)}`;
}

// The parts that list the sheets, by path.
function indexParts(titles) {
  const eachSheet = (xmlOf) => titles.map((title, at) => xmlOf(at + 1, title)).join('');
  const link = (id, type, target) =>
    `<Relationship Id="rId${id}" Type="${LINKS}/${type}" Target="${target}"/>`;
  const links = (xml) =>
    `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${xml}</Relationships>`;
  const typed = (part, type) => `<Override PartName="/xl/${part}.xml" ContentType="${TYPES}.${type}+xml"/>`;
  return {
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
      <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
      <Default Extension="xml" ContentType="application/xml"/>
      ${typed('workbook', 'sheet.main')}${typed('styles', 'styles')}
      ${eachSheet((id) => typed(`worksheets/sheet${id}`, 'worksheet'))}
      </Types>`,
    '_rels/.rels': links(link(1, 'officeDocument', 'xl/workbook.xml')),
    'xl/_rels/workbook.xml.rels': links(
      eachSheet((id) => link(id, 'worksheet', `worksheets/sheet${id}.xml`)) +
        link(titles.length + 1, 'styles', 'styles.xml'),
    ),
    'xl/styles.xml': STYLES,
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${LINKS}"><sheets>
      ${eachSheet((id, title) => `<sheet name="${escape(title)}" sheetId="${id}" r:id="rId${id}"/>`)}
      </sheets></workbook>`,
  };
}

export const WORKBOOK_TYPE = `${TYPES}.sheet`;

// The file goes to `write(bytes)` as it is made. Rows are added one list after another, and a list too long for one
// sheet goes on in the next.
export async function openWorkbook(write, lastRow = EXCEL_ROWS) {
  const zip = await openZip(write);
  const titles = [];
  let file, row, listTitle, part;

  const endSheet = () => file?.end('</sheetData></worksheet>');
  function startSheet(title, headings) {
    endSheet();
    part = title === listTitle ? part + 1 : 1;
    listTitle = title;
    titles.push(part > 1 ? `${title} ${part}` : title);
    file = zip.openFile(`xl/worksheets/sheet${titles.length}.xml`);
    file.write(sheetStart(headings));
    row = 1;
  }

  return {
    add(title, headings, rows) {
      if (title !== listTitle) startSheet(title, headings);
      for (const cells of rows) {
        if (row === lastRow) startSheet(title, headings);
        file.write(rowXml(cells, (row += 1)));
      }
    },
    finish() {
      endSheet();
      for (const [path, xml] of Object.entries(indexParts(titles))) zip.openFile(path).end(XML + xml);
      zip.finish();
    },
  };
}

// A workbook small enough to hold. `sheets` is { title: { headings, pages } }, and each page is a function that gives,
// or resolves to, some rows.
export async function workbookFile(baseName, sheets, lastRow) {
  const pieces = [];
  const workbook = await openWorkbook((bytes) => pieces.push(bytes), lastRow);
  for (const [title, { headings, pages }] of Object.entries(sheets)) {
    workbook.add(title, headings, []);
    for (const page of pages) workbook.add(title, headings, await page());
  }
  workbook.finish();
  return { name: `${baseName}.xlsx`, mimeType: WORKBOOK_TYPE, bytes: joinBytes(pieces) };
}
