export async function inTransaction(database, work) {
  await database.exec('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await database.exec('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and that complaint would hide the real one.
    await database.exec('ROLLBACK').catch(() => {});
    throw error;
  }
}
