import { useMemo, useState } from 'react';
import { useNewest } from '../../../hooks/common/useNewest.js';
import { canEdit } from './columns.js';

// Which row is chosen and which cell is being edited, and what a click or a key does to them.
// `reveal(at)` scrolls a row into view, and `focus()` takes the keyboard.
export function useTable({ rows, columns, picked, onPick, onOpen, hasDetail, reveal, focus }) {
  const [cursor, setCursor] = useState({});
  const found = useMemo(() => rows.findIndex(({ id }) => id === cursor.id), [rows, cursor.id]);
  const at = Math.max(found, 0);
  const chosen = rows[at];
  const editedKey = found < 0 ? undefined : cursor.editedKey;
  const editableKeys = (row) => columns.filter((column) => canEdit(column, row)).map(({ key }) => key);

  const allPicked = useMemo(() => {
    if (!picked) return undefined;
    const count = picked.size && rows.filter(({ id }) => picked.has(id)).length;
    return count > 0 && (count === rows.length || 'mixed');
  }, [rows, picked]);

  const nearest = (wanted) => Math.min(Math.max(wanted, 0), rows.length - 1);
  const runTo = (to) => rows.slice(Math.min(at, to), Math.max(at, to) + 1);

  function moveTo(wanted, key) {
    const to = nearest(wanted);
    const edits = to === wanted && editableKeys(rows[to]).includes(key);
    setCursor({ id: rows[to].id, editedKey: edits ? key : undefined });
    reveal(to);
    if (!edits) focus();
  }

  const press = useNewest((row) => {
    if (row.id !== cursor.id) setCursor({ id: row.id });
    if (!hasDetail && !editedKey) onOpen?.(row);
  });
  const open = useNewest((row) => onOpen?.(row));
  const edit = useNewest((row, key) => setCursor({ id: row.id, editedKey: key }));

  // With `isRun`, every row from the chosen one to this.
  const pick = useNewest((row, isRun) => {
    const run = isRun ? runTo(rows.indexOf(row)) : [row];
    const next = new Set(picked);
    for (const { id } of run) next[picked.has(row.id) ? 'delete' : 'add'](id);
    onPick(next);
    setCursor({ id: row.id });
  });

  function pickTo(wanted) {
    onPick(new Set([...picked, ...runTo(nearest(wanted)).map(({ id }) => id)]));
    moveTo(wanted);
  }

  const finishEdit = useNewest((row, key, move) => {
    if (row.id !== cursor.id || key !== cursor.editedKey) return;
    if (!move || found < 0) return setCursor({ id: row.id });
    if (move.down) return moveTo(at + move.down, key);
    const keys = editableKeys(row);
    moveTo(at, keys[keys.indexOf(key) + move.across]);
  });

  return {
    at,
    chosen,
    editedKey,
    allPicked,
    moveTo,
    pickTo,
    editChosen: () => moveTo(at, editableKeys(chosen)[0]),
    pickAll: () => onPick(new Set(allPicked === true ? [] : rows.map(({ id }) => id))),
    actions: useMemo(() => ({ press, open, edit, pick, finishEdit }), [press, open, edit, pick, finishEdit]),
  };
}
