import { InputError } from '../core/InputError.js';

const FOLDER = 'expo-sqlite';
const RETRY_MS = 100;
const GIVE_UP_MS = 20_000;

// The worker passes on only an error's text. These are Chromium's, Firefox's and Safari's.
const isStillHeld = (error) =>
  /createSyncAccessHandle|NoModificationAllowed|No modification allowed|invalid state/i.test(error);

// After a reload, the old page's worker keeps the files until it has finished its statement.
export async function openWhenFree(open) {
  const deadline = performance.now() + GIVE_UP_MS;
  for (;;) {
    try {
      return await open();
    } catch (error) {
      if (!isStillHeld(error)) throw error;
      if (performance.now() > deadline) throw new InputError('session.stillHeld');
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    }
  }
}

// When the site's data is cleared, SQLite goes on writing to files that no longer have a name, and reports success.
// Gives a function that resolves to the error to refuse a write with, or null.
export async function watchFiles() {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(FOLDER);
  // The names are random, so a folder that was made again doesn't have this one.
  const { value: name } = await folder.keys().next();
  return () =>
    folder.getFileHandle(name).then(
      () => null,
      (error) => (error.name === 'NotFoundError' ? new InputError('session.storageCleared') : error),
    );
}
