// The fields of every synced table, for the device and the server alike. `?` allows null.
// Times are milliseconds since 1970, and a `day` is a business day.

const STAMP = { id: 'text', updatedAt: 'integer', updatedBy: 'text' };

const TAXED = {
  discountPaise: 'integer',
  taxablePaise: 'integer',
  cgstPaise: 'integer',
  sgstPaise: 'integer',
  igstPaise: 'integer',
};

export const SYNCED_TABLES = {
  // The one row's id is the account's.
  shops: {
    ...STAMP,
    name: 'text',
    address: 'text?',
    phone: 'text?',
    gstin: 'text?',
    gstRegistered: 'boolean',
    composition: 'boolean',
    stateCode: 'text',
    billPrefix: 'text?',
    upiId: 'text?',
    footer: 'text?',
    createdAt: 'integer',
  },
  categories: { ...STAMP, name: 'text', deleted: 'boolean' },
  products: {
    ...STAMP,
    name: 'text',
    otherNames: 'text?', // separated by commas
    barcode: 'text?',
    categoryId: 'text?',
    brand: 'text?',
    unit: 'text',
    mrpPaise: 'integer?',
    salePricePaise: 'integer',
    costPaise: 'integer?', // without GST in a shop that charges it; null is unknown
    gstRateBp: 'integer?', // null is not chosen yet, and is asked for before GST is charged
    priceIncludesGst: 'boolean',
    hsn: 'text?',
    tracked: 'boolean',
    lowStockMilli: 'integer?',
    imageId: 'text?',
    createdAt: 'integer',
    deleted: 'boolean',
  },
  customers: {
    ...STAMP,
    name: 'text',
    phone: 'text?',
    creditLimitPaise: 'integer?',
    stateCode: 'text?',
    gstin: 'text?',
    address: 'text?',
    createdAt: 'integer',
    deleted: 'boolean',
  },
  bills: {
    ...STAMP,
    billNo: 'text',
    deviceId: 'text', // the code of the device that made it
    customerId: 'text?',
    createdAt: 'integer',
    day: 'text',
    title: 'text', // taxInvoice, billOfSupply or invoiceCumBillOfSupply
    taxMode: 'text', // intra, inter or none
    seller: 'json', // { name, address, phone, gstin, composition, stateCode, upiId, footer }
    buyer: 'json?', // { name, address, phone, gstin, stateCode }
    subtotalPaise: 'integer',
    ...TAXED,
    roundOffPaise: 'integer',
    totalPaise: 'integer',
    paidCashPaise: 'integer', // net of change
    paidUpiPaise: 'integer',
    creditPaise: 'integer',
    changePaise: 'integer',
    previousBalancePaise: 'integer?',
    upiRef: 'text?',
    status: 'text', // active or cancelled
    cancelledAt: 'integer?',
  },
  billLines: {
    ...STAMP,
    billId: 'text',
    position: 'integer',
    productId: 'text?', // null for a quick item
    name: 'text',
    unit: 'text',
    hsn: 'text?',
    mrpPaise: 'integer?',
    qtyMilli: 'integer',
    unitPricePaise: 'integer',
    priceIncludesGst: 'boolean',
    gstRateBp: 'integer',
    amountPaise: 'integer',
    ...TAXED,
    payablePaise: 'integer',
    unitCostPaise: 'integer?',
  },
  ledgerEntries: {
    ...STAMP,
    customerId: 'text',
    type: 'text', // credit_sale (with or without a bill), payment, or adjust (an opening balance)
    amountPaise: 'integer', // above zero raises the dues
    mode: 'text?', // cash or upi
    billId: 'text?',
    reversesId: 'text?', // a reversal keeps the type and mode, with the opposite amount
    note: 'text?',
    createdAt: 'integer',
    day: 'text',
  },
  stockMoves: {
    ...STAMP,
    productId: 'text',
    deltaMilli: 'integer',
    countedMilli: 'integer?', // set on a shelf count, which replaces every earlier move
    reason: 'text', // opening, sale, cancel, purchase, damage or correction
    refId: 'text?', // the bill of a sale or cancel
    note: 'text?',
    createdAt: 'integer',
  },
  expenses: {
    ...STAMP,
    day: 'text',
    category: 'text',
    amountPaise: 'integer',
    mode: 'text', // cash or upi
    note: 'text?',
    createdAt: 'integer',
    deleted: 'boolean',
  },
};

const FIELDS = new Map(
  Object.entries(SYNCED_TABLES).map(([table, fields]) => [
    table,
    Object.entries(fields).map(([name, kind]) => ({
      name,
      type: kind.replace('?', ''),
      optional: kind.endsWith('?'),
    })),
  ]),
);

export const isKnownTable = (table) => FIELDS.has(table);

// A table from a newer app is known only by its stamp.
const STAMP_FIELDS = FIELDS.get('shops').filter(({ name }) => name in STAMP);

export const fieldsOf = (table) => FIELDS.get(table) ?? STAMP_FIELDS;
