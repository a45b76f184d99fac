import { formatRupees, formatRupeesShort } from '../../src/core/money/format.js';
import { createI18n } from '../../src/locales/createI18n.js';
import { catalogueCsv, generateCatalogue } from '../support/generatedCatalogue.js';
import { travelTo } from './support/clock.js';
import { button, choice, expectTotal, field, scanByKeyboard } from './support/counter.js';
import { expect, LAPTOP, SMALL_PHONE, test, waitUntilInstalled } from './support/fixtures.js';

const BILLS = 50;
const MODES = ['cash', 'upi', 'cash', 'credit', 'split'];
const SPLIT_CASH_PAISE = 500;
const PRODUCTS = generateCatalogue(40);
const HOUR_MS = 3_600_000;
const MOST_TABS = 200;

// Slower than a double tap, whose second half the app ignores.
const TAP_GAP_MS = 400;
const tap = (control) => control.tap().then(() => control.page().waitForTimeout(TAP_GAP_MS));
const byTouch = { press: tap, pick: (page, control) => tap(control) };

async function tabTo(control) {
  for (let tabs = 0; tabs < MOST_TABS; tabs += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await control.page().keyboard.press('Tab');
  }
  throw new Error(`The Tab key never reaches ${control}`);
}

// `pick` uses the control's shortcut.
const byKeyboard = {
  press: (control) => tabTo(control).then(() => control.page().keyboard.press('Enter')),
  pick: (page, control, key) => control.waitFor().then(() => page.keyboard.press(key)),
};

async function setUp(page, t, { press }, language) {
  if (language === 'hi') await press(choice(page, 'हिन्दी'));
  await field(page, t('shop.name')).fill('Sharma Kirana');
  await press(page.getByRole('button', { name: `${t('shop.stateCode')}:` }));
  await field(page, t('common.searchState')).fill('bihar');
  await page.keyboard.press('Enter');
  await press(button(page, t('shop.start')));

  await press(button(page, t('billing.importProducts')));
  const opening = page.waitForEvent('filechooser');
  await press(button(page, t('imports.chooseFile')));
  await (
    await opening
  ).setFiles({ name: 'items.csv', mimeType: 'text/csv', buffer: Buffer.from(catalogueCsv(PRODUCTS)) });
  await press(button(page, t('imports.products.import', { count: PRODUCTS.length })));
  await press(button(page, t('imports.backTo', { place: t('tabs.Billing') })));
}

// Makes one bill, and gives what the owner's own tally would note.
async function sell(page, t, { pick }, number) {
  const items = Array.from(
    { length: 1 + (number % 3) },
    (_, at) => PRODUCTS[(number + at * 7) % PRODUCTS.length],
  );
  for (const { barcode } of items) {
    await field(page, t('billing.search')).fill(barcode);
    await page.keyboard.press('Enter');
  }
  const totalPaise = items.reduce((sum, item) => sum + item.salePricePaise, 0);
  await expectTotal(page, formatRupees(totalPaise));
  await pick(page, button(page, t('billing.pay')), 'Enter');

  const mode = MODES[number % MODES.length];
  await pick(
    page,
    choice(page, t(`modes.${mode}`)),
    { cash: 'F1', upi: 'F2', credit: 'F3', split: 'F4' }[mode],
  );
  if (mode === 'split') {
    await field(page, t('payment.received')).fill(String(SPLIT_CASH_PAISE / 100));
    await field(page, t('payment.upiShare')).fill(String((totalPaise - SPLIT_CASH_PAISE) / 100));
  }
  if (mode === 'credit') {
    await field(page, t('payment.findCustomer')).pressSequentially('Ramesh', { delay: 70 });
    if (number < MODES.length) {
      await pick(page, button(page, t('payment.newCustomer')), 'Enter');
      await pick(page, button(page, t('common.save')), 'Enter');
    } else await pick(page, page.getByRole('button', { name: /Ramesh/ }), 'Enter');
    await button(page, t('payment.removeCustomer')).last().waitFor();
  }
  await pick(page, button(page, t('payment.confirm')), 'Enter');
  await pick(page, button(page, t('bills.newBill')), 'Enter');
  return { totalPaise, cashPaise: { cash: totalPaise, split: SPLIT_CASH_PAISE }[mode] ?? 0 };
}

for (const [title, language, hands, options] of [
  ['in Hindi on a small phone', 'hi', byTouch, { viewport: SMALL_PHONE, hasTouch: true, isMobile: true }],
  ['in English on a PC with no mouse', 'en', byKeyboard, { viewport: LAPTOP }],
]) {
  test(`a day in the shop, ${title}`, async ({ newDevice, server }) => {
    test.setTimeout(480_000);
    const { t } = createI18n(language);
    const { press } = hands;
    const { page, context } = await newDevice(options);
    const tab = (name) => page.getByRole('tab', { name: new RegExp(`${t(`tabs.${name}`)}$`) });
    // The day stays clear of midnight, whenever the test runs.
    const openingMs = new Date().setUTCHours(4, 0, 0, 0);
    await travelTo(page, openingMs);
    await page.goto(server.ownerLink);
    await setUp(page, t, hands, language);
    await waitUntilInstalled(page);

    const tally = [];
    for (let number = 0; number < BILLS; number += 1) {
      if (number === 20) await context.setOffline(true);
      if (number === 30) {
        await travelTo(page, openingMs + HOUR_MS);
        await page.reload();
      }
      if (number === 40) await context.setOffline(false);
      tally.push(await sell(page, t, hands, number));
    }

    await press(tab('Bills'));
    // On a PC the newest bill is already open beside the table.
    if (hands === byTouch) await press(page.getByTestId('bill-row').first());
    await press(button(page, t('bills.cancel')));
    await press(page.getByRole('dialog').getByRole('button', { name: t('bills.cancel') }));
    await expect(page.getByText(t('bills.wasCancelled'))).toBeVisible();
    tally.pop();
    if (hands === byTouch) await page.goBack();

    await press(tab('Products'));
    await press(button(page, t('stock.tools.Delivery')));
    await page.getByText(t('stock.delivery.empty')).waitFor();
    await scanByKeyboard(page, PRODUCTS[0].barcode);
    await press(button(page, t('stock.delivery.save')));

    const sum = (name) => tally.reduce((total, bill) => total + bill[name], 0);
    const amount = formatRupeesShort(sum('totalPaise'));
    await press(tab('Billing'));
    await press(button(page, t('billing.todaySales', { amount })));
    await expect(page.getByTestId('figure-netCash')).toHaveText(formatRupees(sum('cashPaise')));

    const second = await newDevice();
    await travelTo(second.page, openingMs + HOUR_MS);
    await second.page.goto(server.ownerLink);
    await expect(button(second.page, t('billing.todaySales', { amount }))).toBeVisible({ timeout: 60_000 });
  });
}
