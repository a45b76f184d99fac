import orderBy from 'lodash/orderBy.js';

// A column is { key, title, text(row) }, and may have:
//
//   width         without it, the column shares the room that is left
//   numeric       aligned right, and sorted largest first
//   optional      left out of a narrow table, the last such column first
//   tone(row)     the text's colour
//   render(row)   an element in place of the text
//   sortBy(row)   what the table sorts by; or `sortable`, where the caller sorts
//   edit          { text(row), save(row, typed), can(row) }. What `save` throws is shown, and the typing stays

const LEAST_SHARED_WIDTH = 170;

export function columnsThatFit(columns, room) {
  const needed = columns.reduce((sum, { width = LEAST_SHARED_WIDTH }) => sum + width, 0);
  const spare = columns.findLast((column) => column.optional);
  if (needed <= room || !spare) return columns;
  return columnsThatFit(
    columns.filter((column) => column !== spare),
    room,
  );
}

// A heading's first press sorts, its second reverses, and its third gives the list its own order back.
export function nextSort(sort, { key, numeric = false }) {
  if (sort?.key !== key) return { key, descending: numeric };
  return sort.descending === numeric ? { key, descending: !numeric } : null;
}

// Blanks come last either way.
export function sortRows(rows, columns, sort) {
  const sortBy = columns.find(({ key }) => key === sort?.key)?.sortBy;
  if (!sortBy) return rows;
  const isBlank = (row) => (sortBy(row) ?? '') === '';
  const value = (row) => sortBy(row)?.toLowerCase?.() ?? sortBy(row);
  return orderBy(rows, [isBlank, value], ['asc', sort.descending ? 'desc' : 'asc']);
}

export const canEdit = ({ edit }, row) => Boolean(edit) && (edit.can?.(row) ?? true);
