import { createI18n } from '../../src/locales/createI18n.js';
import { linking } from '../../src/navigation/linking.js';
import { busyShop } from './support/busyShop.js';
import { button, choice, field } from './support/counter.js';
import { expect, expectAccessible, LAPTOP, SMALL_PHONE, test } from './support/fixtures.js';
import { layoutFaults } from './support/layoutFaults.js';
import { openShop } from './support/openShop.js';

const { Tabs, ...stackPaths } = linking.config.screens;
const LARGE_TEXT = '--blink-settings=defaultFontSize=21';
const NOTCH = { top: 59, bottom: 34 };
const ENGLISH_LEFT_OVER = /\d (AM|PM|pcs)\b/;
const CRASHED = /Something went wrong|कुछ गड़बड़ हो गई/;
const TEXT_KEY = /^[a-z]\w+(\.\w+)+$/;

// The accessibility check is the costly one, so it runs once in each theme.
const LOOKS = {
  'a small phone in Hindi, dark, with a notch': {
    viewport: SMALL_PHONE,
    language: 'hi',
    colorScheme: 'dark',
    insets: NOTCH,
  },
  'a small phone with large text': {
    viewport: SMALL_PHONE,
    args: [LARGE_TEXT],
    insets: NOTCH,
    layoutOnly: true,
  },
  'a laptop': { viewport: LAPTOP },
};

// Runs in the page. Goes to an address as the browser's Forward does, without starting the app again.
async function goTo(address) {
  const left = [...document.querySelectorAll('h1')].find((title) => !title.closest('[aria-hidden=true]'));
  history.pushState(null, '', address);
  dispatchEvent(new PopStateEvent('popstate'));
  while (left.isConnected && !left.closest('[aria-hidden=true]')) await new Promise(requestAnimationFrame);
}

async function expectWhole(page, name, { language, insets, layoutOnly }) {
  await page.locator('h1:visible').first().waitFor();
  await expect(page.locator('[role=progressbar]:not([aria-valuenow]):visible')).toHaveCount(0);
  if (!layoutOnly) await expectAccessible(page);
  expect.soft(await layoutFaults(page, insets), name).toEqual([]);
  const unwanted = [CRASHED, TEXT_KEY, ...(language === 'hi' ? [ENGLISH_LEFT_OVER] : [])];
  const texts = await page.locator('.text').allTextContents();
  expect
    .soft(
      texts.filter((text) => unwanted.some((pattern) => pattern.test(text))),
      name,
    )
    .toEqual([]);
}

const setInsets = async (page, insets) =>
  (await page.context().newCDPSession(page)).send('Emulation.setSafeAreaInsetsOverride', { insets });

for (const [title, look] of Object.entries(LOOKS)) {
  test(`every screen is whole and in reach on ${title}`, async ({ newDevice, server, folder }) => {
    test.slow();
    const { language = 'en', insets = {}, layoutOnly, ...options } = look;
    const { t } = createI18n(language);
    const device = await newDevice(options);
    const { page } = device;
    const check = (name, open) => test.step(name, () => open().then(() => expectWhole(page, name, look)));
    const { filled } = await openShop({ device, server, folder }, busyShop(language));
    await setInsets(page, insets);

    const visit = (path) => page.evaluate(goTo, `/${path}?${new URLSearchParams(filled)}`);
    for (const [name, path] of Object.entries({ ...stackPaths, ...Tabs.screens }))
      await check(name, () => visit(path));
    await visit(stackPaths.PurchaseDetail);
    await check('Labels to print', async () => {
      await button(page, t('printing.labels.title')).click();
      await page.getByText(t('printing.labels.edit')).first().waitFor();
    });
    await visit(Tabs.screens.Billing);
    await check('Suggestions', () => field(page, t('billing.search')).fill('almonds'));
    await check('Cart', () => page.getByTestId('suggestion').first().click());
    await check('Payment', () => button(page, t('billing.pay')).click());
    for (const mode of ['split', 'upi']) await check(mode, () => choice(page, t(`modes.${mode}`)).click());
    await check('Bill saved', () => button(page, t('payment.confirm')).click());
    await expect(page).toHaveTitle(`Ganesh Kirana · ${t('common.appName')}`);
  });
}

test('with a notch, a shop can be set up, and a toast takes no tap outside itself', async ({
  newDevice,
  server,
}) => {
  const { page } = await newDevice({ colorScheme: 'dark' });
  await setInsets(page, NOTCH);
  await page.goto('/');
  await expectWhole(page, 'Sign-in', { insets: NOTCH });
  await page.goto(server.ownerLink);
  await field(page, 'Shop name').fill('Ganesh Kirana');
  await button(page, /^State/).click();
  await expectWhole(page, 'A dialog', { insets: NOTCH });
  await button(page, /^Bihar/).click();
  await expectWhole(page, 'Shop Setup', { insets: NOTCH });
  await button(page, 'Start billing').click();
  await button(page, 'Settings').click();

  await page.goto('/expenses');
  expect((await page.getByRole('heading').boundingBox()).y).toBeGreaterThan(NOTCH.top);
  await page.getByRole('button', { name: 'Add expense' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('60');
  await page.getByRole('radio', { name: 'Rent' }).click();
  await page.keyboard.press('Enter');
  await expect(page.getByText(/^Expense saved/)).toBeVisible();
  expect(await layoutFaults(page, NOTCH)).toEqual([]);
});
