import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import memoize from 'lodash/memoize.js';
import { PRAGMAS } from '../config/pragmas.js';
import { createTurns } from '../utils/turns.js';
import { openWhenFree, watchFiles } from './databaseFiles';

const open = (name) => openWhenFree(() => openDatabaseAsync(name));

export async function openDatabase(name) {
  const database = await open(name);
  // Not awaited here, so that the first statement is prepared on the same trip. A failure is that statement's.
  const configured = Promise.all([watchFiles(), database.execAsync(PRAGMAS)]);
  configured.catch(() => {});
  const statements = new Map();

  // Each call to the library is a trip to another thread, and keeping a statement saves two of them.
  // The app's SQL texts are few and fixed.
  async function execute(sql, params, finish) {
    if (!statements.has(sql)) statements.set(sql, await database.prepareAsync(sql));
    await configured;
    const statement = statements.get(sql);
    try {
      return await finish(await statement.executeAsync(params));
    } catch (error) {
      statements.delete(sql);
      // On the web it is this call that names the cause, such as a full disk.
      await statement.finalizeAsync();
      throw error;
    }
  }

  // A statement has one cursor, so only different statements may overlap.
  const turnsOf = memoize(createTurns);
  const inTurn = (sql, params, finish) => turnsOf(sql)(() => execute(sql, params, finish));

  // The check runs beside the transaction's work, so a commit doesn't wait for it.
  let filesLost = null;
  async function exec(sql) {
    const [checkFiles] = await configured;
    if (sql.startsWith('BEGIN')) filesLost = checkFiles();
    const refusal = sql === 'COMMIT' && (await filesLost);
    if (refusal) throw refusal;
    return database.execAsync(sql);
  }

  return {
    exec,
    run: (sql, params) => inTurn(sql, params, () => {}),
    all: (sql, params) => inTurn(sql, params, (result) => result.getAllAsync()),
    async close() {
      for (const statement of statements.values()) await statement.finalizeAsync();
      await database.closeAsync();
    },
  };
}

// An app that was killed leaves a journal full of old rows beside the database, and deleting would miss it.
// Any write made without PRAGMAS ends by removing that journal.
export async function deleteDatabase(name) {
  const database = await open(name);
  await database.execAsync('PRAGMA application_id = 1').finally(() => database.closeAsync());
  await deleteDatabaseAsync(name);
}
