export const SUGAR = {
  name: 'Sugar 1kg',
  salePricePaise: 4800,
  mrpPaise: 5000,
  gstRateBp: 500,
  stockMilli: 10_000,
  barcode: '8901030865275',
};
export const SOAP = {
  name: 'Neem Soap',
  salePricePaise: 3500,
  gstRateBp: 1800,
  stockMilli: 1000,
  barcode: '036000291452',
};
export const TEA = { name: 'Leaf Tea 250g', salePricePaise: 10_000, gstRateBp: 500 };
const JEERA = { name: 'Jeera', unit: 'kg', salePricePaise: 40_000, gstRateBp: 500, stockMilli: 5000 };

export const COUNTER_SHOP = {
  shop: { gstRegistered: true, gstin: '27AAPFU0939F1ZV', upiId: 'ganesh@example' },
  products: [SUGAR, SOAP, TEA, JEERA],
  customers: [{ name: 'Ramesh', phone: '+919000000002', creditLimitPaise: 15_000 }],
};
