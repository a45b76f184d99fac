import { readQrCodes } from '../support/readQr.js';
import { readTypeface } from '../support/receiptFont.js';
import { GST_SHOP, slipFor } from '../support/receipts.js';
import { encodeSlip } from '../../src/core/receipt/escpos/encodeSlip.js';
import { centred, heading } from '../../src/core/receipt/slip.js';
import { createI18n } from '../../src/locales/createI18n.js';
import { paperPicture } from '../fakes/printer/paperPicture.js';
import { printOnPaper } from '../fakes/printer/thermalPrinter.js';
import { button, choice, field } from './support/counter.js';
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
async function savedAsPdf(page) {
  const body = page.frameLocator('#print-frame').locator('body');
  await expect(body).toContainText('TOTAL');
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
  const typeface = readTypeface();
  const dotsOf = (row) => printOnPaper(encodeSlip([row], { typeface, paperWidth: 58 }).bytes).looks()[0].dots;
  const onPaper = printer.paper.looks().map(({ dots }) => dots);
  expect(onPaper).toContain(dotsOf(heading(GST_SHOP.name)));
  expect(onPaper).toContain(dotsOf(centred('टैक्स इनवॉइस', 'strong')));
  expect([printer.paper.faults, printer.droppedBytes]).toEqual([[], 0]);
  expect(await readQrCodes(paperPicture(printer.paper, typeface))).toEqual([
    expect.stringContaining('&am=48.00&'),
  ]);
});

test('a bill goes through Web Bluetooth once for a double tap, and whole after a broken link', async ({
  page,
  openShop,
}) => {
  const { filled: bill } = await openShop(withBill());
  const printer = await emulatePrinter(page);
  const expected = printOnPaper(
    encodeSlip(slipFor(bill, { reprint: true }), { typeface: readTypeface(), paperWidth: 58 }).bytes,
  ).looks();
  await page.goto(`/bill-detail?billId=${bill.id}`);
  await button(page, 'Reprint').click();
  await chooseNearby(page);
  await expectSent(page);
  expect(printer.paper.looks()).toEqual(expected);

  await button(page, 'Reprint').dblclick();
  await expect(page.getByText('Printing…')).toBeVisible();
  await expectSent(page);
  expect(printer.paper.marks).toHaveLength(2 * expected.length);

  printer.breakLinkAfterBytes = 500;
  await button(page, 'Reprint').click();
  await expect(page.getByRole('alert')).toContainText('only a part may have printed');
  await expectAccessible(page);
  await button(page, 'Print again').click();
  await expectSent(page);
  expect(printer.paper.looks(printer.paper.marks.length - expected.length)).toEqual(expected);
});

test('a printer out of range never holds up the next sale', async ({ page, openShop }) => {
  await openShop(SHOP);
  const printer = await emulatePrinter(page);
  await page.goto('/printer');
  await page.getByRole('switch', { name: 'Print automatically' }).click();
  await button(page, 'Choose printer').click();
  await chooseNearby(page);
  await button(page, 'Done').click();
  await expectAccessible(page);
  await button(page, 'Back').click();

  printer.inRange = false;
  await sellSugar(page);
  await button(page, 'New bill').click();
  await expect(page.getByText(/Not printed: Bill .*1$/)).toBeVisible();
  printer.inRange = true;
  await sellSugar(page);
  await expectSent(page);
  const numbersPrinted = () =>
    printer.paper
      .textLines()
      .filter((line) => line.startsWith('Bill no.'))
      .map((line) => line.at(-1));
  expect(numbersPrinted()).toEqual(['2']);

  await button(page, 'See why').click();
  await button(page, 'Try again').click();
  await expect.poll(numbersPrinted).toEqual(['2', '1']);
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
  const { text, widthsMm } = await savedAsPdf(page);
  expect(widthsMm).toEqual([210]);
  expect(text).toContain('शुद्ध देसी घी');
  expect(text).not.toContain('WhatsApp');

  await context.route('https://wa.me/**', (route) => route.fulfill({ body: '' }));
  const opening = context.waitForEvent('request', (request) => request.url().includes('wa.me'));
  await button(page, 'WhatsApp').click();
  const link = new URL((await opening).url());
  expect(link.pathname).toBe('/919000000003');
  expect(link.searchParams.get('text')).toContain('*TOTAL: ₹668.00*');
});
