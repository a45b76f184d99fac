/** Every table, index and trigger of a better-sqlite3 database, with the SQL that made it. */
export const schemaOf = (sqlite) => sqlite.prepare('SELECT name, sql FROM sqlite_schema ORDER BY name').all();
