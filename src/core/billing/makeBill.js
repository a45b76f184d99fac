import pick from 'lodash/pick.js';
import { businessDay } from '../calendar/businessDay.js';
import { chargesGst, taxModeFor } from '../gst/rates.js';
import { InputError } from '../InputError.js';
import { lineProblem } from './cartLine.js';
import { settlePayment } from './payment.js';
import { priceCart } from './priceCart.js';

export const SELLER_FIELDS = [
  'name',
  'address',
  'phone',
  'gstin',
  'composition',
  'stateCode',
  'upiId',
  'footer',
];
const BUYER_FIELDS = ['name', 'address', 'phone', 'gstin', 'stateCode'];

function titleFor(lines, taxMode, customer) {
  const taxedCount = lines.filter((line) => line.gstRateBp > 0).length;
  if (taxMode === 'none' || taxedCount === 0) return 'billOfSupply';
  return taxedCount < lines.length && !customer?.gstin ? 'invoiceCumBillOfSupply' : 'taxInvoice';
}

// Freezes all that a bill prints, so that later edits to the shop, a customer or a product never change it.
function freeze({ cart, shop, customer = null, payment, billNo, deviceId, nowMs }, { lines, ...totals }) {
  const paid = settlePayment(totals.totalPaise, payment, customer);
  if (paid.creditPaise > 0 && !customer) throw new InputError('payment.selectCustomer', {}, 'customer');
  const taxMode = taxModeFor(shop, customer);
  return {
    id: cart.id,
    billNo,
    deviceId,
    customerId: customer?.id ?? null,
    createdAt: nowMs,
    day: businessDay(nowMs),
    title: titleFor(lines, taxMode, customer),
    taxMode,
    seller: pick(shop, SELLER_FIELDS),
    buyer: customer && pick(customer, BUYER_FIELDS),
    ...totals,
    ...paid,
    previousBalancePaise: customer ? (customer.balancePaise ?? 0) : null,
    upiRef: (paid.paidUpiPaise > 0 && payment.upiRef) || null,
    note: cart.note ?? null,
    status: 'active',
    cancelledAt: null,
    lines: lines.map((line, position) => ({ ...line, billId: cart.id, position })),
  };
}

// `customer` carries its balancePaise before this bill; `payment` is what settlePayment takes, with a upiRef.
export function makeBill(sale) {
  const { cart, shop, customer } = sale;
  if (cart.lines.length === 0) throw new InputError('billing.emptyCart');
  for (const line of cart.lines) {
    const problem = lineProblem(line, chargesGst(shop));
    if (problem) throw new InputError(`billing.refused.${problem}`, { name: line.name });
  }
  return freeze(sale, priceCart(cart, shop, customer, { isDraft: false }));
}

// Roughly the bill that a cart will become, with no number, time or payment. It is never shown or saved.
export const draftBill = ({ cart, shop, customer, priced }) =>
  freeze({ cart, shop, customer, payment: { mode: 'cash' }, billNo: '', nowMs: 0 }, priced);
