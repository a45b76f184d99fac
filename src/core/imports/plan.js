import { InputError } from '../InputError.js';
import { matchRows } from './matching.js';
import { byRow, rowError } from './rows.js';

// What importing would do: an item for each row that may go in, with a `status` of added, changed or
// unchanged, and an error for each that may not. `planItem(match)` may throw an InputError.
export function planRows({ rows, errors }, records, identity, planItem) {
  const items = [];
  const refused = [];
  const counts = { added: 0, changed: 0, unchanged: 0 };
  for (const match of matchRows(rows, records, identity)) {
    try {
      if (match.ambiguous) throw new InputError(identity.ambiguousKey);
      const item = Object.assign(planItem(match), { row: match.row.row, held: match.held });
      counts[item.status] += 1;
      items.push(item);
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      refused.push(rowError(match.row, error.key, error.values));
    }
  }
  return { items, counts, errors: byRow([...errors, ...refused]) };
}

export const statusOf = (held, changed) => {
  if (!held) return 'added';
  return changed ? 'changed' : 'unchanged';
};
