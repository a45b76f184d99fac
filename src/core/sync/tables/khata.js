export const KHATA_TABLES = {
  customers: {
    name: 'text',
    phone: 'text?',
    creditLimitPaise: 'integer?',
    stateCode: 'text?',
    gstin: 'text?',
    address: 'text?',
    createdAt: 'integer',
    deleted: 'boolean',
  },
  ledgerEntries: {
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
};
