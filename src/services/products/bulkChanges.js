import { chargesGst } from '../../core/gst/rates.js';
import { planBulkChange } from '../../core/products/bulkChange.js';
import { createShopProfile } from '../shop/shopProfile.js';
import { createCatalogue } from './catalogue.js';
import { findCategories } from './categories.js';
import { readProductsById } from './productRows.js';

async function saveValues(tx, field, values) {
  const isCategory = field === 'category';
  const idOf = isCategory && (await findCategories(tx, values.map(([, name]) => name).filter(Boolean)));
  await tx.save(
    'products',
    values.map(([id, value]) => (isCategory ? { id, categoryId: idOf(value) } : { id, [field]: value })),
  );
}

export function createBulkChanges({ store, use }) {
  async function write(ids, work) {
    const result = await store.write(async (tx) => work(tx, await readProductsById(tx, ids)));
    await use(createCatalogue).settled();
    return result;
  }

  // Resolves to { count, undo }. The undo passes over a product whose value has been changed again since.
  async function apply(ids, change) {
    const { field } = change;
    const changes = await write(ids, async (tx, products) => {
      const gstCharged = chargesGst(await use(createShopProfile).read(tx));
      const plan = planBulkChange([...products.values()], change, gstCharged);
      await saveValues(
        tx,
        field,
        plan.changes.map(({ product, after }) => [product.id, after]),
      );
      return plan.changes;
    });
    const undo = () =>
      write(ids, (tx, products) => {
        const standing = changes.filter(({ product, after }) => products.get(product.id)[field] === after);
        return saveValues(
          tx,
          field,
          standing.map(({ product }) => [product.id, product[field]]),
        );
      });
    return { count: changes.length, undo };
  }

  return { apply };
}
