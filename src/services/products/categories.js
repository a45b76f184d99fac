import { categoryId, categoryKey } from '../../core/products/product.js';
import { keptIdOf, mergeRecords, undoMerge } from '../sync/merges.js';

const readCategories = (reader) =>
  reader.all(
    `SELECT id, name, NOT deleted AND id = ${keptIdOf('categories.id')} AS isLive FROM categories ORDER BY id`,
  );

// Finds or makes the categories of these names, and gives a function from a name to its id.
// One that was renamed, merged or deleted keeps its id and its products, so its old name starts a new one.
export async function findCategories(tx, names) {
  const held = names.length > 0 ? await readCategories(tx) : [];
  const usedIds = new Set(held.map(({ id }) => id));
  const ids = new Map(held.filter(({ isLive }) => isLive).map(({ id, name }) => [categoryKey(name), id]));
  const made = [];
  for (const name of new Set(names)) {
    if (ids.has(categoryKey(name))) continue;
    let generation = 0;
    while (usedIds.has(categoryId(name, generation))) generation += 1;
    made.push({ id: categoryId(name, generation), name, deleted: false });
    ids.set(categoryKey(name), made.at(-1).id);
  }
  await tx.save('categories', made);
  return (name) => (name === null ? null : ids.get(categoryKey(name)));
}

// Each changes one row and no product, so it also holds for products that another device files there meanwhile.
// Each resolves to a function that undoes it.
export function createCategories({ store, clock }) {
  const save = (patch) => store.write((tx) => tx.save('categories', [patch]));
  return {
    async rename({ id, name }, newName) {
      await save({ id, name: newName });
      return () => save({ id, name });
    },
    async merge(goneId, keptId) {
      await store.write((tx) => mergeRecords(tx, 'categories', { goneId, keptId }, clock.now()));
      return () => store.write((tx) => undoMerge(tx, goneId));
    },
    async remove(id) {
      await save({ id, deleted: true });
      return () => save({ id, deleted: false });
    },
  };
}
