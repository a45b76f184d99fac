import { readNumber, startsNumber } from '../text/numbers.js';
import { MEASURE_WORDS, readMeasure } from '../text/sizes.js';
import { isDigits, wordMap, wordSet } from '../text/tokens.js';
import { groceryVocabulary } from '../vocabulary/vocabulary.js';

// These are never part of a name, as "bar" and "bag" may be.
const PACKET_WORDS = `
  packet packets paket pakets pkt pkts pckt pkd pk pack packs packit paiket पैकेट पैकेट्स पेकेट पैकिट पैक पैकेटें पाकीट`;
export const PACKETS = wordSet(PACKET_WORDS);
const PACKS = wordSet(`${PACKET_WORDS}
  bunches bundles strips theli sack sacks pouch pouches sachet sachets bottle bottles botal dabba dabbe dibba dibbe
  dabbi dibbi box boxes bag bags bori thaili tin tins can cans jar jars tube tubes tikiya tikki batti gaddi bunch
  bundle patta strip pudiya shishi sheeshi katta katte roll rolls
  glass gilas cup cups plate plates set guchha loaf loaves bar bars canister
  पाउच बोतल बोतलें बॉटल डिब्बा डिब्बे डब्बा डब्बे डिब्बी डब्बी बॉक्स बैग बोरी थैली
  टिन कैन जार ट्यूब टिकिया टिक्की बट्टी गड्डी बंडल पत्ता पुड़िया शीशी कट्टा कट्टे रोल थैलियां बोरियां
  गिलास ग्लास कप प्लेट सेट गुच्छा गुच्छे पत्ते गड्डियां डिब्बियां बोटल बोरा बोरे`);
// Each holds many of a product, and only a tray of eggs holds a known number.
export const TRAYS = wordSet('tray trays crate crates caret ट्रे क्रेट कैरेट');
export const CASES = wordSet('peti petiyan carton cartons ladi पेटी पेटियां कार्टन लड़ी');
export const PAIRS = wordSet('pair pairs jodi joda jode jora जोड़ी जोड़ा जोड़े');
export const PIECES = wordSet('piece pieces pc pcs nag nos u unit units x tho पीस नग ठो');
const DOZENS = wordSet('dozen dozens darjan darzan drjan doz dz दर्जन डजन');
const QUARTERS = wordSet('pav paav pao pau paw पाव पाओ');
export const RUPEES = wordSet(`
  rupaye rupaiye rupay rupye rupaya rupiya rupiye rupee rupees rupe rs ₹ रुपये रुपए रूपये रूपए रुपया रुपे रु रुपीस`);
const OF = wordSet('ka ki ke worth का की के');
const WALA = wordSet('wala wali wale vala vali vale waala waali waale वाला वाली वाले वला');
const EACH = wordSet('each ईच');
const PER = wordSet('/ per prati a पर प्रति');
const RATES = wordSet('rate bhav bhaav bhao hisab hisaab रेट भाव हिसाब दर');
const PRICE_LEADS = new Set([...RATES, ...wordSet('at for price mrp daam कीमत दाम')]);
const FULL = wordSet('bhar भर');
const TOP_OF_RANGES = 8;
const LEAST_BARE = { grams: 40, rupees: 5 };
// The old weights, in grams, as shops round them today.
const OLD_WEIGHTS = new Map([
  ...[...QUARTERS].map((word) => [word, 250]),
  ...wordMap([
    [10, 'tola tole तोला तोले'],
    [50, 'chhatank chatank chhatak chatak chhataank छटांक छटाक'],
    [5000, 'paseri pasheri पसेरी'],
    [100000, 'quintal kuintal kwintal kuntal क्विंटल कुंतल कुंटल'],
  ]),
]);

const isCase = (token) => TRAYS.has(token) || CASES.has(token);

/** "ka" and "wala", which tie one word to the next. */
export const isLink = (token) => OF.has(token) || WALA.has(token);

const UNITS = new Set(
  [MEASURE_WORDS, OLD_WEIGHTS, PACKS, TRAYS, CASES, PAIRS, PIECES, DOZENS, RUPEES].flatMap((words) => [
    ...words.keys(),
  ]),
);
export const isUnit = (token) => UNITS.has(token);

// "ek kilo do sau gram"
function withSmallerPart(measure, tokens) {
  const rest = measure.amount % 1000 === 0 && readMeasure(tokens, measure.end);
  if (!rest || rest.base !== measure.base || rest.amount >= 1000) return [measure];
  return [{ ...rest, amount: measure.amount + rest.amount }, measure];
}

