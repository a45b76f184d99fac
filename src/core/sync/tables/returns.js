import { TAXED } from './billing.js';

export const RETURNS_TABLES = {
  // Like a bill, a return freezes all that it prints. Every amount is positive.
  returns: {
    returnNo: 'text',
    deviceId: 'text',
    billId: 'text?', // null for a return with no bill
    billNo: 'text?',
    billDay: 'text?',
    customerId: 'text?',
    createdAt: 'integer',
    day: 'text',
    title: 'text', // creditNote or returnSlip
    taxMode: 'text', // intra, inter or none
    outsideGst: 'boolean', // with no bill, or too late to take tax back
    seller: 'json',
    buyer: 'json?',
    subtotalPaise: 'integer',
    ...TAXED,
    roundOffPaise: 'integer',
    totalPaise: 'integer', // the sum of the next three
    refundCashPaise: 'integer',
    refundUpiPaise: 'integer',
    khataPaise: 'integer',
    previousBalancePaise: 'integer?',
    exchangeBillId: 'text?', // the bill for what the customer took instead
    exchangeBillNo: 'text?',
    exchangePaise: 'integer', // the part of the cash refund that paid that bill, and so never changed hands
    status: 'text @status', // active or void
    voidedAt: 'integer? @status',
  },
  returnLines: {
    returnId: 'text',
    billLineId: 'text?',
    position: 'integer',
    productId: 'text?',
    name: 'text',
    unit: 'text',
    hsn: 'text?',
    qtyMilli: 'integer', // in base units, as is the price
    unitPricePaise: 'integer',
    priceIncludesGst: 'boolean',
    gstRateBp: 'integer',
    amountPaise: 'integer',
    ...TAXED,
    payablePaise: 'integer',
    mrpValuePaise: 'integer?', // of goods taxed on their MRP: that, less the tax
    costPaise: 'integer?', // of the whole line; null is unknown
    damaged: 'boolean',
  },
  // How a bill was really paid. It has its bill's id, and the later change wins whole.
  paymentChanges: {
    day: 'text @change', // the bill's
    customerId: 'text? @change',
    buyer: 'json? @change',
    paidCashPaise: 'integer @change',
    paidUpiPaise: 'integer @change',
    creditPaise: 'integer @change',
    previousBalancePaise: 'integer? @change',
    upiRef: 'text? @change',
    changedAt: 'integer @change',
  },
};
