import { expect } from '@playwright/test';

const SCANNER_GAP_MS = 5;
// Longer than any pause inside a scan.
const REACH_MS = 200;

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
export const choice = (page, name) => page.getByRole('radio', { name, exact: true });

/** Presses a dialog's button, whose name the screen under it may share. */
export const answer = (page, name) => button(page.getByRole('dialog'), name).click();

export const searchBox = (page) => field(page, 'Search products');
export const cartLines = (page) => page.getByTestId('cart-line');
export const expectTotal = (page, total) => expect(page.getByTestId('cart-total')).toHaveText(total);

/** Types as a person does, too slowly to be taken for a scanner. */
export const typeKeys = (page, text) => page.keyboard.type(text, { delay: 70 });

export async function addBySearch(page, text) {
  await searchBox(page).fill(text);
  await page.getByTestId('suggestion').first().click();
}

/** Does what a USB scanner does. Its keys carry their own times, so a busy machine can't stretch the gaps. */
export async function scanByKeyboard(page, code) {
  await page.waitForTimeout(REACH_MS);
  const session = await page.context().newCDPSession(page);
  const startMs = Date.now();
  for (const [at, key] of [...code, 'Enter'].entries()) {
    const timestamp = (startMs + at * SCANNER_GAP_MS) / 1000;
    const text = key === 'Enter' ? '\r' : key;
    await session.send('Input.dispatchKeyEvent', { type: 'keyDown', key, text, timestamp });
    await session.send('Input.dispatchKeyEvent', { type: 'keyUp', key, timestamp });
  }
  await session.detach();
  await page.waitForTimeout(REACH_MS);
}

export async function confirmPayment(page) {
  await button(page, 'Confirm').click();
  await expect(page.getByRole('heading', { name: 'Bill saved' })).toBeVisible();
}

export async function payCash(page) {
  await button(page, 'Pay').click();
  await confirmPayment(page);
}
