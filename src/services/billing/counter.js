import pickBy from 'lodash/pickBy.js';
import {
  addLine,
  emptyCart,
  followProducts,
  removeLine,
  replaceLine,
  undoneTo,
} from '../../core/billing/cart.js';
import { cartLine, inWholePieces } from '../../core/billing/cartLine.js';
import { assertWithinLimits, priceCart } from '../../core/billing/priceCart.js';
import { chargesGst } from '../../core/gst/rates.js';
import { InputError } from '../../core/InputError.js';
import { keepsSavedPrices } from '../../core/lock/helperWork.js';
import { formatRupeesShort } from '../../core/money/format.js';
import { priceWithGst } from '../../core/products/product.js';
import { createObservable } from '../../utils/observable.js';
import { KHATA_TOPICS } from '../khata/balances.js';
import { readCustomer } from '../khata/customers.js';
import { createLock } from '../lock/lock.js';
import { createCatalogue } from '../products/catalogue.js';
import { createShopProfile } from '../shop/shopProfile.js';
import { createBills } from './bills.js';
import { createCartStorage } from './cartStorage.js';

export const MAX_HELD = 20;
const MAX_UNDOS = 50;
// Before Shop Setup.
const NO_SHOP = {};

const pricingOf = ({ cart, shop, customer }) => [
  cart.lines,
  cart.discountPaise,
  cart.discountBp,
  shop,
  customer,
];

