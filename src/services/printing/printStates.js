import { createObservable } from '../../utils/observable.js';

// A bill or return is named by { kind, id }. Its print state is never, begun or sent, and every device shares it.
// That it should be printed is this device's own business, like its printer.

export const PRINT_TOPICS = ['printStates', 'wantedPrints', 'bills', 'returns'];

export function wantPrint(tx, { kind, id, automatic = false }) {
  tx.touch('wantedPrints', [{ kind, id, automatic }]);
  return tx.run('INSERT OR IGNORE INTO wantedPrints VALUES (?, ?)', [id, kind]);
}

// For the transaction that saves it, so that not even a crash leaves it unprinted and forgotten.
export async function notePrintWanted(tx, settings, { kind, id }) {
  const { autoPrint, device } = settings?.get('printer') ?? {};
  if (autoPrint && device) await wantPrint(tx, { kind, id, automatic: true });
}

export function forgetPrint(tx, id) {
  tx.touch('wantedPrints');
  return tx.run('DELETE FROM wantedPrints WHERE id = ?', [id]);
}

export async function readPrintState(reader, { id }) {
  const held = await reader.row('printStates', id);
  if (held) return held.state;
  // Only a bill from a version that kept no print states lacks this field, on whichever device it is read.
  // Taking it as printed can't make a second original.
  const isUntracked = await reader.first('SELECT 1 FROM bills WHERE id = ? AND duesPaidPaise IS NULL', [id]);
  return isUntracked ? 'sent' : 'never';
}

export async function savePrintState(tx, { kind, id }, state) {
  await tx.save('printStates', [{ id, state }]);
  await (state === 'sent' ? forgetPrint(tx, id) : wantPrint(tx, { kind, id }));
}

// The oldest first. One that was cancelled meanwhile, or printed by another device, waits no longer.
export const readUnprinted = (reader) =>
  reader.all(
    `SELECT id, kind, coalesce(printStates.state, 'never') AS state,
       coalesce(returns.returnNo, bills.billNo) AS number,
       coalesce(returns.totalPaise, bills.totalPaise) AS totalPaise
     FROM wantedPrints LEFT JOIN printStates USING (id) LEFT JOIN bills USING (id) LEFT JOIN returns USING (id)
     WHERE coalesce(returns.status, bills.status) = 'active' AND printStates.state IS NOT 'sent'
     ORDER BY wantedPrints.rowid`,
  );

// What Billing shows of the queue, without loading it: { list, reason, printAll(), explain() }.
export const createUnprinted = () => createObservable({ list: [] });
