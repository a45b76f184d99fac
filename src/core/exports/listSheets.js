import countBy from 'lodash/countBy.js';
import pickBy from 'lodash/pickBy.js';

import { stateByCode } from '../gst/states.js';
import { productIdentity } from '../imports/identity.js';
import { writePacks } from '../imports/packsCell.js';
import { amountCell, codeCell } from './cells.js';
import { amount, code, dayAt, gstRate, quantity, text, yesNo } from './columns.js';

// Products and customers can be imported again, so their columns have the names of the importer's fields.

export const PRODUCT_SHEET = {
  name: text('name'),
  price: amount('salePricePaise'),
  mrp: amount('mrpPaise'),
  cost: amount('costPaise'),
  stock: (product) => (product.tracked ? quantity('stockMilli')(product) : null),
  unit: text('unit'),
  barcode: ({ barcodes }) => codeCell(barcodes.join(', ')),
  category: text('category'),
  brand: text('brand'),
  gstRate,
  priceIncludesGst: yesNo('priceIncludesGst'),
  hsn: code('hsn'),
  lowStock: quantity('lowStockMilli'),
  otherNames: text('otherNames'),
};

// The last columns are there only for a shop that needs them.
export function productSheetFor(products) {
  const claims = countBy(products.flatMap(productIdentity.claimsOf));
  const occasional = {
    packs: ({ packs }) => writePacks(packs) || null,
    oldMrp: ({ oldPrice }) => amountCell(oldPrice?.mrpPaise),
    oldPrice: ({ oldPrice }) => amountCell(oldPrice?.salePricePaise),
    scaleItem: ({ scaleItems }) => codeCell(scaleItems.join(', ')),
    // For products that an import could not otherwise tell apart.
    namesakeId: (product) =>
      productIdentity.claimsOf(product).some((claim) => claims[claim] > 1) ? product.id : null,
  };
  return {
    ...PRODUCT_SHEET,
    ...pickBy(occasional, (cellOf) => products.some((product) => cellOf(product) !== null)),
  };
}

export const CUSTOMER_SHEET = {
  name: text('name'),
  phone: code('phone'),
  balance: amount('balancePaise'),
  creditLimit: amount('creditLimitPaise'),
  state: ({ stateCode }) => stateByCode(stateCode)?.en,
  gstin: text('gstin'),
  address: text('address'),
};

export const WORD_SHEET = { word: text('word'), product: text('name'), date: dayAt('learnedAt') };
