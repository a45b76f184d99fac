import { ensureBrowser } from '../../../scripts/support/browser.js';
import { ensureWebApp } from '../../../scripts/web/buildWebApp.js';

export default async function prepare() {
  await ensureBrowser();
  await ensureWebApp();
}
