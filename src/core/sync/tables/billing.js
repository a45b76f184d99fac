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
    status: 'text', // active or cancelled
    cancelledAt: 'integer?',
  },
  billLines: {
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
};
