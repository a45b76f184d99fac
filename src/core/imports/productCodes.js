import once from 'lodash/once.js';

import { codesOf, distinctCodes } from '../products/codes.js';
import { barcodeKey } from '../search/barcode.js';
import { derivedId } from '../sync/derivedId.js';
import { InputError } from '../InputError.js';
import { productIdentity } from './identity.js';
import { indexBy } from './matching.js';
import { writePacks } from './packsCell.js';
import { nameKey } from './text.js';

/**
 * Gives `planCodes(row, held, idOf)`: the product's `barcodes` and `packs` where the row changes them, and whether a
 * code `isLeftOut`. An import adds codes and packs, and never takes one away or from another product.
 */
export function createCodePlanner(rows, products) {
  const live = products.filter(({ deleted, keptId }) => !deleted && !keptId);
  const holdersOf = indexBy(live, (product) => codesOf(product).map(barcodeKey));
  const packHoldersOf = indexBy(live, ({ packs }) => packs.flatMap(productIdentity.codesOf));
  const rowsWith = once(() => indexBy(rows, productIdentity.codesOf));

  return function planCodes(row, held, idOf) {
    const [packed] = live.length > 0 && !row.namesakeId ? packHoldersOf(productIdentity.codesOf(row)) : [];
    if (packed) throw new InputError('imports.row.packBarcode', { name: packed.name });

    // When the file gives this product's code to another row, its short codes are serial numbers that have shifted.
    const isRenumbered = () =>
      held && rowsWith()(productIdentity.codesOf(held)).some((other) => other !== row);
    let isLeftOut = false;
    function withCodes(own, codes) {
      const added = distinctCodes([...own, ...codes]).slice(own.length);
      const free = added.filter((code) => {
        if (live.length === 0 || row.namesakeId) return true;
        const key = barcodeKey(code);
        return holdersOf([key]).length === 0 && (productIdentity.identifies(key) || !isRenumbered());
      });
      isLeftOut ||= free.length < added.length;
      return free.length > 0 ? [...own, ...free] : own;
    }

    const before = held ?? { barcodes: [], packs: [] };
    const barcodes = withCodes(before.barcodes, row.barcodes);
    const packsByName = new Map(before.packs.map((pack) => [nameKey(pack.name), pack]));
    for (const pack of row.packs) {
      const key = nameKey(pack.name);
      const own = packsByName.get(key) ?? { id: derivedId('pack', `${idOf()}/${key}`), barcodes: [] };
      packsByName.set(key, { ...pack, id: own.id, barcodes: withCodes(own.barcodes, pack.barcodes) });
    }
    const packs = [...packsByName.values()];
    const patch = {};
    if (!held || barcodes !== before.barcodes) patch.barcodes = barcodes;
    if (!held || writePacks(packs) !== writePacks(before.packs)) patch.packs = packs;
    return { patch, isLeftOut };
  };
}
