import { decodeRow } from '../database/rowCodec.js';

// Deleted ones too. The disk is read, not the catalogue in memory, so a transaction sees its own state.
export async function readProducts(reader) {
  const records = await reader.all(`
    SELECT products.*, categories.name AS category, coalesce(stockMilli, 0) AS stockMilli FROM products
    LEFT JOIN categories ON categories.id = categoryId
    LEFT JOIN productStock ON productId = products.id
    ORDER BY products.name COLLATE NOCASE`);
  return records.map((record) => decodeRow('products', record));
}

export async function readCustomers(reader) {
  const records = await reader.all(`
    SELECT customers.*, coalesce(balancePaise, 0) AS balancePaise FROM customers
    LEFT JOIN customerBalances ON customerId = customers.id
    ORDER BY name COLLATE NOCASE`);
  // One deleted here who was given credit elsewhere is still in the khata.
  return records.map((record) => ({
    ...decodeRow('customers', record),
    deleted: Boolean(record.deleted) && record.balancePaise === 0,
  }));
}
