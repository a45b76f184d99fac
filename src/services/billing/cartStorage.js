import { storedCart } from '../../core/billing/cart.js';
import { createObservable } from '../../utils/observable.js';
import { OPEN_CART } from './bills.js';

const HELD_CARTS = 'heldCarts';

// A write that raced its own bill's may have left a cart that is sold already.
const STORED_CARTS = `
  SELECT cart, held, EXISTS (SELECT 1 FROM bills WHERE id = cart ->> 'id') AS isSold FROM (SELECT
    (SELECT value FROM localValues WHERE key = '${OPEN_CART}') AS cart,
    (SELECT value FROM localValues WHERE key = '${HELD_CARTS}') AS held)`;

const toStore = ({ cart, held }) => ({
  [OPEN_CART]: cart.lines.length > 0 ? cart : null,
  [HELD_CARTS]: held,
});

export function createCartStorage({ store, newId }) {
  const failure = createObservable(null);
  let waiting = false;
  let written = null;

  const unwritten = (state) =>
    Object.entries(toStore(state)).filter(([key, value]) => value !== written[key]);

  async function read() {
    const stored = await store.first(STORED_CARTS);
    const cart = JSON.parse(stored.cart);
    const held = (JSON.parse(stored.held) ?? []).map((each) => storedCart(each, newId));
    written = { [OPEN_CART]: cart, [HELD_CARTS]: held };
    return cart && !stored.isSold ? { cart: storedCart(cart, newId), held } : { held };
  }

  // Quick changes share one write, which takes the newest state when its turn comes.
  async function write(newest) {
    if (waiting || !written || unwritten(newest()).length === 0) return;
    waiting = true;
    try {
      const entries = await store.write(async (tx) => {
        waiting = false;
        const changed = unwritten(newest());
        for (const [key, value] of changed) await tx.setLocal(key, value);
        return changed;
      });
      Object.assign(written, Object.fromEntries(entries));
      if (failure.get()) failure.set(null);
    } catch (error) {
      waiting = false;
      failure.set(error);
    }
  }

  // A sale removes its cart in its own transaction.
  const forget = () => void (written[OPEN_CART] = null);

  return { read, write, forget, failure };
}
