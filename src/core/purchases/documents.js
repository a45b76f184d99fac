import groupBy from 'lodash/groupBy.js';
import omitBy from 'lodash/omitBy.js';
import pick from 'lodash/pick.js';
import sumBy from 'lodash/sumBy.js';
import { derivedId } from '../sync/derivedId.js';
import { receivedMilli } from './packs.js';

// Money paid for goods from nobody in particular still leaves the drawer, so its entry needs a party.
const NO_SUPPLIER = 'no-supplier';

const LINE_FIELDS = [
  ...['qtyMilli', 'pack', 'freeMilli', 'exactRatePaise', 'costIncludesGst', 'gstRateBp', 'expiryDay'],
  ...['lineDiscountPaise', 'lineDiscountBp', 'amountPaise', 'discountPaise'],
  ...['taxablePaise', 'cgstPaise', 'sgstPaise', 'igstPaise', 'payablePaise', 'taxMrpPaise'],
];

// A priced line as its purchase keeps it, whatever becomes of the product.
export const frozenLine = (line) => ({
  productId: line.productId,
  ...omitBy(
    { ...pick(line.product, ['name', 'unit', 'hsn']), ...pick(line, LINE_FIELDS) },
    (value) => value == null,
  ),
  receivedMilli: receivedMilli(line),
  valuePaise: line.valuePaise,
});

export const firstVersion = (id, nowMs) => ({ id, firstId: id, version: 1, voided: false, createdAt: nowMs });

// A correction is numbered by its time, so the latest wins whole, however many another device made before it.
// It beats the version that it corrects even if the clock is behind.
export function nextVersion({ firstId, createdAt, ...corrected }, nowMs) {
  const version = Math.max(nowMs, corrected.version + 1);
  return { id: derivedId('purchase', `${firstId}/${version}`), firstId, version, voided: false, createdAt };
}

// One for each product, however many lines it has.
export const arrivalsOf = (lines) =>
  Object.values(groupBy(lines, 'productId')).map((same) => ({
    productId: same[0].productId,
    deltaMilli: sumBy(same, 'receivedMilli'),
    valuePaise: same.some(({ valuePaise }) => valuePaise === null) ? null : sumBy(same, 'valuePaise'),
  }));

export const moveOf = ({ firstId }, move) => ({
  id: derivedId('purchase-move', `${firstId}/${move.productId}`),
  reason: 'purchase',
  refId: firstId,
  countedMilli: null,
  ...move,
});

// What a purchase or a return puts on the supplier's khata: the goods, and what was paid with them.
export function entriesOf({ firstId, kind, voided, supplierId, billNo, day, createdAt, ...purchase }) {
  const signed = (paise) => (voided ? 0 : (kind === 'return' ? -paise : paise) || 0);
  const entry = {
    customerId: supplierId ?? NO_SUPPLIER,
    refId: firstId,
    note: billNo ?? null,
    day,
    createdAt,
  };
  return [
    {
      ...entry,
      id: derivedId('purchase-goods', firstId),
      type: `supplier_${kind}`,
      amountPaise: supplierId ? signed(purchase.totalPaise) : 0,
    },
    {
      ...entry,
      id: derivedId('purchase-payment', firstId),
      type: 'supplier_payment',
      amountPaise: signed(-purchase.paidPaise),
      mode: purchase.paidMode ?? null,
    },
  ];
}
