import { latinKey } from '../../src/core/scanner/latinKey.js';
import { createCounter } from '../../src/services/billing/counter.js';
import { createCounterInput } from '../../src/services/billing/counterInput.js';
import { createPrompts } from '../../src/services/billing/prompts.js';
import { createCatalogue } from '../../src/services/products/catalogue.js';
import { createInputStream } from '../../src/services/scanner/inputStream.js';
import { createKeyRouter } from '../../src/services/scanner/keyRouter.js';
import { keysOf } from './blindSales.js';
import { openTestShop } from './testShop.js';

// The real counter on real SQLite, with a keyboard and no screen at all: the slowest screen there is.
export async function openBlindCounter({ products = [], ...options } = {}) {
  const shop = await openTestShop(options);
  const catalogue = shop.use(createCatalogue);
  const saved = await shop.addProducts(products);
  await catalogue.settled();
  const stream = shop.use(createInputStream);
  const counter = shop.use(createCounter);
  const { actions, keyHandler } = shop.use(createCounterInput);
  shop.use(createPrompts).canDraw.set(true);
  let route;
  let timeMs = 0;
  const keyboard = {
    subscribe: (listener) => (route = listener),
    pressAgain: (press, isTaken) => void isTaken(press),
  };
  createKeyRouter({ keyboard, stream }).listen(keyHandler);

  // Resolves once these keys, and all before them, have acted.
  function press(text, gapMs = 100, pauseMs = 1000) {
    keysOf(text).forEach((key, at) => {
      timeMs += at === 0 ? pauseMs : gapMs;
      route({ key, latin: latinKey(key), timeMs, consume() {} });
    });
    return stream.run(async () => {});
  }

  await press('');
  const state = counter.state.get;
  return {
    ...shop,
    counter,
    actions,
    press,
    state,
    catalogue,
    products: saved.map(({ id }) => catalogue.get(id)),
    dialog: shop.use(createPrompts).dialog.get,
    lines: () => state().priced.lines.map((line) => `${line.qtyMilli / 1000} ${line.packName ?? line.name}`),
  };
}
