import once from 'lodash/once.js';
import { startsNumber } from '../text/numbers.js';
import { MEASURE_WORDS } from '../text/sizes.js';
import { fold, isDigits, isMark, tokenise, wordSet } from '../text/tokens.js';
import * as talk from '../vocabulary/talk.js';
import { areOneName, namesGoods, thingsNamed } from '../vocabulary/meanings.js';
import { groceryVocabulary } from '../vocabulary/vocabulary.js';
import { amountsAt, isLink, isUnit, PACKETS } from './amounts.js';
import { findKhataName } from './khata.js';
import { MAYBE_A_COUNT, withoutLayout } from './layout.js';
import { mendAmounts } from './mishearing.js';

/** What parted a word from the one before it, weakest first. */
export const GAP = { none: 0, talk: 1, pause: 2, conjunction: 3, line: 4 };

const MARK_GAPS = { '(': GAP.talk, ',': GAP.pause, '।': GAP.pause, '+': GAP.conjunction, '\n': GAP.line };
// "and" may also be part of a name, as in "Hide and Seek".
const ANDS = wordSet('and & n nd एंड एण्ड ऐंड');
const PLUS = wordSet('plus प्लस');
const HEADINGS = wordSet(talk.HEADINGS);
const LAMPS = wordSet('diya diye दिया दिए दिये');
const LENTILS = wordSet('dal daal डाल');
// A number beside one of these is a time, an address or a payment.
const AFTER_OTHER_NUMBER = wordSet(`
  baje bje am pm oclock second sec minute minutes min mins ghanta ghante hour hours din days km tarikh baat baar th nd rd st floor
  january february march april june july august september october november december
  udhar udhaar cash nakad nagad upi baki baaki jama advance note
  बजे सेकंड बार मिनट घंटा घंटे दिन तारीख बात उधार नकद नगद कैश बाकी जमा नोट`);
const BEFORE_OTHER_NUMBER = wordSet(`
  flat house room plot sector block gali ward tower wing phase makan pin total paid baki baaki balance
  फ्लैट मकान सेक्टर गली वार्ड टोटल कुल बाकी`);
const NUMBER_SIGNS = wordSet('no number नंबर rs ₹ rupaye rupay rupees रुपये रुपए a b c d');
// Reading takes time in the square of a passage's length. A long one ends at its next pause, or at twice this many words.
const LONG_PASSAGE = 60;
const LONGEST_PHRASE = 4;
const LEAST_FIT_OF_NAME = -10;

export const isAnd = (token) => ANDS.has(token);

const spellOut = (pattern) =>
  pattern
    .trim()
    .split(/\s+/)
    .map((choices) => choices.split('|'))
    .reduce((starts, words) => starts.flatMap((start) => words.map((word) => `${start} ${word}`)));

/** Each phrase that is no part of an item, with its kind. */
export const talkPhrases = once(() => {
  const lists = {
    smallTalk: talk.SMALL_TALK,
    filler: talk.FILLERS,
    asking: `${talk.ASKING},${talk.COMPOUND_VERBS}`,
    address: talk.FORMS_OF_ADDRESS,
    conjunction: talk.CONJUNCTIONS,
    afterPurpose: talk.AFTER_PURPOSE,
    beforePurpose: talk.BEFORE_PURPOSE,
    ...talk.CUES,
  };
  const kinds = new Map();
  for (const [kind, list] of Object.entries(lists)) {
    for (const pattern of fold(list).trim().split(/,\s*/)) {
      for (const phrase of pattern.includes('|') ? spellOut(pattern) : [pattern]) kinds.set(phrase, kind);
    }
  }
  return kinds;
});

const isPlainWord = (token) =>
  token !== undefined &&
  !isMark(token) &&
  !startsNumber(token) &&
  !MEASURE_WORDS.has(token) &&
  !isLink(token);

/** Whether two words come side by side in the name of a product or of a thing: "Uncle Chipps", "5 Star". */
export const goTogether = (word, next, shop) =>
  word !== undefined &&
  next !== undefined &&
  (groceryVocabulary().get(word + next)?.words.length > 1 || shop.areNeighbours(word, next));

