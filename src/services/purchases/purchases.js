import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';
import { businessDay } from '../../core/calendar/businessDay.js';
import { costWithGst } from '../../core/gst/costTax.js';
import { chargesGst } from '../../core/gst/rates.js';
import { InputError } from '../../core/InputError.js';
import { formatQty } from '../../core/money/format.js';
import { arrivalsOf, firstVersion, frozenLine, nextVersion } from '../../core/purchases/documents.js';
import { boughtMilli } from '../../core/purchases/packs.js';
import { amountOf, checkLimits, pricePurchase } from '../../core/purchases/pricePurchase.js';
import { lineOf } from '../../core/stock/lines.js';
import { dateMove } from '../../core/stock/moves.js';
import { valueAtCost } from '../../core/stock/valuation.js';
import { createShopProfile } from '../shop/shopProfile.js';
import { prepareToDate, readStock } from '../stock/stockMoves.js';
import { readPurchase, readReturnsOf, savePurchase } from './purchaseRecords.js';
import { readLastPaid } from './supplies.js';

const LIST = `
  SELECT firstId AS id, kind, voided, day, billNo, totalPaise, paidPaise, json_array_length(lines) AS lineCount,
    coalesce(suppliers.name, note) AS supplierName
  FROM standingPurchases AS purchase LEFT JOIN suppliers ON suppliers.id = supplierId
  WHERE day BETWEEN ? AND ? ORDER BY day DESC, purchase.createdAt DESC, firstId DESC`;

const IN_USE = 'SELECT 1 FROM purchases UNION ALL SELECT 1 FROM suppliers WHERE NOT deleted LIMIT 1';

// The terms on which some lines of one product go back: what each unit was billed at, with its GST.
const returnTerms = (lines) => ({
  productId: lines[0].productId,
  product: { id: lines[0].productId, name: lines[0].name, unit: lines[0].unit, hsn: lines[0].hsn },
  gstRateBp: lines.some((line) => line.cgstPaise + line.igstPaise > 0) ? lines[0].gstRateBp : 0,
  exactRatePaise: (sumBy(lines, 'payablePaise') * 1000) / sumBy(lines, 'receivedMilli'),
  taxMrpPaise:
    sumBy(lines, (line) => (line.taxMrpPaise ?? 0) * boughtMilli(line)) / sumBy(lines, 'receivedMilli'),
});

async function readReturnable(reader, purchase) {
  const returned = groupBy(
    (await readReturnsOf(reader, purchase.firstId)).flatMap(({ lines }) => lines),
    'productId',
  );
  return Object.entries(groupBy(purchase.voided ? [] : purchase.lines, 'productId')).map(
    ([productId, lines]) => ({
      ...returnTerms(lines),
      mostMilli: Math.max(sumBy(lines, 'receivedMilli') - sumBy(returned[productId], 'receivedMilli'), 0),
    }),
  );
}

