import { byName } from '../../core/products/productList.js';
import { decodeRow } from '../database/rowCodec.js';
import { createProductRows } from '../products/productRows.js';

// Deleted and merged ones too. The disk is read, not the catalogue in memory, so a transaction sees its own state.
export const readProducts = async (reader) => (await createProductRows(reader).all()).products;

export const asCatalogue = (products) =>
  byName(products.filter(({ deleted, keptId }) => !deleted && !keptId));

export const readCatalogue = async (reader) => asCatalogue(await readProducts(reader));

export const JOINED_PHONE = `(
  SELECT min(phone) FROM mergedRecords AS gone JOIN customers AS twin USING (id) WHERE gone.keptId = customers.id)`;

export async function readCustomers(reader) {
  const records = await reader.all(`
    SELECT customers.*, coalesce(balancePaise, 0) AS balancePaise, keptId,
      ${JOINED_PHONE} AS joinedPhone,
      (SELECT count(*) FROM khataLines WHERE partyId = customers.id AND amountPaise != 0) AS lineCount,
      (SELECT coalesce(sum(amountPaise), 0) FROM khataLines
       WHERE partyId = customers.id AND type = 'adjust') AS openingPaise,
      EXISTS (SELECT 1 FROM bills WHERE bills.customerId = customers.id) AS hasBills
    FROM customers
    LEFT JOIN customerBalances ON customerId = customers.id
    LEFT JOIN mergedRecords USING (id)
    ORDER BY name COLLATE NOCASE`);
  // One deleted here who was given credit elsewhere is still in the khata.
  return records.map((record) => ({
    ...decodeRow('customers', record),
    phone: record.phone ?? record.joinedPhone,
    deleted: Boolean(record.deleted) && record.balancePaise === 0,
  }));
}
