import { aboveZero, chosen, quantity, required, text } from '../forms/rules.js';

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

export const countRules = {
  countedMilli: required(quantity(), 'stock.quantityRequired'),
  includesUnpaid: chosen(false),
};

export const orderLineRules = { qtyMilli: quantity() };
