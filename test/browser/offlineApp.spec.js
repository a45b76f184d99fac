import { generateCatalogue } from '../support/generatedCatalogue.js';
import { expect, test, waitUntilInstalled } from './support/fixtures.js';

test.use({ hasApp: false });

test('the browser offers to install the app, under its own name and icons', async ({ page, context }) => {
  await page.goto('/');
  await waitUntilInstalled(page);

  const session = await context.newCDPSession(page);
  expect(await session.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  const { errors, data } = await session.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const { name, icons } = JSON.parse(data);
  expect(name).toBe('Retail Shop Billing');
  for (const { src } of icons) await expect(await page.request.get(src)).toBeOK();
});

test('after a crash with the server gone, the shop opens from the device alone', async ({
  page,
  device,
  server,
  openShop,
}) => {
  const { shop } = await openShop({ products: generateCatalogue(200) });
  await waitUntilInstalled(page);
  await server.stop();
  await device.kill();

  const reopened = await device.reopen();
  await expect(reopened.getByText(shop.name)).toBeVisible();
});
