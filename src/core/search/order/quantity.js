import { scale } from '../../money/integers.js';
import { MAX_PAISE, MAX_QTY_MILLI } from '../../money/parse.js';
import { isLoose, MEASURED_UNITS } from '../../stock/units.js';
import { packSizeOf, toTerms } from '../text/sizes.js';
import { wordSet } from '../text/tokens.js';
import { CASES, PAIRS, PIECES, TRAYS } from './amounts.js';

// What it costs, on the scale of a search score, to serve an amount with a product that suits it less.
const MISFIT = { weighedOut: -3, none: 0, slight: 2, severalPacks: 4, otherForm: 8, wrong: 16 };
const MOST_PACKS = 24;
const EGGS = wordSet('egg eggs anda ande अंडा अंडे अण्डा');
const EGGS_IN_TRAY = 30;
const WORN_IN_PAIRS = wordSet(
  'socks moje moze slipper slippers chappal shoes gloves laces मोजे चप्पल जूते दस्ताने',
);

const toMilli = (value) => Math.max(1, Math.round(value * 1000));
const served = (qty, misfit) => ({ qtyMilli: toMilli(qty), misfit });
const guessed = (qty, misfit = MISFIT.wrong) => ({ ...served(qty, misfit), isGuess: true });

/** Lists from other apps give packets the unit of their contents: "Dates 500 g", in g, is still a packet. */
export function isWeighedOut({ name, unit }) {
  if (!isLoose(unit)) return false;
  const pack = packSizeOf(name);
  return !pack || pack.amount === MEASURED_UNITS[unit].size;
}

function piecesInPack({ name }) {
  const terms = toTerms(name);
  const at = terms.findIndex((term, index) => PIECES.has(term) && term !== 'x' && terms[index - 1] > 0);
  return at > 0 ? Number(terms[at - 1]) : 1;
}

// With no unit said, "do aloo" is two kilos, "aadha jeera" half a kilo and "dhai sau jeera" 250 grams.
function looseByCount({ unit }, { value, ofPacks, ofPieces }) {
  const amount = value >= 50 ? value : value * 1000;
  const qty = amount / MEASURED_UNITS[unit].size;
  if (ofPacks || ofPieces) return guessed(qty);
  return served(qty, Number.isInteger(value) && value < 50 ? MISFIT.otherForm : MISFIT.none);
}

function byCase(product, { value, ofTrays }) {
  const terms = toTerms(product.name);
  if ([product.unit, ...terms].some((term) => term === 'box' || TRAYS.has(term) || CASES.has(term)))
    return served(value, MISFIT.none);
  const isEggs = ofTrays && terms.some((term) => EGGS.has(term)) && !packSizeOf(product.name);
  return isEggs
    ? byCount(product, { value: value * EGGS_IN_TRAY, ofPieces: true })
    : guessed(value, MISFIT.otherForm);
}

// The shop may count a thing by the piece or by the pair, and only its name or unit can tell.
function byPair(product, { value }) {
  const terms = [product.unit, ...toTerms(product.name)];
  if (terms.some((term) => PAIRS.has(term) || WORN_IN_PAIRS.has(term))) return served(value, MISFIT.none);
  return { ...byCount(product, { value: value * 2, ofPieces: true }), isGuess: true };
}

function byCount(product, count) {
  const { value, ofPacks, ofPieces, ofProduce } = count;
  if (count.ofPairs) return byPair(product, count);
  if (isWeighedOut(product)) return looseByCount(product, count);
  if (count.ofCases) return byCase(product, count);
  if (product.unit === 'dozen') return served(ofPacks ? value : value / 12, MISFIT.none);
  if (!Number.isInteger(value))
    return ofPacks ? guessed(Math.ceil(value)) : byMeasure(product, { amount: value * 1000, base: 'g' });
  // Six lemons are not six bags of them.
  if (ofProduce && value > 1 && packSizeOf(product.name)) return guessed(value);
  const pieces = piecesInPack(product);
  if (ofPacks || pieces === 1) return served(value, ofPieces && packSizeOf(product.name) ? MISFIT.slight : 0);
  if (value % pieces === 0 && (ofPieces || value >= 6)) return served(value / pieces, MISFIT.slight);
  return ofPieces || (ofProduce && value > 1)
    ? guessed(Math.ceil(value / pieces))
    : served(value, MISFIT.slight);
}

