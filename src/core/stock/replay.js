import { setsCost } from './moves.js';

// A cost here is the paise for one unit with their fraction: a gram of sugar costs 4.44. Twelve digits pass through
// JSON and SQLite unchanged, so a replay that goes on from a stored cost agrees with one from the start.
const average = (paise, units) => Number((paise / units).toPrecision(12));

function blend(held, added) {
  if (added.cost === null) return held.cost;
  if (held.cost === null) return added.cost;
  if (added.qtyMilli <= 0) return held.cost;
  if (held.qtyMilli <= 0) return added.cost;
  return average(held.cost * held.qtyMilli + added.cost * added.qtyMilli, held.qtyMilli + added.qtyMilli);
}

// Works out the moving average of one product, or of several that were merged into one.
// `products` are { id, costPaise, openingMilli }. `steps` are in order of time, each a count, a move that sets
// the cost, or a merge ({ productId, intoId }). A step's `movedMilli` has, for each product, the sum of its
// other moves since the step before.
// Gives the first product's cost, each one's stock after the last step, and the counts that emptied a product
// because they were of another on the same shelf.
export function replay(products, steps) {
  const stock = new Map(products.map(({ id, openingMilli }) => [id, openingMilli]));
  const shelves = new Map(products.map(({ id, costPaise }) => [id, { ids: [id], cost: costPaise }]));
  const sharedCounts = [];
  const add = (id, qtyMilli) => stock.set(id, stock.get(id) + qtyMilli);
  const goodsOn = ({ ids, cost }) => ({ cost, qtyMilli: ids.reduce((sum, id) => sum + stock.get(id), 0) });

  function join(gone, kept) {
    if (gone === kept) return;
    kept.cost = blend(goodsOn(kept), goodsOn(gone));
    kept.ids.push(...gone.ids);
    for (const id of gone.ids) shelves.set(id, kept);
  }

  function move(step, shelf) {
    const { productId, deltaMilli, countedMilli, valuePaise } = step;
    if (step.reason === 'cost') shelf.cost = valuePaise;
    else if (setsCost(step)) {
      // A delivery that is also a count is all the stock that there is.
      const held = countedMilli === null ? goodsOn(shelf) : { cost: null };
      shelf.cost = blend(held, { cost: average(valuePaise * 1000, deltaMilli), qtyMilli: deltaMilli });
    }
    if (countedMilli === null) return add(productId, deltaMilli);
    for (const id of shelf.ids) {
      stock.set(id, id === productId ? countedMilli : 0);
      if (id !== productId) sharedCounts.push({ productId: id, createdAt: step.createdAt, id: step.id });
    }
  }

  for (const step of steps) {
    products.forEach(({ id }, at) => add(id, step.movedMilli[at]));
    const shelf = shelves.get(step.productId);
    if (step.intoId) join(shelf, shelves.get(step.intoId));
    else move(step, shelf);
  }
  return { exactCostPaise: shelves.get(products[0].id).cost, stock, sharedCounts };
}
