import { scale } from '../../money/integers.js';
import { MAX_PAISE, MAX_QTY_MILLI } from '../../money/parse.js';
import { isLoose, MEASURED_UNITS } from '../../stock/units.js';
import { remembering } from '../text/remember.js';
import { packSizeOf, toTerms } from '../text/sizes.js';
import { wordSet } from '../text/tokens.js';
import { CASES, PACKETS, PAIRS, PIECES, TRAYS } from './amounts.js';

// What it costs, on the scale of a search score, to serve an amount with a product that suits it less.
export const MISFIT = { weighedOut: -3, none: 0, slight: 2, severalPacks: 4, otherForm: 8, wrong: 16 };
const MOST_PACKS = 24;
const MOST_SMALL_PACKS = 5;
// A line beyond these needs a look, unless the shop's own sales of the product say otherwise.
const LARGEST_USUAL = { kilos: 50, packets: 48, pieces: 200, paise: 1500000, timesUsual: 20 };
// A price further than this factor from the shop's suggests another product, or a misheard number.
const WIDEST_PRICE_RATIO = 3;
// "30 kilo" with no "rupaye" is a rate only if it is very near the shop's.
const WIDEST_UNSAID_RATIO = 1.15;
// "das wala" is the pack marked ₹10, which a shop may sell for a little less.
const DEEPEST_DISCOUNT = 0.85;
const EGGS = wordSet('egg eggs anda ande अंडा अंडे अण्डा');
const EGGS_IN_TRAY = 30;
const WORN_IN_PAIRS = wordSet(
  'socks moje moze slipper slippers chappal shoes gloves laces मोजे चप्पल जूते दस्ताने',
);

const toMilli = (value) => Math.max(1, Math.round(value * 1000));
const served = (qty, misfit) => ({ qtyMilli: toMilli(qty), misfit });
const toCheck = (quantity, check = 'quantity') => ({ check, ...quantity, isGuess: true });
const guessed = (qty, misfit = MISFIT.wrong) => toCheck(served(qty, misfit));

/** Lists from other apps give packets the unit of their contents: "Dates 500 g", in g, is still a packet. */
export function isWeighedOut({ name, unit }) {
  if (!isLoose(unit)) return false;
  const pack = packSizeOf(name);
  return !pack || pack.amount === MEASURED_UNITS[unit].size;
}

const piecesInPack = remembering((name) => {
  const terms = toTerms(name);
  const at = terms.findIndex((term, index) => PIECES.has(term) && term !== 'x' && terms[index - 1] > 0);
  return at > 0 ? Number(terms[at - 1]) : 1;
}, 2000);

// With no unit said, "do aloo" is two kilos, "aadha jeera" half a kilo and "dhai sau jeera" 250 grams.
function looseByCount({ unit }, { value, ofPacks, ofPieces, ofProduce }) {
  const amount = value >= 50 ? value : value * 1000;
  const qty = amount / MEASURED_UNITS[unit].size;
  if (ofPacks || ofPieces) return guessed(qty);
  // "chhe tamatar" may be six tomatoes, and "aloo 60" may be rupees.
  if (value >= 50 ? value % 50 !== 0 : ofProduce && Number.isInteger(value))
    return guessed(qty, MISFIT.otherForm);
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
  return toCheck(byCount(product, { value: value * 2, ofPieces: true }));
}

// One of the larger packs that the shop has set up for a product: "do peti Frooti".
function packNamed({ packs }, { unit, ofCases }) {
  const isNamed = (term) =>
    term === unit || (ofCases && (term === 'box' || term === 'case' || CASES.has(term) || TRAYS.has(term)));
  return (
    unit && !PACKETS.has(unit) && !PIECES.has(unit) && packs?.find(({ name }) => toTerms(name).some(isNamed))
  );
}

