// Work in hand that is stored on this device and never synced. Signing out names it, and a backup file holds it.
// Each is a list, kept under a local key or in a local table, and has its name in the locales' `drafts`.
const KEYS = ['openCart', 'heldCarts', 'openOrders', 'openDelivery'];
const TABLES = ['shelfCount'];

// An order that was only looked at is `untouched`.
const isEmpty = (value) => value === null || (value.lines ?? value).every((item) => item.untouched);

// As { name: value }, with only those that hold something.
export async function readDrafts(reader) {
  const drafts = [];
  for (const key of KEYS) drafts.push([key, await reader.getLocal(key)]);
  for (const table of TABLES) drafts.push([table, await reader.all(`SELECT * FROM ${table}`)]);
  return Object.fromEntries(drafts.filter(([, value]) => !isEmpty(value)));
}

async function fillTable(tx, table, records) {
  const columns = await tx.all('SELECT name FROM pragma_table_info(?)', [table]);
  const values = columns.map(({ name }) => `value ->> '${name}'`);
  await tx.run(`INSERT INTO ${table} SELECT ${values} FROM json_each(?)`, [JSON.stringify(records)]);
  tx.touch(table);
}

// Overwrites none that is in hand.
export async function loadDrafts(tx, drafts) {
  const inHand = await readDrafts(tx);
  const isWanted = (name) => name in drafts && !(name in inHand);
  for (const key of KEYS.filter(isWanted)) await tx.setLocal(key, drafts[key]);
  for (const table of TABLES.filter(isWanted)) await fillTable(tx, table, drafts[table]);
}