// With no number before it (`end` is `at`), only a few units mean one of them: "kilo bhar aloo", "pav jeera".
function readUnit(tokens, at, { value, end }) {
  const unitAt = end > at && tokens[end] === 'a' ? end + 1 : end;
  const unit = tokens[unitAt];
  const count = (fields) => ({ kind: 'count', value, unit, end: unitAt + 1, ...fields });
  const bare = end > at ? [{ kind: 'count', value, end, isBare: true }] : [];

  if (DOZENS.has(unit)) return [count({ value: value * 12, ofPieces: true, ofDozens: true })];
  // पाव is a quarter kilo, and also bread.
  if (OLD_WEIGHTS.has(unit)) {
    const pastKilo = unitAt + (MEASURE_WORDS.has(tokens[unitAt + 1]) ? 2 : 1);
    return [{ kind: 'measure', amount: value * OLD_WEIGHTS.get(unit), base: 'g', end: pastKilo }, ...bare];
  }
  const { base, size } = MEASURE_WORDS.get(unit) ?? {};
  if (size === 1000 && (unit.length > 3 || end > at)) {
    const isImplied = end === at && !FULL.has(tokens[unitAt + 1]);
    return [{ kind: 'measure', amount: size, base, end: unitAt + 1, isImplied }];
  }
  if (end === at) {
    // A "toilet roll" is a thing, and not a roll of toilet.
    const isPacking =
      (PACKS.has(unit) || isCase(unit)) && !groceryVocabulary().get(tokens[at - 1] + unit.replace(/s$/, ''));
    return isPacking || PACKETS.has(unit) ? [{ kind: 'packing', value, unit, end: at + 1 }] : [];
  }
  if (RUPEES.has(unit)) return [{ kind: 'money', value, end: unitAt + 1 }];
  if (PIECES.has(unit)) return [count({ ofPieces: true })];
  if (PAIRS.has(unit)) return [count({ ofPairs: true }), ...bare];
  if (isCase(unit)) return [count({ ofPacks: true, ofCases: true, ofTrays: TRAYS.has(unit) }), ...bare];
  // "teen patta gobhi" is cabbage, not three strips of cauliflower.
  if (PACKS.has(unit) && !groceryVocabulary().get(unit + tokens[unitAt + 1])?.things[0].isProduce)
    return [count({ ofPacks: true }), ...bare];
  // "das ka dhaniya", "paanch wala Parle-G"
  if (isLink(unit)) return [{ kind: 'money', value, end }];
  // A number with no unit may also be grams or rupees.
  if (value >= LEAST_BARE.grams) bare.push({ kind: 'measure', amount: value, base: 'g', end, isBare: true });
  if (value >= LEAST_BARE.rupees) bare.push({ kind: 'money', value, end, isBare: true });
  return bare;
}

// "do do kilo" is two kilos of each thing named.
function readEach(tokens, at) {
  if (tokens[at] !== tokens[at + 1]) return [];
  return readAmounts(tokens, at + 1)
    .filter(({ isBare }) => !isBare)
    .map((amount) => ({ ...amount, isEach: true }));
}

// "do teen nimbu" and "2-3 kilo" leave it to the shop, which offers the larger.
function readRange(tokens, at) {
  const [least, most] = [at, at + 1].map((place) => readNumber(tokens, place));
  const isRange = least?.end === at + 1 && most?.value === least.value + 1 && most.value <= TOP_OF_RANGES;
  return isRange ? readAmounts(tokens, at + 1).map((amount) => ({ ...amount, isRange })) : [];
}

function readAmounts(tokens, at) {
  const measure = readMeasure(tokens, at);
  if (measure) return withSmallerPart(measure, tokens).map((each) => ({ kind: 'measure', ...each }));
  // "₹20" and "x 2"
  if (tokens[at] === 'x' && isDigits(tokens[at + 1]))
    return readAmounts(tokens, at + 1)
      .slice(0, 1)
      .map((amount) => ({ ...amount, isBare: false }));
  if (RUPEES.has(tokens[at]) && tokens[at].length <= 2 && isDigits(tokens[at + 1])) {
    const hasUnitToo = RUPEES.has(tokens[at + 2]) && tokens[at + 2] !== '₹';
    return [{ kind: 'money', value: Number(tokens[at + 1]), end: at + (hasUnitToo ? 3 : 2) }];
  }
  if (tokens[at] !== 'a') return readUnit(tokens, at, readNumber(tokens, at) ?? { value: 1, end: at });
  // "a quarter kilo", or "a packet"
  return readNumber(tokens, at + 1)
    ? readAmounts(tokens, at + 1)
    : readUnit(tokens, at, { value: 1, end: at + 1 });
}

// The unit that a price is for: "kilo", "per kg", "/100 g", "darjan", "each", "ka ek".
function readPer(tokens, at) {
  const one = OF.has(tokens[at]) && readNumber(tokens, at + 1);
  if (one?.value === 1) return readPer(tokens, one.end) ?? { end: one.end };
  const unitAt = PER.has(tokens[at]) ? at + 1 : at;
  const unit = tokens[unitAt];
  const measure = unitAt > at && readMeasure(tokens, unitAt);
  if (measure) return { perAmount: measure.amount, end: measure.end };
  const perAmount = MEASURE_WORDS.get(unit)?.size ?? OLD_WEIGHTS.get(unit);
  if (perAmount) return { perAmount, end: unitAt + 1 };
  if (DOZENS.has(unit)) return { perPieces: 12, end: unitAt + 1 };
  return PIECES.has(unit) || PACKS.has(unit) || isCase(unit) || EACH.has(unit) ? { end: unitAt + 1 } : null;
}

