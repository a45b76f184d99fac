import { fieldsOf } from '../../core/sync/tables.js';
import { IN_LIST } from '../database/reader.js';

const column = ({ name, type }) =>
  `'${name}', ${type === 'boolean' ? `json(iif(p.${name}, 'true', 'false'))` : `p.${name}`}`;

// A page comes as one JSON text, which is far quicker to bring from the database's thread than as many rows.
const pageOf = (picked) => `
  SELECT max(p.rowid) AS lastRowId, json_group_array(json_object(${fieldsOf('products').map(column)},
    'category', categories.name,
    'stockMilli', coalesce(stockMilli, 0),
    'salesCount', coalesce(salesCount, 0))) AS products
  FROM (${picked}) AS picked
  CROSS JOIN products AS p ON p.rowid = picked.productRowId
  LEFT JOIN categories ON categories.id = p.categoryId
  LEFT JOIN productStock ON productStock.productId = p.id
  LEFT JOIN productSales ON productSales.productId = p.id`;

const PICK = 'SELECT products.rowid AS productRowId FROM products';
const MOST_SOLD = '(SELECT productId FROM productSales ORDER BY salesCount DESC LIMIT ?)';

/** Each read gives `{ products, lastRowId }`, deleted products included, with category, stock and sales. */
export function createProductRows(store) {
  async function read(clause, params) {
    const { products, lastRowId } = await store.first(pageOf(`${PICK} ${clause}`), params);
    return { products: JSON.parse(products), lastRowId };
  }

  return {
    after: (rowId, limit) => read('WHERE rowid > ? ORDER BY rowid LIMIT ?', [rowId, limit]),
    withIds: (ids) => read(`WHERE id ${IN_LIST}`, [JSON.stringify(ids)]),
    withBarcodes: (codes) => read(`WHERE barcode ${IN_LIST}`, [JSON.stringify(codes)]),
    mostSold: (limit) => read(`WHERE id IN ${MOST_SOLD}`, [limit]),
    // Filled up with others, so fewer than `limit` are all that are on sale.
    mostSoldFirst: (limit) =>
      read(
        `WHERE NOT deleted AND id IN ${MOST_SOLD}
         UNION ALL ${PICK} WHERE NOT deleted AND id NOT IN ${MOST_SOLD} LIMIT ?`,
        [limit, limit, limit],
      ),
    // LIKE ignores the case of English letters. The words hold only letters and digits.
    withWords: (words, limit) =>
      read(`WHERE ${words.map(() => 'name LIKE ?').join(' AND ')} LIMIT ?`, [
        ...words.map((word) => `%${word}%`),
        limit,
      ]),
  };
}
