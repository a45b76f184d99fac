import { PHONE_MARKS } from '../contacts/phone.js';
import { toAsciiDigits } from '../money/parse.js';
import { createProductSearch } from './productSearch.js';
import { peopleVocabulary } from './vocabulary/vocabulary.js';

// Pasted from a contact list, a number comes with typographic dashes and direction marks.
const digitsOf = (text) => toAsciiDigits(text).replace(PHONE_MARKS, '');

export const isPhoneLike = (text) => /^\+?\d+$/.test(digitsOf(text));

/** Finds customers by name, in either script and however it is spelt, or by any part of a phone number. */
export function createCustomerSearch(customers = []) {
  const byName = createProductSearch(customers, peopleVocabulary);

  function byPhone(digits) {
    // Every Indian number is stored with +91, so that part must not match "91" in them all.
    const wanted = digits.replace(/^(\+|00)91|^0?91(?=\d{10}$)|^\+/, '');
    if (!wanted) return [];
    // A leading zero is either dialled before the number, or a digit from the middle of it.
    const dialled = (phone) => phone.replace(/^\+91/, wanted.length > 1 ? '0' : '');
    return customers.filter(({ phone }) => phone && dialled(phone).includes(wanted));
  }

  function search(text, limit = 20) {
    // A name may hold a number too: "Flat 204".
    const found = [...byName.search(text, limit), ...(isPhoneLike(text) ? byPhone(digitsOf(text)) : [])];
    return [...new Set(found)].slice(0, limit);
  }

  return { search };
}
