import { itemsOfBill } from '../../core/billing/billAgain.js';
import { emptyCart } from '../../core/billing/cart.js';
import { productFacts, scannedItem, waysToSell } from '../../core/billing/cartLine.js';
import { createObservable } from '../../utils/observable.js';
import { readBill } from '../bills/readBill.js';
import { createCatalogue } from '../products/catalogue.js';
import { createLearnedWords } from '../voice/learnedWords.js';
import { createCounter } from './counter.js';
import { createProductFinder } from './productFinder.js';
import { createPrompts } from './prompts.js';

const MAX_WAITING_SCANS = 100;

// What the counter's buttons, keys and scanners do to the cart.
export function createCartActions({ store, use }) {
  const catalogue = use(createCatalogue);
  const counter = use(createCounter);
  const finder = use(createProductFinder);
  const prompts = use(createPrompts);
  const cart = () => counter.state.get().cart;
  // On a phone the grid and the cart share one space. The grid is open at the start of a bill and stays open
  // while cards are tapped, so that they never move under a finger. This is the id of the cart that it is open for.
  const gridCartId = createObservable(null);
  const showCart = () => gridCartId.set(null);
  const showGrid = () => gridCartId.set(cart().id);

  // Adds items in their order, stopping to ask wherever one may be sold in several ways.
  function add(items) {
    const at = items.findIndex((item) => waysToSell(item).length > 1);
    const sure = at < 0 ? items : items.slice(0, at);
    if (sure.length > 0) {
      counter.add(sure);
      prompts.signal({ feedback: 'tapped' });
    }
    if (at >= 0) askWhich(waysToSell(items[at]), { rest: items.slice(at + 1) });
  }

  function askWhich(options, { code, rest = [] }) {
    function onAnswer(item) {
      add(item ? [{ atOldPrice: false, ...item }, ...rest] : rest);
      // An order that came to nothing must not leave its customer for the next bill.
      if (cart().lines.length === 0 && !prompts.dialog.get()) counter.continueFrom(emptyCart(cart().id));
    }
    if (!prompts.ask('whichItem', { options, code, row: 0, onAnswer })) refuseScan(options[0].product.name);
  }

  const refuseScan = (code) =>
    prompts.signal({
      feedback: 'refused',
      toast: { key: 'scanner.again', values: { code }, tone: 'danger' },
    });

  function leaveSearch() {
    finder.type('');
    showCart();
  }

  async function scan(code) {
    const { options, scans } = prompts.dialog.get() ?? {};
    // Which bill it is for may depend on the answer.
    if (options)
      return scans?.length < MAX_WAITING_SCANS
        ? prompts.change({ scans: [...scans, code] })
        : refuseScan(code);
    const items = (await catalogue.readCode(code)).map(scannedItem);
    leaveSearch();
    if (items.length === 1) return add(items);
    prompts.signal({ feedback: 'refused' });
    if (items.length > 1) return askWhich(items.flatMap(waysToSell), { code });
    if (!prompts.open('newProduct', { barcode: code })) refuseScan(code);
  }

  function addProduct(product) {
    if (cart().lines.length === 0) showGrid();
    add([{ product, anyPack: true }]);
  }

  // A second tap may land before the list has gone.
  function pick(product, { isChosen = true } = {}) {
    const text = finder.get().trim();
    if (!text) return;
    if (isChosen) finder.panel()?.onPicked(text, product);
    leaveSearch();
    add([{ product, anyPack: true }]);
  }

  async function addOrder({ items, customerId }) {
    if (!finder.get()) return;
    leaveSearch();
    add(items);
    if (!customerId) return;
    await counter.setCustomer(customerId);
    counter.setPayment({ mode: 'credit' });
  }

  function addUnlisted(name, props) {
    leaveSearch();
    prompts.open(name, props);
  }

  // Enter in the search box. Unless the owner has moved the highlight, it waits for a full index.
  async function submitSearch() {
    const { row } = finder.state.get();
    if (row === null) await Promise.all([catalogue.settled(), use(createLearnedWords).settled()]);
    const { text, products, highlight } = finder.suggestions();
    const order = finder.panel()?.orderFor(text);
    if (order) return order.submit(addOrder);
    if (products[highlight]) pick(products[highlight], { isChosen: row !== null });
    else addUnlisted('newProduct', { productName: text });
  }

  function removeLines(lines, toast) {
    if (lines.length === 0) return;
    counter.remove(lines.map((line) => line.id));
    prompts.signal({ toast: { ...toast, canUndo: true } });
  }

  const remove = (line) => removeLines([line], { key: 'billing.removed', values: { name: line.name } });
  const edit = (line, soldBy) => prompts.open('line', { line, soldBy });

  function step(line, direction) {
    prompts.signal({ feedback: 'tapped' });
    const qtyMilli = line.qtyMilli + direction * 1000;
    if (line.amountPaise !== null) return direction > 0 ? edit(line) : remove(line);
    return qtyMilli > 0 ? counter.changeLine(line.id, { qtyMilli }) : remove(line);
  }

  function setPack(line, packId) {
    const product = catalogue.get(line.productId);
    if (!product || packId === line.packId) return;
    const pack = product.packs.find(({ id }) => id === packId);
    const facts = productFacts({ product, pack, atOldPrice: line.atOldPrice && product.oldPrice });
    const qtyMilli = line.amountPaise === null && line.qtyMilli % 1000 === 0 ? line.qtyMilli : 1000;
    counter.changeLine(line.id, {
      ...facts,
      qtyMilli,
      amountPaise: null,
      ownPrice: false,
      lineDiscountPaise: 0,
    });
  }

  function nextPack(line) {
    const packs = catalogue.get(line.productId)?.packs ?? [];
    setPack(line, packs[packs.findIndex(({ id }) => id === line.packId) + 1]?.id ?? null);
  }

  function moveActive(line, direction) {
    const { lines } = cart();
    counter.activate((lines[lines.indexOf(line) + direction] ?? line).id);
  }

  // With no line it is the active one. The row that was tapped may be a frame behind the cart.
  const onLine =
    (action) =>
    (shown = counter.activeLine(), more = undefined) => {
      const line = cart().lines.find(({ id }) => id === shown?.id);
      if (line) action(line, more);
    };

  function hold() {
    if (cart().lines.length === 0) return;
    counter.hold();
    prompts.signal({ toast: { key: 'billing.onHold' } });
  }

  // `asBilled` keeps the bill's own prices and discounts, for one that is being corrected.
  async function billAgain(billId, { asBilled = false } = {}) {
    const [bill] = await Promise.all([readBill(store, billId), catalogue.settled()]);
    const { items, goneNames } = itemsOfBill(bill, catalogue.get, { asBilled });
    hold();
    counter.newBill();
    leaveSearch();
    add(items);
    for (const name of goneNames) counter.notify('billing.notices.leftOut', { name });
    if (items.length === 0) return;
    const ownPaise = items.reduce((sum, item) => sum + (item.lineDiscountPaise ?? 0), 0);
    counter.continueFrom({
      note: bill.note,
      customerId: bill.customerId,
      discountPaise: asBilled ? bill.discountPaise - ownPaise : 0,
    });
    await counter.followCustomer();
  }

  // Closes the dialog. If it was a question, acts on the answer, and then on the scans that waited for it.
  async function answer(option) {
    const { onAnswer, scans } = prompts.dialog.get() ?? {};
    prompts.close();
    await onAnswer?.(option);
    for (const code of scans ?? []) await scan(code);
  }

  function addFromDialog(match) {
    prompts.close();
    showCart();
    add([scannedItem(match)]);
  }

  function resume(cartId) {
    prompts.close();
    showCart();
    return counter.resume(cartId);
  }

  return {
    gridCartId,
    actions: {
      scan,
      addProduct,
      pick,
      addOrder,
      addUnlisted,
      addFromDialog,
      submitSearch,
      hold,
      resume,
      billAgain,
      answer,
      showCart,
      showGrid,
      open: prompts.open,
      undo: counter.undo,
      edit: onLine(edit),
      remove: onLine(remove),
      step: onLine(step),
      setPack: onLine(setPack),
      nextPack: onLine(nextPack),
      moveActive: onLine(moveActive),
      weigh: onLine((line, qtyMilli) => counter.changeLine(line.id, { qtyMilli, amountPaise: null })),
      clear: () => removeLines(cart().lines, { key: 'billing.cleared' }),
    },
  };
}
