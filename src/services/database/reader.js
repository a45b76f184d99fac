import { decodeRow } from './rowCodec.js';

// `WHERE id ${IN_LIST}` takes any number of values as one JSON parameter.
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

export function createReader(query) {
  const all = (sql, params = []) => query(sql, params);
  const first = async (sql, params) => (await all(sql, params))[0] ?? null;

  async function rows(table, clause = '', params = []) {
    const records = await all(`SELECT * FROM ${table} ${clause}`, params);
    return records.map((record) => decodeRow(table, record));
  }

  return {
    all,
    first,
    rows,
    row: async (table, id) => (await rows(table, 'WHERE id = ?', [id]))[0] ?? null,
    rowsById: (table, ids) => rows(table, `WHERE id ${IN_LIST}`, [JSON.stringify(ids)]),

    async getLocal(key) {
      const record = await first('SELECT value FROM localValues WHERE key = ?', [key]);
      return record && JSON.parse(record.value);
    },
  };
}
