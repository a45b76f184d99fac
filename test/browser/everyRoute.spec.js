import { linking } from '../../src/navigation/linking.js';
import { busyShop } from './support/busyShop.js';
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

for (const [title, { language, insets, ...options }] of Object.entries(LOOKS)) {
  test(`every route is whole, in reach and accessible on ${title}`, async ({ newDevice, server, folder }) => {
    test.setTimeout(300_000);
    const device = await newDevice(options);
    const { page } = device;
    const { filled } = await openShop({ device, server, folder }, busyShop(language));
    const browser = await device.context.newCDPSession(page);
    if (insets) await browser.send('Emulation.setSafeAreaInsetsOverride', { insets });

    for (const [name, path] of Object.entries({ ...Tabs.screens, ...stackPaths })) {
      await test.step(name, async () => {
        await page.goto(`/${path}?${new URLSearchParams(filled)}`);
        await page.getByRole('heading').first().waitFor();
        await expect(page.getByLabel(/^(Loading|खुल रहा है)$/).filter({ visible: true })).toHaveCount(0);
        await expect(page.getByText(/Something went wrong|कुछ गड़बड़ हो गई/)).toHaveCount(0);
        await expectAccessible(page);
        expect.soft(await layoutFaults(page, insets), name).toEqual([]);
        expect.soft(await page.getByText(TEXT_KEY).allTextContents(), name).toEqual([]);
        if (language === 'hi')
          expect.soft(await page.getByText(ENGLISH_LEFT_OVER).allTextContents(), name).toEqual([]);
      });
    }
    await expect(page).toHaveTitle(language === 'hi' ? /रिटेल शॉप बिलिंग$/ : /Retail Shop Billing$/);
  });
}

test('with a notch, a toast takes no tap outside itself', async ({ page, context, openShop }) => {
  await openShop({});
  await (await context.newCDPSession(page)).send('Emulation.setSafeAreaInsetsOverride', { insets: NOTCH });
  await page.goto('/expenses');
  expect((await page.getByRole('heading').boundingBox()).y).toBeGreaterThan(NOTCH.top);
  await page.getByRole('button', { name: 'Add expense' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('60');
  await page.getByRole('radio', { name: 'Rent' }).click();
  await page.keyboard.press('Enter');
  await expect(page.getByText(/^Expense saved/)).toBeVisible();
  expect(await layoutFaults(page, NOTCH)).toEqual([]);
});
