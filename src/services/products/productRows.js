import sortBy from 'lodash/sortBy.js';
import { distinctCodes } from '../../core/products/codes.js';
import { joinPacks, packPrice } from '../../core/products/packs.js';
import { fieldsOf } from '../../core/sync/tables.js';
import { IN_LIST } from '../database/reader.js';
import { exactCostSql, stockSql } from '../stock/stockSql.js';
import { keptIdOf } from '../sync/merges.js';

const OWN_COLUMNS = Object.fromEntries(
  fieldsOf('products')
    .filter(({ group }) => group !== '@oldPrice')
    .map(({ name, type }) => [
      name,
      type === 'boolean' ? `json(iif(p.${name}, 'true', 'false'))` : `p.${name}`,
    ]),
);

// The product's rows in `table`, and those of any product merged into it.
function listOf(table, fields, more = '') {
  const object = `json_object(${fields.map((name) => `'${name}', own.${name}`)})`;
  return `json((SELECT '[' || group_concat(item) || ']' FROM (
    SELECT ${object} AS item FROM ${table} AS own WHERE own.productId = p.id AND NOT own.deleted
    UNION ALL SELECT ${object} FROM mergedRecords AS gone CROSS JOIN ${table} AS own ON own.productId = gone.id
    WHERE gone.keptId = p.id AND NOT own.deleted ${more})))`;
}

const MERGED_FIRST_CODES = `
  UNION ALL SELECT json_object('code', twin.barcode, 'createdAt', twin.createdAt) FROM mergedRecords AS gone
  CROSS JOIN products AS twin ON twin.id = gone.id WHERE gone.keptId = p.id AND twin.barcode != ''`;

const MOVES_SINCE_OLD_PRICE = 'move.productId = p.id AND move.createdAt >= p.oldPriceAt';

const SOLD_AT_OLD_MRP = `(
  SELECT -coalesce(sum(move.deltaMilli), 0) FROM stockMoves AS move
  CROSS JOIN billLines AS line ON line.id = move.id CROSS JOIN bills ON bills.id = line.billId
  WHERE ${MOVES_SINCE_OLD_PRICE} AND bills.status = 'active'
    AND line.mrpPaise = round(p.oldMrpPaise * coalesce(line.packFactorMilli, 1000) / 1000.0))`;

// The most that the stock has risen from any moment since, so the stock less this is the lowest it has been.
const GREATEST_RISE = `(
  SELECT max(0, coalesce(max(rise), 0)) FROM (
    SELECT sum(move.deltaMilli) OVER (
      ORDER BY move.createdAt DESC, move.id DESC ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING) AS rise
    FROM stockMoves AS move WHERE ${MOVES_SINCE_OLD_PRICE}))`;

// The old price lapses once its stock is sold, or the shelf has been empty. That is worked out and never saved,
// so it holds whichever devices made the sales, and a cancelled bill brings the price back.
const OLD_PRICE = `CASE
  WHEN p.oldMrpPaise IS NULL OR p.oldMrpPaise = p.mrpPaise THEN NULL
  WHEN p.tracked AND (p.oldStockMilli <= ${SOLD_AT_OLD_MRP} OR ${stockSql('p')} <= ${GREATEST_RISE}) THEN NULL
  ELSE json_object('mrpPaise', p.oldMrpPaise, 'salePricePaise', p.oldSalePricePaise,
    'leftMilli', iif(p.tracked, min(p.oldStockMilli - ${SOLD_AT_OLD_MRP}, ${stockSql('p')}), NULL)) END`;

const COLUMNS = {
  ...OWN_COLUMNS,
  categoryId: 'categories.id',
  category: 'categories.name',
  keptId: 'mergedRecords.keptId',
  barcodes: listOf('productCodes', ['code', 'packId', 'isScaleItem', 'createdAt'], MERGED_FIRST_CODES),
  packs: listOf('packs', ['id', 'name', 'factorMilli', 'salePricePaise', 'mrpPaise', 'productId']),
  oldPrice: `json(${OLD_PRICE})`,
  stockMilli: stockSql('p'),
  exactCostPaise: exactCostSql('p'),
  salesCount: `coalesce(productSales.salesCount, 0) + (
    SELECT coalesce(sum(theirs.salesCount), 0) FROM mergedRecords AS gone
    CROSS JOIN productSales AS theirs ON theirs.productId = gone.id WHERE gone.keptId = p.id)`,
};
const NAMES = Object.keys(COLUMNS);
const BLANK = Object.fromEntries([...NAMES, 'scaleItems'].map((name) => [name, null]));