// The open cart and the held ones. A change shows at once, and is written behind the screen's back.
// `stage` is cart, payment or done. `notices` tell of what changed in the cart without the owner's hand.
export function createCounter({ store, clock, newId, use }) {
  const bills = use(createBills);
  const catalogue = use(createCatalogue);
  const lock = use(createLock);
  const storage = use(createCartStorage);
  const shopProfile = use(createShopProfile);
  const state = createObservable({
    stage: 'cart',
    cart: emptyCart(newId()),
    held: [],
    activeLineId: null,
    notices: [],
    shop: NO_SHOP,
    customer: null,
    priced: priceCart(emptyCart(), NO_SHOP),
    doneBill: null,
  });
  const cart = () => state.get().cart;
  const gstCharged = () => chargesGst(state.get().shop);
  let undos = [];

  function set(changes) {
    const before = state.get();
    const next = { ...before, ...changes };
    assertWithinLimits(next.cart);
    if (next.customer?.id !== next.cart.customerId) next.customer = null;
    if (pricingOf(next).some((part, at) => part !== pricingOf(before)[at])) {
      next.priced = priceCart(next.cart, next.shop, next.customer);
    }
    next.stage = (next.doneBill && 'done') || (next.cart.isPaying ? 'payment' : 'cart');
    state.set(next);
    storage.write(state.get);
  }

  function notify(key, values) {
    const others = state.get().notices.filter((held) => held.key !== key || held.values.name !== values.name);
    set({ notices: [...others, { key, values }] });
  }

  // Another device's edit must not change a total that is being paid.
  function followCatalogue() {
    const before = cart();
    const next = before.isPaying ? before : followProducts(before, catalogue.get);
    if (next === before) return;
    set({ cart: next });
    next.lines.forEach((line, at) => {
      const [was, now] = [before.lines[at], line].map((each) =>
        formatRupeesShort(priceWithGst({ ...each, pricePaise: each.unitPricePaise }, gstCharged())),
      );
      if (was !== now) notify('billing.notices.repriced', { name: line.name, was, now });
    });
  }

  function takeCustomer(customer) {
    const customerId = customer?.id ?? null;
    if (customerId === cart().customerId) return set({ customer });
    set({ customer, cart: { ...cart(), customerId, payment: { ...cart().payment, withDues: false } } });
  }

  // Reads the cart's customer afresh, and resolves to false if they have been deleted.
  async function followCustomer() {
    const { customerId } = cart();
    const customer = await readCustomer(store, customerId);
    const row = customer && (await store.row('customers', customer.id));
    if (!customerId || customerId !== cart().customerId) return true;
    // One who was deleted with dues is still listed, and may still buy.
    const isGone = !customer || (row.deleted && customer.balancePaise === 0);
    takeCustomer(isGone ? null : customer);
    if (isGone) notify('billing.notices.customerGone', { name: customer?.name ?? '' });
    return !isGone;
  }

  const ready = Promise.all([storage.read(), shopProfile.read()]).then(([saved, shop]) => {
    set({ ...saved, shop: shop ?? NO_SHOP });
    followCatalogue();
    return followCustomer();
  });

  // A change that `undo` can take back.
  function applyEdit(next, activeLineId = state.get().activeLineId) {
    const before = cart();
    set({ cart: next, activeLineId, doneBill: null, ...(next.lines.length === 0 && { notices: [] }) });
    undos = [...undos, before].slice(-MAX_UNDOS);
  }

  // On a locked device, a typed price or discount waits for the owner's PIN.
  function edit(next, activeLineId) {
    const before = cart();
    if (!lock.holdsBack(state.get().shop) || keepsSavedPrices(before, next))
      return applyEdit(next, activeLineId);
    assertWithinLimits(next);
    // The rest of the cart, such as a repeated bill's customer and discount, may be set while the owner is asked.
    const changes = pickBy(next, (value, name) => value !== before[name]);
    lock.approve().then((yes) => {
      if (cart().lines !== before.lines) return;
      if (yes) applyEdit({ ...cart(), ...changes }, activeLineId);
      // An order that was not allowed must not leave its customer for the next bill.
      else if (before.lines.length === 0) set({ cart: before });
    });
  }

  function add(items) {
    const lines = items.map((item) => inWholePieces(cartLine(newId(), item), gstCharged()));
    const next = lines.reduce(addLine, { ...cart(), isPaying: false });
    const wasPaying = cart().isPaying;
    edit(next, next.lines.at(-1)?.id);
    if (wasPaying) followCatalogue();
  }

  function changeLine(lineId, changes) {
    const line = { ...cart().lines.find(({ id }) => id === lineId), ...changes };
    edit(replaceLine(cart(), inWholePieces(line, gstCharged())), lineId);
  }

  function remove(lineIds) {
    const next = lineIds.reduce(removeLine, cart());
    edit(next, next.lines.at(-1)?.id ?? null);
  }

  async function undo() {
    if (undos.length === 0) return;
    const next = undoneTo(cart(), undos.pop());
    set({ cart: next, activeLineId: next.lines.at(-1)?.id });
    followCatalogue();
    await followCustomer();
  }

  // Undo belongs to one cart: it must not put an item on the next customer's bill.
  function open(next, changes) {
    undos = [];
    set({ cart: next, activeLineId: null, notices: [], doneBill: null, ...changes });
  }

  const withOpenCartHeld = (held) =>
    cart().lines.length > 0 ? [...held, { ...cart(), isPaying: false, heldAt: clock.now() }] : held;

  function hold() {
    const held = withOpenCartHeld(state.get().held);
    if (held.length > MAX_HELD) throw new InputError('billing.tooManyHeld', { most: MAX_HELD });
    open(emptyCart(newId()), { held });
  }

  const heldWithout = (cartId) => state.get().held.filter((other) => other.id !== cartId);

  // The open cart, if it has anything, takes the held one's place.
  async function resume(cartId) {
    const wanted = state.get().held.find((other) => other.id === cartId);
    if (!wanted) return;
    open(wanted, { held: withOpenCartHeld(heldWithout(cartId)) });
    followCatalogue();
    for (const { productId, name } of catalogue.state.get().loaded ? wanted.lines : []) {
      if (productId && !catalogue.get(productId)) notify('billing.notices.productGone', { name });
    }
    await followCustomer();
  }

  // The input stream keeps every other change away until this has settled.
  async function confirm(sold, payment) {
    const bill = await bills.confirm(sold, payment);
    storage.forget();
    open(emptyCart(newId()), { doneBill: bill });
    return bill;
  }

  function setPaying(isPaying) {
    set({ cart: { ...cart(), isPaying } });
    followCatalogue();
  }

  const stops = [
    catalogue.state.subscribe(followCatalogue),
    store.subscribe((changes) => {
      if (changes.shops) shopProfile.read().then((shop) => set({ shop: shop ?? NO_SHOP }), console.warn);
      if (['customers', ...KHATA_TOPICS].some((topic) => topic in changes))
        followCustomer().catch(console.warn);
    }),
  ];

  return {
    state,
    saveFailure: storage.failure,
    ready: () => ready,
    add,
    changeLine,
    remove,
    undo,
    hold,
    resume,
    confirm,
    setPaying,
    followCustomer,
    notify,
    dispose: () => stops.forEach((stop) => stop()),
    // The line that the keys act on.
    activeLine: () => cart().lines.find(({ id }) => id === state.get().activeLineId) ?? cart().lines.at(-1),
    activate: (activeLineId) => set({ activeLineId }),
    discardHeld: (cartId) => set({ held: heldWithout(cartId) }),
    dismissNotices: (count) => set({ notices: state.get().notices.slice(count) }),
    newBill: () => set({ doneBill: null }),
    setDiscount: (discount) => edit({ ...cart(), discountPaise: 0, discountBp: null, ...discount }),
    continueFrom: (deal) => set({ cart: { ...cart(), ...deal } }),
    setNote: (note) => edit({ ...cart(), note }),
    setPayment: (typed) => set({ cart: { ...cart(), payment: { ...cart().payment, ...typed } } }),
    setCustomer: async (customerId) => takeCustomer(await readCustomer(store, customerId)),
    // Goods that have left the shelf but are in no bill yet.
    unsoldLines: () =>
      [cart(), ...state.get().held].flatMap((each) => priceCart(each, state.get().shop).lines),
  };
}
