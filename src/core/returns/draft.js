import { baseQtyMilli } from '../billing/baseQty.js';
import { cartLine, scannedItem } from '../billing/cartLine.js';
import { amount, quantity, readForm } from '../forms/rules.js';
import { chargesGst } from '../gst/rates.js';
import { InputError } from '../InputError.js';
import { plainAmount, plainQty } from '../money/format.js';
import { scale } from '../money/integers.js';
import { MAX_QTY_MILLI } from '../money/parse.js';
import { priceWithGst } from '../products/product.js';
import { DEFAULT_UNIT } from '../stock/units.js';
import { leftByLine } from './returned.js';

// The return that is being typed. A row has an `id`, a `name`, a `unit`, the `quantity` as typed and `damaged`.
// One that is not from the bill also has its cart `line`, and its `price` as typed.

export const ONE = 1000;

// Null until the text is a quantity.
export const typedQtyMilli = (typed) => readForm({ typed: quantity() }, { typed }).values.typed ?? null;

const isCounted = ({ unit, soldMilli = 0 }) => unit === DEFAULT_UNIT && soldMilli % ONE === 0;

export function rowsOfBill(bill) {
  const left = leftByLine(bill);
  return bill.lines.map(({ id, productId, name, unit, packName, packFactorMilli, payablePaise }, at) => ({
    id,
    productId,
    name,
    unit,
    packName,
    packFactorMilli,
    payablePaise,
    soldMilli: baseQtyMilli(bill.lines[at]),
    mostMilli: Math.max(0, left[at]),
    // With one piece on the bill there is nothing to choose.
    quantity: bill.lines.length === 1 && left[at] === ONE ? '1' : '',
    damaged: false,
  }));
}

const paidFor = (line, shop) => priceWithGst({ ...line, pricePaise: line.unitPricePaise }, chargesGst(shop));

// `match` is { product, pack, atOldPrice, qtyMilli, amountPaise }, from a search or a scan.
// A scale's label gives a price, which stands for the weight that costs as much.
export function lineOfMatch(id, match, shop) {
  const line = cartLine(id, scannedItem(match));
  const weighed =
    line.amountPaise && line.unitPricePaise && scale(line.amountPaise, ONE, paidFor(line, shop));
  return { ...line, qtyMilli: weighed || line.qtyMilli, amountPaise: null };
}

export const rowOfLine = (line) => ({
  id: line.id,
  line,
  name: line.name,
  unit: line.packName ?? line.unit,
  quantity: plainQty(line.qtyMilli),
  price: line.unitPricePaise == null ? '' : plainAmount(line.unitPricePaise),
  damaged: false,
});

// Goods with no bill are offered at what the customer would have paid, tax and all.
export const rowWithNoBill = (line, shop) =>
  rowOfLine({ ...line, unitPricePaise: line.unitPricePaise && paidFor(line, shop), priceIncludesGst: true });

// The quantity as it would be typed, after adding to it or taking from it.
export function stepped({ quantity: typed, mostMilli = MAX_QTY_MILLI }, stepMilli) {
  const qtyMilli = Math.min((typedQtyMilli(typed) ?? 0) + stepMilli, mostMilli);
  return qtyMilli > 0 ? plainQty(qtyMilli) : '';
}

export function addRow(rows, row) {
  const isSame = ({ line }) =>
    ['productId', 'packId', 'unitPricePaise'].every((name) => line[name] === row.line[name]);
  const held = row.line.productId && rows.find(isSame);
  if (!held) return [...rows, row];
  return rows.map((other) =>
    other === held ? { ...held, quantity: stepped(held, typedQtyMilli(row.quantity)) } : other,
  );
}

// The rows with a quantity, as priceGoods or a cart takes them. Bad typing is an InputError that names its row.
export function readRows(rows) {
  return rows.flatMap((row) => {
    const { id, name, line, damaged } = row;
    const refuse = (key) => {
      throw new InputError(key, { name });
    };
    if (row.quantity.trim() === '') return [];
    const qtyMilli = typedQtyMilli(row.quantity) ?? refuse('returns.badQuantity');
    if (qtyMilli === 0) return [];
    if (isCounted(row) && qtyMilli % ONE !== 0) refuse('returns.wholeOnly');
    if (!line) return { lineId: id, qtyMilli, damaged };
    const unitPricePaise = readForm({ price: amount() }, row).values.price ?? refuse('returns.needsPrice');
    return { ...line, qtyMilli, unitPricePaise, damaged };
  });
}