// Purchases and returns to suppliers, once they are saved. Each is named by its `firstId`.
export function createPurchases({ store, clock, newId, use }) {
  const shopProfile = use(createShopProfile);

  const get = (firstId) =>
    store.read(async (reader) => {
      const purchase = await readPurchase(reader, firstId);
      if (!purchase) return null;
      return {
        ...purchase,
        supplier: await reader.row('suppliers', purchase.supplierId),
        returns: await readReturnsOf(reader, firstId),
        returnable: await readReturnable(reader, purchase),
      };
    });

  // With no purchase to go by, goods go back at the last price paid, or else at cost.
  async function termsOf(reader, productId, supplierId) {
    const paid = (await readLastPaid(reader, [productId], supplierId)).get(productId);
    const product = await reader.row('products', productId);
    if (paid) return { ...returnTerms([paid]), productId, product };
    const gstRateBp = (chargesGst(await shopProfile.read(reader)) && product.gstRateBp) || 0;
    const { exactCostPaise } = (await readStock(reader, [productId])).get(productId);
    const exactRatePaise = costWithGst(exactCostPaise ?? 0, { ...product, gstRateBp });
    return { productId, product, gstRateBp, exactRatePaise };
  }

  async function linesToReturn(tx, quantities, against, supplierId) {
    const returnable = against && (await readReturnable(tx, against));
    const lines = [];
    for (const { productId, qtyMilli } of quantities) {
      const terms = against ? lineOf(returnable, productId) : await termsOf(tx, productId, supplierId);
      if (!terms) throw new InputError('purchases.changedMeanwhile');
      if (qtyMilli > terms.mostMilli) {
        throw new InputError('purchases.back.tooMany', {
          name: terms.product.name,
          most: formatQty(terms.mostMilli),
        });
      }
      lines.push({ ...terms, qtyMilli, costIncludesGst: true });
    }
    checkLimits(lines);
    return lines;
  }

  // Goods leave at the average cost, whatever the supplier credits for them.
  async function movesOut(tx, lines, nowMs) {
    const products = await tx.rowsById(
      'products',
      lines.map(({ productId }) => productId),
    );
    const ids = products.filter(({ tracked }) => tracked).map(({ id }) => id);
    const known = await prepareToDate(tx, ids, nowMs);
    const stock = await readStock(tx, ids);
    return arrivalsOf(lines.filter(({ productId }) => stock.has(productId))).map(
      ({ productId, deltaMilli }) => ({
        productId,
        deltaMilli: -deltaMilli,
        valuePaise: valueAtCost(stock.get(productId), -deltaMilli),
        createdAt: dateMove({ reason: 'purchase' }, known.get(productId), nowMs),
      }),
    );
  }

  // `lines` are { productId, qtyMilli }, in the product's own unit. With a `paidMode` the credit is paid back at once.
  const sendBack = ({
    againstId = null,
    supplierId: chosenId = null,
    lines: quantities,
    creditPaise,
    paidMode,
    billNo,
  }) =>
    store.write(async (tx) => {
      const nowMs = clock.now();
      const against = againstId && (await readPurchase(tx, againstId));
      const supplier = await tx.row('suppliers', against ? against.supplierId : chosenId);
      const lines = await linesToReturn(tx, quantities, against, supplier?.id);
      const billedPaise = sumBy(lines, amountOf);
      const billTotalPaise = creditPaise ?? billedPaise;
      const agreed = { lines, billTotalPaise, billDiscountPaise: Math.max(billedPaise - billTotalPaise, 0) };
      const priced = pricePurchase(agreed, await shopProfile.read(tx), supplier);
      const frozen = priced.lines.map(frozenLine);
      return savePurchase(tx, {
        ...priced,
        ...firstVersion(newId(), nowMs),
        kind: 'return',
        supplierId: supplier?.id,
        supplierGstin: supplier?.gstin,
        againstId,
        billNo,
        day: businessDay(nowMs),
        lines: frozen,
        moves: await movesOut(tx, frozen, nowMs),
        paidPaise: paidMode ? billTotalPaise : 0,
        paidMode,
      });
    });

  // For one that was entered by mistake. It stays in the list, and does nothing to stock or the khata.
  const cancel = (firstId) =>
    store.write(async (tx) => {
      const purchase = await readPurchase(tx, firstId);
      if (purchase.voided) return purchase;
      if ((await readReturnsOf(tx, firstId)).length > 0) throw new InputError('purchases.hasReturns');
      return savePurchase(tx, { ...purchase, ...nextVersion(purchase, clock.now()), voided: true });
    });

  return {
    get,
    list: ({ from, to }) => store.all(LIST, [from, to]),
    isInUse: async () => Boolean(await store.first(IN_USE)),
    returnTermsOf: (productId, supplierId) => store.read((reader) => termsOf(reader, productId, supplierId)),
    sendBack,
    cancel,
  };
}
