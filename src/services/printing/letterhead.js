import { makeLogo } from '../../core/receipt/logo.js';
import { createObservable } from '../../utils/observable.js';

// Not the shop's id, which changes when a shop with no account signs in.
const ID = 'letterhead';
const BLANK = { logo: null, fssai: null };

// Held in memory, so that a new bill's preview waits for no query.
export function createLetterhead({ store }) {
  const current = createObservable(BLANK);
  const read = async () => (await store.row('letterheads', ID)) ?? BLANK;
  // If the shop closes meanwhile, there is nothing to show it on.
  const refresh = () => read().then(current.set, () => {});
  refresh();
  const save = (changes) => store.write((tx) => tx.save('letterheads', [{ ...changes, id: ID }]));

  return {
    current,
    read,
    save,
    saveLogo: async (pngBase64) => save({ logo: makeLogo(pngBase64) }),
    dispose: store.subscribe((changes) => changes.letterheads && refresh()),
  };
}
