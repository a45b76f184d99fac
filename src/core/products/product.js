import { withGst } from '../gst/rates.js';
import { DEFAULT_UNIT } from '../stock/units.js';
import { derivedId } from '../sync/derivedId.js';

export const MAX_NAME_LENGTH = 200;

// A product is tracked once its stock is given, so a shop that keeps no counts gets no warnings.
export const newProduct = (fields, nowMs) => ({
  unit: DEFAULT_UNIT,
  priceIncludesGst: true,
  tracked: false,
  deleted: false,
  createdAt: nowMs,
  ...fields,
});

// The id follows the name, so two devices that add one category make one row.
export const categoryNamed = (name) => ({
  id: derivedId('category', name.normalize('NFC').toLowerCase()),
  name,
  deleted: false,
});

// What one unit costs the customer. `gstCharged` is false in a shop that charges none.
export const priceWithGst = ({ pricePaise, priceIncludesGst, gstRateBp }, gstCharged) =>
  gstCharged && !priceIncludesGst ? withGst(pricePaise, gstRateBp ?? 0) : pricePaise;

export const isAboveMrp = (item, gstCharged) =>
  item.mrpPaise > 0 && priceWithGst(item, gstCharged) > item.mrpPaise;
