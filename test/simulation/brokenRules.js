// Each rule of sync, and an edit to the source that breaks it: [file, text, replacement].
export const BROKEN_RULES = {
  'one transaction for an action': [
    'src/services/database/transaction.js',
    "await database.exec('BEGIN IMMEDIATE');",
    'return work();',
  ],
  'a cart is saved once': ['src/services/billing/bills.js', 'if (saved) return', 'if (false) return'],
  'the device code is in the bill number': [
    'src/services/billing/bills.js',
    'shop.billPrefix, device.deviceCode,',
    "shop.billPrefix, 'A1',",
  ],
  'an edit stamps only what it changed': ['src/core/sync/merge.js', 'groups.has(group) && ', ''],
  'an edit beats its row on a slow clock': ['src/core/sync/merge.js', 'Math.max(nowMs, time + 1)', 'nowMs'],
  'an edit beats a stamp from a wrong clock': ['src/core/sync/merge.js', '[era + 1,', '[era,'],
  'the server’s time corrects the clock': [
    'src/services/sync/correctedClock.js',
    'if (heard.serverAt)',
    'if (false)',
  ],
  'a jump of the clock is doubted': ['src/core/sync/clockRules.js', 'latestMs > 0 &&', 'false &&'],
  'a count dated ahead is dated again': [
    'src/services/stock/movesAhead.js',
    'AHEAD, [nowMs + DAY_MS]',
    'AHEAD, [9e15]',
  ],
  'a slice is measured in rows': ['src/services/sync/resend.js', 'linesBefore < ${PUSH_BATCH_ROWS}', 'true'],
  'a reversal has a derived id': [
    'src/core/stock/moves.js',
    "derivedId('reversal', move.id)",
    'crypto.randomUUID()',
  ],
  'an action is one group': [
    'src/services/database/writer.js',
    'SELECT ?, value ->> 0,',
    'SELECT ? || key, value ->> 0,',
  ],
  'the outbox is cleared by outbox id': [
    'src/services/sync/outbox.js',
    'DELETE FROM outbox WHERE ${IN_GROUPS}',
    'DELETE FROM outbox WHERE rowId IN (SELECT rowId FROM outbox WHERE ${IN_GROUPS})',
  ],
  'a rejected group is kept': ['src/services/sync/push.js', 'outcomes[at].accepted', 'true'],
  'a page and its cursor are saved together': [
    'src/services/sync/pull.js',
    'for (;;) {',
    'await store.write(finish); for (;;) {',
  ],
  'a restore makes the device send everything': [
    'src/services/sync/resend.js',
    '{ sources: SOURCES, afterRowid: 0 }',
    'null',
  ],
  'a restore makes the device send its photos': [
    'src/services/sync/resend.js',
    'await queueAllImages(tx);',
    '',
  ],
  'only the server’s own 410 means deleted': [
    'src/services/api/ApiError.js',
    'if (status === 413)',
    "if (status === 410) return 'account_deleted'; if (status === 413)",
  ],
  'a refresh token outlives a lost reply': ['server/auth/sessions.js', ".where('hash', '!=', hash)", ''],
  'signing out keeps pending changes': [
    'src/services/session/accountActions.js',
    '(await countPending(store)) > 0',
    'false',
  ],
};
