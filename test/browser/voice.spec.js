import { installBrowserRecogniser } from '../fakes/browserRecogniser.js';
import { button, cartLines, expectTotal, searchBox } from './support/counter.js';
import { expect, expectAccessible, test as base } from './support/fixtures.js';

const PRODUCTS = [
  { name: 'Maggi 2-Minute Noodles 70 g', salePricePaise: 1400 },
  { name: 'Sugar', unit: 'kg', salePricePaise: 4800 },
  { name: 'Sugar Free Biscuits 100 g', salePricePaise: 3000 },
  { name: 'धनिया', unit: 'kg', salePricePaise: 16000 },
  { name: 'Colgate Strong Teeth Toothpaste 100 g', salePricePaise: 6500 },
  { name: 'Colgate Max Fresh Toothpaste 150 g', salePricePaise: 11000 },
];

const test = base.extend({
  /** Opens the counter with a stand-in recogniser. A start without the on-device flag fails the test. */
  openCounter: async ({ page, context, openShop }, use) => {
    await use(async ({ recogniser, settings } = {}) => {
      await context.addInitScript(installBrowserRecogniser, recogniser);
      await context.grantPermissions(['microphone']);
      await openShop({ products: PRODUCTS, customers: [{ name: 'Ramesh Kumar' }], settings });
    });
    expect((await starts(page)).filter(({ isOnDevice }) => !isOnDevice)).toEqual([]);
  },
});

const starts = (page) => page.evaluate(() => globalThis.recogniser.starts);
const isMicOpen = (page) => page.evaluate(() => globalThis.recogniser.isMicOpen);
const hear = (page, transcripts, isFinal = true) =>
  page.evaluate((args) => globalThis.recogniser.hear(...args), [transcripts, isFinal]);

async function tapMic(page) {
  await button(page, 'Search by voice').click();
  await expect(page.getByText('Listening…')).toBeVisible();
}

test('a spoken order is shown as it is heard, and enters the cart only when asked', async ({
  page,
  openCounter,
}) => {
  await openCounter();
  await tapMic(page);
  await expectAccessible(page);
  await hear(page, ['do packet'], false);
  await hear(page, ['do packet Maggi'], false);
  await expect(searchBox(page)).toHaveValue('do packet Maggi');
  await hear(page, ['do packet Maggi aur aadha kilo cheeni aur bees rupaye ka dhaniya']);

  await expect(page.getByLabel('Quantity of Maggi 2-Minute Noodles 70 g')).toHaveValue('2');
  await expect(page.getByLabel('Quantity of Sugar')).toHaveValue('0.5');
  await expect(page.getByLabel('Rupees’ worth of धनिया')).toHaveValue('20');
  await expect(cartLines(page)).toHaveCount(0);
  expect(await isMicOpen(page)).toBe(false);
  await expectAccessible(page);

  await button(page, 'Add 3 items · ₹72').click();
  await expect(cartLines(page)).toHaveCount(3);
  await expect(cartLines(page).filter({ hasText: 'धनिया' })).toContainText('₹20.00');
  await expect(searchBox(page)).toHaveValue('');
  expect(await starts(page)).toMatchObject([{ lang: 'en-IN', maxAlternatives: 5, interimResults: true }]);
});

test('Hindi is chosen apart from the interface, and the alternative that the shop stocks wins', async ({
  page,
  openCounter,
}) => {
  await openCounter();
  await tapMic(page);
  await page.getByRole('radio', { name: 'हिन्दी' }).click();
  await expect.poll(async () => (await starts(page)).map(({ lang }) => lang)).toEqual(['en-IN', 'hi-IN']);
  await hear(page, ['कॉलेज गए', 'कोलगेट']);
  await expect(searchBox(page)).toHaveValue('कोलगेट');
  await expect(page.getByTestId('suggestion')).toContainText(['Colgate', 'Colgate']);

  await page.reload();
  await tapMic(page);
  expect(await starts(page)).toMatchObject([{ lang: 'hi-IN' }]);
});

