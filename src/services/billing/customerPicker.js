import once from 'lodash/once.js';
import { namedCustomers } from '../../core/billing/namedCustomers.js';
import { createCustomerSearch } from '../../core/search/customerSearch.js';
import { createObservable } from '../../utils/observable.js';
import { createCustomers } from '../khata/customers.js';

const MOST_SHOWN = 20;

// Choosing a bill's customer. The state is null while it is closed, or { text, found, row }. The row past the last
// customer is New customer, and -1 is none.
export function createCustomerPicker({ use }) {
  const state = createObservable(null);
  let everyone = [];
  let index = null;

  // Enter must never put a bill on a khata that only sounds right, so nobody else is highlighted unasked.
  function type(text) {
    if (!text.trim()) return state.set({ text, found: everyone.slice(0, MOST_SHOWN), row: -1 });
    const found = index().search(text, MOST_SHOWN);
    const named = namedCustomers(text, found);
    state.set({ text, found, row: [found.length, found.indexOf(named[0])][named.length] ?? -1 });
  }

  async function open() {
    everyone = await use(createCustomers).list();
    index = once(() => createCustomerSearch(everyone));
    type('');
  }

  function move(step) {
    const { found, row } = state.get();
    const count = found.length + 1;
    state.set({ ...state.get(), row: row < 0 ? 0 : (row + step + count) % count });
  }

  return { state, open, type, move, close: () => state.get() && state.set(null) };
}
