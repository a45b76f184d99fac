import { wordKey } from '../../core/search/index/query.js';
import { derivedId } from '../../core/sync/derivedId.js';
import { createObservable } from '../../utils/observable.js';
import { createCatalogue } from '../products/catalogue.js';
import { keptIdOf } from '../sync/merges.js';

const MOST_WORDS = 2000;
const LONGEST_WORD = 60;
const HAS_LETTERS = /[^\d\s.]{2}/;

const idOf = (word) => derivedId('learned-word', word);

/** The words that the owner has tied to products. The catalogue's index follows them, whichever device taught them. */
export function createLearnedWords({ store, clock, use }) {
  const catalogue = use(createCatalogue);
  // A new object each time that the index takes new meanings.
  const state = createObservable({ count: 0 });

  /** The newest words, as `{ id, word, productId, productName }`, without those whose product is deleted. */
  const list = () =>
    store.all(
      `SELECT words.id, word, products.id AS productId, products.name AS productName
       FROM learnedWords AS words CROSS JOIN products ON products.id = ${keptIdOf('words.productId')}
       WHERE NOT words.deleted AND NOT products.deleted
       ORDER BY learnedAt DESC, word LIMIT ${MOST_WORDS}`,
    );

  async function load() {
    const words = await store.all(
      `SELECT word, ${keptIdOf('learnedWords.productId')} AS productId FROM learnedWords
       WHERE NOT deleted ORDER BY learnedAt DESC, word LIMIT ${MOST_WORDS}`,
    );
    if (words.length === 0 && state.get().count === 0) return;
    catalogue.index().setMeanings(words.map(({ word, productId }) => [word, productId]));
    state.set({ count: words.length });
  }

  // Search works without the words, and the next change reads them again.
  const reload = () => load().catch(() => {});
  let loading = reload();
  const unsubscribe = store.subscribe((changes) => {
    if (changes.learnedWords || changes.mergedRecords) loading = loading.then(reload);
  });

  /** Takes `[{ text, productId }]`. Gives the `words` that now mean something new, and a way to `undo` that. */
  async function learn(lessons) {
    const meanings = new Map(lessons.map(({ text, productId }) => [wordKey(text), productId]));
    const earlier = [];
    await store.write(async (tx) => {
      for (const [word, productId] of meanings) {
        if (word.length > LONGEST_WORD || !HAS_LETTERS.test(word)) continue;
        const id = idOf(word);
        const held = await tx.first(
          'SELECT productId, learnedAt FROM learnedWords WHERE id = ? AND NOT deleted',
          [id],
        );
        if (held?.productId === productId) continue;
        await tx.save('learnedWords', [{ id, word, productId, learnedAt: clock.now(), deleted: false }]);
        earlier.push({ id, word, ...held, deleted: !held });
      }
    });
    return {
      words: earlier.map(({ word }) => word),
      undo: () => store.write((tx) => tx.save('learnedWords', earlier)),
    };
  }

  return {
    state,
    list,
    learn,
    forget: (text) =>
      store.write((tx) => tx.save('learnedWords', [{ id: idOf(wordKey(text)), deleted: true }])),
    /** Resolves once the index has every word committed so far. */
    settled: () => loading,
    dispose() {
      unsubscribe();
      return loading;
    },
  };
}
