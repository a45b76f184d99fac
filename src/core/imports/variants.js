const SHARED_FIELDS = ['name', 'category'];

// Loyverse names an item on its first row only. The rows of its other sizes repeat just its Handle.
export function withVariantsNamed(table, columns) {
  const handleAt = table.headings.indexOf('Handle');
  if (handleAt < 0) return table;
  const sharedAts = SHARED_FIELDS.map((field) => columns[field]);
  let item = [];
  const lines = table.lines.map((line) => {
    const { cells } = line;
    if (cells[columns.name]) item = cells;
    if (item === cells || !cells[handleAt] || cells[handleAt] !== item[handleAt]) return line;
    return { ...line, cells: cells.map((cell, at) => cell || (sharedAts.includes(at) && item[at]) || '') };
  });
  return { ...table, lines };
}
