import { addDays, businessDay, formatDay } from '../../src/core/calendar/businessDay.js';
import { createSuppliers } from '../../src/services/purchases/suppliers.js';
import { buy } from '../support/stockShop.js';
import { answer, button, choice, field } from './support/counter.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { openProducts, pickProduct, productRow } from './support/stockScreens.js';

const GST_SHOP = { gstRegistered: true, gstin: '27AAPFU0939F1ZV' };
const SOAP = {
  name: 'Soap',
  salePricePaise: 5250,
  costPaise: 4000,
  gstRateBp: 500,
  stockMilli: 0,
  lowStockMilli: 30_000,
};
const SALT = {
  name: 'Tata Salt 1kg',
  salePricePaise: 2800,
  gstRateBp: 0,
  stockMilli: 0,
  lowStockMilli: 30_000,
};

test('a purchase comes by the box, goes on the khata, and is corrected, part returned and paid', async ({
  page,
  context,
  openShop,
}) => {
  await openShop({ shop: GST_SHOP, products: [SOAP] });
  await openProducts(page);
  await button(page, 'Receive').click();
  await context.setOffline(true);
  await pickProduct(page, 'Soap');
  const includesGst = page.getByRole('switch', { name: 'This cost includes GST' });
  await includesGst.click();
  await expect(field(page, 'Cost price')).toHaveValue('42');
  await expect(page.getByText('Each costs ₹40 · margin 20%')).toBeVisible();
  await includesGst.click();
  await button(page, 'Box, free goods, discount, expiry').click();
  await choice(page, 'Box or bag…').click();
  await field(page, 'One box or bag holds').fill('10');
  await field(page, 'Quantity received').fill('2');
  await expect(field(page, 'Amount')).toHaveValue('800');
  await field(page, 'Amount').fill('1320');
  await field(page, 'Free goods').fill('2');
  await field(page, 'Expiry').fill(formatDay(addDays(businessDay(Date.now()), 10)));
  await expectAccessible(page);
  await button(page, 'Add').click();

  await button(page, 'Add the supplier').click();
  await field(page, 'Name').fill('Gupta Traders');
  await answer(page, 'Save');
  await button(page, 'Save delivery').click();
  await expect(page.getByText('Soap would sell at a loss')).toBeVisible();
  await answer(page, 'Keep editing');
  await button(page, 'Sell at ₹79: Soap').click();
  await expect(page.getByText('Margin 20% → 20%')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save delivery').click();
  await choice(page, 'Cash').click();
  await field(page, 'Amount paid').fill('386');
  await answer(page, 'Save');

  await button(page, 'To order').click();
  await choice(page, 'Expiring 1').click();
  await expect(page.getByTestId('expiring-value')).toHaveText('₹1,320.00');
  await productRow(page, 'Soap').click();
  await button(page, 'Return to supplier').click();
  await field(page, 'Quantity of Soap').fill('2');
  await button(page, 'Next').click();
  await expect(field(page, 'Credit agreed')).toHaveValue('126');
  await field(page, 'Credit agreed').fill('100');
  await answer(page, 'Save');
  await expect(page.getByTestId('expiring-value')).toHaveText('₹1,200.00');

  await button(page, 'Back').click();
  await button(page, 'Purchases').click();
  await productRow(page, 'Gupta Traders').click();
  await expect(page.getByTestId('supplier-balance')).toHaveText('₹900.00');
  await expectAccessible(page);
  await productRow(page, 'Purchase').click();
  await button(page, 'Correct').click();
  await productRow(page, 'Soap').click();
  await field(page, 'Cost price').fill('600');
  await button(page, 'Done').click();
  await button(page, 'Save correction').click();
  await answer(page, 'Save');
  await expect(page.getByTestId('purchase')).toContainText('Total₹1,260.00');
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(page.getByTestId('supplier-balance')).toHaveText('₹774.00');
  await button(page, 'Pay supplier').click();
  await expect(field(page, 'Amount')).toHaveValue('774');
  await answer(page, 'Save');
  await expect(page.getByTestId('supplier-balance')).toHaveText('₹0.00');
});

test('a salesman’s order takes two taps, and his file receives part of it, with the match remembered', async ({
  page,
  openShop,
}) => {
  await openShop({
    products: [SOAP, SALT],
    async fill(shop, { products: [soap, salt] }) {
      const { id: supplierId } = await shop.use(createSuppliers).add({ name: 'Gupta Traders' });
      await buy(
        shop,
        [
          [soap, 2, 480, { pack: { name: 'box', factorMilli: 12_000 } }],
          [salt, 24, 22],
        ],
        { supplierId },
      );
    },
  });
  async function readFile() {
    await button(page, 'Receive as a delivery').click();
    await button(page, 'Read a bill from a file').click();
    const chooser = page.waitForEvent('filechooser');
    await button(page, /^Choose/).click();
    const buffer = Buffer.from('Item,Qty,Unit,Rate\nTATA SALT 1 KG,10,Nos,22\nBTH BAR 100G,1,Ctn,480\n');
    await (await chooser).setFiles({ name: 'bill.csv', mimeType: 'text/csv', buffer });
  }

  await openProducts(page);
  await button(page, 'To order').click();
  await expect(page.getByTestId('low-stock-list')).toContainText('Order 2 box (24 pcs)');
  await expectAccessible(page);
  await button(page, 'Order: Gupta Traders').click();
  await expect(field(page, 'Quantity of Soap')).toHaveValue('24');
  await button(page, 'Mark as sent').click();

  await readFile();
  await productRow(page, 'BTH BAR').click();
  await field(page, 'Search your products').fill('soap');
  await productRow(page, 'Soap').click();
  await field(page, '“1 ctn” on this bill is').fill('12');
  await answer(page, 'Done');
  await expectAccessible(page);
  await button(page, 'Add 2 items to the delivery').click();
  await expect(page.getByTestId('delivery-total')).toHaveText('₹700.00');
  await button(page, 'Save delivery').click();
  await answer(page, 'Save');
  await expect(page.getByTestId('low-stock-list')).toContainText('Nothing is at or below');

  await choice(page, 'Orders 1').click();
  await productRow(page, 'Gupta Traders').click();
  await expect(page.getByText('14 pcs still to come')).toBeVisible();
  await readFile();
  await expect(page.getByText('2 of 2 matched')).toBeVisible();
});
