const SHARED_FIELDS = ['name', 'category'];
const LATER_OPTIONS = ['Option 2 value', 'Option 3 value'];

// Loyverse names an item on its first row only. The rows of its other sizes repeat just its Handle.
// A variant may have further options, such as a colour, and they join its size.
export function withVariantsNamed(table, columns) {
  const handleAt = table.headings.indexOf('Handle');
  if (handleAt < 0) return table;
  const sharedAts = SHARED_FIELDS.map((field) => columns[field]);
  const optionAts = new Set([columns.packSize, ...LATER_OPTIONS.map((name) => table.headings.indexOf(name))]);
  let item = [];
  const lines = table.lines.map((line) => {
    const { cells } = line;
    if (cells[columns.name]) item = cells;
    const isOfItem = cells[handleAt] && cells[handleAt] === item[handleAt];
    function cellAt(cell, at) {
      if (at === columns.packSize)
        return [...optionAts]
          .map((option) => cells[option])
          .filter(Boolean)
          .join(' ');
      return cell || (isOfItem && sharedAts.includes(at) && item[at]) || '';
    }
    return { ...line, cells: cells.map(cellAt) };
  });
  return { ...table, lines };
}
