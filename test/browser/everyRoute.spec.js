import { createI18n } from '../../src/locales/createI18n.js';
import { linking } from '../../src/navigation/linking.js';
import { busyShop } from './support/busyShop.js';
import { button, choice, field } from './support/counter.js';
import { expect, expectAccessible, LAPTOP, PHONE, SMALL_PHONE, test } from './support/fixtures.js';
import { layoutFaults } from './support/layoutFaults.js';
import { openShop } from './support/openShop.js';

const { Tabs, ...stackPaths } = linking.config.screens;
const LARGE_TEXT = '--blink-settings=defaultFontSize=21';
const NOTCH = { top: 59, bottom: 34 };
const ENGLISH_LEFT_OVER = /\d (AM|PM|pcs)\b/;
const TEXT_KEY = /^[a-z]\w+(\.\w+)+$/;

const LOOKS = {
  'a small phone in Hindi, dark, with a notch': {
    viewport: SMALL_PHONE,
    language: 'hi',
    colorScheme: 'dark',
    insets: NOTCH,
  },
  'a phone with large text': { viewport: PHONE, language: 'en', args: [LARGE_TEXT] },
  'a laptop': { viewport: LAPTOP, language: 'en' },
};

async function expectWhole(page, name, { language, insets }) {
  await page.getByRole('heading').first().waitFor();
  await expect(page.getByLabel(/^(Loading|खुल रहा है)$/).filter({ visible: true })).toHaveCount(0);
  await expect(page.getByText(/Something went wrong|कुछ गड़बड़ हो गई/)).toHaveCount(0);
  await expectAccessible(page);
  expect.soft(await layoutFaults(page, insets), name).toEqual([]);
  const untranslated = language === 'hi' ? [TEXT_KEY, ENGLISH_LEFT_OVER] : [TEXT_KEY];
  for (const text of untranslated)
    expect.soft(await page.getByText(text).allTextContents(), name).toEqual([]);
}

const setInsets = async (page, insets) =>
  (await page.context().newCDPSession(page)).send('Emulation.setSafeAreaInsetsOverride', { insets });

for (const [title, look] of Object.entries(LOOKS)) {
  test(`every screen is whole, in reach and accessible on ${title}`, async ({
    newDevice,
    server,
    folder,
  }) => {
    test.setTimeout(600_000);
    const { language, insets = {}, ...options } = look;
    const { t } = createI18n(language);
    const device = await newDevice(options);
    const { page } = device;
    const check = (name, open) => test.step(name, () => open().then(() => expectWhole(page, name, look)));
    const { filled } = await openShop({ device, server, folder }, busyShop(language));
    await setInsets(page, insets);

    for (const [name, path] of Object.entries({ ...stackPaths, ...Tabs.screens })) {
      await check(name, () => page.goto(`/${path}?${new URLSearchParams(filled)}`));
    }
    await page.getByRole('tab', { name: t('tabs.Billing') }).click();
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
