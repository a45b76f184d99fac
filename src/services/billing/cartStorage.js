import { createObservable } from '../../utils/observable.js';
import { OPEN_CART } from './bills.js';

const HELD_CARTS = 'heldCarts';

export function createCartStorage({ store }) {
  const failure = createObservable(null);
  let waiting = false;
  let writtenHeld = null;

  const read = () =>
    store.read(async (reader) => {
      const [cart, heldCarts] = await Promise.all([reader.getLocal(OPEN_CART), reader.getLocal(HELD_CARTS)]);
      const held = heldCarts ?? [];
      // A write that raced its own bill's may have left a cart that is sold already.
      return cart && !(await reader.row('bills', cart.id)) ? { cart, held } : { held };
    });

  // Quick changes share one write, which takes the newest state when its turn comes.
  async function write(newest) {
    if (waiting) return;
    waiting = true;
    try {
      writtenHeld = await store.write(async (tx) => {
        waiting = false;
        const { cart, held } = newest();
        await tx.setLocal(OPEN_CART, cart.lines.length > 0 ? cart : null);
        if (held !== writtenHeld) await tx.setLocal(HELD_CARTS, held);
        return held;
      });
      failure.set(null);
    } catch (error) {
      waiting = false;
      failure.set(error);
    }
  }

  return { read, write, failure };
}
