import { DAY_MS } from '../../src/core/calendar/businessDay.js';
import { createKhata } from '../../src/services/khata/khata.js';
import {
  addBySearch,
  answer,
  button,
  choice,
  confirmPayment,
  field,
  scanByKeyboard,
  typeKeys,
} from './support/counter.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { openTab } from './support/syncSteps.js';

const ATTA = { name: 'Atta 5kg', salePricePaise: 30000, stockMilli: 10_000 };
const RAMESH = { name: 'Ramesh', phone: '+919876543210' };

const row = (page, name) => page.getByRole('button', { name });
const balance = (page) => page.getByTestId('customerBalance');
const runningBalances = (page) => page.getByTestId('runningBalance');
const shownCard = (page) => page.getByTestId('product-card').filter({ visible: true });

async function openCustomer(page, name) {
  await openTab(page, 'Customers');
  await row(page, name).click();
}

async function sellAttaOnCredit(page) {
  await addBySearch(page, 'atta');
  await button(page, 'Pay').click();
  await choice(page, 'Credit').click();
  await row(page, 'Ramesh').click();
  await confirmPayment(page);
  await button(page, 'New bill').click();
}

async function receive(page, amount, mode) {
  await button(page, 'Receive payment').click();
  await field(page, 'Amount').fill(amount);
  await choice(page, mode).click();
  await button(page, 'Save').click();
}

async function askToDelete(page) {
  await button(page, 'Edit customer').click();
  await button(page, 'Delete customer').click();
}

test('check 3: a bill of ₹300 on credit and ₹100 received by UPI show balances of 300 and then 200', async ({
  page,
  openShop,
}) => {
  await openShop({ products: [ATTA], customers: [RAMESH] });
  await sellAttaOnCredit(page);
  await openCustomer(page, 'Ramesh');
  await receive(page, '100', 'UPI');
  // Newest first.
  await expect(runningBalances(page)).toHaveText(['Balance ₹200.00', 'Balance ₹300.00']);
  await expect(row(page, 'Payment · UPI')).toContainText('-₹100.00');
  await expect(balance(page)).toContainText('Due₹200.00');
  await expectAccessible(page);
});

