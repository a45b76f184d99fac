import { expect } from '@playwright/test';
import { keysOf } from '../../support/blindSales.js';

const SCANNER_GAP_MS = 5;
// Longer than any pause inside a scan.
const REACH_MS = 200;
const SHIFT = 8;
const KEY_CODES = { Backspace: 8, Tab: 9, Enter: 13, Escape: 27 };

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

/**
 * Gives `press(text, gapMs)`, which never waits for the page. Each key carries its own time, as it does from the
 * system, so a busy machine can't stretch the gaps. With `layout`, a key types that layout's character.
 */
export async function blindKeyboard(page, layout = {}) {
  const session = await page.context().newCDPSession(page);
  let timeMs = Date.now();
  return async function press(keys, gapMs) {
    timeMs = Math.max(timeMs, Date.now());
    const sent = [keys].flat().flatMap((part) =>
      keysOf(part.keys ?? part).flatMap((pressed) => {
        timeMs += part.gapMs ?? gapMs;
        const key = layout[pressed] ?? pressed;
        const text = key === 'Enter' ? '\r' : key.length === 1 ? key : '';
        const code = pressed.replace(/^\d$/, 'Digit$&').replace(/^[A-Z]$/, 'Key$&');
        const event = {
          key,
          code,
          modifiers: code.startsWith('Key') ? SHIFT : 0,
          windowsVirtualKeyCode: KEY_CODES[key],
          timestamp: timeMs / 1000,
        };
        return [
          session.send('Input.dispatchKeyEvent', { ...event, type: 'keyDown', text }),
          session.send('Input.dispatchKeyEvent', { ...event, type: 'keyUp' }),
        ];
      }),
    );
    await Promise.all(sent);
  };
}

/** Does what a USB scanner does. */
export async function scanByKeyboard(page, code, { ending = '\n', gapMs = SCANNER_GAP_MS, layout } = {}) {
  await page.waitForTimeout(REACH_MS);
  await (
    await blindKeyboard(page, layout)
  )(code + ending, gapMs);
  await page.waitForTimeout(REACH_MS + code.length * (gapMs - SCANNER_GAP_MS));
}

export async function confirmPayment(page) {
  await button(page, 'Confirm').click();
  await expect(page.getByRole('heading', { name: 'Bill saved' })).toBeVisible();
}

export async function payCash(page) {
  await button(page, 'Pay').click();
  await confirmPayment(page);
}

/** The browser's own button. `page.goBack()` would wait for a step that the app may refuse. */
export async function pressBack(page) {
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}
