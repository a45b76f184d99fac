import { hindiSounds } from '../text/sounds.js';
import { isDevanagari, tokenise } from '../text/tokens.js';
import { peopleVocabulary, ROLE, shareMeaning } from '../vocabulary/vocabulary.js';

const MOST_OFFERED = 4;
const MOST_COMPARED = 30;

// A recogniser chooses the script, so रमेश is Ramesh. "Ramesh's" has lost its apostrophe by now.
function isSameWord(said, written) {
  if (said === written || said === `${written}s`) return true;
  const [one, other] = [said, written].map(peopleVocabulary().get);
  if (one && other) return shareMeaning(one, other);
  return isDevanagari(said) !== isDevanagari(written) && new Set(hindiSounds([said, written])).size === 1;
}

/**
 * The `customers` to offer for a name that was said, and the `customerId` chosen. Search forgives a wrong letter, but
 * Ramesh is not Rajesh, so until the owner gives a `chosenId`, only the one customer of that very name is chosen.
 */
export function khataOffer(name, customerSearch, chosenId) {
  const words = tokenise(name).filter((word) => peopleVocabulary().get(word)?.role !== ROLE.packaging);
  const isNamed = (customer) =>
    words.every((said) => tokenise(customer.name).some((written) => isSameWord(said, written)));
  const found = customerSearch.search(name, MOST_COMPARED);
  const named = words.length > 0 ? found.filter(isNamed) : [];
  const customers = [...new Set([...named, ...found])].slice(0, MOST_OFFERED);
  const isChosen = chosenId === null || customers.some(({ id }) => id === chosenId);
  return { name, customers, customerId: isChosen ? chosenId : named.length === 1 ? named[0].id : null };
}