test("check 7: cancelling today's credit bill of ₹300 restores the balance and stock, and leaves the report", async ({
  page,
  openShop,
}) => {
  await openShop({
    products: [ATTA],
    customers: [RAMESH],
    fill: (shop, { products: [product] }) => shop.sell([{ product, qtyMilli: 2000 }]),
  });
  await sellAttaOnCredit(page);
  await expect(shownCard(page)).toContainText('7 left');
  await button(page, "Today's sales ₹900").click();
  await expect(page.getByTestId('figure-credit')).toHaveText('₹300.00');
  await button(page, 'Back').click();

  await openCustomer(page, 'Ramesh');
  await expect(balance(page)).toContainText('Due₹300.00');
  await row(page, /^Bill A1/).click();
  await button(page, 'Cancel bill').click();
  await answer(page, 'Cancel bill');
  await expect(page.getByText('This bill is cancelled.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(runningBalances(page)).toHaveText(['Balance ₹0.00']);
  await expect(row(page, /^Bill A1/)).toContainText('Cancelled');
  await button(page, 'Back').click();

  await openTab(page, 'Billing');
  await expect(shownCard(page)).toContainText('8 left');
  await button(page, "Today's sales ₹600").click();
  await expect(page.getByTestId('figure-totalSales')).toHaveText('₹600.00');
  await expect(page.getByTestId('figure-credit')).toHaveText('₹0.00');
  await expectAccessible(page);
});

test('offline, an overpayment leaves an advance, and removing it brings the dues back', async ({
  page,
  context,
  openShop,
}) => {
  await openShop({ customers: [RAMESH] });
  await openCustomer(page, 'Ramesh');
  await context.setOffline(true);
  await button(page, 'Give udhar').click();
  await field(page, 'Amount').fill('12abc');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(/Type an amount in digits/);
  await expectAccessible(page);
  await field(page, 'Amount').fill('500');
  await button(page, 'Save').click();

  await receive(page, '5000', 'Cash');
  await expect(balance(page)).toContainText('Advance₹4,500.00');
  await row(page, 'Payment · Cash').click();
  await button(page, 'Remove').click();
  await expect(runningBalances(page)).toHaveText(['Balance ₹500.00', 'Balance ₹500.00']);

  await askToDelete(page);
  await expect(page.getByText('This khata has a balance of ₹500.00')).toBeVisible();
});

test('mistakes are put right the next day: a payment, the wrong khata, a twin, and dues that never come', async ({
  page,
  openShop,
}) => {
  await openShop({
    products: [ATTA],
    customers: [RAMESH, { name: 'Rakesh' }, { name: 'Ramesh Bhai' }],
    async fill({ use, clock, sell }, { products: [product], customers: [ramesh, rakesh, twin] }) {
      clock.advance(-DAY_MS);
      await sell([{ product, qtyMilli: 2000 }], { customerId: rakesh.id, payment: { mode: 'credit' } });
      await use(createKhata).receivePayment(ramesh.id, { amountPaise: 400000, mode: 'cash' });
      await use(createKhata).giveUdhar(twin.id, { amountPaise: 300, day: '2026-01-01' });
    },
  });
  await openTab(page, 'Customers');
  await choice(page, 'Oldest dues').click();
  await expect(row(page, /Due since/)).toContainText(['Ramesh Bhai', 'Rakesh']);
  await row(page, 'Rakesh').click();
  await row(page, /^Bill A1/).click();
  await button(page, 'Change payment or customer').click();
  await button(page, 'Change the customer').click();
  await page.getByRole('dialog').getByRole('textbox').fill('ramesh');
  await row(page, 'Ramesh Bhai').waitFor();
  await page.keyboard.press('Enter');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByText('Bill changed')).toBeVisible();
  await button(page, 'Back').click();
  await expect(balance(page)).toContainText('No dues');
  await button(page, 'Back').click();

  await field(page, 'Search name or phone').fill('098765-43');
  await page.keyboard.press('Enter');
  await row(page, 'Payment · Cash').click();
  await button(page, 'Correct').click();
  await field(page, 'Amount').fill('400');
  await button(page, 'Save').click();
  await expect(balance(page)).toContainText('Due₹200.00');
  await row(page, 'Corrected from ₹4,000.00').click();
  await button(page, 'Receipt').click();
  await expect(page.getByRole('dialog')).toContainText(/Payment receipt.*400\.00.*200\.00 due/s);
  await button(page, 'Close').click();

  await button(page, 'More').click();
  await row(page, 'Merge with another customer').click();
  await row(page, 'Ramesh Bhai').click();
  await expectAccessible(page);
  await button(page, 'Merge').click();
  await expect(balance(page)).toContainText('Due₹203.00');
  await button(page, 'More').click();
  await row(page, 'Undo the merge of Ramesh Bhai').click();
  await expect(balance(page)).toContainText('Due₹200.00');

  await button(page, 'More').click();
  await row(page, 'Write off dues').click();
  await button(page, 'Full ₹200').click();
  await button(page, 'Save').click();
  await expect(balance(page)).toContainText('No dues');
  await button(page, 'Back').click();
  await openTab(page, 'Billing');
  await button(page, "Today's sales ₹0").click();
  await expect(page.getByTestId('figure-netCash')).toHaveText('₹0.00');
  await expect(page.getByTestId('figure-writtenOff')).toHaveText('-₹200.00');
});

test('a customer is added, found, sorted by dues and deleted, and a repeated phone points to its holder', async ({
  page,
  openShop,
}) => {
  await openShop({ customers: [RAMESH] });
  await openTab(page, 'Customers');
  await field(page, 'Search name or phone').fill('Sunita');
  await button(page, 'Add customer').first().click();
  await expect(field(page, 'Name')).toHaveValue('Sunita');
  await field(page, 'Phone').fill('98765 43210');
  await field(page, 'Opening balance').fill('1,250');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Ramesh already has this number');
  await expectAccessible(page);
  await button(page, 'Open Ramesh').click();
  await expect(page.getByRole('heading', { name: 'Ramesh' })).toBeVisible();
  await button(page, 'Back').click();
  await field(page, 'Phone').fill('90000 00001');
  await button(page, 'Save').click();
  await expect(balance(page)).toContainText('Due₹1,250.00');
  await button(page, 'Back').click();

  await expect(page.getByTestId('totalDue')).toHaveText('₹1,250.00');
  await choice(page, 'Largest dues').click();
  await expect(row(page, /Ramesh|Sunita/)).toContainText(['Sunita', 'Ramesh']);
  await expectAccessible(page);
  await field(page, 'Search name or phone').fill('43210');
  await expect(row(page, 'Sunita')).toBeHidden();
  await row(page, 'Ramesh').click();
  await askToDelete(page);
  await button(page, 'Delete').click();
  await expect(page.getByText('No customer matches “43210”.')).toBeVisible();
});

test('on a PC, typing finds a customer, and a stray scan is never saved as their payment', async ({
  page,
  openShop,
}) => {
  await openShop({ customers: [RAMESH, { name: 'Sunita' }] });
  await openTab(page, 'Customers');
  await row(page, 'Sunita').waitFor();
  await typeKeys(page, 'ram');
  await expect(field(page, 'Search name or phone')).toHaveValue('ram');
  await row(page, 'Ramesh').click();

  await button(page, 'Receive payment').click();
  await expect(field(page, 'Amount')).toBeFocused();
  await scanByKeyboard(page, '89012345');
  await expect(page.getByRole('dialog').getByText('Nothing is scanned here')).toBeVisible();
  await expect(field(page, 'Amount')).toHaveValue('');
});

test('a long khata scrolls back to its first entry, and purchases list a cash bill', async ({
  page,
  openShop,
}) => {
  await openShop({
    products: [ATTA],
    customers: [RAMESH],
    async fill({ use, clock, sell }, { products: [product], customers: [{ id }] }) {
      await sell([{ product }], { customerId: id });
      for (let count = 0; count < 60; count += 1) {
        clock.advance(1);
        await use(createKhata).giveUdhar(id, { amountPaise: 100 });
      }
    },
  });
  await openCustomer(page, 'Ramesh');
  await choice(page, 'Purchases').click();
  await expect(row(page, /^A1-/)).toContainText(/Atta 5kg.*₹300\.00Cash/);
  await choice(page, 'Khata').click();
  await runningBalances(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByText('Balance ₹1.00')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test.describe('sharing', () => {
  test.use({ expectedHosts: ['wa.me'] });

  test('the statement and the reminder carry the dues, and the name as typed', async ({
    page,
    context,
    openShop,
  }) => {
    await openShop({
      customers: [{ ...RAMESH, name: '<b>Ram & Sons' }],
      async fill({ use, clock }, { customers: [{ id }] }) {
        clock.advance(-40 * DAY_MS);
        await use(createKhata).giveUdhar(id, { amountPaise: 1_00_00_000_00 });
        clock.advance(40 * DAY_MS);
        await use(createKhata).receivePayment(id, { amountPaise: 10000, mode: 'cash' });
      },
    });
    await openCustomer(page, '<b>Ram & Sons');
    const opened = context.waitForEvent('request', (request) => request.url().includes('wa.me'));
    await button(page, 'Remind').click();
    const link = new URL((await opened).url());
    expect(link.pathname).toBe('/919876543210');
    expect(link.searchParams.get('text')).toContain('<b>Ram & Sons, ₹99,99,900.00 is due');

    await page.bringToFront();
    await button(page, 'Statement').click();
    await expectAccessible(page);
    await button(page, 'Share PDF').click();
    const pdf = page.frameLocator('#print-frame').locator('body');
    await expect(pdf).toContainText('<b>Ram & Sons');
    await expect(pdf).toContainText(/Balance at the start\s*₹1,00,00,000\.00 due/);
    await expect(pdf).toContainText(/Balance at the end.*₹99,99,900\.00 due/s);

    const sent = context.waitForEvent('request', (request) => request.url().includes('statement'));
    await button(page, 'WhatsApp').click();
    expect(new URL((await sent).url()).searchParams.get('text')).toContain('Paid: ₹100.00');
  });
});
