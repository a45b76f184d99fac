import { mergeProblem } from '../../core/products/productRules.js';
import { mergeRecords, undoMerge } from '../sync/merges.js';
import { createCatalogue } from './catalogue.js';

// The one that is kept gives its name and prices. The other's stock, history, codes and packs join it.
export function createProductMerges({ store, clock, use }) {
  const write = (work) => store.write(work).then(use(createCatalogue).settled);
  return {
    merge: ({ goneId, keptId }) =>
      write(async (tx) => {
        const problem = mergeProblem(await tx.row('products', goneId), await tx.row('products', keptId));
        if (problem) throw problem;
        await mergeRecords(tx, 'products', { goneId, keptId }, clock.now());
      }),
    undo: (goneId) => write((tx) => undoMerge(tx, goneId)),
    mergedInto: (keptId) =>
      store.all(
        'SELECT id, name, mergedAt FROM mergedRecords JOIN products USING (id) WHERE keptId = ? ORDER BY mergedAt',
        [keptId],
      ),
  };
}