test('a product that is only near what was typed is added only when picked', async ({
  page,
  openCounter,
}) => {
  await openCounter();
  await searchBox(page).fill('kali cheeni');
  await expect(page.getByText('No match for “kali cheeni”. Did you mean:')).toBeVisible();
  await expect(button(page, 'Quick item')).toBeVisible();
  await expectAccessible(page);
  await searchBox(page).press('Enter');
  await expect(page.getByRole('dialog').getByRole('textbox', { name: /Name/i })).toHaveValue('kali cheeni');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(cartLines(page)).toHaveCount(0);

  await searchBox(page).fill('kali cheeni');
  await expect(page.getByTestId('suggestion').first()).toContainText('Sugar');
  await searchBox(page).press('ArrowDown');
  await searchBox(page).press('Enter');
  await expect(cartLines(page)).toContainText(['Sugar']);
});

test('a near product in an order is left out until it is tapped', async ({ page, openCounter }) => {
  await openCounter();
  await searchBox(page).fill('ek kilo kali cheeni');
  await expect(button(page, 'Add to bill')).toBeDisabled();
  await button(page, 'Did you mean Sugar?').click();
  await button(page, 'Add 1 item · ₹48').click();
  await expect(cartLines(page)).toHaveCount(1);
});

test('each line of a typed order can be changed or left out, and Enter adds the rest', async ({
  page,
  openCounter,
}) => {
  await openCounter();
  await searchBox(page).fill('2 colgate, 1 kg cheeni, 3 maggi, 2 cement');
  await expect(page.getByText('No match for “cement”')).toBeVisible();
  await page.getByRole('button', { name: /^Change Colgate/ }).click();
  await expectAccessible(page);
  await page.getByRole('dialog').getByText('Colgate Max Fresh Toothpaste 150 g').click();
  await button(page, 'Leave out Maggi 2-Minute Noodles 70 g').click();

  await page.getByLabel('Quantity of Sugar').fill('1.2.');
  await expect(page.getByText('Type a quantity in digits')).toBeVisible();
  await searchBox(page).press('Enter');
  await expect(cartLines(page)).toHaveCount(0);

  await page.getByLabel('Quantity of Sugar').fill('1.25');
  await expect(button(page, 'Add 2 items · ₹280')).toBeVisible();
  await searchBox(page).press('Enter');
  await expect(cartLines(page)).toHaveCount(2);
  await expect(cartLines(page).filter({ hasText: 'Max Fresh' })).toContainText('₹220.00');
});

test('a language that is missing is offered as a download before any listening', async ({
  page,
  openCounter,
}) => {
  await openCounter({ recogniser: { languages: { 'hi-IN': 'downloadable' } }, settings: { language: 'hi' } });
  await button(page, 'बोलकर खोजें').click();
  await button(page, 'डाउनलोड करें').waitFor();
  await expectAccessible(page);
  expect(await starts(page)).toEqual([]);
  await button(page, 'डाउनलोड करें').click();
  await button(page, 'अब बोलें').click();
  await expect(page.getByText('अब बोलिए…')).toBeVisible();
});

test('a browser that would send audio away never listens, and points to the keyboard', async ({
  page,
  openCounter,
}) => {
  await openCounter({ recogniser: { canProcessLocally: false } });
  await button(page, 'Search by voice').click();
  await expect(page.getByText('use the mic on your keyboard')).toBeVisible();
  expect(await starts(page)).toEqual([]);
});

test('a denied microphone hides the mic and shows the hint, and typing still works', async ({
  page,
  openCounter,
}) => {
  await openCounter();
  await tapMic(page);
  await page.evaluate(() => globalThis.recogniser.fail('not-allowed'));
  await expect(page.getByText('Voice search needs the microphone')).toBeVisible();
  await expect(button(page, 'Search by voice')).toHaveCount(0);
  await searchBox(page).fill('चीनी');
  await searchBox(page).press('Enter');
  await expect(cartLines(page)).toContainText(['Sugar']);
});

test('silence, typing and leaving the screen each free the microphone', async ({ page, openCounter }) => {
  await openCounter();
  await tapMic(page);
  await page.evaluate(() => globalThis.recogniser.fail('no-speech'));
  await expect(page.getByText('Nothing was heard')).toBeVisible();

  await tapMic(page);
  await searchBox(page).fill('mag');
  await hear(page, ['late words']);
  await expect(searchBox(page)).toHaveValue('mag');

  await tapMic(page);
  await page.getByRole('tab', { name: 'Customers' }).click();
  await expect.poll(() => isMicOpen(page)).toBe(false);
});

