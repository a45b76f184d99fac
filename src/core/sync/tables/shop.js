export const SHOP_TABLES = {
  // The one row's id is the account's.
  shops: {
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
};
