export const TAXED = {
  discountPaise: 'integer',
  taxablePaise: 'integer',
  cgstPaise: 'integer',
  sgstPaise: 'integer',
  igstPaise: 'integer',
};

export const BILLING_TABLES = {
  bills: {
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
    note: 'text?',
    duesPaidPaise: 'integer?', // old dues paid with this bill: a khata payment, and no part of the sale
    duesMode: 'text?', // cash or upi
    status: 'text @status', // active or cancelled
    cancelledAt: 'integer? @status',
  },
  billLines: {
    billId: 'text',
    position: 'integer',
    productId: 'text?', // null for a quick item
    name: 'text',
    unit: 'text',
    // With a pack, the quantity, price, MRP and cost are all by the pack, and `unit` is still the product's own.
    packName: 'text?',
    packFactorMilli: 'integer?',
    hsn: 'text?',
    mrpPaise: 'integer?',
    qtyMilli: 'integer',
    unitPricePaise: 'integer',
    priceIncludesGst: 'boolean',
    gstRateBp: 'integer',
    taxedOnMrp: 'boolean?',
    amountPaise: 'integer',
    lineDiscountPaise: 'integer?', // the line's own, which is part of its discountPaise
    ...TAXED,
    payablePaise: 'integer',
    unitCostPaise: 'integer?',
  },
};
