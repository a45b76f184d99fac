import { HINDI } from './hindiNumbers.js';
import { isDigits, wordMap, wordSet } from './tokens.js';

const ENGLISH = wordMap([
  [1, 'one वन'],
  [2, 'two couple टू'],
  [3, 'three थ्री'],
  [4, 'four फोर'],
  [5, 'five फाइव'],
  [6, 'six सिक्स'],
  [7, 'seven सेवन सेवेन'],
  [8, 'eight एट'],
  [9, 'nine नाइन'],
  [10, 'ten टेन'],
  [11, 'eleven इलेवन'],
  [12, 'twelve ट्वेल्व'],
  [13, 'thirteen थर्टीन'],
  [14, 'fourteen फोर्टीन'],
  [15, 'fifteen फिफ्टीन'],
  [16, 'sixteen सिक्सटीन'],
  [17, 'seventeen सेवेंटीन'],
  [18, 'eighteen एटीन'],
  [19, 'nineteen नाइनटीन'],
  [20, 'twenty ट्वेंटी'],
  [30, 'thirty थर्टी'],
  [40, 'forty फोर्टी'],
  [50, 'fifty फिफ्टी'],
  [60, 'sixty सिक्सटी'],
  [70, 'seventy सेवेंटी'],
  [80, 'eighty एटी'],
  [90, 'ninety नाइंटी'],
  [0.5, 'half हाफ'],
  [0.25, 'quarter quarters क्वार्टर'],
]);

// Added to the number that follows: सवा दो is 2.25, पौने दो 1.75, साढ़े तीन 3.5. Alone they work on one.
const ADJUSTERS = wordMap([
  [0.25, 'sawa sava savaa sawaa सवा'],
  [-0.25, 'paun pauna paune pone pona पौन पौना पौने'],
  [0.5, 'sadhe saadhe sade saade sarhe साढ़े साढे साड़े साडे'],
]);

const SCALES = wordMap([
  [100, 'sau hundred सौ सो हंड्रेड'],
  [1000, 'hazar hazaar hajar hajaar thousand हजार'],
]);

const POINT = wordSet('point dashamlav पॉइंट प्वाइंट पाइंट दशमलव');
const AND = wordSet('and एंड');
export const NUMBER_WORDS = new Set(
  [HINDI, ENGLISH, ADJUSTERS, SCALES, POINT].flatMap((words) => [...words.keys()]),
);

export const startsNumber = (token) => isDigits(token) || NUMBER_WORDS.has(token);

export const valueOfWord = (token) => HINDI.get(token) ?? ENGLISH.get(token);

export const englishWordFor = (value) => [...ENGLISH.keys()].find((word) => ENGLISH.get(word) === value);

function readFraction(tokens, at) {
  if (tokens[at + 1] !== '/') return null;
  const value = tokens[at] / tokens[at + 2];
  return value < 1 && tokens[at + 2] <= 4 ? { value, end: at + 3 } : null;
}

function readEnglish(tokens, at) {
  const value = ENGLISH.get(tokens[at]);
  const next = ENGLISH.get(tokens[at + 1]);
  if (value >= 20 && next >= 1 && next < 10) return { value: value + next, end: at + 2 };
  if (value === 3 && next === 0.25) return { value: 0.75, end: at + 2 };
  if (value >= 1 && value < 10 && next >= 20) {
    const tens = readEnglish(tokens, at + 1); // "two fifty"
    return { value: value * 100 + tens.value, end: tens.end };
  }
  return { value, end: at + 1 };
}

function readSimple(tokens, at) {
  const token = tokens[at];
  if (HINDI.has(token)) return { value: HINDI.get(token), end: at + 1 };
  if (ENGLISH.has(token)) return readEnglish(tokens, at);
  if (!isDigits(token)) return null;
  const part = readFraction(tokens, at + 1);
  if (part) return { value: Number(token) + part.value, end: part.end };
  return readFraction(tokens, at) ?? { value: Number(token), end: at + 1 };
}

// "one point five", "point two five"
function readDecimal(tokens, at) {
  const whole = readSimple(tokens, at) ?? { value: 0, end: at };
  if (!POINT.has(tokens[whole.end])) return null;
  let digits = '';
  let end = whole.end + 1;
  for (
    let part;
    digits.length < 3 && Number.isInteger((part = readSimple(tokens, end))?.value);
    end = part.end
  ) {
    digits += part.value;
  }
  return digits ? { value: whole.value + Number(`0.${digits}`), end } : null;
}

function readAdjusted(tokens, at) {
  const adjustment = ADJUSTERS.get(tokens[at]);
  if (adjustment !== undefined) {
    const { value, end } = readSimple(tokens, at + 1) ?? { value: 1, end: at + 1 };
    return { value: value + adjustment * (value >= 100 ? 100 : 1), end };
  }
  const number = readDecimal(tokens, at) ?? readSimple(tokens, at);
  if (!number || !AND.has(tokens[number.end])) return number;
  const partAt = number.end + (tokens[number.end + 1] === 'a' ? 2 : 1); // "one and a half"
  const part = ENGLISH.get(tokens[partAt]);
  return part < 1 ? { value: number.value + part, end: partAt + 1 } : number;
}

/** The longest number that starts at a token, in digits or words, as `{ value, end }`, or null. */
export function readNumber(tokens, at) {
  const count = SCALES.has(tokens[at]) ? { value: 1, end: at } : readAdjusted(tokens, at);
  const scale = count && SCALES.get(tokens[count.end]);
  if (!scale) return count;
  const value = count.value * scale;
  const rest = readNumber(tokens, count.end + (AND.has(tokens[count.end + 1]) ? 2 : 1));
  return rest && rest.value < scale && rest.value >= 5
    ? { value: value + rest.value, end: rest.end }
    : { value, end: count.end + 1 };
}
