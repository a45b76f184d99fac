import differenceBy from 'lodash/differenceBy.js';
import groupBy from 'lodash/groupBy.js';
import pickBy from 'lodash/pickBy.js';
import { codeRow } from '../../core/products/codes.js';
import { packKey, packRow } from '../../core/products/packs.js';
import { barcodeKey } from '../../core/search/barcode.js';
import { IN_LIST } from '../database/reader.js';
import { keptIdOf } from '../sync/merges.js';

const usesOf = ({ barcodes, packs }) => [
  ...barcodes.map((code) => ({ code, packId: null })),
  ...packs.flatMap((pack) => pack.barcodes.map((code) => ({ code, packId: pack.id }))),
];

const codeKey = ({ code }) => barcodeKey(code);
const codeAndPack = (use) => `${use.packId}/${codeKey(use)}`;

// What is taken from a product may be on a row of any product that was merged into it, or on several.
async function takeAway(tx, taken, keyOf, { table, columns, owner, patch }) {
  if (taken.length === 0) return;
  const wanted = groupBy(taken, 'productId');
  const rows = await tx.all(
    `SELECT own.id, ${columns}, ${keptIdOf(`own.${owner}`)} AS ownerId FROM ${table} AS own WHERE ownerId ${IN_LIST}`,
    [JSON.stringify(Object.keys(wanted))],
  );
  const found = rows.filter((row) => wanted[row.ownerId].some((item) => keyOf(item) === keyOf(row)));
  await tx.save(
    table,
    found.map(({ id }) => ({ id, ...patch })),
  );
}

const DELETED = { deleted: true };
const FIRST_CODES = {
  table: 'products',
  columns: "coalesce(barcode, '') AS code",
  owner: 'id',
  patch: { barcode: null },
};
const LATER_CODES = {
  table: 'productCodes',
  columns: "iif(isScaleItem, '', code) AS code",
  owner: 'productId',
  patch: DELETED,
};
const PACKS = { table: 'packs', columns: 'name, factorMilli', owner: 'productId', patch: DELETED };

function packPatches({ productId, before, after }, nowMs) {
  return after.packs.map((pack) => {
    const shown = before.packs.find(({ id }) => id === pack.id);
    if (!shown) return { ...packRow(pack), id: pack.id, productId, createdAt: nowMs, deleted: false };
    return { ...pickBy(packRow(pack), (value, name) => value !== packRow(shown)[name]), id: pack.id };
  });
}

/**
 * Each edit is `{ productId, before, after }`, the last two being `{ barcodes, packs }`. Only the difference is
 * saved, so a code or pack that another device added meanwhile stays.
 */
export async function savePacksAndCodes(tx, edits, nowMs) {
  const each = (itemsOf) =>
    edits.flatMap((edit) => itemsOf(edit).map((item, at) => ({ ...item, productId: edit.productId, at })));

  const goneCodes = each(({ before, after }) => differenceBy(usesOf(before), usesOf(after), codeAndPack));
  await takeAway(tx, goneCodes, codeKey, FIRST_CODES);
  await takeAway(tx, goneCodes, codeKey, LATER_CODES);
  await takeAway(
    tx,
    each(({ before, after }) => differenceBy(before.packs, after.packs, 'id')),
    packKey,
    PACKS,
  );

  await tx.save(
    'packs',
    edits.flatMap((edit) => packPatches(edit, nowMs)),
  );
  const newCodes = each(({ before, after }) => differenceBy(usesOf(after), usesOf(before), codeAndPack));
  // Their times keep them in the order given.
  await tx.save(
    'productCodes',
    newCodes.map((use) => codeRow(use, nowMs + use.at)),
  );
}
