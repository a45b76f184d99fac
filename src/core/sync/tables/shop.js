export const SHOP_TABLES = {
  // The one row's id is the account's.
  shops: {
    name: 'text',
    address: 'text?',
    phone: 'text?',
    gstin: 'text? @gst',
    gstRegistered: 'boolean @gst',
    composition: 'boolean @gst',
    stateCode: 'text @gst',
    billPrefix: 'text?',
    upiId: 'text?',
    footer: 'text?',
    language: 'text?', // with paperWidth, what a device uses until it chooses for itself
    paperWidth: 'integer?',
    pinHash: 'text? @pin', // see core/lock/secrets.js
    recoveryHash: 'text? @pin',
    originId: 'text?', // lasts through backup files and sign-ins, and tells copies of one shop from other shops
    createdAt: 'integer',
  },
  // How goods sold with no tax are reported, where the owner has said. It has its product's id.
  supplyKinds: { kind: 'text' }, // taxable, exempt, nil or nonGst
};
