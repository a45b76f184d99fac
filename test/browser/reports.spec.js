import { businessDay } from '../../src/core/calendar/businessDay.js';
import { button, choice, field } from './support/counter.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { openTab, sell, waitUntilSynced } from './support/syncSteps.js';

const RICE = {
  name: 'Rice 25kg',
  salePricePaise: 100000,
  costPaise: 70000,
  gstRateBp: 500,
  priceIncludesGst: false,
};

const figure = (page, id) => page.getByTestId(`figure-${id}`);
const pdf = (page) => page.frameLocator('#print-frame').locator('body');

async function openFromDashboard(page, name) {
  await openTab(page, 'Dashboard');
  await button(page, name).click();
}

async function typeExpense(page, amount) {
  await button(page, 'Add expense').click();
  await field(page, 'Amount').fill(amount);
  await choice(page, 'Rent').click();
}

test('check 11: sales of ₹10,000 that cost ₹7,000, with ₹1,000 of expenses, show gross ₹3,000 and net ₹2,000', async ({
  page,
  openShop,
}) => {
  await openShop({
    shop: { gstRegistered: true },
    products: [RICE],
    fill: (shop, { products: [product] }) => shop.sell([{ product, qtyMilli: 10_000 }]),
  });
  await openFromDashboard(page, 'Expenses');
  await typeExpense(page, '1,000');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByTestId('monthExpenses')).toHaveText('₹1,000.00');
  await expectAccessible(page);
  await button(page, 'Back').click();

  await button(page, 'Reports').click();
  await choice(page, 'Month').click();
  await expect(figure(page, 'gross')).toHaveText('₹3,000.00');
  await expect(figure(page, 'net')).toHaveText('₹2,000.00');
  await expect(figure(page, 'gst500')).toHaveText('₹500.00');
  await expectAccessible(page);
  await button(page, 'Share PDF').click();
  await expect(pdf(page)).toContainText(/Gross profit\s*₹3,000\.00.*Net profit\s*₹2,000\.00/s);
});

test('an expense dated last month is a loss in that month, and can be edited and deleted', async ({
  page,
  openShop,
}) => {
  await openShop();
  await openFromDashboard(page, 'Expenses');
  await typeExpense(page, '500');
  await page.getByRole('button', { name: 'Date: Today' }).click();
  await button(page, 'Previous month').click();
  await expectAccessible(page);
  await page.getByRole('button', { name: /^15 / }).click();
  await button(page, 'Save').click();
  await expect(page.getByText(/^No expenses in/)).toBeVisible();
  await button(page, 'Previous month').click();
  await page.getByRole('button', { name: 'Rent' }).click();
  await field(page, 'Amount').fill('750');
  await button(page, 'Save').click();
  await expect(page.getByTestId('monthExpenses')).toHaveText('₹750.00');

  await page.goto('/reports');
  await choice(page, 'Month').click();
  await expect(page.getByText('No sales, payments or expenses in this period.')).toBeVisible();
  await button(page, 'Previous month').click();
  await expect(page.getByText('Net loss').first()).toBeVisible();
  await expect(figure(page, 'net')).toHaveText('-₹750.00');

  await page.goto('/expenses');
  await button(page, 'Previous month').click();
  await page.getByRole('button', { name: 'Rent' }).click();
  await button(page, 'Delete expense').click();
  await button(page, 'Delete').click();
  await expect(page.getByText(/^No expenses in/)).toBeVisible();
});

test('a report covers any two days chosen on the calendar', async ({ page, openShop }) => {
  await openShop({
    products: [RICE],
    async fill(shop, { products: [product] }) {
      const month = businessDay(shop.clock.now()).slice(0, 7);
      const lastMonth = businessDay(Date.parse(`${month}-01T00:00:00+05:30`) - 1).slice(0, 7);
      for (const date of [10, 11, 12, 13]) {
        shop.clock.set(`${lastMonth}-${date}T12:00:00+05:30`);
        await shop.sell([{ product, qtyMilli: date * 1000 }]);
      }
    },
  });
  await openFromDashboard(page, 'Reports');
  await choice(page, 'Dates').click();
  await button(page, 'Previous month').click();
  for (const name of [/^12 /, /^11 /]) await page.getByRole('button', { name }).click();
  await expect(figure(page, 'totalSales')).toHaveText('₹23,000.00');
});

test("an open Dashboard takes in another device's bill", async ({ page, server, openShop, newDevice }) => {
  await openShop({ products: [RICE] });
  await waitUntilSynced(page);
  await openTab(page, 'Dashboard');
  await expect(page.getByTestId('tile-sales')).toHaveText('₹0');
  const other = await newDevice();
  await other.page.goto(server.ownerLink);
  await other.page.getByTestId('product-card').waitFor();
  await sell(other.page, 'Rice');

  await expect(page.getByTestId('tile-sales')).toHaveText('₹1,000', { timeout: 30_000 });
  await expect(page.getByTestId('topSeller')).toContainText('Rice 25kg');
  await expect(page.getByRole('img', { name: /^Last 7 days.*₹1,000\.00$/ })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Today: open the daily summary').click();
  await expect(figure(page, 'netCash')).toHaveText('₹1,000.00');
  await button(page, 'Print').click();
  await expect(page.getByRole('dialog')).toContainText(/printer/i);
});

test('a financial year shows sales and margin by item and category, and no profit without costs', async ({
  page,
  openShop,
}) => {
  await openShop({
    products: [
      { name: 'Tea', category: 'Drinks', salePricePaise: 4000 },
      { name: '<b>Soda', category: 'Drinks', salePricePaise: 2000 },
    ],
    fill: ({ sell }, { products }) => sell(products.map((product) => ({ product }))),
  });
  await openTab(page, 'Dashboard');
  await button(page, 'Reports').click();
  await choice(page, 'Year').click();
  await expect(page.getByTestId('tile-net')).toHaveText('Not known');
  await button(page, 'Sales and margin by item').click();
  await expect(page.getByRole('button', { name: /^Period: 1 Apr \d+ – 31 Mar/ })).toBeVisible();
  await button(page, 'Share PDF').click();
  await expect(page.frameLocator('#print-frame').locator('body')).toContainText(
    /<b>Soda\s*Drinks\s*1 pcs\s*₹20\.00/,
  );
  await choice(page, 'Categories').click();
  await expect(page.getByTestId('itemSales').last()).toHaveText('DrinksMargin: Not known₹60.00');
  await expectAccessible(page);
});
