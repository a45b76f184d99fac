import escape from 'lodash/escape.js';

import { columnLetter } from '../imports/headings.js';
import { openZip } from './zip.js';

// The xlsx library holds every cell several times over: 450 MB for 10,000 bills, which a phone doesn't have.
// So the few parts of a workbook are written here, a row at a time.

const EXCEL_ROWS = 1_048_576;

const XML = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const LINKS = `${SCHEMAS}/officeDocument/2006/relationships`;
const TYPES = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

// XML can't hold control characters. Excel writes them as _x001D_, so text of that form needs escaping too.
const UNWRITABLE = /[\0-\x08\x0b-\x1f\ufffe\uffff]|_(?=x[\da-f]{4}_)/gi;
const asCode = (letter) => `_x${letter.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;

// A workbook's cells have types, so text is never run as a formula.
function cellXml(cell, address) {
  const value = cell?.code ?? cell;
  if (value == null) return '';
  if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
  const text = escape(value.replace(UNWRITABLE, asCode));
  return `<c r="${address}" t="inlineStr"><is><t xml:space="preserve">${text}</t></is></c>`;
}

function rowXml(cells, row) {
  return `<row r="${row}">${cells.map((cell, at) => cellXml(cell, columnLetter(at) + row)).join('')}</row>`;
}

function sheetStart(headings) {
  const columns = headings.map((heading, at) => {
    const width = /name|product|customer|note/i.test(heading) ? 32 : 18;
    return `<col min="${at + 1}" max="${at + 1}" width="${width}" customWidth="1"/>`;
  });
  return `${XML}<worksheet ${MAIN}><cols>${columns.join('')}</cols><sheetData>${rowXml(headings, 1)}`;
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
      ${typed('workbook', 'sheet.main')}${eachSheet((id) => typed(`worksheets/sheet${id}`, 'worksheet'))}
      </Types>`,
    '_rels/.rels': links(link(1, 'officeDocument', 'xl/workbook.xml')),
    'xl/_rels/workbook.xml.rels': links(
      eachSheet((id) => link(id, 'worksheet', `worksheets/sheet${id}.xml`)),
    ),
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${LINKS}"><sheets>
      ${eachSheet((id, title) => `<sheet name="${escape(title)}" sheetId="${id}" r:id="rId${id}"/>`)}
      </sheets></workbook>`,
  };
}

// `sheets` is { title: { headings, pages } }, and each page is a function that gives, or resolves to, some rows.
// A list too long for one sheet goes on in the next.
export async function workbookFile(baseName, sheets, lastRow = EXCEL_ROWS) {
  const zip = await openZip();
  const titles = [];
  let file, row;

  const endSheet = () => file?.end('</sheetData></worksheet>');
  function startSheet(title, headings) {
    endSheet();
    titles.push(title);
    file = zip.openFile(`xl/worksheets/sheet${titles.length}.xml`);
    file.write(sheetStart(headings));
    row = 1;
  }

  for (const [title, { headings, pages }] of Object.entries(sheets)) {
    let part = 1;
    startSheet(title, headings);
    for (const page of pages) {
      for (const cells of await page()) {
        if (row === lastRow) startSheet(`${title} ${(part += 1)}`, headings);
        file.write(rowXml(cells, (row += 1)));
      }
    }
  }
  endSheet();
  for (const [path, xml] of Object.entries(indexParts(titles))) zip.openFile(path).end(XML + xml);
  return { name: `${baseName}.xlsx`, mimeType: `${TYPES}.sheet`, bytes: zip.finish() };
}
