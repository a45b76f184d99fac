import pick from 'lodash/pick.js';
import { nameKey } from '../../core/imports/text.js';
import { InputError } from '../../core/InputError.js';
import { khataEntry } from '../../core/khata/entries.js';
import { derivedId } from '../../core/sync/derivedId.js';
import { KHATA_TOPICS, readBalancePaise } from '../khata/balances.js';
import { correctEntry } from '../khata/corrections.js';
import { createKhata } from '../khata/khata.js';

export const SUPPLIER_TOPICS = ['suppliers', ...KHATA_TOPICS];

const openingIdOf = (supplierId) => derivedId('supplier-opening', supplierId);

// One that was deleted here while another device bought from them shows until it is settled.
const LISTED = `
  SELECT id, name, phone, gstin, leadDays, everyDays, coalesce(balancePaise, 0) AS balancePaise
  FROM suppliers LEFT JOIN customerBalances ON customerId = id WHERE (NOT deleted OR balancePaise != 0)`;

async function findNamed(reader, name) {
  return (await reader.all(LISTED)).find((supplier) => nameKey(supplier.name) === nameKey(name));
}

// Finds or makes the supplier of that name. The id follows the name, so two devices that add one supplier make one.
export async function supplierNamed(tx, fields, { clock, newId }) {
  const held = await findNamed(tx, fields.name);
  if (held) return held;
  const byName = derivedId('supplier', nameKey(fields.name));
  const id = (await tx.row('suppliers', byName)) ? newId() : byName;
  return (await tx.save('suppliers', [{ ...fields, id, createdAt: clock.now(), deleted: false }]))[0];
}

const readOpeningPaise = async (reader, supplierId) =>
  (await reader.first('SELECT amountPaise FROM khataLines WHERE id = ?', [openingIdOf(supplierId)]))
    ?.amountPaise || null;

// A supplier's khata is kept as a customer's is, but above zero it is the shop that owes.
export function createSuppliers({ store, clock, newId, use }) {
  const khata = use(createKhata);

  async function saveOpening(tx, supplierId, amountPaise) {
    const id = openingIdOf(supplierId);
    if (await tx.row('ledgerEntries', id)) return correctEntry(tx, id, { amountPaise }, clock.now());
    const entry = khataEntry(
      { id, customerId: supplierId, type: 'supplier_opening', amountPaise },
      clock.now(),
    );
    return amountPaise !== 0 && tx.save('ledgerEntries', [entry]);
  }

  // With no id it adds one. Resolves to the supplier.
  const save = (supplierId, { openingPaise, ...fields }) =>
    store.write(async (tx) => {
      const namesake = fields.name && (await findNamed(tx, fields.name));
      if (namesake && namesake.id !== supplierId) throw new InputError('suppliers.nameTaken', {}, 'name');
      const supplier = supplierId
        ? (await tx.save('suppliers', [{ ...fields, id: supplierId }]))[0]
        : await supplierNamed(tx, fields, { clock, newId });
      if (openingPaise !== undefined) await saveOpening(tx, supplier.id, openingPaise ?? 0);
      return supplier;
    });

  const remove = (supplierId) =>
    store.write(async (tx) => {
      if ((await readBalancePaise(tx, supplierId)) !== 0) throw new InputError('suppliers.notSettled');
      await tx.save('suppliers', [{ id: supplierId, deleted: true }]);
    });

  const get = (supplierId) =>
    store.read(async (reader) => {
      const supplier = await reader.first(`${LISTED} AND id = ?`, [supplierId]);
      return supplier && { ...supplier, openingPaise: await readOpeningPaise(reader, supplierId) };
    });

  const asEntry = ({ amountPaise, isRefund, mode, day, note }) => ({
    amountPaise: isRefund ? amountPaise : -amountPaise,
    mode,
    day,
    note,
  });

  async function correctPayment(entryId, payment, edited = payment) {
    const names = Object.keys(edited).map((name) => (name === 'isRefund' ? 'amountPaise' : name));
    if (names.length > 0) await khata.correct(entryId, pick(asEntry(payment), names));
  }

  return {
    list: () => store.all(`${LISTED} ORDER BY name COLLATE NOCASE`),
    get,
    add: (fields) => save(null, fields),
    update: save,
    remove,
    entries: khata.latestEntries,
    pay: (supplierId, payment) => khata.add(supplierId, { type: 'supplier_payment', ...asEntry(payment) }),
    correctPayment,
    removePayment: khata.remove,
  };
}