function byCount(product, count) {
  const { value, ofPacks, ofPieces, ofProduce } = count;
  const pack = count.ofPacks && packNamed(product, count);
  if (pack) return { ...served(value, MISFIT.none), pack };
  if (count.ofPairs) return byPair(product, count);
  if (isWeighedOut(product)) return looseByCount(product, count);
  if (count.ofCases) return byCase(product, count);
  if (product.unit === 'dozen') return served(ofPacks ? value : value / 12, MISFIT.none);
  if (!Number.isInteger(value))
    return ofPacks ? guessed(Math.ceil(value)) : byMeasure(product, { amount: value * 1000, base: 'g' });
  // Six lemons are not six bags of them.
  if (ofProduce && value > 1 && packSizeOf(product.name)) return guessed(value);
  // Nor need three soaps be three packs of "4x125 g".
  const size = packSizeOf(product.name);
  if (!ofPacks && value > 1 && size?.each !== size?.amount) return guessed(value, MISFIT.slight);
  const pieces = piecesInPack(product.name);
  if (ofPacks || pieces === 1) return served(value, ofPieces && packSizeOf(product.name) ? MISFIT.slight : 0);
  if (value % pieces === 0 && (ofPieces || value >= 6)) return served(value / pieces, MISFIT.slight);
  return ofPieces || (ofProduce && value > 1)
    ? guessed(Math.ceil(value / pieces))
    : served(value, MISFIT.slight);
}

// Oil, milk and curd are asked for by weight and by volume alike, so the other base costs little.
function byMeasure(product, { amount, base, namesVariant, isBare }, picksPack = namesVariant) {
  if (isWeighedOut(product)) {
    const unit = MEASURED_UNITS[product.unit];
    if (isBare && amount % 25 !== 0) return guessed(amount / unit.size, MISFIT.otherForm);
    return served(
      amount / unit.size,
      picksPack ? MISFIT.otherForm : unit.base === base ? MISFIT.weighedOut : MISFIT.none,
    );
  }
  const pack = packSizeOf(product.name);
  if (!pack) return guessed(1);
  const otherBase = pack.base === base ? 0 : MISFIT.slight;
  if (pack.amount === amount && pack.each === amount) return served(1, otherBase);
  if (pack.amount === amount || pack.each === amount) return guessed(1, MISFIT.otherForm);
  const packs = amount / pack.amount;
  if (!picksPack && !isBare && Number.isInteger(packs) && packs <= MOST_PACKS) {
    // Two kilos made up of small packets are seldom the thing that was meant.
    const serve = packs > MOST_SMALL_PACKS && pack.amount < 500 ? guessed : served;
    return serve(packs, MISFIT.severalPacks + otherBase + packs / 4);
  }
  const nearest = picksPack || isBare ? 1 : Math.max(1, Math.round(packs));
  return guessed(nearest, MISFIT.wrong + Math.min(2, Math.abs(Math.log(packs))));
}

const priceMisfit = (ratio) => Math.min(MISFIT.otherForm, 1 + 4 * Math.abs(Math.log(ratio)));

