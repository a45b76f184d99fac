import uniq from 'lodash/uniq.js';
import { addDays, businessDay } from '../../core/calendar/businessDay.js';
import { chargesGst } from '../../core/gst/rates.js';
import { InputError } from '../../core/InputError.js';
import {
  draftOfPurchase,
  EMPTY_DELIVERY,
  followOrder,
  onTerms,
  usualTerms,
  withLineId,
} from '../../core/purchases/deliveryDraft.js';
import { firstVersion, frozenLine, nextVersion } from '../../core/purchases/documents.js';
import { marginOf } from '../../core/purchases/margin.js';
import { asPack, boughtMilli, withQuantity } from '../../core/purchases/packs.js';
import { checkLimits, pricePurchase, unitCostOf } from '../../core/purchases/pricePurchase.js';
import { lineOf } from '../../core/stock/lines.js';
import { createCatalogue } from '../products/catalogue.js';
import { savePrices } from '../products/prices.js';
import { createShopProfile } from '../shop/shopProfile.js';
import { OPEN_DELIVERY } from '../stock/unfinishedWork.js';
import { dateArrivals, readCountsSince } from './arrivals.js';
import { checkAgainstReturns, checkedPrices, checkPrices } from './deliveryChecks.js';
import { createOrders } from './orders.js';
import { readPurchase, savePurchase } from './purchaseRecords.js';
import { readLastPaid } from './supplies.js';

// Bill numbers start again each year.
const SAME_BILL_DAYS = 300;

const UNTOUCHED = { ...EMPTY_DELIVERY, untouched: true };

const SAME_BILL = `
  SELECT day FROM standingPurchases
  WHERE supplierId = ? AND day > ? AND billNo = ? COLLATE NOCASE AND kind = 'purchase' AND NOT voided AND firstId IS NOT ?`;

const LAST_TAX_MODE = `
  SELECT taxMode FROM standingPurchases WHERE supplierId = ? AND kind = 'purchase' ORDER BY day DESC, createdAt DESC LIMIT 1`;

