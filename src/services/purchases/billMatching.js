import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import { nameKey } from '../../core/imports/text.js';
import { deliveryLineOf, packForUnit } from '../../core/purchases/billFile.js';
import { asPack } from '../../core/purchases/packs.js';
import { derivedId } from '../../core/sync/derivedId.js';
import { createCatalogue } from '../products/catalogue.js';
import { createDelivery } from './delivery.js';

// The unit is part of it: the same goods may be billed by the box one week, and by the piece the next.
const matchIdOf = (supplierId, { name, unit }) =>
  derivedId('supplier-match', `${supplierId}/${unit ?? ''}/${nameKey(name)}`);

// "Tata Salt 1 KG" is "TATA SALT 1kg". The colon keeps any name from being a property of every object.
const spellingOf = (name) => `:${nameKey(name).replace(/[\s()'-]/g, '')}`;

// Finds the shop's product for each row of a supplier's bill.
export function createBillMatching({ store, use }) {
  const catalogue = use(createCatalogue);

  // Gives { row, product, pack } for each: by what the owner chose before, its barcode, or its very name.
  // A product that is only like it is a `guess`, for the owner to confirm.
  async function match(rows, supplierId) {
    const remembered = keyBy(
      await store.rowsById(
        'supplierMatches',
        rows.map((row) => matchIdOf(supplierId, row)),
      ),
      'id',
    );
    await catalogue.settled();
    const named = groupBy(catalogue.all(), ({ name }) => spellingOf(name));

    async function matchOne(row) {
      const chosen = remembered[matchIdOf(supplierId, row)];
      if (catalogue.get(chosen?.productId))
        return { row, product: catalogue.get(chosen.productId), pack: chosen.pack };
      const coded = row.barcode ? await catalogue.readCode(row.barcode) : [];
      const found =
        coded.length > 0 ? coded : (named[spellingOf(row.name)] ?? []).map((product) => ({ product }));
      if (found.length !== 1) return { row, guess: found[0]?.product ?? catalogue.search(row.name, 1)[0] };
      const [{ product, pack }] = found;
      return { row, product, pack: pack ? asPack(pack) : packForUnit(row.unit, product) };
    }
    return Promise.all(rows.map(matchOne));
  }

  // Puts matched rows in the delivery, and remembers the owner's own matches for its supplier.
  const fill = (matches, costIncludesGst) =>
    use(createDelivery).fill(
      matches.map((one) => deliveryLineOf(one, costIncludesGst)),
      (tx, supplierId) =>
        tx.save(
          'supplierMatches',
          matches
            .filter(({ isChosen }) => isChosen && supplierId)
            .map(({ row, product, pack }) => ({
              id: matchIdOf(supplierId, row),
              supplierId,
              name: row.name,
              productId: product.id,
              pack,
            })),
        ),
    );

  return { match, fill };
}
