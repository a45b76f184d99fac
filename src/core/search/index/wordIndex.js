import { toTerms } from '../text/sizes.js';
import { allSounds, soundOfInitials } from '../text/sounds.js';
import { isDevanagari, isDigits, isMark } from '../text/tokens.js';
import { ROLE } from '../vocabulary/vocabulary.js';
import { createLexicon } from './lexicon.js';
import { describeName } from './nameShape.js';
import { FIELDS, PLACES_PER_SLOT } from './places.js';

const BATCH = 500;
const MOST_READ_AHEAD = 10_000;
const NONE = [];

const hasSameText = (one, other) =>
  one.name === other.name &&
  one.brand === other.brand &&
  one.category === other.category &&
  one.otherNames === other.otherNames;

// Selling at all counts for much, and each doubling for a little more, up to about a thousand sales.
const popularityOf = ({ salesCount }) =>
  salesCount > 0 ? 3 + Math.min(8, 0.8 * Math.log2(salesCount)) + salesCount / 1e7 : 0;

function meaningOf({ text, sounds }, vocabulary) {
  const listed = vocabulary.get(text) ?? (text.endsWith('s') ? vocabulary.get(text.slice(0, -1)) : null);
  if (listed) return listed;
  // Short English words sound like Hindi ones by chance.
  return ((text.length > 4 || isDevanagari(text)) && vocabulary.withSound(sounds[0])[0]) || null;
}

/**
 * Records by the words in them. Each record has a slot in `documents`, and each word a list of postings: a slot
 * and the word's place in that record, in one integer.
 */
export function createWordIndex(getVocabulary) {
  const lexicon = createLexicon();
  const words = new Map();
  const labels = new Map(); // brands and categories repeat, so each is read once
  const namesAhead = new Map();
  const slots = new Map();
  const documents = [];
  const freeSlots = [];
  let newWords = [];

  function wordFor(text) {
    let word = words.get(text);
    if (!word) {
      const role = isDigits(text) || isMark(text) ? ROLE.packaging : ROLE.description;
      word = {
        text,
        role,
        postings: [],
        sounds: NONE,
        meaning: null,
        pairs: null,
        letters: 0,
        isHindi: false,
        consonants: null,
      };
      words.set(text, word);
      if (!isMark(text)) newWords.push(word);
    }
    return word;
  }

  const wordsIn = (text) => (text ? toTerms(text).map(wordFor) : NONE);

  function labelWords(text) {
    if (!labels.has(text)) labels.set(text, wordsIn(text));
    return labels.get(text);
  }

  function learnNewWords() {
    const spoken = newWords.filter(({ text }) => !isDigits(text));
    allSounds(spoken.map(({ text }) => text)).forEach((sounds, at) => {
      const word = spoken[at];
      const initials = soundOfInitials(word.text);
      word.sounds = initials ? [...sounds, initials] : sounds;
      word.meaning = meaningOf(word, getVocabulary());
      word.role = word.meaning?.role ?? ROLE.description;
      word.pairs = getVocabulary().pairsEndingIn(word.text) ?? null;
    });
    newWords.forEach(lexicon.add);
    newWords = [];
  }

  function post(slot, { first, last }, fieldWords, except) {
    let place = first;
    for (let at = 0; at < fieldWords.length; at++) {
      const word = fieldWords[at];
      if (word.letters === 0 || except?.includes(word)) continue; // a mark has no place
      word.postings.push(slot * PLACES_PER_SLOT + place);
      if (place < last) place += 1;
    }
  }

  const fieldsOf = (record) => ({
    name: namesAhead.get(record.name) ?? wordsIn(record.name),
    otherNames: wordsIn(record.otherNames),
    brand: labelWords(record.brand),
    category: labelWords(record.category),
  });

  /** Does most of the work for records that may soon be added. Until they are, no search finds them. */
  function readAhead(records) {
    if (namesAhead.size > MOST_READ_AHEAD) namesAhead.clear();
    for (const record of records) namesAhead.set(record.name, fieldsOf(record).name);
    learnNewWords();
  }

  function addBatch(records) {
    const read = records.map(fieldsOf);
    learnNewWords();
    records.forEach((record, at) => {
      const { name, otherNames, brand, category } = read[at];
      const slot = freeSlots.pop() ?? documents.length;
      slots.set(record.id, slot);
      namesAhead.delete(record.name);
      documents[slot] = describeName(name, record, popularityOf(record));
      post(slot, FIELDS.name, name);
      post(slot, FIELDS.otherNames, otherNames);
      post(slot, FIELDS.brand, brand, name);
      post(slot, FIELDS.category, category, name);
    });
  }

  /** Returns whether anything was held under these ids. */
  function remove(ids) {
    const touched = new Set();
    const freeBefore = freeSlots.length;
    for (const id of ids) {
      const slot = slots.get(id);
      if (slot === undefined) continue;
      for (const word of Object.values(fieldsOf(documents[slot].record)).flat()) touched.add(word);
      documents[slot] = null;
      slots.delete(id);
      freeSlots.push(slot);
    }
    for (const word of touched) {
      word.postings = word.postings.filter((posting) => documents[Math.floor(posting / PLACES_PER_SLOT)]);
    }
    return freeSlots.length > freeBefore;
  }

  /** Returns whether any text changed. A sale or a new price only swaps the record. */
  function upsert(records) {
    const reworded = new Map();
    for (const record of records) {
      const document = documents[slots.get(record.id) ?? documents.length];
      if (document && !reworded.has(record.id) && hasSameText(document.record, record)) {
        document.record = record;
        document.popularity = popularityOf(record);
      } else {
        reworded.set(record.id, record);
      }
    }
    remove(reworded.keys());
    const added = [...reworded.values()];
    for (let at = 0; at < added.length; at += BATCH) addBatch(added.slice(at, at + BATCH));
    return added.length > 0;
  }

  return { lexicon, documents, documentOf: (id) => documents[slots.get(id)], readAhead, upsert, remove };
}
