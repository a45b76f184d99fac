import { readForm } from '../forms/rules.js';
import { InputError } from '../InputError.js';
import { plainAmount, plainQty } from '../money/format.js';
import { packRules, parseBarcode } from '../products/productRules.js';

// A product's packs in one cell: Strip = 10, price 95, MRP 100, barcode 8901000000019; Box = 100

export const writePacks = (packs) =>
  packs
    .map(({ name, factorMilli, ownPricePaise, ownMrpPaise, barcodes }) =>
      [
        `${name} = ${plainQty(factorMilli)}`,
        ownPricePaise != null && `price ${plainAmount(ownPricePaise)}`,
        ownMrpPaise != null && `MRP ${plainAmount(ownMrpPaise)}`,
        ...barcodes.map((code) => `barcode ${code}`),
      ]
        .filter(Boolean)
        .join(', '),
    )
    .join('; ');

function readPack(text, earlier) {
  const [, name, rest] = /^([^=]+)=(.+)$/.exec(text) ?? [];
  if (!name) throw new InputError('imports.row.badPacks');
  const [factorMilli, ...details] = rest.split(/, ?(?=(?:price|mrp|barcode) )/i);
  const after = (word) =>
    details
      .filter((detail) => detail.toLowerCase().startsWith(word))
      .map((detail) => detail.slice(word.length));
  const [[ownPricePaise = ''], [ownMrpPaise = '']] = [after('price'), after('mrp')];
  const { barcode, moreBarcodes, ...rules } = packRules(earlier);
  const { values, errors } = readForm(rules, { name, factorMilli, ownPricePaise, ownMrpPaise });
  for (const error of Object.values(errors)) throw error;
  return { ...values, barcodes: after('barcode').map(parseBarcode) };
}

export const readPacks = (text) =>
  text
    .split(/; ?/)
    .filter(Boolean)
    .reduce((packs, part) => [...packs, readPack(part, packs)], []);
