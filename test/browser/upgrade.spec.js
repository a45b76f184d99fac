// Today's app and server, started on what release 1.0.0 left in a browser and on a server's disk.
import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { inProject } from '../../scripts/support/project.js';
import { startServer } from '../../server/startServer.js';
import { button, expectTotal, payCash } from './support/counter.js';
import { copyDatabaseIn } from './support/deviceDatabaseFile.js';
import { expect, test as base } from './support/fixtures.js';
import { waitForShopSetup } from './support/openShop.js';
import { goBack, openTab, waitUntilSynced } from './support/syncSteps.js';

const RELEASE = '1.0.0-ae4bcf3';
const SERVER_FILES = inProject('test/server/releases', RELEASE);
const { byLink, writtenAt } = JSON.parse(readFileSync(join(SERVER_FILES, 'contents.json')));
// The day of the device's bills.
const START_MS = Date.parse('2027-01-06T12:00:00+05:30');

const edit = (file, sql) => new Database(file).exec(sql).close();

const test = base.extend({
  hasApp: false,
  server: async ({ folder }, use) => {
    cpSync(SERVER_FILES, folder, { recursive: true });
    // The server's fixture was written a year before the device's.
    edit(
      join(folder, 'data/server.db'),
      `UPDATE tokens SET expires_at = expires_at + ${START_MS - writtenAt}`,
    );
    const offsetMs = START_MS - Date.now();
    const clock = () => Date.now() + offsetMs;
    const server = await startServer({ dataDir: join(folder, 'data'), port: 0, clock, backupsOn: false });
    await use({ ...server, clock });
    await server.close();
  },
});

function storeSession({ held, token, refreshToken }) {
  const session = {
    serverUrl: null,
    account: { ...held, hasShop: false, token },
    held: [{ ...held, serverUrl: location.origin }],
    discarded: [],
  };
  const request = indexedDB.open('session');
  request.onupgradeneeded = () => {
    const items = request.result.createObjectStore('session');
    items.put(JSON.stringify(session), 'session');
    items.put(refreshToken, 'refreshToken');
  };
  return new Promise((resolve) => (request.onsuccess = () => resolve()));
}

async function installReleasedDevice(page, folder) {
  const file = join(folder, 'shop.db');
  cpSync(inProject('test/device/releases', RELEASE, 'shop.db'), file);
  // The two fixtures were written apart, so the device's shop takes the id of the server's account.
  const id = `'${byLink.held.accountId}'`;
  edit(
    file,
    `UPDATE shops SET id = ${id};
     UPDATE outbox SET rowId = ${id}, payload = json_set(payload, '$.id', ${id}) WHERE tableName = 'shops'`,
  );

  await page.goto('/health');
  await page.evaluate(storeSession, byLink);
  await page.route('**/sync/**', () => {});
  await page.goto('/');
  await waitForShopSetup(page);
  await page.goto('/health');
  await page.unroute('**/sync/**');
  await copyDatabaseIn(page, file);
}

async function expectReleasedFigures(page) {
  await expect(button(page, "Today's sales ₹148")).toBeVisible();
  await openTab(page, 'Customers');
  await expect(page.getByRole('button', { name: /Customer One.*₹48 due/ })).toBeVisible();
  // Only the server had this one.
  await expect(page.getByRole('button', { name: /रमेश/ })).toBeVisible();
  await openTab(page, 'Products');
  await expect(page.getByRole('button', { name: /Sugar 1kg.* 9 pcs/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /अरहर दाल.* 4 kg/ })).toBeVisible();
  await button(page, 'To order').click();
  await page.getByRole('radio', { name: 'Orders 1' }).click();
  await expect(page.getByRole('button', { name: /Supplier One/ })).toBeVisible();
  await goBack(page);
  await openTab(page, 'Billing');
}

test('a shop of release 1.0.0 keeps its sign-in, figures and carts, and its unsent bills arrive', async ({
  page,
  server,
  folder,
  newDevice,
}) => {
  await page.clock.setSystemTime(server.clock());
  await installReleasedDevice(page, folder);
  await page.goto('/');
  await expectReleasedFigures(page);
  await waitUntilSynced(page);

  const second = await newDevice();
  await second.page.clock.setSystemTime(server.clock());
  await second.page.goto(server.ownerLink);
  await expectReleasedFigures(second.page);

  await expect(button(page, 'Held (1)')).toBeVisible();
  await expectTotal(page, /₹96/);
  await payCash(page);
  await expect(page.getByText('GK-A1-000003').first()).toBeVisible();
});
