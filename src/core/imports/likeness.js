import { remembering } from '../search/text/remember.js';
import { hindiSounds } from '../search/text/sounds.js';
import { groceryVocabulary, isKindOf } from '../search/vocabulary/vocabulary.js';
import { looseWords } from './text.js';

const soundOf = remembering((word) => hindiSounds([word])[0], 20_000);

// Maggi is noodles, whether or not its name says so.
function goesWithoutSaying(word, at, [first, second]) {
  const thing = groceryVocabulary().get(word) ?? groceryVocabulary().get(word.replace(/s$/, ''));
  return at > 0 && thing && (isKindOf(first, thing) || (at > 1 && isKindOf(first + second, thing)));
}

// The same for names that are worth a question: "Tur Dal" and "Dal Toor", or "Maggi 70g" and "Maggi Noodles 70g".
export const likenessOf = (name) =>
  looseWords(name)
    .filter((...word) => !goesWithoutSaying(...word))
    .map(soundOf)
    .sort()
    .join();
