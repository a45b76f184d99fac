import { toAsciiDigits } from '../money/parse.js';
import { createProductSearch } from './productSearch.js';
import { peopleVocabulary } from './vocabulary/vocabulary.js';

const PHONE_LIKE = /^\+?[\d\s()-]+$/;

/** Finds customers by name, in either script and however it is spelt, or by any part of a phone number. */
export function createCustomerSearch(customers = []) {
  const byName = createProductSearch(customers, peopleVocabulary);

  function byPhone(typed) {
    // Every Indian number is stored with +91, so that part must not match "91" in them all.
    const wanted = typed.replace(/^\+91|\D/g, '').replace(/^(0|91)(?=\d{10}$)/, '');
    if (!wanted) return [];
    return customers.filter(({ phone }) => phone?.replace(/^\+91/, '').includes(wanted));
  }

  function search(text, limit = 20) {
    const typed = toAsciiDigits(text).trim();
    // A name may hold a number too: "Flat 204".
    const found = [...byName.search(text, limit), ...(PHONE_LIKE.test(typed) ? byPhone(typed) : [])];
    return [...new Set(found)].slice(0, limit);
  }

  return { search };
}
