import { SYNCED_TABLES } from '../../core/sync/tables.js';

// A shop's one-off rows, such as its profile and letterhead, have the shop's id, and that changes when it joins or
// leaves an account. This runs whenever such a copy is opened, so a crash just after the change loses nothing.
export async function readdressShop(store, { accountId, formerId, isLocal }) {
  if (!(await store.row('shops', formerId))) return;
  const originId = isLocal ? null : formerId;
  await store.write(async (tx) => {
    for (const table of Object.keys(SYNCED_TABLES)) {
      const row = await tx.row(table, formerId);
      if (!row) continue;
      await tx.run(`DELETE FROM ${table} WHERE id = ?`, [formerId]);
      await tx.merge(table, [{ ...row, id: accountId, ...(table === 'shops' && { originId }) }]);
    }
    await tx.run(`UPDATE outbox SET payload = json_set(payload, '$.originId', ?) WHERE tableName = 'shops'`, [
      originId,
    ]);
    await tx.run(`UPDATE outbox SET rowId = ?, payload = json_set(payload, '$.id', ?) WHERE rowId = ?`, [
      accountId,
      accountId,
      formerId,
    ]);
  });
}
