import { readNumber, startsNumber } from '../text/numbers.js';
import { MEASURE_WORDS, readMeasure } from '../text/sizes.js';
import { isDigits, wordMap, wordSet } from '../text/tokens.js';
import { groceryVocabulary } from '../vocabulary/vocabulary.js';

const PACKS = wordSet(`
  packet packets paket pkt pack packs pouch pouches sachet sachets bottle bottles botal dabba dabbe dibba dibbe
  dabbi dibbi box boxes bag bags bori thaili tin tins can cans jar jars tube tubes tikiya tikki batti gaddi bunch
  bundle patta strip pudiya shishi sheeshi katta katte roll rolls packit paiket
  glass gilas cup cups plate plates set guchha loaf loaves bar bars canister
  पैकेट पैकेट्स पेकेट पैकिट पैक पाउच बोतल बोतलें बॉटल डिब्बा डिब्बे डब्बा डब्बे डिब्बी डब्बी बॉक्स बैग बोरी थैली
  टिन कैन जार ट्यूब टिकिया टिक्की बट्टी गड्डी बंडल पत्ता पुड़िया शीशी कट्टा कट्टे रोल थैलियां बोरियां
  गिलास ग्लास कप प्लेट सेट गुच्छा गुच्छे पत्ते गड्डियां डिब्बियां पैकेटें बोटल बोरा बोरे`);
// Each holds many of a product, and only a tray of eggs holds a known number.
export const TRAYS = wordSet('tray trays crate crates caret ट्रे क्रेट कैरेट');
export const CASES = wordSet('peti petiyan carton cartons ladi पेटी पेटियां कार्टन लड़ी');
export const PAIRS = wordSet('pair pairs jodi joda jode jora जोड़ी जोड़ा जोड़े');
export const PIECES = wordSet('piece pieces pc pcs nag nos u unit units x tho पीस नग ठो');
const DOZENS = wordSet('dozen dozens darjan darzan drjan दर्जन डजन');
export const QUARTERS = wordSet('pav paav pao pau paw पाव पाओ');
const RUPEES = wordSet(`
  rupaye rupaiye rupay rupye rupaya rupiya rupiye rupee rupees rupe rs ₹ रुपये रुपए रूपये रूपए रुपया रुपे रु रुपीस`);
const OF = wordSet('ka ki ke worth का की के');
const WALA = wordSet('wala wali wale vala vali vale waala waali waale वाला वाली वाले वला');
const EACH = wordSet('each ईच');
const FULL = wordSet('bhar भर');
const TOP_OF_RANGES = 8;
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
  const count = (fields) => ({ kind: 'count', value, end: unitAt + 1, ...fields });
  const bare = end > at ? [count({ end, isBare: true })] : [];

  if (DOZENS.has(unit)) return [count({ value: value * 12, ofPieces: true })];
  // पाव is a quarter kilo, and also bread.
  if (OLD_WEIGHTS.has(unit)) {
    const pastKilo = unitAt + (MEASURE_WORDS.has(tokens[unitAt + 1]) ? 2 : 1);
    return [{ kind: 'measure', amount: value * OLD_WEIGHTS.get(unit), base: 'g', end: pastKilo }, ...bare];
  }
  const { base, size } = MEASURE_WORDS.get(unit) ?? {};
  if (size === 1000 && unit.length > 3) return [{ kind: 'measure', amount: size, base, end: unitAt + 1 }];
  if (end === at) return [];
  if (RUPEES.has(unit)) return [{ kind: 'money', value, end: unitAt + 1 }];
  if (PIECES.has(unit)) return [count({ ofPieces: true })];
  if (PAIRS.has(unit)) return [count({ ofPairs: true }), ...bare];
  if (TRAYS.has(unit) || CASES.has(unit))
    return [count({ ofPacks: true, ofCases: true, ofTrays: TRAYS.has(unit) }), ...bare];
  // "teen patta gobhi" is cabbage, not three strips of cauliflower.
  if (PACKS.has(unit) && !groceryVocabulary().get(unit + tokens[unitAt + 1])?.things[0].isProduce)
    return [count({ ofPacks: true }), ...bare];
  // "das ka dhaniya", "paanch wala Parle-G"
  return OF.has(unit) || WALA.has(unit) ? [{ kind: 'money', value, end }] : bare;
}

// "do do kilo" is two kilos of each thing named.
function readEach(tokens, at) {
  const measure = tokens[at] === tokens[at + 1] && !isDigits(tokens[at]) && readMeasure(tokens, at + 1);
  return measure ? [{ kind: 'measure', ...measure, isEach: true }] : [];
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
  if (isDigits(tokens[at + 1]) && (RUPEES.has(tokens[at]) || tokens[at] === 'x')) {
    return [{ kind: tokens[at] === 'x' ? 'count' : 'money', value: Number(tokens[at + 1]), end: at + 2 }];
  }
  if (tokens[at] !== 'a') return readUnit(tokens, at, readNumber(tokens, at) ?? { value: 1, end: at });
  // "a quarter kilo", or "a packet"
  return readNumber(tokens, at + 1)
    ? readAmounts(tokens, at + 1)
    : readUnit(tokens, at, { value: 1, end: at + 1 });
}

/**
 * Each amount that may start at a token, with its `end`:
 * a `count` or `money` with a `value`, or a `measure` with an `amount` of grams or millilitres.
 * `namesVariant` marks one that picks a pack instead of saying how much: "500 gram wala", "das rupaye wala".
 */
export function amountsAt(tokens, at) {
  return [...readAmounts(tokens, at), ...readEach(tokens, at), ...readRange(tokens, at)]
    .filter((amount) => (amount.value ?? amount.amount) > 0)
    .flatMap((amount) => {
      let { end } = amount;
      if (FULL.has(tokens[end])) end += 1;
      const namesVariant = WALA.has(tokens[end]);
      if (namesVariant || OF.has(tokens[end])) end += 1;
      const read = { ...amount, start: at, end, namesVariant };
      if (EACH.has(tokens[end])) return { ...read, end: end + 1, isEach: true };
      // "500 gram ka packet" is one pack of that size.
      const isPack = amount.kind !== 'count' && PACKS.has(tokens[end]);
      return isPack ? [{ ...read, end: end + 1, namesVariant: true }, read] : read;
    });
}

export const mayHoldAmount = (token) =>
  startsNumber(token) || OLD_WEIGHTS.has(token) || DOZENS.has(token) || MEASURE_WORDS.has(token);
