import { toAsciiDigits } from '../money/parse.js';
import { codesOf } from '../products/codes.js';
import { barcodeKey } from './barcode.js';
import { matchTerms, queryTerms, wordKey } from './index/query.js';
import { rankMatches } from './index/ranking.js';
import { createReader } from './index/readings.js';
import { createWordIndex } from './index/wordIndex.js';
import { isDevanagari, tokenise } from './text/tokens.js';
import { groceryVocabulary, wellKnownBrands } from './vocabulary/vocabulary.js';

const LOOKS_LIKE_CODE = /^(?=.*\d)\S{4,}$/;
const MOST_WAITING = 1000;
const MOST_REMEMBERED = 300;
const LEADING_PLACES = 5;
const MOST_COMPLETIONS = 4;
const SHORTEST_BEGINNING = 4;

/**
 * Finds products by name, other names, brand, category or barcode, however they are spelt and in either script.
 * A product is `{ id, name }`, and may have `brand`, `category`, `otherNames`, `barcode` and `salesCount`.
 * Products are treated as immutable: pass a changed one to `upsert` as a new object.
 * The first thousand are only queued, so that an app can draw them before it pays for the vocabulary and the index.
 * `warmUp` pays at a quiet moment, or else the first search does.
 */
export function createProductSearch(products = [], getVocabulary = groceryVocabulary) {
  const index = createWordIndex(getVocabulary);
  const reader = createReader(index.lexicon, getVocabulary);
  const remembered = new Map();
  let meanings = new Map();
  let waiting = [];

  function warmUp() {
    if (!waiting) return;
    getVocabulary();
    wellKnownBrands();
    index.upsert(waiting);
    waiting = null;
  }

  function findMatches(text, limit) {
    const terms = queryTerms(text);
    if (terms.length === 0 || limit < 1) return [];
    warmUp();
    function attempt(insists) {
      const hits = matchTerms(terms, reader, index.documents.length, insists);
      return hits ? rankMatches(hits, index.documents, limit) : [];
    }
    const matches = attempt(false);
    return matches.length > 0 ? matches : attempt(true).map((match) => ({ ...match, isStretched: true }));
  }

  function withLearned(text, matches) {
    const document = meanings.size > 0 && index.documentOf(meanings.get(wordKey(text)));
    if (!document) return matches;
    const { record, popularity } = document;
    const learned = {
      record,
      popularity,
      score: matches[0]?.score ?? 0,
      fit: 0,
      hasLastTerm: true,
      learnedWord: wordKey(text),
    };
    return [learned, ...matches.filter((match) => match.record !== record)];
  }

  /** Makes each word, in the spelling of `wordKey`, find its product first. Takes `[[word, productId], …]`. */
  function setMeanings(pairs) {
    meanings = new Map(pairs);
    remembered.clear();
  }

  function hasWord(text) {
    warmUp();
    return index.lexicon.get(text)?.postings.length > 0;
  }

  function hasSound(text) {
    warmUp();
    return reader.spellingsOf(text).size > 0;
  }

  /** Whether some product's name has these two words side by side. */
  function areNeighbours(word, next) {
    warmUp();
    const [firsts, seconds] = [word, next].map((text) => [...reader.spellingsOf(text).keys()]);
    if (firsts.length === 0 || seconds.length === 0) return false;
    const postings = new Set(firsts.flatMap((first) => first.postings));
    return seconds.some((second) => second.postings.some((posting) => postings.has(posting - 1)));
  }

  /** Matches on words alone, best first, each with its `record` and how well it fits. */
  function rank(text, limit) {
    // An order is read afresh at each key, and asks again about all its earlier words.
    if (remembered.size > MOST_REMEMBERED) remembered.clear();
    if (!(remembered.get(text)?.limit >= limit))
      remembered.set(text, { limit, matches: withLearned(text, findMatches(text, limit)) });
    return remembered.get(text).matches.slice(0, limit);
  }

  // The whole code, or the digits at either end of it, which is what people read off a torn label.
  function findByCode(code) {
    const key = barcodeKey(code);
    const significant = code.replace(/^0+/, '');
    const whole = [];
    const partial = [];
    for (const document of index.documents) {
      const record = document?.record;
      if (!record?.barcode && !record?.packs?.length) continue;
      for (const barcode of record.barcodes ? codesOf(record) : [record.barcode]) {
        if (!barcode?.includes(significant)) continue;
        if (barcodeKey(barcode) === key) whole.push(record);
        else if (barcode.startsWith(code) || barcode.endsWith(code)) partial.push(record);
      }
    }
    return { whole, partial };
  }

  // Half a word may begin several. So that thirty Lizols don't bury Lijjat under लिज्, each word gets a place early on.
  function withOtherCompletions(text, records) {
    const terms = records.length > LEADING_PLACES && isDevanagari(text.at(-1)) ? queryTerms(text) : [];
    if (!(terms.at(-1)?.length >= SHORTEST_BEGINNING)) return records;
    const shown = records.slice(0, LEADING_PLACES);
    for (const word of reader.completionsOf(terms.at(-1)).slice(0, MOST_COMPLETIONS)) {
      if (shown.some(({ name }) => tokenise(name).includes(word))) continue;
      const [match] = rank([...terms.slice(0, -1), word].join(' '), 1);
      if (match && !match.isStretched) shown.push(match.record);
    }
    return [...new Set([...shown, ...records])];
  }

  function search(text, limit = 20) {
    const named = withOtherCompletions(
      text,
      rank(text, limit).map(({ record }) => record),
    ).slice(0, limit);
    const code = toAsciiDigits(text.trim());
    if (!LOOKS_LIKE_CODE.test(code)) return named;
    const { whole, partial } = findByCode(code);
    return [...new Set([...whole, ...named, ...partial])].slice(0, limit);
  }

  function upsert(changed) {
    remembered.clear();
    if (waiting?.length + changed.length > MOST_WAITING) warmUp();
    if (waiting) waiting.push(...changed);
    else if (index.upsert(changed)) reader.forget();
  }

  function remove(ids) {
    remembered.clear();
    if (waiting) waiting = waiting.filter(({ id }) => !ids.includes(id));
    else if (index.remove(ids)) reader.forget();
  }

  upsert(products);
  return {
    search,
    rank,
    hasWord,
    hasSound,
    areNeighbours,
    setMeanings,
    upsert,
    remove,
    warmUp,
    readAhead: index.readAhead,
  };
}
