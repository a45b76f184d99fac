const READDRESS_OUTBOX = `
  UPDATE outbox SET rowId = ?, payload = json_set(payload, '$.id', ?, '$.originId', rowId)
  WHERE tableName = 'shops' AND rowId = ?`;

// Moves the row of a shop begun with no account to its account's id. It runs whenever such a copy is opened,
// so a crash just after signing in loses nothing.
export async function takeAccountId(store, { accountId, originId }) {
  const shop = await store.row('shops', originId);
  if (!shop) return;
  await store.write(async (tx) => {
    await tx.run('DELETE FROM shops WHERE id = ?', [originId]);
    await tx.merge('shops', [{ ...shop, id: accountId, originId }]);
    await tx.run(READDRESS_OUTBOX, [accountId, accountId, originId]);
  });
}
