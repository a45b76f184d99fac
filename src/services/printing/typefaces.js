import { BASE_SCRIPT, OTHER_LETTERS, otherScriptsIn } from '../../core/receipt/paper/scripts.js';
import { PrintError } from '../../core/receipt/printers.js';

// What users type that reaches paper.
const PRINTED_FIELDS = {
  shops: ['name', 'address', 'footer'],
  products: ['name', 'unit'],
  packs: ['name'],
  customers: ['name', 'address'],
  suppliers: ['name'],
};

const WORDS_IN_OTHER_SCRIPTS = `SELECT group_concat(words, '') AS words FROM (${Object.entries(PRINTED_FIELDS)
  .map(([table, fields]) => `SELECT concat(${fields}) AS words FROM ${table}`)
  .join(' UNION ALL ')}) WHERE words GLOB '*${OTHER_LETTERS}*'`;

// `fonts` is { loadEngine(), keep(script), read(script) }. A font is fetched only once the shop has words in its
// script, and parsed only when some are printed.
export function createTypefaces({ store, fonts }) {
  const done = new Map();

  // What fails is tried again when it is next wanted.
  function once(key, work) {
    if (!done.has(key)) {
      done.set(key, work());
      done.get(key).catch(() => done.delete(key));
    }
    return done.get(key);
  }

  const load = (script) =>
    once(script, async () => {
      const [typeface, bytes] = await Promise.all([once('engine', fonts.loadEngine), fonts.read(script)]);
      typeface.add(script, bytes);
      return typeface;
    });

  const inUse = new Set();

  function keepFontsFor(words) {
    otherScriptsIn(words).forEach((script) => inUse.add(script));
    return Promise.allSettled([...inUse].map((script) => once(`keep ${script}`, () => fonts.keep(script))));
  }

  return {
    // A bill is better printed with one name missing, and a warning, than not at all.
    async typefaceFor(words) {
      await Promise.allSettled(otherScriptsIn(words).map(load));
      return load(BASE_SCRIPT).catch((error) => {
        throw new PrintError('noFont', error);
      });
    },

    keepShopFonts: async () => keepFontsFor((await store.first(WORDS_IN_OTHER_SCRIPTS)).words ?? ''),

    // Takes the store's changes. Sync makes some when the network returns, so a missed font is fetched then.
    keepFontsOf: (changes) =>
      keepFontsFor(
        Object.entries(PRINTED_FIELDS)
          .flatMap(([table, fields]) =>
            (changes[table] ?? []).flatMap((row) => fields.map((field) => row[field])),
          )
          .join(''),
      ),
  };
}
