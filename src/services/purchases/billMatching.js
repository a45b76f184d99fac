import findLast from 'lodash/findLast.js';
import keyBy from 'lodash/keyBy.js';
import { addDays } from '../../core/calendar/businessDay.js';
import { indexBy } from '../../core/imports/matching.js';
import { looseNameKey, nameKey } from '../../core/imports/text.js';
import { deliveryLineOf, packForUnit } from '../../core/purchases/billFile.js';
import { asPack } from '../../core/purchases/packs.js';
import { pricePurchase } from '../../core/purchases/pricePurchase.js';
import { derivedId } from '../../core/sync/derivedId.js';
import { createCatalogue } from '../products/catalogue.js';
import { createShopProfile } from '../shop/shopProfile.js';
import { createDelivery } from './delivery.js';

// The unit is part of it: the same goods may be billed by the box one week, and by the piece the next.
const matchIdOf = (supplierId, { name, unit }) =>
  derivedId('supplier-match', `${supplierId}/${unit ?? ''}/${nameKey(name)}`);

const MOST_ROUND_OFF_PAISE = 100;
const OLDEST_BILL_DAYS = 90;

// Finds the shop's product for each row of a supplier's bill.
export function createBillMatching({ store, use }) {
  const catalogue = use(createCatalogue);
  const delivery = use(createDelivery);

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
    const named = indexBy(rows.length > 0 ? catalogue.all() : [], ({ name }) => [looseNameKey(name)]);

    async function matchOne(row) {
      const chosen = remembered[matchIdOf(supplierId, row)];
      if (catalogue.get(chosen?.productId))
        return { row, product: catalogue.get(chosen.productId), pack: chosen.pack };
      const coded = row.barcode ? await catalogue.readCode(row.barcode) : [];
      const found =
        coded.length > 0 ? coded : named([looseNameKey(row.name)]).map((product) => ({ product }));
      if (found.length !== 1) return { row, guess: found[0]?.product ?? catalogue.search(row.name, 1)[0] };
      const [{ product, pack }] = found;
      return { row, product, pack: pack ? asPack(pack) : packForUnit(row.unit, product) };
    }
    return Promise.all(rows.map(matchOne));
  }

  // Puts matched rows in the delivery, and remembers the owner's own matches for its supplier.
  const fillLines = (matches, costIncludesGst) =>
    delivery.fill(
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

  // The bill's discount and total are taken only if the delivery then adds up to that total.
  async function takeTotal({ discountPaise, otherPaise, totalsPaise }) {
    const totalNear = (paise) =>
      findLast(totalsPaise, (total) => Math.abs(total - paise) <= MOST_ROUND_OFF_PAISE);
    const [draft, shop] = await Promise.all([delivery.draft(), use(createShopProfile).read()]);
    const pricedWith = (billDiscountPaise) =>
      pricePurchase({ ...draft, billDiscountPaise, billTotalPaise: null }, shop, draft.supplier);
    for (const { billDiscountPaise, totalPaise } of [discountPaise, 0].map(pricedWith)) {
      const writtenPaise = totalNear(totalPaise + otherPaise);
      if (!writtenPaise) continue;
      await delivery.setBill({
        billDiscountPaise,
        billTotalPaise: writtenPaise === totalPaise ? null : writtenPaise,
      });
      return null;
    }
    const largestPaise = Math.max(0, ...totalsPaise);
    // Some files add up only the goods.
    return largestPaise > 0 && largestPaise !== totalNear(draft.taxablePaise) ? largestPaise : null;
  }

  // Resolves to the bill's own total if the delivery comes to something else.
  async function fill(matches, costIncludesGst, { billNo, billDay, ...amounts }) {
    await fillLines(matches, costIncludesGst);
    const { day } = await delivery.draft();
    await delivery.setBill({
      ...(billNo && { billNo }),
      ...(billDay <= day && billDay >= addDays(day, -OLDEST_BILL_DAYS) && { billDay }),
      ...(matches.some(({ row }) => row.gstRateBp > 0) && { untaxed: false }),
    });
    return takeTotal(amounts);
  }

  return { match, fill };
}
