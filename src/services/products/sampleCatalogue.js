import { newProduct } from '../../core/products/product.js';
import { countMove, openingMove } from '../../core/stock/moves.js';
import { findCategories } from './categories.js';
import { readStock, saveMoves } from '../stock/stockMoves.js';

// Fixed ids, so that two devices that add the samples make one set.
const ID_PREFIX = 'sample-';
const SAMPLES_ON_SALE = `FROM products WHERE id GLOB '${ID_PREFIX}*' AND NOT deleted`;

export function createSampleCatalogue({ store, clock, newId }) {
  // Samples that come back after being removed start again from their first stock.
  const firstMove = ({ id, stockMilli }, held) =>
    held
      ? countMove({ id: newId(), productId: id, countedMilli: stockMilli, expectedMilli: held.stockMilli })
      : openingMove(id, stockMilli);

  const add = (samples) =>
    store.write(async (tx) => {
      const categoryIdOf = await findCategories(
        tx,
        samples.map(({ category }) => category),
      );
      const products = samples.map((sample, at) => ({
        ...newProduct(sample, clock.now()),
        id: `${ID_PREFIX}${at + 1}`,
        categoryId: categoryIdOf(sample.category),
        tracked: sample.stockMilli != null,
      }));
      const stocked = products.filter(({ tracked }) => tracked);
      const stock = await readStock(
        tx,
        stocked.map(({ id }) => id),
      );
      await tx.save('products', products);
      const moves = stocked.map((product) => firstMove(product, stock.get(product.id)));
      await saveMoves(tx, moves, clock.now());
    });

  const remove = () =>
    store.write(async (tx) => {
      const samples = await tx.all(`SELECT id ${SAMPLES_ON_SALE}`);
      await tx.save(
        'products',
        samples.map(({ id }) => ({ id, deleted: true })),
      );
    });

  const isPresent = async () => (await store.first(`SELECT 1 ${SAMPLES_ON_SALE} LIMIT 1`)) !== null;

  return { add, remove, isPresent };
}
