// Field names would be over half of what is stored. So an account keeps each list of names once, as a layout, and a
// row is stored as [layout, ...values], without its id. A row that gets no layout is stored as plain JSON, as are
// those of release 1.0.0.
import { accountCipher } from '../encryption/accountKeys.js';

// They are read with every call.
const MOST_LAYOUTS_BYTES = 16_384;

export function openRowPacking(masterKey, account) {
  const cipher = accountCipher(masterKey, account);
  const layouts = account.rowLayouts ? JSON.parse(cipher.openLayouts(account.rowLayouts)) : [];
  const storedCount = layouts.length;
  let isFull = false;

  function layoutOf(names) {
    const at = layouts.findIndex(
      (layout) => layout.length === names.length && layout.every((name, index) => name === names[index]),
    );
    if (at >= 0 || isFull) return at;
    isFull = JSON.stringify([...layouts, names]).length > MOST_LAYOUTS_BYTES;
    return isFull ? -1 : layouts.push(names) - 1;
  }

  return {
    seal(table, row) {
      const names = Object.keys(row)
        .filter((name) => name !== 'id')
        .sort();
      const layout = layoutOf(names);
      const packed = layout < 0 ? row : [layout, ...names.map((name) => row[name])];
      return cipher.sealRow(table, row.id, JSON.stringify(packed));
    },

    open(table, id, sealed) {
      const packed = JSON.parse(cipher.openRow(table, id, sealed));
      if (!Array.isArray(packed)) return packed;
      const row = { id };
      layouts[packed[0]].forEach((name, at) => (row[name] = packed[at + 1]));
      return row;
    },

    // To be stored on the account, under its lock, with the rows that were sealed.
    changes: () =>
      layouts.length > storedCount ? { rowLayouts: cipher.sealLayouts(JSON.stringify(layouts)) } : null,
  };
}
