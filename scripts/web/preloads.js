import { globSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

// Runs in the page. expo-sqlite can't be handed a worker, so its one call of `new Worker` is answered with this.
function startWorkerEarly(address) {
  const { Worker } = window;
  const early = new Worker(address);
  window.Worker = function (wanted, options) {
    if (!String(wanted).endsWith(address)) return new Worker(wanted, options);
    window.Worker = Worker;
    return early;
  };
}

/** Has the icon font and SQLite's worker load beside the app's script, rather than after it has run. */
export function addPreloads(folder) {
  const addressOf = (pattern) => `/${globSync(pattern, { cwd: folder })[0].replaceAll('\\', '/')}`;
  const tags = [
    `<script>(${startWorkerEarly})('${addressOf('_expo/**/worker-*.js')}')</script>`,
    `<link rel="preload" as="font" crossorigin href="${addressOf('assets/**/Ionicons.*.ttf')}" />`,
  ];
  const page = join(folder, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${tags.join('')}</head>`));
}