test('a product made for an unmatched line is added once, with the order', async ({ page, openCounter }) => {
  await openCounter();
  await searchBox(page).fill('dhai kilo cement aur ek maggi');
  await button(page, 'Add product').click();
  await page.getByRole('dialog').getByRole('textbox', { name: /Price/i }).fill('280');
  await page.getByRole('radio', { name: 'kg', exact: true }).click();
  await button(page, 'Save').click();
  await expect(page.getByLabel('Quantity of cement')).toHaveValue('2.5');
  await button(page, 'Add 2 items · ₹714').click();
  await expectTotal(page, /714/);
});

test('the mic adds to a pasted list and corrects it, and the rate and khata that were said reach Payment', async ({
  page,
  context,
  openCounter,
}) => {
  await openCounter();
  await context.grantPermissions(['microphone', 'clipboard-read', 'clipboard-write']);
  await page.evaluate(() =>
    navigator.clipboard.writeText('Namaste\n1. cheeni 2 kg\n2. maggi 3\n3. dhaniya 250 g\n'),
  );
  await searchBox(page).press('ControlOrMeta+v');
  await expect(button(page, 'Add 3 items · ₹178')).toBeVisible();
  await page.getByLabel('Quantity of Maggi 2-Minute Noodles 70 g').fill('5');

  await tapMic(page);
  await hear(page, ['dhaniya nahi chahiye'], false);
  await hear(page, ['dhaniya nahi chahiye'], false);
  await page.evaluate(() => globalThis.recogniser.fail('audio-capture'));
  await expect(page.getByText('Listening broke off')).toBeVisible();
  await expect(button(page, 'Add 2 items · ₹166')).toBeVisible();

  await tapMic(page);
  await hear(page, ['nahi cheeni teen kilo 45 rupaye kilo Ramesh ke khate mein']);
  await expect(page.getByRole('radio', { name: 'Ramesh Kumar' })).toBeChecked();
  await expect(button(page, 'Add 2 items · ₹214')).toBeVisible();
  await page.getByRole('radio', { name: 'As said ₹45' }).click();
  await expectAccessible(page);
  await button(page, 'Add 2 items · ₹205').click();
  await expectTotal(page, /205/);
  await page.getByRole('button', { name: /^Pay/ }).click();
  await expect(page.getByRole('radio', { name: /Credit/ })).toBeChecked();
  await expect(page.getByText('Ramesh Kumar').filter({ visible: true }).last()).toBeVisible();
});

test('a product chosen for a word keeps its quantity, and is found first until it is forgotten', async ({
  page,
  openCounter,
}) => {
  const firstSuggestion = page.getByTestId('suggestion').first();
  await openCounter();
  await searchBox(page).fill('2 colgate');
  await page.getByLabel(/^Quantity of Colgate Strong/).fill('3');
  await page.getByRole('button', { name: /^Change Colgate/ }).click();
  await page.getByRole('dialog').getByText('Colgate Max Fresh Toothpaste 150 g').click();
  await button(page, 'Add 1 item · ₹330').click();
  await expect(page.getByText('“colgate” now means Colgate Max Fresh')).toBeVisible();

  await page.reload();
  await searchBox(page).fill('colgate');
  await expect(firstSuggestion).toContainText('Max Fresh');
  await searchBox(page).fill('manjan');
  await page.getByTestId('suggestion').nth(1).click();
  await expect(page.getByText('“manjan” now means')).toBeVisible();

  await page.reload();
  await button(page, 'Settings').click();
  await page.getByText('Learned words').click();
  await expect(button(page, 'Forget “manjan”')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Forget “colgate”').click();
  await expect(page.getByText('“colgate” is forgotten')).toBeVisible();
  await page.goto(new URL('/', page.url()).href);
  await searchBox(page).fill('colgate');
  await expect(firstSuggestion).toContainText('Strong Teeth');
});
