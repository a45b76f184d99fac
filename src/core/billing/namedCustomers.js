import { isPhoneLike } from '../search/customerSearch.js';

const FEWEST_DIGITS = 4;

const wordsOf = (text) =>
  text
    .normalize('NFC')
    .toLowerCase()
    .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

// Of the customers that a search found, those that the text names beyond doubt. Search forgives a wrong or
// missing letter, but Ramesh is not Rajesh, nor Anil Anila.
export function namedCustomers(text, found) {
  const typed = wordsOf(text);
  if (isPhoneLike(text) && typed.join('').length >= FEWEST_DIGITS) return found;
  const named = found.filter(
    ({ name }) => typed.length > 0 && typed.every((word) => wordsOf(name).includes(word)),
  );
  const inFull = named.filter(({ name }) => wordsOf(name).length === typed.length);
  return inFull.length > 0 ? inFull : named;
}
