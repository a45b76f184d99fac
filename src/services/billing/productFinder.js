import { MOST_ORDER_LENGTH } from '../../core/search/text/lineBreaks.js';
import { isOnlyNear } from '../../core/search/typedOrder.js';
import { createObservable } from '../../utils/observable.js';
import { createCatalogue } from '../products/catalogue.js';
import { createLearnedWords } from '../voice/learnedWords.js';

const PAGE = 8;
const MOST_NEAR = 3;

// Billing's search box: its text, and the suggestion that Enter takes. `row` is null until the arrows move it.
// The panel that draws it may `attach` { onTyped, onPicked, orderFor }.
export function createProductFinder({ use }) {
  const catalogue = use(createCatalogue);
  const learned = use(createLearnedWords);
  const state = createObservable({ text: '', row: null, limit: PAGE });
  let panel = null;
  let last = null;

  // `isNear` says that the shop has only something like the text, which Enter takes only once it is moved onto.
  function find(text, limit) {
    const asked = [text, limit, catalogue.state.get(), learned.state.get()];
    if (last?.asked.every((part, at) => part === asked[at])) return last;
    const found = text ? catalogue.search(text, limit + 1) : [];
    const isNear = found.length > 0 && isOnlyNear(text, found[0], catalogue);
    const products = found.slice(0, isNear ? MOST_NEAR : limit);
    last = { text, limit, asked, products, isNear, hasMore: !isNear && found.length > limit };
    return last;
  }

  function suggestions(text = state.get().text.trim()) {
    const { row, limit } = state.get();
    const found = find(text, limit);
    return { ...found, highlight: row ?? (found.isNear ? -1 : 0) };
  }

  function move(step) {
    const { products, hasMore, isNear, highlight, limit } = suggestions();
    const row = Math.max(isNear ? -1 : 0, Math.min(highlight + step, products.length - (hasMore ? 0 : 1)));
    state.set({ ...state.get(), row, limit: row < limit ? limit : limit + PAGE });
  }

  const set = (text) => text !== state.get().text && state.set({ text, row: null, limit: PAGE });

  return {
    state,
    suggestions,
    move,
    set,
    get: () => state.get().text,
    panel: () => panel,
    showMore: () => state.set({ ...state.get(), limit: state.get().limit + 3 * PAGE }),
    // Unlike `set`, this is the owner's own doing, and stops the microphone.
    type(text) {
      panel?.onTyped(text);
      set(text.slice(0, MOST_ORDER_LENGTH));
    },
    attach(shown) {
      panel = shown;
      return () => (panel = null);
    },
  };
}
