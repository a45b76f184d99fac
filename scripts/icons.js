import { chromium } from '@playwright/test';
import { ICONS } from './icons/artwork.js';
import { ensureBrowser, findBrowser } from './support/browser.js';
import { inProject } from './support/project.js';
import { script } from './support/run.js';

await script(async () => {
  await ensureBrowser();
  const browser = await chromium.launch({ executablePath: await findBrowser() });
  for (const { file, size, svg } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin: 0">${svg}</body>`);
    await page.screenshot({ path: inProject(file), omitBackground: true });
    console.log(file);
  }
  await browser.close();
});
