import { pngOf } from '../support/pngOf.js';
import { readProductCodes, readQrCodes } from '../support/readQr.js';
import { readTypeface } from '../support/receiptFont.js';
import { GST_SHOP, slipFor } from '../support/receipts.js';
import { finishBrokenJob } from '../../src/core/receipt/escpos/commands.js';
import { encodeSlip } from '../../src/core/receipt/escpos/encodeSlip.js';
import { centred, heading, text } from '../../src/core/receipt/slip.js';
import { createI18n } from '../../src/locales/createI18n.js';
import { paperPicture } from '../fakes/printer/paperPicture.js';
import { printOnPaper } from '../fakes/printer/thermalPrinter.js';
import { button, choice, expectTotal, field, scanByKeyboard } from './support/counter.js';
import { emulatePrinter } from './support/emulatedPrinter.js';
import { LAPTOP, expect, expectAccessible, test, waitUntilInstalled } from './support/fixtures.js';

test.use({ launchOptions: { args: ['--enable-features=WebBluetooth'] }, expectedHosts: ['wa.me'] });

const SHOP = {
  shop: { ...GST_SHOP, gstRegistered: true },
  products: [
    { name: 'Sugar 1kg', salePricePaise: 4800, gstRateBp: 500 },
    { name: 'शुद्ध देसी घी', salePricePaise: 62000, gstRateBp: 500 },
  ],
  customers: [{ name: 'Sunita', phone: '+919000000003' }],
};
const SYSTEM_DIALOG = { device: { id: 'system:dialog', name: null } };

const typeface = readTypeface();
const looksOf = (rows) => printOnPaper(encodeSlip(rows, { typeface, paperWidth: 58 }).bytes).looks();
const dotsOf = (row) => looksOf([row])[0].dots;

const withBill = (more) => ({
  ...SHOP,
  fill: (shop, { products, customers: [{ id }] }) =>
    shop.sell(
      products.map((product) => ({ product })),
      { customerId: id, payment: { mode: 'credit' } },
    ),
  ...more,
});

const chooseNearby = (page, t = createI18n().t) =>
  button(page, new RegExp(t('printing.picker.choosers.ble.title'))).click();
const expectSent = (page, t = createI18n().t) =>
  expect(page.getByText(t('printing.sent'))).toBeVisible({ timeout: 60_000 });

async function sellSugar(page, { t = createI18n().t, creditTo } = {}) {
  await field(page, t('billing.search')).fill('Sugar');
  await page.getByTestId('suggestion').first().click();
  await button(page, t('billing.pay')).click();
  if (creditTo) {
    await choice(page, t('modes.credit')).click();
    await button(page, new RegExp(creditTo)).click();
  }
  await button(page, t('payment.confirm')).click();
  await expect(page.getByRole('group', { name: t('printing.preview') })).toBeVisible();
}

