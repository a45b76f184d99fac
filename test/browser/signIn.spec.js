import { inProject } from '../../scripts/support/project.js';
import { startGoogleIssuer } from '../fakes/googleIssuer.js';
import { generateCatalogue } from '../support/generatedCatalogue.js';
import { expect, expectAccessible, test as base } from './support/fixtures.js';
import { waitForShopSetup } from './support/openShop.js';
import { startServerProcess } from './support/serverProcess.js';
import { button, searchBox } from './support/counter.js';
import { openSettings, sell, signOut, waitUntilSynced } from './support/syncSteps.js';

const test = base.extend({
  server: async ({ folder, installedApp }, use) => {
    const issuer = await startGoogleIssuer();
    const command = [process.execPath, inProject('test/fakes/serverWithGoogle.js')];
    const server = await startServerProcess({ folder, command, port: installedApp.port });
    server.turnOnGoogle = async () => {
      await server.stop();
      await server.start({ TEST_ISSUER: JSON.stringify(issuer.settings) });
    };
    await use(server);
    await server.stop();
    await issuer.close();
  },
});

async function answerGoogle(page, buttonName, account) {
  const opened = page.waitForEvent('popup');
  await button(page, buttonName).click();
  const popUp = await opened;
  if (account) await popUp.getByLabel('Google account').fill(account);
  await popUp.getByRole('button', { name: account ? 'Continue' : 'Cancel' }).click({ noWaitAfter: true });
}

test('a wrong link fails and stays on Sign-in, and the right one leads to Shop Setup', async ({
  page,
  server,
}) => {
  await page.goto('/#owner=stale');
  await expect(page.getByText('Sign-in failed, try again')).toBeVisible();
  expect(page.url()).not.toContain('owner');
  await expectAccessible(page);

  await page.getByLabel('Owner link').fill('my shop');
  await button(page, 'Sign in').click();
  await expect(page.getByText('Paste the whole link')).toBeVisible();

  await page.getByText('हिन्दी').click();
  await page.getByLabel('मालिक का लिंक').fill(server.ownerLink);
  await button(page, 'साइन इन करें').click();
  await expect(page.getByLabel('दुकान का नाम')).toBeVisible();
});

test('Google sign-in can be cancelled, can fail, and leads to Shop Setup on first use', async ({
  page,
  server,
}) => {
  await server.turnOnGoogle();
  await page.goto('/');
  await answerGoogle(page, 'Sign in with Google', null);
  await expect(button(page, 'Sign in with Google')).not.toHaveAttribute('aria-busy', 'true');
  await expect(page.getByText('Sign-in failed')).toBeHidden();

  const forge = (route) => route.continue({ postData: JSON.stringify({ idToken: 'forged' }) });
  await page.context().route('**/auth/google', forge, { times: 1 });
  await answerGoogle(page, 'Sign in with Google', 'asha');
  await expect(page.getByText('Sign-in failed, try again')).toBeVisible();

  await answerGoogle(page, 'Sign in with Google', 'asha');
  await waitForShopSetup(page);
});

test('a shop begun by link attaches Google, and another account on the device sees none of it', async ({
  page,
  server,
  openShop,
}) => {
  await openShop({ products: [{ name: 'Sugar', salePricePaise: 4800, stockMilli: 10_000 }] });
  await waitUntilSynced(page);
  await server.turnOnGoogle();
  await page.context().route('**/sync/push', (route) => route.abort());
  await sell(page, 'Sugar');
  await openSettings(page);
  await answerGoogle(page, /^Attach a Google account/, 'asha');
  await expect(page.getByText('Google account attached')).toBeVisible();
  await signOut(page);

  await answerGoogle(page, 'Sign in with Google', 'ravi');
  await waitForShopSetup(page);
  await button(page, 'Sign out').click();
  await answerGoogle(page, 'Sign in with Google', 'asha');
  await expect(page.getByText('9 left')).toBeVisible();
});

test('a second device shows progress, survives a lost connection, and bills before the history is in', async ({
  page,
  server,
  openShop,
  newDevice,
}) => {
  await openShop({ products: generateCatalogue(50) });
  await waitUntilSynced(page);

  const { context, page: second } = await newDevice();
  await context.route('**/sync/pull?*', (route) => route.abort());
  await second.goto(server.ownerLink);
  await expect(second.getByRole('progressbar', { name: 'Getting your shop' })).toBeVisible();
  await expect(second.getByText('The server cannot be reached')).toBeVisible();
  await expectAccessible(second);

  let isHistoryHeld = true;
  await context.route('**/sync/pull?*', (route) =>
    isHistoryHeld && !route.request().url().includes('tables=') ? route.abort() : route.continue(),
  );
  await expect(searchBox(second)).toBeVisible({ timeout: 20_000 });
  await expect(second.getByText('Getting older bills')).toBeVisible();
  isHistoryHeld = false;
  await second.evaluate(() => window.dispatchEvent(new Event('online')));
  await expect(second.getByText('Getting older bills')).toBeHidden();
});
