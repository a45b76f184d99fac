import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openTestShop } from '../../../test/support/testShop.js';
import { createBillList } from './billList.js';

test('a bill is found by a phone or a reference, however its digits are typed', async () => {
  const shop = await openTestShop();
  const items = [{ product: await shop.addProduct({ name: 'Tea', salePricePaise: 1000 }) }];
  const customer = await shop.addCustomer({ name: 'Ram Lal', phone: '+919000000002' });
  const bill = await shop.sell(items, {
    customerId: customer.id,
    payment: { mode: 'upi', upiRef: '4455 6677' },
  });
  await shop.sell(items);
  for (const text of ['90000 00002', '९०००००', '44556677', '4455 66', 'ram lal']) {
    const found = await shop.use(createBillList)({ text, limit: 10 });
    assert.deepEqual(
      found.map(({ id }) => id),
      [bill.id],
      text,
    );
  }
});
