import sortBy from 'lodash/sortBy.js';
import { distinctCodes } from '../../core/products/codes.js';
import { packPrice } from '../../core/products/packs.js';
import { fieldsOf } from '../../core/sync/tables.js';
import { IN_LIST } from '../database/reader.js';

const column = ({ name, type }) =>
  `'${name}', ${type === 'boolean' ? `json(iif(p.${name}, 'true', 'false'))` : `p.${name}`}`;

const listOf = (table, fields) => `json((
  SELECT nullif(json_group_array(json_object(${fields.map((name) => `'${name}', own.${name}`)})), '[]')
  FROM ${table} AS own WHERE own.productId = p.id AND NOT own.deleted))`;

// A page comes as one JSON text, which is far quicker to bring from the database's thread than as many rows.
const pageOf = (picked) => `
  SELECT max(p.rowid) AS lastRowId, json_group_array(json_object(${fieldsOf('products').map(column)},
    'category', categories.name,
    'barcodes', ${listOf('productCodes', ['code', 'packId', 'isScaleItem', 'createdAt'])},
    'packs', ${listOf('packs', ['id', 'name', 'factorMilli', 'salePricePaise', 'mrpPaise'])},
    'stockMilli', coalesce(stockMilli, 0),
    'salesCount', coalesce(salesCount, 0))) AS products
  FROM (${picked}) AS picked
  CROSS JOIN products AS p ON p.rowid = picked.productRowId
  LEFT JOIN categories ON categories.id = p.categoryId
  LEFT JOIN productStock ON productStock.productId = p.id
  LEFT JOIN productSales ON productSales.productId = p.id`;

const PICK = 'SELECT products.rowid AS productRowId FROM products';
const MOST_SOLD = '(SELECT productId FROM productSales ORDER BY salesCount DESC LIMIT ?)';

const NONE = Object.freeze([]);

function packOf({ salePricePaise, mrpPaise, ...row }, product, barcodes) {
  const pack = { ...row, ownPricePaise: salePricePaise, ownMrpPaise: mrpPaise, barcodes };
  return { ...pack, ...packPrice(pack, product) };
}

// Fills the parsed record in place, since copying 50,000 of them is felt. A deleted pack's codes go with it.
function complete(product) {
  const codes = product.barcodes ? sortBy(product.barcodes, 'createdAt', 'code') : NONE;
  const codesWhere = (isWanted) => codes.filter(isWanted).map(({ code }) => code);
  const later = codesWhere(({ packId, isScaleItem }) => !packId && !isScaleItem);
  product.barcodes = distinctCodes(product.barcode ? [product.barcode, ...later] : later);
  product.barcode = product.barcodes[0] ?? null;
  product.scaleItems = codes === NONE ? NONE : codesWhere(({ isScaleItem }) => isScaleItem);
  product.packs = product.packs
    ? sortBy(product.packs, 'factorMilli', 'id').map((row) =>
        packOf(
          row,
          product,
          codesWhere(({ packId }) => packId === row.id),
        ),
      )
    : NONE;
  const hasOldPrice = product.oldMrpPaise != null && product.oldMrpPaise !== product.mrpPaise;
  product.oldPrice = hasOldPrice
    ? { mrpPaise: product.oldMrpPaise, salePricePaise: product.oldSalePricePaise }
    : null;
  return product;
}

/**
 * Each read gives `{ products, lastRowId }`, deleted products included. Beside its own fields a product has
 * `category`, `stockMilli`, `salesCount`, `barcodes` (`barcode` being the first), `scaleItems`, `oldPrice` and
 * `packs: [{ id, name, factorMilli, salePricePaise, mrpPaise, ownPricePaise, ownMrpPaise, barcodes }]`.
 */
export function createProductRows(store) {
  async function read(clause, params) {
    const { products, lastRowId } = await store.first(pageOf(`${PICK} ${clause}`), params);
    return { products: JSON.parse(products).map(complete), lastRowId };
  }

  return {
    after: (rowId, limit) => read('WHERE rowid > ? ORDER BY rowid LIMIT ?', [rowId, limit]),
    withIds: (ids) => read(`WHERE id ${IN_LIST}`, [JSON.stringify(ids)]),
    withCodes: (codes) =>
      read(`WHERE barcode ${IN_LIST} OR id IN (SELECT productId FROM productCodes WHERE code ${IN_LIST})`, [
        JSON.stringify(codes),
        JSON.stringify(codes),
      ]),
    // The longest prefix first.
    scaleLayouts: () => store.rows('scaleLayouts', "WHERE NOT deleted ORDER BY instr(pattern, 'i') DESC"),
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
