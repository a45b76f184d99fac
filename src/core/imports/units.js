import { InputError } from '../InputError.js';
import { parseQtyMilli } from '../money/parse.js';
import { isLoose } from '../stock/units.js';
import { readWords } from './cells.js';
import { keywords } from './text.js';

const MAX_UNIT_LENGTH = 20;

export const knownUnit = keywords({
  pcs: 'pcs, pc, piece, pieces, no, nos, number, numbers, unit, units, each, नग, पीस',
  kg: 'kg, kgs, kilo, kilogram, kilograms, किलो, किग्रा',
  g: 'g, gm, gms, gram, grams, grammes, ग्राम',
  l: 'l, lt, ltr, ltrs, litre, litres, liter, liters, लीटर',
  ml: 'ml, mlt, millilitre, millilitres, mililitre, milliliter, मिली',
  pack: 'pack, packs, pac, packet, packets, pkt, pkts, पैक, पैकेट',
  box: 'box, boxes, डिब्बा',
  dozen: 'dozen, dozens, doz, dzn, दर्जन',
  m: 'm, mtr, meter, meters, metre, metres, मीटर',
});

// Other apps write these after a quantity, as in 10 BTL. Each becomes a unit of the shop's own.
const TRADE_UNIT =
  /^(bags?|bottles?|btl|cans?|cartons?|ctn|bundles?|bdl|rolls?|rol|pairs?|prs|sets?|tins?|jars?|strips?|qtl)$/i;

export const isUnit = (text) => Boolean(knownUnit(text)) || TRADE_UNIT.test(text);

// The kg of "Stock (kg)" or "Rate (per kg)".
export function measureInHeading(heading = '') {
  const unit = knownUnit(/\((?:in |per |प्रति |.*\/)?(.*)\)/i.exec(heading)?.[1] ?? '');
  return isLoose(unit) ? unit : null;
}

// "KILOGRAMS (Kg)" is kg. A unit of the shop's own stays as it is, unless it is all in capitals.
export function readUnit(text) {
  const unit = readWords(text, MAX_UNIT_LENGTH);
  if (/\d/.test(unit)) return unit;
  return knownUnit(unit.replace(/\(.*\)/, '')) ?? (unit === unit.toUpperCase() ? unit.toLowerCase() : unit);
}

// 12, or 12 kg. `unit` is the row's own, and `measure` the one in the column's heading, if there are any.
export function readQuantity(text, { unit, measure, signed = false }) {
  const [, number = text, suffix = measure] = /^(.*[\d०-९]) ?([a-z\u0900-\u0963]+)\.?$/i.exec(text) ?? [];
  const qtyMilli = parseQtyMilli(number, { signed });
  if (!suffix || suffix.toLowerCase() === unit?.toLowerCase()) return { qtyMilli, unit };
  if (!isUnit(suffix)) throw new InputError('errors.badQuantity');
  const written = readUnit(suffix);
  // Taking the unit from "500 g" would make the price one per gram.
  if (unit ? written !== unit : ['g', 'ml'].includes(written)) throw new InputError('imports.row.otherUnit');
  return { qtyMilli, unit: written };
}
