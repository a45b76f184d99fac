import { InputError } from '../../core/InputError.js';
import { openingEntry } from '../../core/khata/entries.js';
import { formatRupees } from '../../core/money/format.js';
import { readBalancePaise } from './balances.js';

const WITH_BALANCE = `
  SELECT id, name, phone, creditLimitPaise, stateCode, gstin, address,
    coalesce(balancePaise, 0) AS balancePaise
  FROM customers LEFT JOIN customerBalances ON customerId = id`;

// Another device may sell on credit to someone deleted here, and those dues must stay in sight.
const LISTED = '(NOT deleted OR balancePaise <> 0)';

async function assertPhoneIsFree(tx, phone) {
  const holder = await tx.first(`${WITH_BALANCE} WHERE ${LISTED} AND phone = ?`, [phone]);
  if (holder) {
    throw new InputError('customers.phoneTaken', { name: holder.name, customerId: holder.id }, 'phone');
  }
}

const readCustomer = (reader, customerId) => reader.first(`${WITH_BALANCE} WHERE id = ?`, [customerId]);

async function readHasOpeningBalance(reader, customerId) {
  const { totalPaise } = await reader.first(
    `SELECT total(amountPaise) AS totalPaise FROM ledgerEntries WHERE customerId = ? AND type = 'adjust'`,
    [customerId],
  );
  return totalPaise !== 0;
}

export function createCustomers({ store, clock, newId }) {
  async function saveOpeningBalance(tx, customerId, amountPaise) {
    if (await readHasOpeningBalance(tx, customerId)) throw new InputError('customers.openingExists');
    const entry = openingEntry(customerId, amountPaise, clock.now());
    // Entries are never edited, so one that follows a reversed opening balance needs an id of its own.
    const id = (await tx.row('ledgerEntries', entry.id)) ? newId() : entry.id;
    await tx.save('ledgerEntries', [{ ...entry, id }]);
  }

  // Adds a customer, or with `id` edits one.
  const save = ({ id = newId(), openingBalancePaise, ...fields }) =>
    store.write(async (tx) => {
      const held = await tx.row('customers', id);
      // Two offline devices can each add one number. That must not block other edits to either customer.
      if (fields.phone && fields.phone !== held?.phone) await assertPhoneIsFree(tx, fields.phone);
      const createdAt = held?.createdAt ?? clock.now();
      await tx.save('customers', [{ ...fields, id, createdAt, deleted: false }]);
      if (openingBalancePaise) await saveOpeningBalance(tx, id, openingBalancePaise);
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
    list: () => store.all(`${WITH_BALANCE} WHERE ${LISTED} ORDER BY name COLLATE NOCASE, id`),
    get: (customerId) => readCustomer(store, customerId),
    hasOpeningBalance: (customerId) => readHasOpeningBalance(store, customerId),
  };
}
