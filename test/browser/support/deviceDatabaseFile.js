// On the web, expo-sqlite keeps a database in the origin's private file system: a file with a random name,
// whose first 4,096 bytes hold the database's path. These functions need a page on the app's origin
// in which the app is not running.
import { writeFile } from 'node:fs/promises';

const HEADER_BYTES = 4096;

const findDatabaseFile = (page) =>
  page.evaluateHandle(async (headerBytes) => {
    const root = await navigator.storage.getDirectory();
    const folder = await root.getDirectoryHandle('expo-sqlite');
    for await (const handle of folder.values()) {
      const start = (await handle.getFile()).slice(headerBytes, headerBytes + 15);
      if ((await start.text()) === 'SQLite format 3') return handle;
    }
    throw new Error('This browser holds no database.');
  }, HEADER_BYTES);

export async function copyDatabaseOut(page, path) {
  const file = await findDatabaseFile(page);
  const dataUrl = await file.evaluate(async (handle, headerBytes) => {
    const reader = new FileReader();
    reader.readAsDataURL((await handle.getFile()).slice(headerBytes));
    await new Promise((resolve) => (reader.onloadend = resolve));
    return reader.result;
  }, HEADER_BYTES);
  await writeFile(path, dataUrl.split(',')[1], 'base64');
}

export async function copyDatabaseIn(page, path) {
  // Through a file input, the browser reads even a very large file straight from disk.
  await page.setContent('<input type="file">');
  await page.setInputFiles('input', path);
  const file = await findDatabaseFile(page);
  await file.evaluate(async (handle, headerBytes) => {
    const header = await (await handle.getFile()).slice(0, headerBytes).arrayBuffer();
    const contents = new Blob([header, document.querySelector('input').files[0]]);
    await contents.stream().pipeTo(await handle.createWritable());
  }, HEADER_BYTES);
}
