import { InputError } from '../../core/InputError.js';
import { openingEntry } from '../../core/khata/entries.js';
import { formatRupees } from '../../core/money/format.js';
import { derivedId } from '../../core/sync/derivedId.js';
import { numbered } from '../../utils/numbered.js';
import { keptIdOf, mergeRecords, undoMerge } from '../sync/merges.js';
import { readBalancePaise } from './balances.js';
import { correctEntry } from './corrections.js';

// A customer with no phone of their own takes that of one merged into them.
const WITH_BALANCE = `
  SELECT customers.id, name, coalesce(customers.phone, joined.phone) AS phone, creditLimitPaise, stateCode, gstin,
    address, coalesce(balancePaise, 0) AS balancePaise
  FROM customers LEFT JOIN customerBalances ON customerId = customers.id
  LEFT JOIN (SELECT keptId, min(phone) AS phone FROM mergedRecords JOIN customers USING (id) GROUP BY keptId)
    AS joined ON keptId = customers.id`;

// Another device may sell on credit to someone deleted here, and those dues must stay in sight.
export const LISTED_CUSTOMERS =
  '(NOT deleted OR balancePaise <> 0) AND customers.id NOT IN (SELECT id FROM mergedRecords)';

// Payments clear the oldest dues first, so what is still owed is the newest credit that adds up to the balance.
const DUE_SINCE = `
  SELECT partyId, max(day) AS day FROM (
    SELECT partyId, day, balancePaise, sum(amountPaise) OVER (PARTITION BY partyId ORDER BY day DESC) AS sincePaise
    FROM customerBalances JOIN khataLines ON partyId = customerId WHERE balancePaise > 0 AND amountPaise > 0)
  WHERE sincePaise >= balancePaise GROUP BY partyId`;

async function assertPhoneIsFree(tx, phone, customerId) {
  const holder = await tx.first(
    `${WITH_BALANCE} WHERE ${LISTED_CUSTOMERS} AND coalesce(customers.phone, joined.phone) = ? AND customers.id <> ?`,
    [phone, customerId],
  );
  if (holder) {
    throw new InputError('customers.phoneTaken', { name: holder.name, customerId: holder.id }, 'phone');
  }
}

// With their balance. The id of one who was merged away gives the customer that they joined.
export const readCustomer = async (reader, customerId) =>
  customerId
    ? reader.first(...numbered(`${WITH_BALANCE} WHERE customers.id = ${keptIdOf('?1')}`, [customerId]))
    : null;

const readOpenings = (reader, customerId) =>
  reader.all(
    `SELECT id, amountPaise, EXISTS (SELECT 1 FROM ledgerEntries WHERE reversesId = line.id) AS reversed
     FROM khataLines AS line WHERE partyId = ? AND type = 'adjust' ORDER BY id`,
    [customerId],
  );

const stands = (line) => line.amountPaise !== 0;

// Every device must write the same row here, or two that each put an opening balance right would add both.
export async function saveOpeningBalance(tx, customerId, amountPaise, nowMs) {
  const earlier = await readOpenings(tx, customerId);
  if (earlier.some(stands)) throw new InputError('customers.openingExists');
  const removed = earlier.find(({ reversed }) => !reversed);
  if (removed) return correctEntry(tx, removed.id, { amountPaise }, nowMs);
  const entry = openingEntry(customerId, amountPaise, nowMs);
  const id = earlier.length > 0 ? derivedId(`opening-balance-${earlier.length}`, customerId) : entry.id;
  return tx.save('ledgerEntries', [{ ...entry, id }]);
}

export function createCustomers({ store, clock, newId }) {
  // Adds a customer, or with `id` edits one.
  const save = ({ id = newId(), openingBalancePaise, ...fields }) =>
    store.write(async (tx) => {
      const held = await tx.row('customers', id);
      // Two offline devices can each add one number. That must not block other edits to either customer.
      if (fields.phone && fields.phone !== held?.phone) await assertPhoneIsFree(tx, fields.phone, id);
      await tx.save('customers', [
        { ...fields, id, ...(!held && { createdAt: clock.now(), deleted: false }) },
      ]);
      if (openingBalancePaise) await saveOpeningBalance(tx, id, openingBalancePaise, clock.now());
      return readCustomer(tx, id);
    });

  const remove = (customerId) =>
    store.write(async (tx) => {
      const balancePaise = await readBalancePaise(tx, customerId);
      if (balancePaise !== 0) {
        throw new InputError('customers.hasBalance', { amount: formatRupees(Math.abs(balancePaise)) });
      }
      await tx.save('customers', [{ id: customerId, deleted: true }]);
    });

  return {
    save,
    remove,
    list: () =>
      store.all(`${WITH_BALANCE} WHERE ${LISTED_CUSTOMERS} ORDER BY name COLLATE NOCASE, customers.id`),
    get: (customerId) => readCustomer(store, customerId),
    hasOpeningBalance: async (customerId) => (await readOpenings(store, customerId)).some(stands),
    // The day of the oldest unpaid credit, by the id of each customer who owes.
    dueSince: async () =>
      Object.fromEntries((await store.all(DUE_SINCE)).map((row) => [row.partyId, row.day])),
    merge: (pair) => store.write((tx) => mergeRecords(tx, 'customers', pair, clock.now())),
    undoMerge: (goneId) => store.write((tx) => undoMerge(tx, goneId)),
    mergedInto: (keptId) =>
      store.all(
        'SELECT id, name, phone FROM mergedRecords JOIN customers USING (id) WHERE keptId = ? ORDER BY name',
        [keptId],
      ),
  };
}
