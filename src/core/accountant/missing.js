import sortBy from 'lodash/sortBy.js';
import { dayText } from '../calendar/dateText.js';
import { formatRupees } from '../money/format.js';
import { sumOf } from '../money/integers.js';
import { byProduct, groupsOf, isUnderGst, withTaxPaise } from './items.js';

// A gap in a device's numbers is usually a bill that has not been synced yet.
function gapsIn(series) {
  return groupsOf(series, 'counter').flatMap((runs) => {
    const [start] = sortBy(runs, 'first');
    const end = sortBy(runs, 'last').pop();
    const count = end.last - start.first + 1 - sumOf(runs, 'count');
    return count > 0 ? { kind: 'numbers', count, firstNo: start.firstNo, lastNo: end.lastNo } : [];
  });
}

// Tax paid on a purchase can be claimed only with the supplier's GSTIN and bill number. A GSTIN that was given
// afterwards may show that the tax was IGST.
function unclaimable(purchases, shop) {
  const taxed = purchases.filter(
    ({ kind, rates }) => kind === 'purchase' && rates.some((rate) => withTaxPaise(rate) > rate.taxablePaise),
  );
  const suppliers = groupsOf(
    taxed.filter(({ supplierId, supplierGstin }) => supplierId && !supplierGstin),
    'supplierId',
  ).map(([{ supplierId, supplierName }]) => ({ kind: 'supplierGstin', name: supplierName, supplierId }));
  const bills = taxed.flatMap(
    ({ supplierId, supplierGstin, billNo, taxMode, supplierName, day, totalPaise, firstId }) =>
      [
        !supplierId && 'supplierGstin',
        !billNo && 'supplierBillNo',
        supplierGstin &&
          supplierGstin.startsWith(shop.stateCode) === (taxMode === 'inter') &&
          'supplierState',
      ]
        .filter(Boolean)
        .map((kind) => ({ kind, supplierName, day, totalPaise, purchaseId: firstId })),
  );
  return [...suppliers, ...bills];
}

// The gravest first.
export function findMissing({ shop, gstins, items, series, purchases }) {
  const noHsn = byProduct(items.filter((item) => isUnderGst(item) && !item.hsn)).map(
    ({ productId, deleted, name, isB2b }) => ({
      kind: isB2b ? 'hsnB2b' : 'hsn',
      name,
      productId: deleted ? null : productId,
    }),
  );
  return [
    ...(shop.gstRegistered && !shop.gstin ? [{ kind: 'shopGstin', name: shop.name }] : []),
    ...gapsIn(series),
    ...noHsn.filter(({ kind }) => kind === 'hsnB2b'),
    ...(gstins.length > 0 ? unclaimable(purchases, shop) : []),
    ...noHsn.filter(({ kind }) => kind === 'hsn'),
  ];
}

// What lacks something, and what it lacks.
export function missingText(t, { kind, name, count, firstNo, lastNo, supplierName, day, totalPaise }) {
  const lack = t(`accountant.missing.${kind}`, { count });
  if (!day) return { name: name ?? `${firstNo} – ${lastNo}`, note: lack };
  return {
    name: supplierName ?? t('purchases.kinds.purchase'),
    note: [dayText(t, day), formatRupees(totalPaise), lack].join(' · '),
  };
}
