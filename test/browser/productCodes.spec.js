import { answer, button, cartLines, choice, expectTotal, field, scanByKeyboard } from './support/counter.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { openProducts, productRow } from './support/stockScreens.js';

const SALT = {
  name: 'Tata Salt 1kg',
  salePricePaise: 2800,
  mrpPaise: 2800,
  stockMilli: 8000,
  costPaise: 4000,
  gstRateBp: 500,
};
const DAL = { name: 'Toor Dal', unit: 'kg', salePricePaise: 16000, stockMilli: 7250, gstRateBp: 0 };

const pickInDialog = (page, name) => productRow(page.getByRole('dialog'), name).first().click();

test('an unknown code is given to a product in two taps, and a scale is set up from one label', async ({
  page,
  openShop,
}) => {
  await openShop({ products: [SALT, DAL] });
  await scanByKeyboard(page, '01089010308652751727013110AB12');
  await button(page, 'This is a product I have').click();
  await expectAccessible(page);
  await pickInDialog(page, 'Tata Salt');
  await expectTotal(page, /₹28/);
  await scanByKeyboard(page, '8901030865275');
  await expectTotal(page, /₹56/);

  await scanByKeyboard(page, '2100123012503');
  await button(page, 'This is a weighing-scale label').click();
  await field(page, 'Weight on the label').fill('1.5');
  await answer(page, 'Next');
  await expect(page.getByText('The barcode does not end with this weight')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Weight on the label').fill('1.250');
  await answer(page, 'Next');
  await pickInDialog(page, 'Toor Dal');
  await expectTotal(page, /₹256/);

  await scanByKeyboard(page, '2100124005009');
  await expect(page.getByText('No product is item 124 of the weighing scale.')).toBeVisible();
  await field(page, 'Name').fill('Jeera');
  await field(page, 'Price').fill('400');
  await answer(page, 'Save and add to bill');
  await expectTotal(page, /₹456/);
  await expect(cartLines(page)).toHaveCount(3);
});

test('the form takes barcodes, a pack and an old MRP, and guards the cost and the unit', async ({
  page,
  openShop,
}) => {
  await openShop({ shop: { gstRegistered: true }, products: [SALT, DAL] });
  await openProducts(page);
  await productRow(page, 'Tata Salt').click();
  await button(page, 'Edit').click();
  await field(page, 'MRP').fill('30');
  await field(page, 'Sale price').fill('30');
  await button(page, 'Keep the MRP of ₹28 for the old stock').click();
  await scanByKeyboard(page, '8901000000019');
  await scanByKeyboard(page, '8901000000033');
  await page.getByRole('switch', { name: 'This cost includes GST' }).click();
  await expect(field(page, 'Cost price')).toHaveValue('42');

  await button(page, 'Add a pack').click();
  await answer(page, 'Dozen');
  await scanByKeyboard(page, '18901000000016');
  await field(page, 'Pack price').fill('400');
  await answer(page, 'Done');
  await expect(page.getByText('Dozen sells at ₹400, which is above its MRP of ₹360')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Pack price').fill('340');
  await answer(page, 'Done');
  await button(page, 'Save').click();

  const detail = page.getByTestId('stock-history');
  await expect(detail).toContainText('8901000000019 · 8901000000033');
  await expect(detail).toContainText(
    /Cost price₹40Old stock: ₹28, MRP ₹288 pcs left.*Dozen12 pcs · 18901000000016₹340/,
  );
  await button(page, 'Drop the old price').click();
  await expect(detail).not.toContainText('Old stock');

  await button(page, 'Back').click();
  await productRow(page, 'Toor Dal').click();
  await button(page, 'Edit').click();
  for (const [unit, told] of [
    ['g', 'would all be wrong in grams'],
    ['pack', '7.25 kg at ₹160 / kg will read 7.25 pack at ₹160 / pack'],
  ]) {
    await button(page, /^Unit/).click();
    await button(page, unit).click();
    await button(page, 'Save').click();
    await expect(page.getByText(told)).toBeInViewport();
  }
});

test('two products are merged and parted again', async ({ page, openShop }) => {
  await openShop({ products: [SALT, { ...SALT, name: 'Tata Namak', barcode: 'T01', stockMilli: 5000 }] });
  await openProducts(page);
  await productRow(page, 'Tata Namak').click();
  await button(page, 'Merge with another product').click();
  await pickInDialog(page, 'Tata Salt');
  await choice(page, /^Tata Salt/).click();
  await expectAccessible(page);
  await answer(page, 'Merge');
  await expect(page.getByTestId('stock-history')).toContainText(/Tata Salt 1kgT01/);
  await expect(page.getByTestId('stock-now')).toHaveText('13 pcs');
  await button(page, 'Undo merge').click();
  await expect(page.getByTestId('stock-now')).toHaveText('5 pcs');
});
