import { businessDay } from '../../../src/core/calendar/businessDay.js';
import { EXPENSE_CATEGORIES } from '../../../src/core/expenses/expenseRules.js';
import { sampleProducts } from '../../../src/core/products/sampleProducts.js';
import { createExpenses } from '../../../src/services/expenses/expenses.js';
import { supplierNamed } from '../../../src/services/purchases/suppliers.js';
import { createReturns } from '../../../src/services/returns/returns.js';
import { buy, sendOrder } from '../../support/stockShop.js';
import { COUNTER_SHOP } from './counterShop.js';

const HOUR_MS = 3_600_000;
const LONG_NAMED = [
  {
    name: 'Premium Kashmiri Mamra Almonds, Hand Sorted Gift Box 2.5 kg',
    salePricePaise: 1_249_950,
    gstRateBp: 500,
    stockMilli: 900_000,
  },
  { name: 'Cold Pressed Kachi Ghani Mustard Oil 500 ml', salePricePaise: 13_550, gstRateBp: 500 },
];
const CUSTOMERS = ['Venkatanarasimha Rajuvaripeta Traders', 'सुनीता देवी', 'Ramesh Kumar', 'Imran Khan'];

async function trade(shop, { products, customers }) {
  const today = businessDay(shop.clock.now());
  shop.clock.advance(-3 * 24 * HOUR_MS);
  for (let at = 19; at >= 0; at -= 1) {
    const items = [0, 3, 5].map((step) => ({
      product: products[(at % 7) + step],
      qtyMilli: at === 0 ? 9000 : 1000,
    }));
    const mode = ['credit', 'cash', 'upi'][at % 3];
    await shop.sell(items, { customerId: mode === 'cash' ? null : customers[at % 4].id, payment: { mode } });
    if (at > 16) shop.clock.advance(24 * HOUR_MS);
  }
  for (const [at, category] of EXPENSE_CATEGORIES.entries()) {
    const expense = { day: today, category, amountPaise: 1_200_000 >> at, mode: at % 2 ? 'upi' : 'cash' };
    await shop.use(createExpenses).save(expense);
  }
  const [bill] = await shop.store.all('SELECT id FROM bills ORDER BY totalPaise DESC');
  const [line] = await shop.store.all('SELECT id FROM billLines WHERE billId = ?', [bill.id]);
  const taken = await shop
    .use(createReturns)
    .save({ billId: bill.id, items: [{ lineId: line.id, qtyMilli: 1000 }] });
  const { id: supplierId } = await shop.store.write((tx) =>
    supplierNamed(tx, { name: 'Agarwal Wholesale Distributors' }, shop),
  );
  const purchase = await buy(
    shop,
    [
      [products[0], 12, 10_400],
      [products[2], 50, 41],
    ],
    { supplierId },
  );
  const order = await sendOrder(
    shop,
    [
      [products[1], 24],
      [products[3], 10],
    ],
    supplierId,
  );
  return {
    productId: products[0].id,
    customerId: customers[0].id,
    billId: bill.id,
    returnId: taken.id,
    supplierId,
    purchaseId: purchase.id,
    orderId: order.id,
  };
}

/** For `openShop`: a shop with something on every screen, with long names and lakh-sized amounts. */
export const busyShop = (language = 'en') => ({
  shop: COUNTER_SHOP.shop,
  settings: { language },
  products: [
    ...LONG_NAMED,
    ...sampleProducts(language).map((product) => ({ ...product, taxBasis: 'price' })),
  ],
  customers: CUSTOMERS.map((name, at) => ({ name, phone: `+91900000000${at}` })),
  fill: trade,
});
