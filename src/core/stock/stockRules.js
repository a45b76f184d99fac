import { costRule } from '../products/productRules.js';
import { aboveZero, amount, chosen, phone, quantity, required, text } from '../forms/rules.js';

export const MAX_NOTE_LENGTH = 120;

export const ADJUST_REASONS = {
  add: ['purchase', 'correction'],
  remove: ['damage', 'correction', 'purchase'],
};

const someQuantity = () => aboveZero(required(quantity(), 'stock.quantityRequired'));

export const adjustRules = {
  direction: chosen('add'),
  qtyMilli: someQuantity(),
  reason: chosen('purchase'),
  note: text(MAX_NOTE_LENGTH),
};

export const adjustmentMilli = ({ direction, qtyMilli }) => (direction === 'add' ? qtyMilli : -qtyMilli);

export const countRules = { countedMilli: required(quantity(), 'stock.quantityRequired') };

export const orderLineRules = { qtyMilli: quantity() };

export const supplierRules = { supplier: text(80), phone: phone() };

// The prices that a delivery may change.
export const PRICE_FIELDS = ['costPaise', 'mrpPaise', 'salePricePaise'];

export const deliveryLineRules = (gstCharged) => ({
  qtyMilli: someQuantity(),
  costPaise: costRule(gstCharged),
  costIncludesGst: chosen(false),
  gstRateBp: chosen(),
  mrpPaise: amount(),
  salePricePaise: required(amount(), 'products.priceRequired'),
});