function byMoney(product, { value, namesVariant }, picksPack = namesVariant) {
  const amountPaise = Math.round(value * 100);
  if (!(amountPaise > 0 && amountPaise <= MAX_PAISE)) return guessed(1);
  const { salePricePaise: pricePaise, mrpPaise } = product;
  if (isWeighedOut(product)) {
    const qtyMilli = pricePaise > 0 ? Math.max(1, scale(amountPaise, 1000, pricePaise)) : 1000;
    return { qtyMilli, amountPaise, misfit: picksPack ? MISFIT.otherForm : MISFIT.none };
  }
  if (pricePaise === amountPaise || mrpPaise === amountPaise) return served(1, MISFIT.none);
  if (!(pricePaise > 0)) return guessed(1);
  const share = pricePaise / amountPaise;
  if (!mrpPaise && share < 1 && share >= DEEPEST_DISCOUNT) return served(1, MISFIT.slight);
  if (picksPack) return toCheck(served(1, MISFIT.otherForm + priceMisfit(share)), 'price');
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

// A rate in paise for one of the units that the product is sold in.
function rateFor(product, { value, perAmount, perPieces }) {
  const held = isWeighedOut(product) ? MEASURED_UNITS[product.unit].size : packSizeOf(product.name)?.amount;
  if (perAmount && held) return (value * 100 * held) / perAmount;
  if (perPieces && product.unit !== 'dozen') return (value * 100 * piecesInPack(product.name)) / perPieces;
  return value * 100;
}

// A price said with a quantity helps to pick the product. It changes what the line costs only if the owner agrees.
// "do kilo cheeni 90 rupaye" may give the rate or the total, and the one nearer to the shop's price is meant.
function atPrice(product, quantity, { rate, money }) {
  const { salePricePaise: pricePaise, mrpPaise } = quantity.pack ?? product;
  if (!(pricePaise > 0)) return quantity;
  const meanings = rate
    ? [rateFor(product, rate)]
    : [money.value * 100, (money.value * 100000) / quantity.qtyMilli];
  const distance = (paise) => Math.abs(Math.log(paise / pricePaise));
  const saidPaise = Math.round(meanings.sort((one, other) => distance(one) - distance(other))[0]);
  if (saidPaise === pricePaise || (saidPaise === mrpPaise && !rate)) return quantity;
  const priced = { ...quantity, misfit: quantity.misfit + priceMisfit(saidPaise / pricePaise) };
  if (saidPaise > 0 && saidPaise <= MAX_PAISE) priced.offeredPricePaise = saidPaise;
  return distance(saidPaise) > Math.log(rate?.isBare ? WIDEST_UNSAID_RATIO : WIDEST_PRICE_RATIO)
    ? toCheck({ ...priced, misfit: priced.misfit + MISFIT.severalPacks }, 'price')
    : priced;
}

function byQuantity(product, { count, measure, size, packing }) {
  if (size) {
    const pack = byMeasure(product, size, true);
    const total = byMeasure(product, measure);
    return { ...pack, ...total, misfit: total.misfit + pack.misfit };
  }
  if (measure && count) {
    const total = times(
      byMeasure(product, measure, count.value > 1 || !count.isBare || measure.namesVariant),
      count,
    );
    // Loose goods come in no packs to count, so one of the numbers may belong to something else.
    return isWeighedOut(product) && count.isBare && count.value > 1 ? toCheck(total) : total;
  }
  if (count) return byCount(product, count);
  const misfit = packing && isWeighedOut(product) ? MISFIT.otherForm : MISFIT.none;
  if (!measure) return isWeighedOut(product) ? toCheck(served(1, misfit), 'noQuantity') : served(1, misfit);
  const quantity = byMeasure(product, measure);
  return { ...quantity, misfit: quantity.misfit + misfit };
}

function fit(product, asked) {
  const { count, measure, money, rate } = asked;
  if (money && !measure && !count) return byMoney(product, money);
  if (money?.namesVariant && !measure) return times(byMoney(product, money), count);
  const plain = byQuantity(product, asked);
  const quantity = rate?.perAmount && !count && !measure ? toCheck(plain, 'noQuantity') : plain;
  return money || rate ? atPrice(product, quantity, asked) : quantity;
}

// How many times larger a line is than the largest that would pass without a look.
function excessOf(product, { qtyMilli, pack }, usualQtyMilli) {
  const unitsPerKilo = isWeighedOut(product) && 1000 / MEASURED_UNITS[product.unit].size;
  if (usualQtyMilli && !pack) return qtyMilli / (usualQtyMilli * LARGEST_USUAL.timesUsual);
  const most = unitsPerKilo
    ? LARGEST_USUAL.kilos * unitsPerKilo
    : LARGEST_USUAL[packSizeOf(product.name) ? 'packets' : 'pieces'];
  return (
    (qtyMilli / 1000) * Math.max(1 / most, ((pack ?? product).salePricePaise ?? 0) / LARGEST_USUAL.paise)
  );
}

/**
 * How much of a product the amounts `asked` come to, in its own unit or else in a `pack` of it:
 * `{ qtyMilli, pack?, amountPaise?, offeredPricePaise?, isGuess?, check?, misfit }`.
 * `misfit` grows the worse the product suits them. `usualQtyMilli` is what one bill usually has of it, if known.
 */
export function quantityFor(product, asked, usualQtyMilli) {
  const quantity = fit(product, asked);
  if (!(quantity.qtyMilli <= MAX_QTY_MILLI) || quantity.amountPaise > MAX_PAISE) return guessed(1);
  if (excessOf(product, quantity, usualQtyMilli) > 1)
    return toCheck({ ...quantity, misfit: quantity.misfit + MISFIT.otherForm }, 'large');
  const isUnclear = Object.values(asked).some(
    ({ isRange, isUnsure, isImplied }) => isRange || isUnsure || isImplied,
  );
  return isUnclear ? toCheck(quantity) : quantity;
}
