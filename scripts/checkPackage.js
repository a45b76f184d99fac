// Installs the tarball into an empty folder and uses it as an owner would, on the machine's own Node.
// With --git, installs the last commit from the repository's URL instead.
import assert from 'node:assert/strict';
import { existsSync, globSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { waitUntilInstalled } from '../test/browser/support/installed.js';
import { waitForShopSetup } from '../test/browser/support/openShop.js';
import { withDevice } from '../test/browser/support/withDevice.js';
import { ensureBrowser } from './support/browser.js';
import { runNpm } from './support/packages.js';
import { inProject } from './support/project.js';
import { script } from './support/run.js';
import { withTemporaryFolder } from './support/temporaryFolder.js';

const { name, version } = JSON.parse(readFileSync(inProject('package.json'), 'utf8'));

async function install(folder, fromGit) {
  if (!fromGit) await runNpm(['pack', '--pack-destination', folder, '--loglevel=error']);
  const source = fromGit ? `git+${pathToFileURL(inProject())}` : join(folder, `${name}-${version}.tgz`);
  const owners = join(folder, 'owner');
  mkdirSync(owners);
  writeFileSync(join(owners, 'package.json'), '{}');
  await runNpm(['install', source, '--loglevel=error'], { cwd: owners });
  return owners;
}

// Gives the data folder, which then holds one shop.
function checkServing(folder, installed) {
  const command = [process.env.npm_node_execpath, join(installed, 'bin', `${name}.js`)];
  return withDevice({ folder, command }, async ({ device: { page }, server }) => {
    await page.goto(server.ownerLink);
    await waitForShopSetup(page);
    await waitUntilInstalled(page);
    return server.dataDir;
  });
}

await script((args) =>
  withTemporaryFolder(async (folder) => {
    await ensureBrowser();
    const cwd = await install(folder, args.includes('--git'));
    const installed = join(cwd, 'node_modules', name);
    assert.deepEqual(globSync('{server,src,scripts}/**/*.test.js', { cwd: installed }), []);

    const env = { DATA_DIR: await checkServing(folder, installed), DATABASE_URL: '', MASTER_KEY_FILE: '' };
    const npx = (...words) => runNpm(['exec', '--no', '--', name, ...words], { cwd, env, capture: true });
    assert.equal((await npx('--version')).trim(), version);
    assert.match(await npx('--help'), /^Usage: retail-shop-billing/);
    assert.match(await npx('backup', 'shop.backup'), /Backed up 1 shop/);
    assert.ok(existsSync(join(cwd, 'shop.backup')), 'A backup goes where the command was typed');
    assert.match(await npx('restore', 'shop.backup', '--replace'), /Restored 1 shop/);
    console.log(`${name} ${version} installs, serves the app, and backs up and restores.`);
  }),
);
