import assert from 'node:assert/strict';
import { it } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { FIRST_TABLES } from '../../src/core/sync/protocol.js';
import { assertRefused, bodyOf } from './support/apiClient.js';
import { describeOnEachEngine } from './support/engines.js';
import { customer, idsOf, manyRows, outboxRow } from './support/rows.js';
import { openServer } from './support/testServer.js';

describeOnEachEngine('pulling', (newStorage) => {
  const newDevice = async (t) => (await openServer(t, await newStorage(t))).owner();

  it('gives a bill that was made offline before the last pull, and pushed after it', async (t) => {
    const device = await newDevice(t);
    await device.push([[outboxRow('bills', 'at-11', { updatedAt: 11 })]]);
    const { cursor } = bodyOf(await device.pull());
    const { mark } = bodyOf(await device.push([[outboxRow('bills', 'at-10', { updatedAt: 10 })]]));

    const page = bodyOf(await device.pull({ since: cursor }));
    assert.deepEqual([idsOf(page.tables.bills), page.more, page.mark], [['at-10'], false, mark]);
  });

  it('ends each page on a commit, and reports progress', async (t) => {
    const device = await newDevice(t);
    for (const prefix of ['a', 'b', 'c', 'd']) await device.push([manyRows('categories', 2000, prefix)]);
    const pages = await device.pages();
    assert.deepEqual(
      pages.map(({ tables, more, progress }) => [tables.categories.length, more, progress]),
      [
        [6000, true, 0.75],
        [2000, false, 1],
      ],
    );
    assert.equal(pages[0].mark, pages[1].mark);
  });

  it('gives smaller pages to a device that asks', async (t) => {
    const device = await newDevice(t);
    for (const prefix of ['a', 'b', 'c']) await device.push([manyRows('categories', 2, prefix)]);
    const pages = await device.pages({ limit: 3 });
    assert.deepEqual(
      pages.map(({ tables }) => tables.categories.length),
      [4, 2],
    );
    assertRefused(await device.pull({ limit: 0 }), 400, 'bad_request');
  });

  it('ends a page of large rows early', async (t) => {
    const device = await newDevice(t);
    const large = ({ rowId }) => customer(rowId, { notes: ['x'.repeat(30_000)] });
    for (const prefix of 'abc') await device.push([manyRows('customers', 170, prefix).map(large)]);
    assert.deepEqual(
      (await device.pages()).map(({ tables }) => tables.customers.length),
      [340, 170],
    );
  });

  it('gives a new device the shop and products without the history', async (t) => {
    const device = await newDevice(t);
    await device.push([[outboxRow('shops', device.account.id), ...manyRows('stockMoves', 5001)]]);
    await device.push([[outboxRow('products', 'p1')]]);
    const pages = await device.pages({ tables: FIRST_TABLES });
    assert.deepEqual(
      pages.map(({ tables }) => Object.keys(tables).sort()),
      [['products', 'shops']],
    );
  });
});

it('compresses a page for a device that accepts it', async (t) => {
  const device = await (await openServer(t)).owner();
  await device.push([manyRows('products', 100)]);
  const { headers, bytes } = await device.call('GET', '/sync/pull', {
    headers: { 'accept-encoding': 'gzip, br' },
  });
  assert.equal(headers['content-encoding'], 'gzip');
  assert.equal(JSON.parse(gunzipSync(bytes)).tables.products.length, 100);
});
