import { MEASURED_UNITS } from '../../stock/units.js';
import { readNumber, startsNumber } from './numbers.js';
import { remembering } from './remember.js';
import { isDigits, tokenise, wordMap } from './tokens.js';

export const MEASURE_WORDS = wordMap([
  [
    MEASURED_UNITS.kg,
    'kg kgs kilo kilos killo kilogram kilograms किलो किलोग्राम केजी किग्रा कीलो kilogramme keelo किलों',
  ],
  [MEASURED_UNITS.g, 'g gm gms gr grm grms gram grams gramme graam ग्राम ग्रा जीएम'],
  [MEASURED_UNITS.l, 'l lt lts ltr ltrs lit litre litres liter liters litar leetar लीटर लिटर ली'],
  [
    MEASURED_UNITS.ml,
    'ml mls mili milli millilitre millilitres milliliter mililiter mililitre एमएल मिली मिलीलीटर',
  ],
]);

const SIZE_TERM = /^([\d.]+)(g|ml)$/;

/** A weight or volume that starts at a token, as `{ amount, base, end }` in grams or millilitres, or null. */
export function readMeasure(tokens, at) {
  const number = readNumber(tokens, at);
  if (!number) return null;
  const unitAt = tokens[number.end] === 'a' ? number.end + 1 : number.end; // "half a kilo"
  const spelledOut = MEASURE_WORDS.get(tokens[unitAt] + tokens[unitAt + 1]); // "के जी", "kilo gram"
  const unit = spelledOut ?? MEASURE_WORDS.get(tokens[unitAt]);
  if (!unit) return null;
  const end = unitAt + (spelledOut ? 2 : 1);
  return { amount: Math.round(number.value * unit.size * 1000) / 1000, base: unit.base, end };
}

/** Tokens, with each pack size in one spelling: "half kg", "500 gm" and "0.5kg" are all the term "500g". */
export function toTerms(text) {
  const tokens = tokenise(text);
  const terms = [];
  for (let at = 0; at < tokens.length; at++) {
    const measure = startsNumber(tokens[at]) && readMeasure(tokens, at);
    terms.push(measure ? measure.amount + measure.base : tokens[at]);
    if (measure) at = measure.end - 1;
  }
  return terms;
}

export function sizeOfTerm(term) {
  const [, amount, base] = (isDigits(term) && SIZE_TERM.exec(term)) || [];
  return base ? { amount: Number(amount), base } : null;
}

/** What one pack of a product holds, by its name. `each` differs from `amount` in a multipack: "4x100 g". */
export const packSizeOf = remembering((name) => {
  const terms = toTerms(name);
  const at = terms.map(sizeOfTerm).findLastIndex(Boolean);
  if (at < 0) return null;
  const { amount, base } = sizeOfTerm(terms[at]);
  const pieces = (terms[at - 1] === 'x' && Number(terms[at - 2])) || 1;
  return { amount: amount * pieces, each: amount, base };
}, 2000);
