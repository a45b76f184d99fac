import { DAY_MS } from '../../src/core/calendar/businessDay.js';
import { answer, button, choice, expectTotal, field, scanByKeyboard } from './support/counter.js';
import { expect, expectAccessible, LAPTOP, test } from './support/fixtures.js';
import { openTab } from './support/syncSteps.js';

const OIL = {
  name: 'Oil 1L',
  barcode: '8901234567890',
  salePricePaise: 10000,
  costPaise: 6000,
  gstRateBp: 1800,
  stockMilli: 20_000,
};
const SUGAR = { name: 'Sugar', unit: 'kg', salePricePaise: 4800, gstRateBp: 500 };
const GHEE = { name: 'Ghee 200g', salePricePaise: 15000, gstRateBp: 500 };

// Yesterday: 3 oil and 0.75 kg of sugar. Today: 1 ghee, on Ramesh's khata.
const SHOP = {
  shop: { gstRegistered: true, gstin: '27AAPFU0939F1ZV' },
  products: [OIL, SUGAR, GHEE],
  customers: [{ name: 'Ramesh Kumar' }],
  async fill({ sell, clock }, { products: [oil, sugar, ghee], customers: [{ id }] }) {
    clock.advance(-DAY_MS);
    await sell([
      { product: oil, qtyMilli: 3000 },
      { product: sugar, qtyMilli: 750 },
    ]);
    clock.advance(DAY_MS);
    await sell([{ product: ghee }], { customerId: id, discountPaise: 1000, payment: { mode: 'credit' } });
  },
};

test('offline, a scanned item finds its bill and is refunded in three taps, and the rest is exchanged', async ({
  page,
  context,
  openShop,
}) => {
  await openShop(SHOP);
  await openTab(page, 'Bills');
  await page.getByTestId('bill-row').waitFor();
  await context.setOffline(true);
  await scanByKeyboard(page, OIL.barcode);
  await page.getByRole('button', { name: /^A1-000001/ }).click();

  await button(page, 'Return or exchange').click();
  await button(page, 'One more Oil 1L').click();
  await button(page, 'Refund ₹100.00 in cash').click();
  await expect(page.getByTestId('returnOutcome')).toHaveText('Refund ₹100.00 in cash');
  await expect(page.getByText(/^Credit Note$/i)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'First bill').click();
  await button(page, 'Return or exchange').click();
  await field(page, 'Quantity of Oil 1L').fill('3');
  await expect(page.getByText('At most 2 of Oil 1L can come back.')).toBeVisible();
  await field(page, 'Quantity of Oil 1L').fill('');
  await scanByKeyboard(page, OIL.barcode);
  await button(page, 'One more Sugar').click();
  await button(page, 'Exchange for other items').click();
  await page.getByRole('button', { name: /^Ghee/ }).click();
  await choice(page, 'UPI').click();
  await expectAccessible(page);
  await button(page, 'Collect ₹14.00 by UPI').click();
  await expect(button(page, 'Exchange bill')).toBeVisible();

  await button(page, 'New bill').click();
  await button(page, "Today's sales ₹54").click();
  for (const [figure, amount] of Object.entries({
    returns: '-₹236.00',
    netCash: '-₹100.00',
    netUpi: '₹14.00',
  })) {
    await expect(page.getByTestId(`figure-${figure}`)).toHaveText(amount);
  }
});

test('on a PC, bills are sorted, found and corrected, and a return with no bill is made void', async ({
  page,
  openShop,
}) => {
  await page.setViewportSize(LAPTOP);
  await openShop(SHOP);
  await openTab(page, 'Bills');
  await button(page, 'Return with no bill').click();
  await button(page, 'Add an item').click();
  await field(page, 'Search or scan an item').fill('oil');
  await page.keyboard.press('Enter');
  await field(page, 'Price of Oil 1L').fill('90');
  await button(page, 'Refund ₹90.00 in cash').click();
  await button(page, 'Void return').click();
  await answer(page, 'Void return');
  await expect(page.getByText('This return is void.')).toBeVisible();
  await button(page, 'Back').click();

  const rows = page.getByRole('row').filter({ hasText: 'A1' });
  await expect(rows).toContainText(['N/A1-000001', 'A1-000002']);
  await page.getByRole('columnheader', { name: 'Total' }).click();
  await expect(rows).toContainText(['A1-000002', 'N/A1-000001']);
  await expectAccessible(page);

  const search = field(page, 'Number, name, item, UPI');
  await search.fill('A1-1');
  await page.keyboard.press('Enter');
  await button(page, 'Back').waitFor();
  await expect(page.getByRole('heading', { name: 'A1-000001' })).toBeVisible();
  await button(page, 'Back').click();

  await search.fill('कुमार रमेश');
  await button(page, 'Correct bill').click();
  await answer(page, 'Correct bill');
  await expectTotal(page, '₹140.00');
  await expect(button(page, "Today's sales ₹0")).toBeVisible();
  await page.getByRole('button', { name: /^Pay/ }).click();
  await expect(page.getByRole('radio', { name: /^Credit/ })).toBeChecked();
});

test("a customer's earlier bill is billed again at today's prices", async ({ page, openShop }) => {
  await openShop(SHOP);
  await openTab(page, 'Customers');
  await page.getByRole('button', { name: 'Ramesh Kumar' }).click();
  await choice(page, 'Purchases').click();
  await button(page, 'Bill again: A1-000002').click();
  await expectTotal(page, '₹150.00');
});
