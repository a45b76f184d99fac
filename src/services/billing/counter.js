import {
  addLine,
  cartLine,
  changeLine,
  emptyCart,
  followProducts,
  removeLine,
  restoreLine,
} from '../../core/billing/cart.js';
import { assertWithinLimits } from '../../core/billing/priceCart.js';
import { InputError } from '../../core/InputError.js';
import { createObservable } from '../../utils/observable.js';
import { createCatalogue } from '../products/catalogue.js';
import { createBills } from './bills.js';
import { createCartStorage } from './cartStorage.js';

export const MAX_HELD = 20;

// The open cart and the held ones. A change shows at once, and is written behind the screen's back.
export function createCounter({ clock, newId, use }) {
  const bills = use(createBills);
  const catalogue = use(createCatalogue);
  const storage = use(createCartStorage);
  const state = createObservable({ loaded: false, cart: emptyCart(newId()), held: [], activeLineId: null });
  const cart = () => state.get().cart;
  let takeBack = null;
  let pricesFixed = false;

  // Anything added before the saved cart is back, or while a bill is being saved, waits rather than vanish.
  let busy = storage.read().then((saved) => state.set({ ...state.get(), ...saved, loaded: true }));
  busy = busy.finally(() => (busy = null));

  function set(changes) {
    if (changes.cart) assertWithinLimits(changes.cart);
    state.set({ ...state.get(), ...changes });
    storage.write(state.get);
  }

  // Undo belongs to one cart: it must not put an item on the next customer's bill.
  function open(next, changes) {
    takeBack = null;
    set({ cart: followProducts(next, catalogue.get), activeLineId: null, ...changes });
  }

  async function add(items) {
    if (busy) await busy;
    const next = items.map((item) => cartLine(newId(), item)).reduce(addLine, cart());
    set({ cart: next, activeLineId: next.lines.at(-1)?.id });
  }

  // Takes lines out, keeping what `undo` needs to bring them back, with the discount and customer.
  function remove(lineIds) {
    const before = cart();
    const next = lineIds.reduce(removeLine, before);
    set({ cart: next, activeLineId: next.lines.at(-1)?.id });
    takeBack = () =>
      before.lines.reduce(
        (restored, line, at) => (lineIds.includes(line.id) ? restoreLine(restored, line, at) : restored),
        cart().lines.length === 0 ? { ...before, lines: [] } : cart(),
      );
  }

  function undo() {
    if (takeBack) set({ cart: takeBack() });
    takeBack = null;
  }

  const withOpenCartHeld = (held) =>
    cart().lines.length > 0 ? [...held, { ...cart(), heldAt: clock.now() }] : held;

  function hold() {
    const held = withOpenCartHeld(state.get().held);
    if (held.length > MAX_HELD) throw new InputError('billing.tooManyHeld', { most: MAX_HELD });
    open(emptyCart(newId()), { held });
  }

  const heldWithout = (cartId) => state.get().held.filter((other) => other.id !== cartId);

  // The open cart, if it has anything, takes the held one's place.
  function resume(cartId) {
    const wanted = state.get().held.find((other) => other.id === cartId);
    if (wanted) open(wanted, { held: withOpenCartHeld(heldWithout(cartId)) });
  }

  async function sell(shown, payment, approve) {
    if (approve && !(await approve())) return null;
    const bill = await bills.confirm(shown, payment);
    if (cart().id === bill.id) open(emptyCart(newId()), { lastBill: bill });
    // It was put on hold meanwhile. Resumed and added to, it would confirm as this same bill.
    else set({ lastBill: bill, held: heldWithout(bill.id) });
    return bill;
  }

  // `shown` is the cart whose total the owner saw. It gives null if `approve()` says no, and a scan waits for that too.
  function confirm(shown, payment, approve) {
    const saving = sell(shown, payment, approve);
    busy = Promise.allSettled([saving]).then(() => (busy = null));
    return saving;
  }

  function followCatalogue() {
    const next = pricesFixed ? cart() : followProducts(cart(), catalogue.get);
    if (next !== cart()) set({ cart: next });
  }

  // Until the function that it gives is called. Another device's edit must not change a total that is being paid.
  function fixPrices() {
    pricesFixed = true;
    return () => {
      pricesFixed = false;
      followCatalogue();
    };
  }

  // The line that the keys act on.
  const activeLine = () =>
    cart().lines.find(({ id }) => id === state.get().activeLineId) ?? cart().lines.at(-1);

  function moveActive(step) {
    const { lines } = cart();
    const next = lines[lines.indexOf(activeLine()) + step] ?? activeLine();
    state.set({ ...state.get(), activeLineId: next.id });
  }

  return {
    state,
    saveFailure: storage.failure,
    ready: () => busy,
    add,
    remove,
    undo,
    hold,
    resume,
    confirm,
    fixPrices,
    activeLine,
    moveActive,
    dispose: catalogue.state.subscribe(followCatalogue),
    discardHeld: (cartId) => set({ held: heldWithout(cartId) }),
    changeLine: (lineId, changes) => set({ cart: changeLine(cart(), lineId, changes), activeLineId: lineId }),
    setDiscount: (discount) => set({ cart: { ...cart(), discountPaise: 0, discountBp: null, ...discount } }),
    setCustomer: (customerId) => set({ cart: { ...cart(), customerId } }),
  };
}
