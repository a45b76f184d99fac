import { globSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** Lets the browser fetch the icon font beside the script, rather than after the first screen is drawn. */
export function addPreloads(folder) {
  const page = join(folder, 'index.html');
  const links = globSync('assets/**/Ionicons.*.ttf', { cwd: folder }).map(
    (font) => `<link rel="preload" as="font" crossorigin href="/${font.replaceAll('\\', '/')}" />`,
  );
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${links.join('')}</head>`));
}