function isInName(tokens, at, kind, shop) {
  const [before, word, after] = [tokens[at - 1], tokens[at], tokens[at + 1]];
  if (kind === 'conjunction') return PLUS.has(word) && isPlainWord(before) && goTogether(before, word, shop);
  if (kind === 'no') {
    // "Godrej No 1", though not "two Godrej, no, one".
    const isPossible = isPlainWord(before) && goTogether(word, after, shop);
    return isPossible && shop.rank(`${before} ${word} ${after}`, 1)[0]?.fit >= LEAST_FIT_OF_NAME;
  }
  const mayBeName = (token) => isPlainWord(token) && !isAnd(token) && !talkPhrases().has(token);
  // A name may start or end with a small word, as "All Out" does, but seldom with one that joins a sentence.
  if (kind === 'filler' || kind === 'beforePurpose')
    return (
      mayBeName(before) && mayBeName(after) && goTogether(before, word, shop) && goTogether(word, after, shop)
    );
  return (
    (mayBeName(after) && goTogether(word, after, shop)) ||
    (mayBeName(before) && goTogether(before, word, shop))
  );
}

// "5 baje", "flat no 204", "500 rupaye udhar"
function endOfOtherNumber(tokens, at, shop) {
  let end = at + 1;
  if (BEFORE_OTHER_NUMBER.has(tokens[at])) {
    while (NUMBER_SIGNS.has(tokens[end]) || tokens[end] === ' - ') end += 1;
    if (!isDigits(tokens[end]) || MEASURE_WORDS.has(tokens[end + 1]) || namesGoods(tokens[at - 1]))
      return null;
    return end + (NUMBER_SIGNS.has(tokens[end + 1]) ? 2 : 1);
  }
  if (!startsNumber(tokens[at])) return null;
  if (NUMBER_SIGNS.has(tokens[end])) end += 1;
  if (isLink(tokens[end])) end += 1;
  // "2 floor cleaner" is no address.
  if (!AFTER_OTHER_NUMBER.has(tokens[end]) || areOneName(tokens[end], tokens[end + 1]?.replace(/s$/, '')))
    return null;
  const isInGoods = namesGoods(tokens[at - 1]) || namesGoods(tokens[end + 1]);
  return isInGoods && goTogether(tokens[at], tokens[end], shop) ? null : end + 1;
}

// The longest phrase of talk that starts at a token, as `{ kind, end }`, or null.
function talkAt(tokens, at, shop) {
  const numberEnd = endOfOtherNumber(tokens, at, shop);
  if (numberEnd) return { kind: 'smallTalk', end: numberEnd };
  let found = null;
  let phrase = tokens[at];
  for (let end = at + 1; end <= Math.min(tokens.length, at + LONGEST_PHRASE); phrase += ` ${tokens[end++]}`) {
    // In "de do kilo lauki", one "do" serves twice.
    const takesNumber =
      startsNumber(tokens[end - 1]) && (MEASURE_WORDS.has(tokens[end]) || PACKETS.has(tokens[end]));
    if (talkPhrases().has(phrase))
      found = { kind: talkPhrases().get(phrase), end: takesNumber ? end - 1 : end };
  }
  if (!found) return null;
  if (LAMPS.has(tokens[at])) {
    // "do kilo cheeni diya" ends in "gave", and "das diye" and "mitti ke diye" in lamps.
    const before = tokens[at - 1];
    const followsItem = namesGoods(before) || (isLink(before) && startsNumber(tokens[at - 2]) && at > 2);
    if (!followsItem && talkPhrases().get(before) !== 'smallTalk') return null;
  }
  if (LENTILS.has(tokens[at])) {
    // "cheeni daal do" ends in "put it in", and "chana daal do" in lentils.
    const before = tokens[at - 1];
    if (found.end === at + 1 || !isPlainWord(before) || thingsNamed(before)[0]?.isPulse) return null;
    const followsTalk = (talkPhrases().get(before) ?? 'conjunction') !== 'conjunction';
    return (followsTalk && !startsNumber(tokens[found.end])) || namesGoods(before) ? found : null;
  }
  return found.end === at + 1 && isInName(tokens, at, found.kind, shop) ? null : found;
}

