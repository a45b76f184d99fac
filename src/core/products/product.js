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

export const categoryKey = (name) => name.normalize('NFC').toLowerCase();

// The id follows the name, so two devices that add one category make one row.
export const categoryId = (name, generation = 0) =>
  derivedId(`category${generation || ''}`, categoryKey(name));

// What one unit costs the customer. `gstCharged` is false in a shop that charges none.
export const priceWithGst = ({ pricePaise, priceIncludesGst, gstRateBp }, gstCharged) =>
  gstCharged && !priceIncludesGst ? withGst(pricePaise, gstRateBp ?? 0) : pricePaise;

export const isAboveMrp = (item, gstCharged) =>
  item.mrpPaise > 0 && priceWithGst(item, gstCharged) > item.mrpPaise;

// A pack may not be sold above the MRP printed on it, so stock that is left when the MRP changes can keep its price.
export const mayKeepOldPrice = ({ mrpPaise, tracked, stockMilli }, newMrpPaise) =>
  mrpPaise > 0 && newMrpPaise > 0 && newMrpPaise !== mrpPaise && (!tracked || stockMilli > 0);

export const priceAsOld = ({ mrpPaise, salePricePaise, tracked, stockMilli }) => ({
  mrpPaise,
  salePricePaise,
  leftMilli: tracked ? stockMilli : null,
});

// How a product's row holds its `oldPrice`, which may be null.
export const oldPriceFields = (oldPrice, nowMs) => ({
  oldMrpPaise: oldPrice?.mrpPaise ?? null,
  oldSalePricePaise: oldPrice?.salePricePaise ?? null,
  oldStockMilli: oldPrice?.leftMilli ?? null,
  oldPriceAt: oldPrice ? nowMs : null,
});
