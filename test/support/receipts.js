import { cartLine } from '../../src/core/billing/cart.js';
import { makeBill } from '../../src/core/billing/makeBill.js';
import { billSlip } from '../../src/core/receipt/billSlip.js';
import { createI18n } from '../../src/locales/createI18n.js';

const i18n = createI18n();

export const wordsIn = (language) => i18n.getFixedT(language);

export const slipFor = (bill, { language = 'en', ...options } = {}) =>
  billSlip(bill, { t: wordsIn(language), language, forRoll: true, ...options });

// A saved bill from a short description of a sale. docs/printing.md lists the fields.
export function billFrom(sale, nowMs = Date.parse('2027-01-06T14:05:00+05:30')) {
  const { shop, customerName, customer, paidBy = 'cash', payment, discountPaise = 0, lines } = sale;
  if (!shop?.name || !Array.isArray(lines)) throw new Error('A bill needs a shop with a name, and lines.');
  const toCartLine = (line, at) =>
    cartLine(`line-${at}`, {
      ...line,
      product: { gstRateBp: 0, ...line, salePricePaise: line.unitPricePaise },
    });
  return makeBill({
    cart: { id: 'bill', lines: lines.map(toCartLine), discountPaise },
    shop: { gstRegistered: Boolean(shop.gstin), composition: false, ...shop },
    customer: customerName || customer ? { id: 'customer', name: customerName, ...customer } : null,
    payment: { mode: paidBy, ...payment },
    billNo: 'A1-000123',
    deviceId: 'A1',
    nowMs,
  });
}

export const GST_SHOP = {
  name: 'जय अम्बे प्रोविज़न स्टोर',
  address: '4 Bazaar Peth, Nashik',
  phone: '+919000000002',
  gstin: '27AAPFU0939F1ZV',
  stateCode: '27',
  upiId: 'ambe@example',
};

export const ENGLISH_NAMES = [
  'Sugar 1kg',
  'Iodised Salt 1kg',
  'Wheat Atta 5kg',
  'Toor Dal 500g',
  'Mustard Oil 1L',
  'Leaf Tea 250g',
  'Glucose Biscuits',
  'Bath Soap 100g',
  'Toothpaste 150g',
  'Basmati Rice 1kg',
];

export const HINDI_NAMES = ['शुद्ध देसी घी', 'लाल मिर्च पाउडर 200g', 'द्राक्ष किशमिश', 'Amul दूध', 'कढ़ी पत्ता'];

export const linesNamed = (names, count = names.length) =>
  Array.from({ length: count }, (_, at) => ({
    name: names[at % names.length],
    unitPricePaise: 2500 + 1150 * at,
    qtyMilli: 1000 * (1 + (at % 3)),
    gstRateBp: [500, 1800, 0][at % 3],
  }));