// The document that went to the browser's print dialog, as Chromium would save it.
async function savedAsPdf(page, holding = 'TOTAL') {
  const body = page.frameLocator('#print-frame').locator('body');
  await expect(body).toContainText(holding);
  const copy = await page.context().newPage();
  await copy.setContent(
    await body.evaluate(({ ownerDocument }) => `<!doctype html>${ownerDocument.documentElement.outerHTML}`),
  );
  const pdf = (await copy.pdf({ preferCSSPageSize: true })).toString('latin1');
  await copy.close();
  const widthsMm = [...pdf.matchAll(/MediaBox \[0 0 ([\d.]+)/g)].map(([, points]) =>
    Math.round((points * 25.4) / 72),
  );
  return { text: await body.innerText(), widthsMm };
}

test('check 9: Print with no printer opens the picker; with Bluetooth off the bill stays saved', async ({
  page,
  openShop,
}) => {
  await openShop(SHOP);
  const printer = await emulatePrinter(page, { state: 'powered-off' });
  await sellSugar(page);
  await expectAccessible(page);
  await button(page, 'Print').click();
  await expect(page.getByRole('dialog', { name: 'Choose a printer' })).toBeVisible();
  await chooseNearby(page);
  await expect(page.getByText(/Bluetooth is off.*The bill is saved/)).toBeVisible();
  await expectAccessible(page);
  expect(printer.receivedBytes).toBe(0);

  await page.reload();
  await page.getByRole('tab', { name: /Bills/ }).click();
  await page.getByText(/-000001/).click();
  await expect(page.getByRole('group', { name: 'Bill preview' })).toContainText('TOTAL₹48.00');
});

test('check 10: in Hindi, Billing and the printed header are Hindi, with no server', async ({
  page,
  openShop,
  server,
}) => {
  const { t } = createI18n('hi');
  await openShop(SHOP);
  await button(page, 'Settings').click();
  await choice(page, 'हिन्दी').click();
  await waitUntilInstalled(page);
  await server.stop();
  await page.goto('/');
  await expect(page.getByRole('tab', { name: /बिलिंग/ })).toBeVisible();

  const printer = await emulatePrinter(page);
  await sellSugar(page, { t, creditTo: 'Sunita' });
  await expect(page.getByRole('group', { name: t('printing.preview') })).toContainText('टैक्स इनवॉइसबिल नं.');
  await button(page, 'प्रिंट').click();
  await chooseNearby(page, t);
  await expectSent(page, t);

  // The shop's name and the title, dot for dot as Node draws these words.
  const onPaper = printer.paper.looks().map(({ dots }) => dots);
  expect(onPaper).toContain(dotsOf(heading(GST_SHOP.name)));
  expect(onPaper).toContain(dotsOf(centred('टैक्स इनवॉइस', 'strong')));
  expect([printer.paper.faults, printer.droppedBytes]).toEqual([[], 0]);
  expect(await readQrCodes(paperPicture(printer.paper, typeface))).toEqual([
    expect.stringContaining('&am=48.00&'),
  ]);
});

test('an old bill goes through Web Bluetooth as the original, then once for a double tap, and whole after a broken link', async ({
  page,
  openShop,
}) => {
  const { filled: bill } = await openShop(withBill());
  const printer = await emulatePrinter(page);
  const [original, expected] = ['never', 'sent'].map((printState) => looksOf(slipFor(bill, { printState })));
  await page.goto(`/bill-detail?billId=${bill.id}`);
  await button(page, 'Print').click();
  await chooseNearby(page);
  await expectSent(page);
  expect(printer.paper.looks()).toEqual(original);

  await button(page, 'Reprint').dblclick();
  await expect(page.getByText('Printing…')).toBeVisible();
  await expectSent(page);
  expect(printer.paper.marks).toHaveLength(original.length + expected.length);

  printer.breakLinkAfterBytes = finishBrokenJob().length + 500;
  await button(page, 'Reprint').click();
  await expect(page.getByRole('alert')).toContainText('only a part may have printed');
  await expectAccessible(page);
  await button(page, 'Print again').click();
  await expectSent(page);
  expect(printer.paper.looks(printer.paper.marks.length - expected.length)).toEqual(expected);
});

test('three sales with the printer off wait through a reload, and print when it is back', async ({
  page,
  openShop,
}) => {
  await openShop(SHOP);
  const switchedOff = await emulatePrinter(page);
  await page.goto('/printer');
  await page.getByRole('switch', { name: 'Print automatically' }).click();
  await button(page, 'Choose printer').click();
  await chooseNearby(page);
  await button(page, 'Done').click();
  await expectAccessible(page);
  await button(page, 'Back').click();

  switchedOff.inRange = false;
  for (let count = 0; count < 3; count++) {
    await sellSugar(page);
    await button(page, 'New bill').click();
  }
  const unprinted = button(page, /3 bills not printed/);
  await unprinted.click();
  await expectAccessible(page);
  await button(page, 'Change printer').click();
  await button(page, 'Done').click();
  await expect(unprinted).toContainText('The printer did not answer');
  await page.reload();
  await expect(unprinted).toBeVisible();
  await expectAccessible(page);

  await switchedOff.remove();
  const printer = await emulatePrinter(page);
  await button(page, 'Print now').click();
  // A browser forgets its Bluetooth LE printer at a reload.
  await chooseNearby(page);
  const numbersPrinted = () =>
    printer.paper
      .textLines()
      .filter((line) => /^Bill no|DUPLICATE/.test(line))
      .map((line) => line.at(-1));
  await expect.poll(numbersPrinted, { timeout: 30_000 }).toEqual(['1', '2', '3']);
  await expect(page.getByTestId('unprinted')).toHaveCount(0);
});

test('a logo and a Gujarati name print with no server, and no other script’s font is fetched', async ({
  page,
  openShop,
  server,
}) => {
  await openShop({ ...SHOP, products: [{ ...SHOP.products[0], name: 'Sugar ખાંડ' }] });
  await waitUntilInstalled(page);
  const fontsKept = () =>
    page.evaluate(async () => {
      const held = await Promise.all(
        (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
      );
      return held
        .flat()
        .flatMap(({ url }) => /(?:noto-sans-|receipt-fonts\/)(\w+)/.exec(url)?.[1] ?? [])
        .sort();
    });
  await expect.poll(fontsKept).toEqual(['devanagari', 'gujarati']);
  await server.stop();
  await page.goto('/printer');
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Add logo').click();
  const buffer = pngOf(960, 960, (_, y) => [0, 0, 0, y < 240 ? 255 : 0]);
  await (await choosing).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
  await expect(button(page, 'Remove logo')).toBeVisible();
  await button(page, 'Back').click();

  const printer = await emulatePrinter(page);
  await sellSugar(page);
  await button(page, 'Print').click();
  await chooseNearby(page);
  await expectSent(page);
  const [top, bottom] = printer.paper.marks;
  expect([top.width, top.height + bottom.height]).toEqual([320, 64]);
  expect(printer.paper.looks().map(({ dots }) => dots)).toContain(
    dotsOf(text('Sugar ખાંડ', { style: 'strong' })),
  );
  await button(page, 'PDF').click();
  await expect(page.frameLocator('#print-frame').locator('img')).toHaveJSProperty('naturalWidth', 360);
});

test('labels of repacked goods print on the roll and on A4, and one scans as its weight', async ({
  page,
  openShop,
}) => {
  const dal = { name: 'Toor Dal', unit: 'kg', salePricePaise: 16000, gstRateBp: 0 };
  const { filled: id } = await openShop({
    ...SHOP,
    products: [dal],
    fill: (_, { products }) => products[0].id,
  });
  const printer = await emulatePrinter(page);
  await page.goto(`/product-detail?productId=${id}`);
  await button(page, 'Labels').click();
  await button(page, /Number and packing/).click();
  await field(page, 'Number of labels').fill('2');
  await page.getByRole('switch', { name: 'Packed in this shop' }).click();
  await field(page, 'Net quantity of a packet').fill('500');
  await field(page, 'FSSAI number').fill('11521998000123');
  await button(page, 'Done').click();
  await expect(page.getByRole('group', { name: 'Label preview' })).toContainText(
    'FSSAI Lic. No. 11521998000123',
  );
  await expectAccessible(page);
  await button(page, 'Print 2 labels').click();
  await chooseNearby(page);
  await expectSent(page);
  expect(printer.paper.textLines().filter((line) => /^MRP +Rs.80.00$/.test(line))).toHaveLength(2);

  await button(page, 'A4 sheet').click();
  await field(page, 'Stickers already used on the first sheet').fill('11');
  await button(page, 'Make the sheet').click();
  expect((await savedAsPdf(page, 'Toor Dal')).widthsMm).toEqual([210, 210]);

  const [scan] = await readProductCodes(paperPicture(printer.paper, typeface));
  await page.goto('/');
  await field(page, createI18n().t('billing.search')).waitFor();
  await scanByKeyboard(page, scan);
  await expectTotal(page, '₹80.00');
});

test('the PDF of a credit bill with several rates is one page for five items, and two for forty', async ({
  page,
  openShop,
}) => {
  const products = Array.from({ length: 40 }, (_, at) => ({
    name: `Item ${at + 1}`,
    hsn: '1701',
    salePricePaise: 4800,
    mrpPaise: 5000,
    gstRateBp: [0, 500, 1200, 1800, 2800][at % 5],
  }));
  const sell = (shop, { products: all, customers: [{ id }] }, count) =>
    shop.sell(
      all.slice(0, count).map((product) => ({ product })),
      { customerId: id, payment: { mode: 'credit' } },
    );
  const { filled: bills } = await openShop({
    ...SHOP,
    products,
    fill: async (...made) => [await sell(...made, 5), await sell(...made, 40)],
  });
  for (const [at, bill] of bills.entries()) {
    await page.goto(`/bill-detail?billId=${bill.id}`);
    await button(page, 'PDF').click();
    expect((await savedAsPdf(page, 'by UPI')).widthsMm).toHaveLength(at + 1);
  }
});

for (const paperWidth of [58, 80]) {
  test(`Ctrl+P sends one page of ${paperWidth} mm to the system's dialog`, async ({ page, openShop }) => {
    await page.setViewportSize(LAPTOP);
    await openShop({ ...SHOP, settings: { printer: SYSTEM_DIALOG, paperWidth } });
    await sellSugar(page);
    await page.keyboard.press('Control+p');
    expect((await savedAsPdf(page)).widthsMm).toEqual([paperWidth]);
  });
}

test('from the Bills list, PDF shows the bill alone, and WhatsApp opens the customer’s chat', async ({
  page,
  context,
  openShop,
}) => {
  const { filled: bill } = await openShop(withBill());
  await page.getByRole('tab', { name: /Bills/ }).click();
  await page.getByText(bill.billNo).click();
  await button(page, 'PDF').click();
  const { text: words, widthsMm } = await savedAsPdf(page);
  expect(widthsMm).toEqual([210]);
  expect(words).toContain('शुद्ध देसी घी');
  expect(words).not.toContain('WhatsApp');

  await context.route('https://wa.me/**', (route) => route.fulfill({ body: '' }));
  const opening = context.waitForEvent('request', (request) => request.url().includes('wa.me'));
  await button(page, 'WhatsApp').click();
  const link = new URL((await opening).url());
  expect(link.pathname).toBe('/919000000003');
  expect(link.searchParams.get('text')).toContain('*TOTAL: ₹668.00*');
});
