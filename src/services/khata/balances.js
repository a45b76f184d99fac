import { numbered } from '../../utils/numbered.js';
import { keptIdOf } from '../sync/merges.js';

// The tables whose changes can move a balance.
export const KHATA_TOPICS = [
  'ledgerEntries',
  'entryCorrections',
  'paymentChanges',
  'returns',
  'bills',
  'mergedRecords',
];

export async function readBalancePaise(reader, customerId) {
  const record = await reader.first(
    ...numbered(`SELECT balancePaise FROM customerBalances WHERE customerId = ${keptIdOf('?1')}`, [
      customerId,
    ]),
  );
  return record?.balancePaise ?? 0;
}