// "₹150 kilo", "150 per kg", "150 ke bhav", "at 150"
function readPrice(tokens, at) {
  const isLed = PRICE_LEADS.has(tokens[at]);
  const signAt = isLed ? at + 1 : at;
  const hasSign = RUPEES.has(tokens[signAt]) && tokens[signAt].length <= 2;
  const number = readNumber(tokens, hasSign ? signAt + 1 : signAt);
  if (!number) return [];
  const perAt = RUPEES.has(tokens[number.end]) ? number.end + 1 : number.end;
  const per = readPer(tokens, perAt);
  const unitEnd = per?.end ?? perAt;
  const rateAt = OF.has(tokens[unitEnd]) ? unitEnd + 1 : unitEnd;
  const price = { kind: 'rate', value: number.value, ...per, end: unitEnd };
  const isMoney = hasSign || perAt > number.end;
  if (RATES.has(tokens[rateAt]) && (rateAt > unitEnd || !startsNumber(tokens[rateAt + 1])))
    return [{ ...price, end: rateAt + 1 }];
  if (RATES.has(tokens[at])) return [price];
  if (!per) return isLed ? [{ ...price, kind: 'money', isBare: !isMoney }] : [];
  const isBare =
    !isMoney && !((PER.has(tokens[perAt]) || EACH.has(tokens[perAt])) && number.value >= LEAST_BARE.rupees);
  return isBare && (per.perAmount !== 1000 || number.value < LEAST_BARE.rupees || isLed)
    ? []
    : [{ ...price, isBare }];
}

/**
 * Each amount that may start at a token, with its `start`, `end` and first `word`. Its `kind` is one of:
 * - `count` or `money`, with a `value`,
 * - `measure`, with an `amount` of grams or millilitres,
 * - `rate`, with a `value` in rupees for `perAmount` grams or millilitres, for `perPieces`, or else for one,
 * - `packing`, for a "packet" or "bottle" said apart from its number.
 * `namesVariant` marks one that picks a pack instead of saying how much: "500 gram wala", "das rupaye wala".
 * `isBare` marks one whose unit was not said.
 */
export function amountsAt(tokens, at) {
  const word = tokens[at];
  if (!startsNumber(word) && !isUnit(word) && !PRICE_LEADS.has(word) && word !== 'a') return [];
  return [
    ...readAmounts(tokens, at),
    ...readEach(tokens, at),
    ...readRange(tokens, at),
    ...readPrice(tokens, at),
  ]
    .filter((amount) => (amount.value ?? amount.amount) > 0)
    .flatMap((amount) => {
      let { end } = amount;
      if (FULL.has(tokens[end])) end += 1;
      const namesVariant = WALA.has(tokens[end]);
      const isLinked = isLink(tokens[end]);
      if (isLinked) end += 1;
      const read = { ...amount, word, start: at, end, namesVariant, isLinked };
      if (EACH.has(tokens[end]) && amount.kind !== 'money') return { ...read, end: end + 1, isEach: true };
      // "500 gram ka packet" is one pack of that size.
      const isPack = (amount.kind === 'measure' || amount.kind === 'money') && PACKS.has(tokens[end]);
      return isPack ? [{ ...read, end: end + 1, namesVariant: true }, read] : read;
    });
}

/** An item's amounts by kind, or null when they can't belong to one item. Of two measures, one is the pack's `size`. */
export function sortAmounts(amounts) {
  const asked = {};
  for (const amount of amounts) {
    const held = asked[amount.kind];
    if (!held) asked[amount.kind] = amount;
    else if (amount.kind !== 'measure' || asked.size || held.namesVariant === amount.namesVariant)
      return null;
    else [asked.size, asked.measure] = held.namesVariant ? [held, amount] : [amount, held];
  }
  // "do doodh ke packet"
  if (asked.packing && asked.count?.isBare) {
    const { unit } = asked.packing;
    asked.count = {
      ...asked.count,
      unit,
      isBare: false,
      ofPacks: true,
      ofCases: isCase(unit),
      ofTrays: TRAYS.has(unit),
    };
  }
  return asked.size && asked.count ? null : asked;
}

export const hasQuantity = ({ count, measure, money }) => Boolean(count || measure || money);

export const mayHoldAmount = (token) =>
  startsNumber(token) || OLD_WEIGHTS.has(token) || DOZENS.has(token) || MEASURE_WORDS.has(token);