// A page comes as one JSON text of bare values, which is far quicker to bring from the database's thread than rows.
const pageOf = (picked) => `
  SELECT max(p.rowid) AS lastRowId, json_group_array(json_array(${Object.values(COLUMNS)})) AS products
  FROM (${picked}) AS picked
  CROSS JOIN products AS p ON p.rowid = picked.productRowId
  LEFT JOIN categories ON categories.id = ${keptIdOf('p.categoryId')} AND NOT categories.deleted
  LEFT JOIN mergedRecords ON mergedRecords.id = p.id
  LEFT JOIN productSales ON productSales.productId = p.id`;

const PICK = 'SELECT products.rowid AS productRowId FROM products';
const MOST_SOLD = '(SELECT productId FROM productSales ORDER BY salesCount DESC LIMIT ?)';
const NONE = Object.freeze([]);

function packsOf(product, codesWhere) {
  const rows = sortBy(product.packs, 'factorMilli', ({ productId }) => productId !== product.id, 'id');
  const packs = rows.map(({ id, name, factorMilli, salePricePaise, mrpPaise }) => {
    const pack = { id, name, factorMilli, ownPricePaise: salePricePaise, ownMrpPaise: mrpPaise };
    return { ...pack, ...packPrice(pack, product), barcodes: codesWhere(({ packId }) => packId === id) };
  });
  return joinPacks(packs);
}

// A deleted pack's codes go with it.
function productOf(values) {
  const product = { ...BLANK };
  for (let at = 0; at < NAMES.length; at += 1) if (values[at] !== null) product[NAMES[at]] = values[at];
  const codes = product.barcodes ? sortBy(product.barcodes, 'createdAt', 'code') : NONE;
  const codesWhere = (isWanted) => codes.filter(isWanted).map(({ code }) => code);
  const later = codesWhere(({ packId, isScaleItem }) => !packId && !isScaleItem);
  product.barcodes = distinctCodes(product.barcode ? [product.barcode, ...later] : later);
  product.barcode = product.barcodes[0] ?? null;
  product.scaleItems = codes === NONE ? NONE : codesWhere(({ isScaleItem }) => isScaleItem);
  product.packs = product.packs ? packsOf(product, codesWhere) : NONE;
  product.costPaise = product.exactCostPaise === null ? null : Math.round(product.exactCostPaise);
  return product;
}

/**
 * Each read gives `{ products, lastRowId }`, with deleted products and those merged into another (`keptId`).
 * Beside its own fields a product has `category`, `stockMilli`, `exactCostPaise`, `salesCount`, `scaleItems`,
 * `barcodes` (`barcode` being the first), `oldPrice: { mrpPaise, salePricePaise, leftMilli }` or null, and
 * `packs: [{ id, name, factorMilli, salePricePaise, mrpPaise, ownPricePaise, ownMrpPaise, barcodes }]`.
 */
export function createProductRows(reader) {
  async function read(clause, params) {
    const { products, lastRowId } = await reader.first(pageOf(`${PICK} ${clause}`), params);
    return { products: JSON.parse(products).map(productOf), lastRowId };
  }

  return {
    all: () => read(''),
    after: (rowId, limit) => read('WHERE rowid > ? ORDER BY rowid LIMIT ?', [rowId, limit]),
    withIds: (ids) => read(`WHERE id ${IN_LIST}`, [JSON.stringify(ids)]),
    withCodes: (codes) =>
      read(
        `WHERE id IN (SELECT ${keptIdOf('holder.id')} FROM (
           SELECT id FROM products WHERE barcode ${IN_LIST}
           UNION SELECT productId FROM productCodes WHERE code ${IN_LIST}) AS holder)`,
        [JSON.stringify(codes), JSON.stringify(codes)],
      ),
    async idsInCategories(categoryIds) {
      const { ids } = await reader.first(
        `SELECT json_group_array(id) AS ids FROM products WHERE categoryId IN (
           SELECT value FROM json_each(?) UNION SELECT id FROM mergedRecords WHERE keptId ${IN_LIST})`,
        [JSON.stringify(categoryIds), JSON.stringify(categoryIds)],
      );
      return JSON.parse(ids);
    },
    // The longest prefix first.
    scaleLayouts: () => reader.rows('scaleLayouts', "WHERE NOT deleted ORDER BY instr(pattern, 'i') DESC"),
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

export async function readProductsById(reader, ids) {
  const { products } = await createProductRows(reader).withIds(ids);
  return new Map(products.map((product) => [product.id, product]));
}
