import { InputError } from '../InputError.js';
import { countHeadings } from './headingRow.js';
import { wordKey } from './text.js';

// A sheet may hold several lists, under or beside each other. Read by the headings of one, the others would
// lose their rows, or have their stock taken for a price.

const hasNumber = ({ cells }) => cells.some((cell) => /^(₹|rs\.?)? ?-?\d/i.test(cell));

const isHeadingLine = (line, fieldOf) =>
  !hasNumber(line) &&
  line.cells.some((cell) => cell && fieldOf(cell) === 'name') &&
  countHeadings(line.cells, fieldOf) > 1;

function standsTwice(written, fieldOf) {
  const keys = written.map(wordKey);
  const repeated = written.filter((_, at) => keys.indexOf(keys[at]) < at);
  return isHeadingLine({ cells: repeated }, fieldOf);
}

const secondList = ({ row }) => new InputError('imports.file.secondList', { row });

// The lines under the headings, less those that only repeat them, as on each printed page.
export function linesOfOneList(lines, { headingAt, written }, fieldOf) {
  if (headingAt < 0) return lines;
  if (standsTwice(written, fieldOf)) throw new InputError('imports.file.sideBySide');

  const above = lines.slice(0, headingAt);
  const startsList = (line, at) => isHeadingLine(line, fieldOf) && above.slice(at + 1).some(hasNumber);
  if (above.some(startsList)) throw secondList(lines[headingAt]);

  return lines.slice(headingAt + 1).filter((line, place) => {
    if (written.every((text, at) => text === line.cells[at])) return false;
    if (place === 0 || !isHeadingLine(line, fieldOf)) return true;
    if (line.cells.every((cell, at) => !cell || fieldOf(cell) === fieldOf(written[at] ?? ''))) return false;
    throw secondList(line);
  });
}
