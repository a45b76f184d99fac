import { wordSet } from '../text/tokens.js';
import { isKindOf, ROLE, shareMeaning } from '../vocabulary/vocabulary.js';
import { FIELDS } from './places.js';

// What follows these tells the variant: "Floor Cleaner - Lemon", "Halwa with Jaggery".
const ASIDES = new Set(['(', ' - ', ',', 'with', 'for']);
// What comes before these is not what the product is: "Sugar Free", "Chocolate Flavour".
const DISCLAIMERS = wordSet('free less flavour flavor flavoured flavored fragrance फ्री फ्लेवर');
const { last: LAST_PLACE } = FIELDS.name;

/**
 * Works out what a name says the product is, as sets of places:
 * - `head`, the thing itself ("Biscuits" in "Sugar Free Biscuits", or both words of "Peanut Butter"),
 * - `flavours`, other things that it names ("Sugar"),
 * - `content`, every word but sizes and packaging.
 * `isUsual` says that it is what its brand is known for, as noodles are for Maggi.
 * `isMade` says that it is made from its flavours, as Lemon Soap is, and is not a kind of them, as Basmati Rice is.
 */
export function describeName(words, record, popularity) {
  let head = 0;
  let headRole = 0;
  let headName = null;
  let things = 0;
  let content = 0;
  let unknown = 0;
  let isAside = false;
  let endsBrand = false;
  let place = 0;
  for (let at = 0; at < words.length; at++) {
    const word = words[at];
    if (head !== 0 && ASIDES.has(word.text)) isAside = true;
    if (word.letters === 0) continue;
    let places = 1 << place;
    let { role, meaning } = word;
    if (place < LAST_PLACE) place += 1;

    // Two words may name one thing, unless the first already ends a brand: Mother Dairy Milk is no Dairy Milk.
    const pair = endsBrand ? null : word.pairs?.get(words[at - 1]?.text);
    endsBrand = pair?.things[0].isBrand === true;
    if (pair && !(word.meaning && shareMeaning(pair, word.meaning))) {
      places |= places >> 1;
      role = pair.role;
      meaning = pair;
      if (head & places) headRole = 0;
    }
    if (role === ROLE.packaging) continue;
    content |= places;
    if (!isAside && !word.meaning) unknown |= places;
    if (role === ROLE.description) continue;
    things |= places;
    if (!isAside && role >= headRole && !DISCLAIMERS.has(words[at + 1]?.text)) {
      head = places;
      headRole = role;
      headName = meaning;
    }
  }
  // An unknown word after the head may be the real one: "Aloo Lachha" is less plainly potato than "Pahadi Aloo".
  // `-head & ~head` is every place after the head's first that is not the head's own.
  const afterHead = head === 0 ? 0 : unknown & -head & ~head;
  const isUsual = headName !== null && isKindOf(words[0].text, headName);
  const isMade = headRole > ROLE.ingredient && !headName.things[0].isForm;
  return {
    record,
    popularity,
    isUsual,
    isMade,
    head,
    flavours: things & ~head,
    afterHead,
    content,
    length: place,
  };
}
