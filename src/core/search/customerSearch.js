import { createProductSearch } from './productSearch.js';

/** Finds customers by name, matched as product names are, or by any part of a phone number. */
export function createCustomerSearch(customers = []) {
  const byName = createProductSearch(customers);

  function search(text, limit = 20) {
    if (!/^[+\d\s-]+$/.test(text)) return byName.search(text, limit);
    const digits = text.replace(/\D/g, '');
    return customers.filter(({ phone }) => digits && phone?.includes(digits)).slice(0, limit);
  }

  return { search };
}
