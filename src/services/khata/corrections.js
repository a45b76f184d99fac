import { InputError } from '../../core/InputError.js';
import { numbered } from '../../utils/numbered.js';

// `changes` are any of customerId, amountPaise (signed, and zero to remove the entry), mode, note and day.
export async function correctEntry(tx, entryId, changes, nowMs) {
  const line = await tx.first(
    ...numbered(
      `SELECT ownerId AS customerId, line.amountPaise, line.mode, line.note, line.day
     FROM khataLines AS line JOIN ledgerEntries USING (id)
     WHERE id = ?1 AND line.billId IS NULL AND NOT EXISTS (SELECT 1 FROM ledgerEntries WHERE reversesId = ?1)`,
      [entryId],
    ),
  );
  // A bill's or a return's line changes only with its document, or the khata and the sales would disagree.
  if (!line) throw new InputError('khata.cannotCorrect');
  for (const name in line) if (changes[name] !== undefined) line[name] = changes[name];
  await tx.save('entryCorrections', [{ ...line, id: entryId, correctedAt: nowMs }]);
}
