import { QUALITY } from './quality.js';
import { FIELDS, PLACES_PER_SLOT, placesOf } from './places.js';

const SLOT_SHIFT = Math.log2(PLACES_PER_SLOT);
const PLACE_BITS = PLACES_PER_SLOT - 1;
const CATEGORY = placesOf(FIELDS.category);
const APART_COST = 6;
const FAR_WEAKER = 15;

/** The records that one typed term matches: their slots and, by slot, the best quality and the places matched. */
export const createHits = (slotCount) => ({
  slots: [],
  qualities: new Uint8Array(slotCount),
  places: new Int32Array(slotCount),
});

function addPostings({ slots, qualities, places }, postings, quality, flag) {
  for (let at = 0; at < postings.length; at++) {
    const slot = postings[at] >> SLOT_SHIFT;
    const held = qualities[slot];
    if (held === 0) slots.push(slot);
    if (quality > held) qualities[slot] = quality;
    // "sugar" has matched the Sugar of "Sugarlite Sugar", and gets no credit for the first word too.
    if (flag === 0 && quality < held - FAR_WEAKER) continue;
    if (flag === 0 && quality > held + FAR_WEAKER) places[slot] = 0;
    places[slot] |= (1 << (postings[at] & PLACE_BITS)) | flag;
  }
}

// The records whose words include every part of a phrase, by slot. Each has the `quality` of its weakest part, the
// `places` that the parts took, and the places where the phrase so far `ends`, which the next part should follow.
function matchPhrase({ parts, quality, mustAdjoin }) {
  let matches = null;
  for (const part of parts) {
    const next = new Map();
    for (const [word, wordQuality] of part) {
      for (const posting of word.postings) {
        const slot = posting >> SLOT_SHIFT;
        const before = matches?.get(slot);
        if (matches && !before) continue;
        const place = 1 << (posting & PLACE_BITS);
        if (place & CATEGORY || before?.places & place) continue;
        const adjoins = !before || (before.ends & (place >> 1)) !== 0;
        if (mustAdjoin && !adjoins) continue;
        const reached =
          Math.min(before?.quality ?? quality, quality - (QUALITY.exact - wordQuality)) -
          (adjoins ? 0 : APART_COST);
        const held = next.get(slot);
        if (held?.quality >= reached) held.ends |= place;
        else next.set(slot, { quality: reached, places: (before?.places ?? 0) | place, ends: place });
      }
    }
    matches = next;
    if (matches.size === 0) break;
  }
  return matches;
}

export function addReading(hits, reading, flag = 0) {
  for (const [word, quality] of reading.words) addPostings(hits, word.postings, quality, flag);
  // A reading is cached until the index changes, so the words already typed are matched once.
  reading.phraseMatches ??= reading.phrases.map(matchPhrase);
  for (const matches of reading.phraseMatches) {
    for (const [slot, { quality, places }] of matches) {
      if (quality <= hits.qualities[slot] - APART_COST) continue;
      if (hits.qualities[slot] === 0) hits.slots.push(slot);
      if (quality > hits.qualities[slot]) hits.qualities[slot] = quality;
      hits.places[slot] |= places | flag;
    }
  }
}
