import { SYNCED_TABLES } from '../../core/sync/tables.js';
import { readDrafts } from '../session/drafts.js';
import { readUnsentBills, UNSENT } from './unsentBills.js';

const NAMED_TABLES = Object.keys(SYNCED_TABLES).filter(
  (table) => SYNCED_TABLES[table].name && SYNCED_TABLES[table].deleted,
);
// That a bill was printed is no work of the owner's.
const OTHER_TABLES = Object.keys(SYNCED_TABLES).filter(
  (table) => !['bills', 'billLines', 'printStates'].includes(table),
);

// All that only this device has. `others` are [table, row], and `names` says what the ids in them stand for.
export const readUnsentWork = (store) =>
  store.read(async (reader) => {
    const others = [];
    const names = new Map();
    for (const table of OTHER_TABLES) {
      for (const row of await reader.rows(table, `WHERE id ${UNSENT}`, [table])) others.push([table, row]);
    }
    for (const table of NAMED_TABLES) {
      for (const { id, name } of await reader.all(`SELECT id, name FROM ${table}`)) names.set(id, name);
    }
    const bills = await readUnsentBills(reader);
    for (const { id, billNo } of bills) names.set(id, billNo);
    const photos = await reader.all('SELECT imageId, name FROM imageUploads JOIN products USING (imageId)');
    return { bills, others, names, photos, drafts: await readDrafts(reader) };
  });
