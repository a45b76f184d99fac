import { linking } from '../../src/navigation/linking.js';
import { COUNTER_SHOP } from './support/counterShop.js';
import { addBySearch } from './support/counter.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

const { Tabs, ...stackPaths } = linking.config.screens;

async function sellOnCredit(shop, { products: [product], customers: [customer] }) {
  await shop.sell([{ product, qtyMilli: 1000 }], { customerId: customer.id, payment: { mode: 'credit' } });
  const [bill] = await shop.store.all('SELECT id FROM bills');
  return { productId: product.id, customerId: customer.id, billId: bill.id };
}

test('every route opens from its address and passes the accessibility check', async ({ page, openShop }) => {
  test.setTimeout(300_000);
  const { filled } = await openShop({ ...COUNTER_SHOP, fill: sellOnCredit });
  // Payment needs a cart.
  await addBySearch(page, 'sugar');
  for (const [name, path] of Object.entries({ ...Tabs.screens, ...stackPaths })) {
    await test.step(name, async () => {
      await page.goto(`/${path}?${new URLSearchParams(filled)}`);
      await page.getByRole('heading').first().waitFor();
      await expect(page.getByLabel('Loading').filter({ visible: true })).toHaveCount(0);
      await expect(page.getByText('Something went wrong')).toHaveCount(0);
      await expectAccessible(page);
    });
  }
});