// Oil, milk and curd are asked for by weight and by volume alike, so the other base costs little.
function byMeasure(product, { amount, base, namesVariant }, picksPack = namesVariant) {
  if (isWeighedOut(product)) {
    const unit = MEASURED_UNITS[product.unit];
    return served(
      amount / unit.size,
      picksPack ? MISFIT.otherForm : unit.base === base ? MISFIT.weighedOut : MISFIT.none,
    );
  }
  const pack = packSizeOf(product.name);
  if (!pack) return guessed(1);
  const otherBase = pack.base === base ? 0 : MISFIT.slight;
  if (pack.amount === amount) return served(1, otherBase);
  if (pack.each === amount) return served(1, MISFIT.otherForm);
  const packs = amount / pack.amount;
  if (!picksPack && Number.isInteger(packs) && packs <= MOST_PACKS) {
    return served(packs, MISFIT.severalPacks + otherBase + packs / 4);
  }
  const nearest = picksPack ? 1 : Math.max(1, Math.round(packs));
  return guessed(nearest, MISFIT.wrong + Math.min(2, Math.abs(Math.log(packs))));
}

function byMoney(product, { value, namesVariant }, picksPack = namesVariant) {
  const amountPaise = Math.round(value * 100);
  if (!(amountPaise > 0 && amountPaise <= MAX_PAISE)) return guessed(1);
  const { salePricePaise: pricePaise, mrpPaise } = product;
  if (isWeighedOut(product)) {
    const qtyMilli = pricePaise > 0 ? Math.max(1, scale(amountPaise, 1000, pricePaise)) : 1000;
    return { qtyMilli, amountPaise, misfit: picksPack ? MISFIT.otherForm : MISFIT.none };
  }
  if (pricePaise === amountPaise || mrpPaise === amountPaise) return served(1, MISFIT.none);
  if (picksPack || !(pricePaise > 0)) return guessed(1);
  // A packet can't be sold by value, so a whole number of them is offered.
  const packs = amountPaise / pricePaise;
  return Number.isInteger(packs)
    ? served(packs, MISFIT.severalPacks)
    : guessed(Math.max(1, Math.round(packs)));
}

function times(one, { value }) {
  const total = { ...one, qtyMilli: toMilli((one.qtyMilli / 1000) * value) };
  return one.amountPaise
    ? { ...total, amountPaise: Math.max(1, Math.round(one.amountPaise * value)) }
    : total;
}

// "chalis wala chawal do kilo": the price picks the product, and never changes what it costs.
function atPrice(product, quantity, { value }) {
  const { salePricePaise: pricePaise = 0, mrpPaise } = product;
  const totalPaise = Math.round((pricePaise * quantity.qtyMilli) / 1000);
  const agrees = [pricePaise, mrpPaise, totalPaise].includes(Math.round(value * 100));
  return agrees ? quantity : { ...quantity, misfit: quantity.misfit + MISFIT.otherForm, isGuess: true };
}

function fit(product, { count, measure, size, money }) {
  if (size) {
    const pack = byMeasure(product, size, true);
    const total = byMeasure(product, measure);
    return { ...pack, ...total, misfit: total.misfit + pack.misfit };
  }
  if (money && measure) return atPrice(product, byMeasure(product, measure), money);
  if (money) return count ? times(byMoney(product, money, true), count) : byMoney(product, money);
  if (measure) return count ? times(byMeasure(product, measure, true), count) : byMeasure(product, measure);
  return count ? byCount(product, count) : served(1, MISFIT.none);
}

/**
 * How much of a product was asked for, in its own unit: `{ qtyMilli, amountPaise?, isGuess?, misfit }`.
 * `asked` holds any of `count`, `measure` and `money`, and a pack `size` when two measures were said.
 */
export function quantityFor(product, asked) {
  const quantity = fit(product, asked);
  if (Object.values(asked).some(({ isRange }) => isRange)) quantity.isGuess = true;
  return quantity.qtyMilli <= MAX_QTY_MILLI && !(quantity.amountPaise > MAX_PAISE) ? quantity : guessed(1);
}
