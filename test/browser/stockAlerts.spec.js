import { generateCatalogue } from '../support/generatedCatalogue.js';
import { addBySearch, button, choice, field, payCash, searchBox } from './support/counter.js';
import { expect, test } from './support/fixtures.js';
import { openProducts, pickProduct, productRow, productsTab } from './support/stockScreens.js';

const SUGAR = { name: 'Sugar', salePricePaise: 4800, stockMilli: 4000, lowStockMilli: 3000 };
const SALT = { name: 'Salt', salePricePaise: 2600, stockMilli: 1000, lowStockMilli: 0 };

async function sellOne(page, name) {
  await addBySearch(page, name);
  await payCash(page);
  await button(page, 'New bill').click();
}

const shownNotices = (page) =>
  page.evaluate(async () => {
    const notices = await (await navigator.serviceWorker.ready).getNotifications();
    return notices.map(({ title, body }) => `${title}: ${body}`);
  });

const expectNotices = (page, notices) => expect.poll(() => shownNotices(page)).toEqual(notices);

test('check 4: stock 3 with a level of 3, less one sale, is in the low-stock filter and the Dashboard badge', async ({
  page,
  openShop,
}) => {
  await openShop({ products: [{ ...SUGAR, stockMilli: 3000 }, SALT] });
  await sellOne(page, 'Sugar');

  await openProducts(page);
  await choice(page, 'Low 1').click();
  await expect(productRow(page, 'Sugar')).toContainText('2 pcs');
  await expect(productRow(page, 'Salt')).toHaveCount(0);

  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await expect(page.getByTestId('lowStockCard')).toContainText('Low on stock1');
  await page.getByTestId('lowStockCard').click();
  await expect(page.getByTestId('low-stock-list')).toContainText('2 pcs left');
});

test('with notices not allowed, going from 4 to 3 raises the badge, and cancelling the sale clears it', async ({
  page,
  openShop,
}) => {
  await openShop({ products: [SUGAR] });
  await expect(productsTab(page)).not.toContainText('1');
  await sellOne(page, 'Sugar');
  await expect(productsTab(page)).toContainText('1');

  await openProducts(page);
  await productRow(page, 'Sugar').click();
  await productRow(page, 'Sale').click();
  await button(page, 'Cancel bill').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel bill' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(page.getByTestId('stock-history')).toContainText(/Bill cancelled.*\+1Left 4 pcs/);
  await button(page, 'Back').click();
  await expect(productsTab(page)).not.toContainText('1');
});

test('a product gets one notice a day, across a restart, which opens the list and goes when it is restocked', async ({
  page,
  context,
  openShop,
}) => {
  await context.grantPermissions(['notifications']);
  await openShop({ products: [SUGAR, SALT, { ...SUGAR, name: 'Tea' }] });
  await sellOne(page, 'Sugar');
  await searchBox(page).click();
  await expectNotices(page, ['Sugar is running low: 3 pcs left']);
  await expect(searchBox(page)).toBeFocused();

  await page.reload();
  await sellOne(page, 'Sugar');
  await sellOne(page, 'Salt');
  await expectNotices(page, ['Salt is out of stock: 0 pcs left · 2 low in all']);

  // A test can't tap the system's tray, so the worker is sent the event that a tap sends.
  await context.serviceWorkers()[0].evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    const tap = new self.NotificationEvent('notificationclick', { notification });
    self.dispatchEvent(Object.assign(tap, { waitUntil: (work) => work.catch(() => {}) }));
  });
  await expect(page.getByRole('heading', { name: 'Low stock' })).toBeVisible();

  await page.goto('/');
  await sellOne(page, 'Tea');
  await expectNotices(page, ['Tea is running low: 3 pcs left · 3 low in all']);
  await page.goto('/delivery');
  await pickProduct(page, 'Tea');
  await field(page, 'Quantity received').fill('20');
  await button(page, 'Add').click();
  await button(page, 'Save delivery').click();
  await expectNotices(page, []);
});

test('thousands of low products make one notice', async ({ page, context, openShop }) => {
  await context.grantPermissions(['notifications']);
  await context.addInitScript(() => {
    const { showNotification } = ServiceWorkerRegistration.prototype;
    window.noticeTitles = [];
    ServiceWorkerRegistration.prototype.showNotification = function (title, options) {
      window.noticeTitles.push(title);
      return showNotification.call(this, title, options);
    };
  });
  const products = generateCatalogue(5000).map((product) => ({ ...product, lowStockMilli: 500_000 }));
  await openShop({ products, pushes: false });
  await expect
    .poll(() => page.evaluate(() => window.noticeTitles))
    .toEqual(['5,000 products are running low']);
});

test('a sale on an offline device, then a count on another, leaves both at the count', async ({
  page,
  context,
  server,
  newDevice,
  openShop,
}) => {
  await openShop({ products: [{ ...SUGAR, stockMilli: 10_000 }] });
  const other = await newDevice();
  await other.page.goto(server.ownerLink);
  await openProducts(other.page);
  await expect(productRow(other.page, 'Sugar')).toContainText('10 pcs');

  await context.setOffline(true);
  await addBySearch(page, 'Sugar');
  await sellOne(page, 'Sugar');
  await productRow(other.page, 'Sugar').click();
  await button(other.page, 'Edit').click();
  await field(other.page, 'Stock').fill('8');
  await button(other.page, 'Save').click();
  await context.setOffline(false);

  await openProducts(page);
  await productRow(page, 'Sugar').click();
  for (const device of [page, other.page]) {
    await expect(async () => {
      await device.reload();
      await expect(device.getByTestId('stock-history')).toContainText(/Counted.*Left 8 pcsSale.*Left 8 pcs/, {
        timeout: 5000,
      });
    }).toPass();
    await expect(device.getByTestId('stock-now')).toHaveText('8 pcs');
  }
});
