import { isDigits, wordMap, wordSet } from './tokens.js';

const HINDI = wordMap([
  [1, 'ek एक'],
  [2, 'do दो'],
  [3, 'teen तीन'],
  [4, 'char chaar चार'],
  [5, 'panch paanch paach pach पांच पाच'],
  [6, 'chhe che chah chhah chheh cheh chhah छह छः छे छ छै'],
  [7, 'saat sat सात'],
  [8, 'aath ath aat आठ'],
  [9, 'nau नौ'],
  [10, 'das dus दस'],
  [11, 'gyarah gyara ग्यारह'],
  [12, 'barah baarah bara बारह'],
  [13, 'terah तेरह'],
  [14, 'chaudah chauda चौदह'],
  [15, 'pandrah pandra पंद्रह पन्द्रह'],
  [16, 'solah sola सोलह'],
  [17, 'satrah satra सत्रह'],
  [18, 'atharah athara अठारह अट्ठारह'],
  [19, 'unnis unnees उन्नीस'],
  [20, 'bees bis बीस'],
  [21, 'ikkis ikkees इक्कीस'],
  [22, 'bais baees बाईस'],
  [23, 'teis teees तेईस'],
  [24, 'chaubis chaubees चौबीस'],
  [25, 'pachis pachees pachchis pacchis पच्चीस पचीस'],
  [30, 'tees tis तीस'],
  [35, 'paintis paintees पैंतीस'],
  [40, 'chalis chalees chaalis चालीस'],
  [45, 'paintalis paintalees पैंतालीस'],
  [50, 'pachas pachaas पचास'],
  [55, 'pachpan पचपन'],
  [60, 'saath साठ'],
  [65, 'painsath पैंसठ'],
  [70, 'sattar सत्तर'],
  [75, 'pachhattar pachattar पचहत्तर'],
  [80, 'assi अस्सी'],
  [85, 'pachasi पचासी'],
  [90, 'nabbe नब्बे'],
  [95, 'pachanve पचानवे'],
  [0.5, 'aadha adha aadhi adhi aadhe adhe आधा आधी आधे'],
  [1.5, 'dedh ded derh dhed डेढ़ डेढ डेड़ डेड'],
  [2.5, 'dhai dhaai adhai arhai ढाई अढ़ाई ढाइ'],
]);

const ENGLISH = wordMap([
  [1, 'one वन'],
  [2, 'two टू'],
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
  [13, 'thirteen'],
  [14, 'fourteen'],
  [15, 'fifteen फिफ्टीन'],
  [16, 'sixteen'],
  [17, 'seventeen'],
  [18, 'eighteen'],
  [19, 'nineteen'],
  [20, 'twenty ट्वेंटी'],
  [30, 'thirty थर्टी'],
  [40, 'forty फोर्टी'],
  [50, 'fifty फिफ्टी'],
  [60, 'sixty'],
  [70, 'seventy'],
  [80, 'eighty'],
  [90, 'ninety'],
  [0.5, 'half हाफ'],
  [0.25, 'quarter क्वार्टर'],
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

const AND = wordSet('and एंड');
const NUMBER_WORDS = new Set([HINDI, ENGLISH, ADJUSTERS, SCALES].flatMap((words) => [...words.keys()]));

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

function readAdjusted(tokens, at) {
  const adjustment = ADJUSTERS.get(tokens[at]);
  if (adjustment !== undefined) {
    const { value, end } = readSimple(tokens, at + 1) ?? { value: 1, end: at + 1 };
    return { value: value + adjustment * (value >= 100 ? 100 : 1), end };
  }
  const number = readSimple(tokens, at);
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
