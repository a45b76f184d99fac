import { codeRow, isWeighed } from '../../core/products/codes.js';
import { InputError } from '../../core/InputError.js';
import { createCatalogue } from './catalogue.js';
import { createProductRows } from './productRows.js';

// A `label` here is { layout, item }: a scale's layout, and a product's number in that scale.
export function createScaleLabels({ store, clock, use }) {
  const layouts = createProductRows(store).scaleLayouts;

  // A number means one product, so it is taken from any that had it.
  async function assign({ layout: { id, pattern, measure }, item }, product) {
    if (measure === 'grams' && !isWeighed(product)) {
      throw new InputError('products.scale.notWeighed', { name: product.name });
    }
    await store.write(async (tx) => {
      const earlier = await tx.all('SELECT id FROM productCodes WHERE code = ? AND isScaleItem', [item]);
      await tx.save('scaleLayouts', [{ id, pattern, measure, deleted: false }]);
      await tx.save('productCodes', [
        ...earlier.map((row) => ({ id: row.id, deleted: true })),
        codeRow({ productId: product.id, code: item, isScaleItem: true }, clock.now()),
      ]);
    });
    await use(createCatalogue).settled();
  }

  const remove = (id) => store.write((tx) => tx.save('scaleLayouts', [{ id, deleted: true }]));

  return { layouts, assign, remove };
}