// Runs of words that may be part of an item, each with the `gap` and the kinds of talk on either side of it.
function toRuns(words, shop) {
  const tokens = words.map(({ text }) => text);
  const runs = [{ words: [], gap: GAP.line, cues: [] }];
  let amountEnd = 0;

  function part(gap, kind, isTalkNext) {
    if (runs.at(-1).words.length > 0) {
      runs.at(-1).after = kind;
      runs.push({ words: [], gap, cues: [] });
    }
    const run = runs.at(-1);
    // The "nahi" of "paise abhi nahi hain" corrects nothing.
    if (kind === 'replace' && run.before === 'smallTalk' && isTalkNext) return;
    if (kind in talk.CUES)
      run.cues.push({
        kind,
        followsWord: run.gap < GAP.pause,
        followsTalk: run.before === 'smallTalk',
        leadsWord: true,
      });
    else if (gap >= GAP.pause) run.cues.forEach((cue) => (cue.leadsWord = false));
    run.gap = Math.max(run.gap, gap);
    const keepsTalk = kind === 'filler' || (run.before === 'smallTalk' && gap === GAP.pause);
    if (!keepsTalk) run.before = kind;
  }

  for (let at = 0; at < tokens.length; at++) {
    const token = tokens[at];
    const amounts = at < amountEnd ? [] : amountsAt(tokens, at);
    const mayBeTalk = at >= amountEnd && (amounts.length === 0 || startsNumber(token) || isUnit(token));
    const phrase = mayBeTalk && talkAt(tokens, at, shop);
    const isFirst = runs.at(-1).words.length === 0;
    if (phrase) {
      part(
        phrase.kind === 'conjunction' ? GAP.conjunction : GAP.talk,
        phrase.kind,
        talkPhrases().has(tokens[phrase.end]),
      );
      at = phrase.end - 1;
    } else if (at < amountEnd || amounts.length > 0) {
      amountEnd = Math.max(amountEnd, ...amounts.map(({ end }) => end));
      runs.at(-1).words.push(words[at]);
    } else if (isAnd(token) && (isFirst || !isPlainWord(tokens[at - 1]) || !isPlainWord(tokens[at + 1]))) {
      part(GAP.conjunction, 'conjunction');
    } else if (isMark(token) && !isAnd(token)) {
      if (token === MAYBE_A_COUNT) runs.at(-1).mayLackCount = true;
      if (token in MARK_GAPS) part(MARK_GAPS[token], token === '(' ? 'bracket' : 'mark');
    } else if (!isFirst || !isLink(token)) runs.at(-1).words.push(words[at]);
  }
  return runs;
}

function settingOf({ words, before, after }) {
  if (after === 'afterPurpose' || before === 'beforePurpose') return 'purpose';
  if (after !== 'asking' && words.every(({ text }) => HEADINGS.has(text))) return 'heading';
  if (before === 'bracket') return 'bracket';
  const isTalk =
    after === 'smallTalk' || after === 'address' || (before === 'smallTalk' && after !== 'asking');
  return isTalk ? 'talk' : null;
}

function isLoneAmount({ words }) {
  const tokens = words.map(({ text }) => text);
  return amountsAt(tokens, 0).some(({ end }) => end === tokens.length);
}

/**
 * An order as `passages` that can be read apart from each other, and the `customerName` whose khata it goes in.
 * A passage starts at each line, and after the `cues` of a correction. Its `words` leave out the talk, and each has
 * its `text`, the `gap` before it, and the `setting` that it was said in: talk, purpose, heading, bracket or null.
 */
export function toPassages(text, shop, isCustomer = () => false) {
  const isGoods = (token) =>
    namesGoods(token) || Boolean(groceryVocabulary().get(token)) || shop.hasWord(token);
  const words = mendAmounts(
    tokenise(withoutLayout(text)),
    (token) => isGoods(token) || isLink(token) || talkPhrases().has(token),
    shop.hasSound,
  );
  const name = findKhataName(
    words.map((word) => word.text),
    {
      isCustomer,
      isGoods: (token) => isGoods(token) && !talkPhrases().has(token),
      isTalk: (token) => isAnd(token) || (talkPhrases().get(token) ?? 'address') !== 'address',
    },
  );
  const nameWords = name ? words.splice(name.start, name.end - name.start, { text: ',' }) : [];

  const passages = [];
  for (const run of toRuns(words, shop)) {
    const isLong = passages.at(-1)?.words.length > LONG_PASSAGE;
    const startsLine = run.gap >= (isLong ? GAP.pause : GAP.line) && !isLoneAmount(run);
    if (passages.length === 0 || run.cues.length > 0 || startsLine)
      passages.push({ cues: run.cues, mayLackCount: run.mayLackCount, words: [] });
    const setting = settingOf(run);
    run.words.forEach(({ text, isUnsure }, at) => {
      if (passages.at(-1).words.length === 2 * LONG_PASSAGE) passages.push({ cues: [], words: [] });
      passages.at(-1).words.push({ text, isUnsure, setting, gap: at === 0 ? run.gap : GAP.none });
    });
  }
  return { passages, customerName: nameWords.map((word) => word.text).join(' ') || null };
}
