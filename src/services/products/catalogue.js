import { matchScan } from '../../core/products/codes.js';
import { readScan } from '../../core/products/scannedCode.js';
import { barcodeKey } from '../../core/search/barcode.js';
import { createProductSearch } from '../../core/search/productSearch.js';
import { isMark, tokenise } from '../../core/search/text/tokens.js';
import { createObservable } from '../../utils/observable.js';
import { meanwhile } from '../database/meanwhile.js';
import { createProductRows } from './productRows.js';
import { createShelves } from './shelves.js';

// Products are read and indexed a page at a time. Each read is a trip to the database's thread, and the screen
// is free to draw and take input in between.
const PAGE = 400;
const FIRST_PAGE = 40;
const WANTED_PAGE = 100;
const PAGES_PER_REDRAW = 12;
const MOST_WANTED_WORDS = 4;
const TABLES_OF_PRODUCTS = ['productCodes', 'packs', 'stockMoves', 'productStock', 'billLines'];

const isGone = ({ deleted, keptId }) => deleted || keptId !== null;

/**
 * Every product on sale, in memory, in the shape that productRows.js gives.
 * A changed product is a new object, so memoised rows redraw only when they must.
 * After the first page, loading waits for `whenIdle()`, so that it can't delay the first screen.
 */
export function createCatalogue({ store, whenIdle = async () => {} }) {
  const rows = createProductRows(store);
  const shelves = createShelves();
  // A new object after any change. Until `loaded`, an empty search proves nothing.
  const state = createObservable({ loaded: false, count: 0, error: null });
  const started = new Promise((resolve) => {
    const stop = state.subscribe(() => resolve(stop()));
  });
  const drawn = started.then(whenIdle);
  const staleIds = new Set();
  const staleCategoryIds = new Set();
  const keptIds = new Map();
  const unindexed = [];
  const openingSteps = [loadFirstPage, () => drawn, loadBestSellers];
  let index = null;
  let loaded = false;
  let lastRowId = 0;
  let pageCount = 0;
  let wanted = { text: '', isFetched: true };
  let working = null;
  let isDisposed = false;

  const announce = (error = null) => state.set({ loaded, count: shelves.count(), error });

  function take(products) {
    const goneIds = products.filter(isGone).map(({ id }) => id);
    const kept = products.filter((product) => !isGone(product));
    for (const { id, keptId } of products) {
      if (keptId) keptIds.set(id, keptId);
      else keptIds.delete(id);
    }
    goneIds.forEach(shelves.drop);
    kept.forEach(shelves.put);
    unindexed.push({ goneIds, kept });
  }

  // It is first made once the first screen is drawn, or something is searched for.
  function currentIndex() {
    index ??= createProductSearch();
    for (const { goneIds, kept } of unindexed.splice(0)) {
      index.remove(goneIds);
      index.upsert(kept);
    }
    return index;
  }

  const catchIndexUp = () => index && currentIndex();

  const takeNew = ({ products }) => take(products.filter(({ id }) => !shelves.get(id)));

  async function refreshStale() {
    const ids = [];
    for (const id of staleIds) if (ids.push(id) === PAGE) break;
    // Cleared first, so that a change during the read marks its product again.
    ids.forEach((id) => staleIds.delete(id));
    try {
      const { products } = await rows.withIds(ids);
      // What happens to a merged product shows on the one that was kept.
      for (const { id, keptId } of products) {
        for (const other of [keptId, keptIds.get(id)]) if (other && !ids.includes(other)) staleIds.add(other);
      }
      take(products);
    } catch (error) {
      ids.forEach((id) => staleIds.add(id));
      throw error;
    }
    // A shop that looked empty must not go on looking so while a long list comes in.
    if (staleIds.size === 0 || state.get().count === 0) announce();
  }

  async function loadFirstPage() {
    const page = await rows.mostSoldFirst(FIRST_PAGE);
    takeNew(page);
    loaded = page.products.length < FIRST_PAGE;
    announce();
  }

  async function loadBestSellers() {
    takeNew(await rows.mostSold(PAGE));
  }

  async function takeOpeningStep() {
    await openingSteps[0]();
    openingSteps.shift();
  }

  // What is being searched for jumps the queue, so a big shop can bill before it has all loaded.
  async function loadWanted() {
    wanted.isFetched = true;
    const words = tokenise(wanted.text).filter((token) => !isMark(token));
    if (words.length === 0) return;
    takeNew(await rows.withWords(words.slice(0, MOST_WANTED_WORDS), WANTED_PAGE));
    announce();
  }

  async function loadNextPage() {
    const page = await rows.after(lastRowId, PAGE);
    takeNew(page);
    lastRowId = page.lastRowId ?? lastRowId;
    loaded = page.products.length < PAGE;
    if (loaded || pageCount % PAGES_PER_REDRAW === 0) announce();
    pageCount += 1;
  }

  function nextStep() {
    if (isDisposed) return null;
    if (staleCategoryIds.size > 0) return findRefiled;
    if (staleIds.size > 0) return refreshStale;
    if (loaded) return null;
    if (openingSteps.length > 0) return takeOpeningStep;
    return wanted.isFetched ? loadNextPage : loadWanted;
  }

  async function work() {
    try {
      for (let step = nextStep(); step; step = nextStep()) await meanwhile(step(), catchIndexUp);
      catchIndexUp();
    } catch (error) {
      announce(error);
      throw error;
    } finally {
      working = null;
    }
  }

  function settled() {
    if (!working && nextStep()) working = work();
    return working ?? Promise.resolve();
  }

  // A failure shows in the state, and the next change or call to `settled` tries again.
  const catchUp = () => settled().catch(() => {});

  // Renaming, merging or deleting a category changes no product's row, so its products are looked up.
  async function findRefiled() {
    const ids = [...staleCategoryIds];
    staleCategoryIds.clear();
    try {
      for (const id of await rows.idsInCategories(ids)) staleIds.add(id);
    } catch (error) {
      ids.forEach((id) => staleCategoryIds.add(id));
      throw error;
    }
  }

  const unsubscribe = store.subscribe((changes) => {
    const rowsOf = (tables) => tables.flatMap((table) => changes[table] ?? []);
    for (const { id } of rowsOf(['products', 'mergedRecords'])) staleIds.add(id);
    for (const { productId } of rowsOf(TABLES_OF_PRODUCTS)) if (productId) staleIds.add(productId);
    for (const { id } of rowsOf(['categories', 'mergedRecords'])) staleCategoryIds.add(id);
    catchUp();
  });

  function search(text, limit) {
    if (!loaded && text !== wanted.text) wanted = { text, isFetched: false };
    return currentIndex().search(text, limit);
  }

  async function readCode(text) {
    if (!loaded) {
      // The usual spellings are asked for at once, so a big shop can scan before it has all loaded.
      const { code } = readScan(text);
      const key = barcodeKey(code);
      take((await rows.withCodes([code, key, key.slice(1), key.slice(2)])).products);
      const early = matchScan(text, shelves.withKey, []);
      if (early.length > 0) return early;
    }
    await settled();
    const saved = matchScan(text, shelves.withKey, []);
    return saved.length > 0 ? saved : matchScan(text, shelves.withKey, await rows.scaleLayouts());
  }

  catchUp();
  drawn.then(() => currentIndex().warmUp());
  return {
    state,
    /** Resolves once there are products to show, or it is known that there are none. */
    started: () => started,
    /** Resolves when everything committed so far is in memory. */
    settled,
    /** The id of a product that was merged away gives the one that was kept. */
    get: (id) => shelves.get(keptIds.get(id) ?? id),
    all: shelves.all,
    search,
    index: currentIndex,
    rank: (text, limit) => currentIndex().rank(text, limit),
    /** What a scan means, as `[{ product, pack?, qtyMilli?, amountPaise? }]`, even before all have loaded. */
    readCode,
    /** The products that have this very barcode, or a pack with it. */
    holdersOf: (code) => settled().then(() => shelves.withKey(barcodeKey(code))),
    /** `mostSold(limit, categoryId)`, where the category is optional. */
    mostSold: shelves.mostSold,
    /** The categories that hold a product, as `{ id, name, count }`. */
    categories: shelves.categories,
    dispose() {
      isDisposed = true;
      unsubscribe();
      return catchUp();
    },
  };
}