// The delivery being entered, or the purchase being corrected. It stays on this device until it is saved.
export function createDelivery({ store, clock, newId, use }) {
  const shopProfile = use(createShopProfile);
  const catalogue = use(createCatalogue);
  const orders = use(createOrders);

  // A saved line outlives its product. Any other goes with it, since no screen would show it.
  const productOf = ({ productId, name, unit, hsn }) =>
    catalogue.get(productId) ??
    (name && { id: productId, name, unit, hsn, salePricePaise: 0, packs: [], deleted: true });

  async function readDraft(reader) {
    const draft = { ...EMPTY_DELIVERY, ...(await reader.getLocal(OPEN_DELIVERY)) };
    return { ...draft, lines: draft.lines.filter(productOf).map(withLineId) };
  }

  const whenLoaded = (act) => async (work) => {
    await catalogue.settled();
    return act(work);
  };
  const [reading, writing] = [store.read, store.write].map(whenLoaded);

  const change = (changesFor) =>
    writing(async (tx) => {
      const draft = await readDraft(tx);
      const changed = { ...draft, ...(await changesFor(draft, tx)), untouched: false };
      // A draft from before the limits can still be cut down to them.
      if (changed.lines.some((line) => !draft.lines.includes(line))) checkLimits(changed.lines);
      await tx.setLocal(OPEN_DELIVERY, changed);
    });

  async function readTerms(reader, products, supplierId) {
    const [shop, paid] = await Promise.all([
      shopProfile.read(reader),
      readLastPaid(
        reader,
        products.map(({ id }) => id),
        supplierId,
      ),
    ]);
    return { shop, termsOf: (product) => usualTerms(product, paid.get(product.id), chargesGst(shop)) };
  }

  // The draft, priced, with its supplier, and each line with its product, its `usual` terms and its margin.
  async function readPriced(reader) {
    const draft = await readDraft(reader);
    const [{ shop, termsOf }, supplier, corrected] = await Promise.all([
      readTerms(reader, draft.lines.map(productOf), draft.supplierId),
      draft.supplierId && reader.row('suppliers', draft.supplierId),
      draft.correctsId && readPurchase(reader, draft.correctsId),
    ]);
    const gstCharged = chargesGst(shop);
    const termed = draft.lines.map((line) => {
      const product = productOf(line);
      const usual = termsOf(product);
      return { ...onTerms(line, usual), product, usual };
    });
    const priced = pricePurchase({ ...draft, lines: termed }, shop, supplier);
    const lines = priced.lines.map((line) => ({
      ...line,
      margin: marginOf({
        ...line,
        costPaise: unitCostOf(line),
        lastCostPaise: line.usual.lastCostPaise,
        gstCharged,
      }),
    }));
    return {
      ...draft,
      ...priced,
      lines,
      supplier,
      corrected,
      gstCharged,
      day: draft.day ?? businessDay(clock.now()),
    };
  }

  // A line that is only edited keeps its place, and a new one goes on top, where the owner is looking.
  const setLine = ({ productId, id = productId, ...fields }) =>
    change(async ({ lines }, tx) => {
      const held = lines.find((line) => line.id === id);
      const line = { prices: {}, ...held, ...fields, id, productId };
      checkPrices({ ...line, product: productOf(line) }, chargesGst(await shopProfile.read(tx)));
      return { lines: held ? lines.map((other) => (other === held ? line : other)) : [line, ...lines] };
    });

  // One more scan is one more of what was scanned: a unit, a pack, or the weight on a label.
  const addScanned = (productId, { pack, qtyMilli = 1000 } = {}) =>
    change(({ lines }) => {
      const held = lineOf(lines, productId) ?? { id: productId, productId, qtyMilli: 0, pack: asPack(pack) };
      const line = withQuantity(held, boughtMilli(held) + boughtMilli({ qtyMilli, pack }));
      return { lines: [line, ...lines.filter((other) => other !== held)] };
    });

  // One that was only looked at is `untouched`, and gives way.
  const startWith = (isSame, draftFor) =>
    writing(async (tx) => {
      const draft = await readDraft(tx);
      if (!isSame(draft) && !draft.untouched && draft.lines.length > 0)
        throw new InputError('stock.delivery.anotherOpen');
      await tx.setLocal(
        OPEN_DELIVERY,
        await draftFor(isSame(draft) && draft.lines.length > 0 ? draft : UNTOUCHED, tx),
      );
    });

  async function startFromOrder(orderId) {
    const order = await orders.get(orderId);
    if (!order) throw new InputError('stock.order.missing');
    await startWith(
      (draft) => draft.orderId === orderId && !draft.correctsId,
      (draft) => ({ ...draft, ...followOrder(draft, order) }),
    );
  }

  const dropIf = (isIdle) =>
    writing(async (tx) => isIdle(await readDraft(tx)) && tx.setLocal(OPEN_DELIVERY, null));

  // Left waiting, a correction that was only looked at would take the next goods into an old purchase.
  const leave = () =>
    dropIf(({ lines, correctsId, untouched }) => lines.length === 0 || (correctsId && untouched));

  // Takes in any change to the order that the waiting delivery was begun from.
  async function resume() {
    await dropIf(({ lines }) => lines.length === 0);
    const { orderId, correctsId } = await reading(readDraft);
    if (orderId && !correctsId && (await orders.get(orderId))) await startFromOrder(orderId);
  }

  const startCorrection = (firstId) =>
    startWith(
      (draft) => draft.correctsId === firstId,
      async (draft, tx) =>
        draft.correctsId ? draft : { ...draft, ...draftOfPurchase(await readPurchase(tx, firstId)) },
    );

  // A supplier who charged no GST last time is taken to charge none now.
  const setSupplier = (supplierId) =>
    change(async ({ untaxed }, tx) => {
      const last = await tx.first(LAST_TAX_MODE, [supplierId]);
      return { supplierId, untaxed: last ? last.taxMode === 'none' : untaxed };
    });

  // The bill says what came, so its lines take the place of an order's, and of any others of their products.
  const fill = (billed, alsoSave) =>
    change(async ({ lines, supplierId }, tx) => {
      await alsoSave(tx, supplierId);
      const others = lines.filter((line) => !line.ordered && !lineOf(billed, line.productId));
      return { lines: [...billed.map((line) => ({ ...line, id: newId() })), ...others] };
    });

  // What to ask before saving: the names of goods that would sell at a loss, and of those counted since they came,
  // and the day on which this bill was entered before.
  const doubts = () =>
    reading(async (reader) => {
      const delivery = await readPriced(reader);
      const { lines, supplierId, billNo = null, correctsId = null, day } = delivery;
      checkedPrices(delivery);
      const counts = await readCountsSince(reader, delivery);
      const same = await reader.first(SAME_BILL, [
        supplierId,
        addDays(day, -SAME_BILL_DAYS),
        billNo,
        correctsId,
      ]);
      const namesOf = (test) => uniq(lines.filter(test).map(({ product }) => product.name));
      return {
        atLoss: namesOf(({ margin }) => margin?.isLoss),
        counted: namesOf(({ product }) => product.tracked && counts.has(product.id)),
        enteredOn: same?.day ?? null,
      };
    });

  // The draft goes in the same transaction, so a double tap receives once. Resolves to the purchase, or null.
  const receive = ({ wasCounted = false, ...payment } = {}) =>
    writing(async (tx) => {
      const nowMs = clock.now();
      const delivery = { ...(await readPriced(tx)), ...payment };
      const { lines, gstCharged, corrected, paidMode } = delivery;
      if (lines.length === 0) return null;
      if (corrected?.voided) throw new InputError('stock.correction.wasCancelled');
      checkLimits(lines);
      const frozen = lines.map(frozenLine);
      await checkAgainstReturns(tx, delivery, frozen);

      await savePrices(
        tx,
        checkedPrices(delivery).map(({ product, prices }) => ({ id: product.id, ...prices })),
        { gstCharged, nowMs },
      );
      const arrived = lines.filter(
        ({ product, productId }) => !product.deleted && !lineOf(corrected?.lines ?? [], productId),
      );
      await tx.save(
        'products',
        arrived.map(({ product }) => ({ id: product.id, tracked: true })),
      );
      // Goods have come against it, so it was given, and the rest of it is awaited.
      await orders.markSentIn(tx, delivery.orderId);
      await tx.setLocal(OPEN_DELIVERY, null);
      return savePurchase(tx, {
        ...delivery,
        ...(corrected ? nextVersion(corrected, nowMs) : firstVersion(newId(), nowMs)),
        kind: 'purchase',
        supplierGstin: delivery.supplier?.gstin,
        paidPaise: paidMode ? delivery.paidPaise : 0,
        lines: frozen,
        moves: await dateArrivals(tx, delivery, frozen, { wasCounted, nowMs }),
      });
    });

  const termsOf = (product) =>
    reading(async (reader) =>
      (await readTerms(reader, [product], (await readDraft(reader)).supplierId)).termsOf(product),
    );

  return {
    draft: () => reading(readPriced),
    termsOf,
    addScanned,
    setLine,
    removeLine: (lineId) => change(({ lines }) => ({ lines: lines.filter(({ id }) => id !== lineId) })),
    setSupplier,
    // Any of billNo, billDay, day, untaxed, billDiscountPaise, billTotalPaise and note.
    setBill: (fields) => change(() => fields),
    fill,
    startFromOrder,
    startCorrection,
    resume,
    leave,
    doubts,
    receive,
    discard: () => store.write((tx) => tx.setLocal(OPEN_DELIVERY, null)),
  };
}
