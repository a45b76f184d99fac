export const KHATA_TABLES = {
  customers: {
    name: 'text',
    phone: 'text?',
    creditLimitPaise: 'integer?',
    stateCode: 'text? @gst',
    gstin: 'text? @gst',
    address: 'text?',
    createdAt: 'integer',
    deleted: 'boolean',
  },
  ledgerEntries: {
    customerId: 'text', // or a supplier's id
    type: 'text', // see core/khata/entries.js
    amountPaise: 'integer', // above zero raises the dues
    mode: 'text?', // cash or upi
    billId: 'text?',
    refId: 'text?', // a supplier's purchase
    reversesId: 'text?', // a reversal keeps the type and mode, with the opposite amount
    note: 'text?',
    createdAt: 'integer',
    day: 'text',
  },
  // What an entry should have been. It has its entry's id, and the later correction wins whole.
  entryCorrections: {
    customerId: 'text @correction',
    amountPaise: 'integer @correction', // zero takes the entry out of the khata
    mode: 'text? @correction',
    note: 'text? @correction',
    day: 'text @correction',
    correctedAt: 'integer @correction',
  },
};
