// What a screen offers to the owner.
export const LISTED = 'NOT deleted AND id NOT IN (SELECT id FROM mergedRecords)';

// The first few only, so that devices often act on the same row.
export const anyRow = async ({ random }, { store }, table, where = 'NOT deleted', order = 'rowid') =>
  random.pick(await store.rows(table, `WHERE ${where} ORDER BY ${order} LIMIT 4`));

export const pairs = async (store, sql) => (await store.all(sql)).map(Object.values);

export const nonZero = (entries) => new Map([...entries].filter(([, amount]) => amount !== 0));

// Adds the amounts of merged records together.
export async function sumByKeptId(store, amounts) {
  const keptIds = new Map(await pairs(store, 'SELECT id, keptId FROM mergedRecords'));
  const sums = new Map();
  for (const [id, amount] of amounts) {
    const keptId = keptIds.get(id) ?? id;
    sums.set(keptId, (sums.get(keptId) ?? 0) + amount);
  }
  return nonZero(sums);
}
