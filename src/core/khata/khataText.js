import groupBy from 'lodash/groupBy.js';
import { formatRupees, formatRupeesShort } from '../money/format.js';
import { sumOf } from '../money/integers.js';
import { balanceSide } from './balance.js';
import { entryKind } from './entries.js';

// ₹300 due, ₹100 advance or No dues.
export const balanceText = (t, balancePaise, format = formatRupeesShort) =>
  t(`khata.badges.${balanceSide(balancePaise)}`, { amount: format(Math.abs(balancePaise)) });

export function entryText(t, entry) {
  const mode = entry.mode && t(`modes.${entry.mode}`);
  return t(`khata.kinds.${entryKind(entry)}`, {
    mode,
    billNo: entry.billNo ?? '',
    returnNo: entry.returnNo ?? '',
  });
}

export const reminderText = (t, shop, customer) =>
  [
    t('khata.reminder', {
      name: customer.name,
      shop: shop.name,
      amount: formatRupees(customer.balancePaise),
    }),
    shop.upiId && t('khata.reminderUpi', { upiId: shop.upiId }),
    t('khata.reminderThanks'),
  ]
    .filter(Boolean)
    .join('\n');

// What a statement's lines come to, as { label, paise }: bought, paid, returned and so on, each apart.
export function totalsByKind(t, entries) {
  const byKind = groupBy(entries, entryKind);
  return ['bill', 'udhar', 'paidOut', 'payment', 'return', 'writeOff']
    .filter((kind) => byKind[kind])
    .map((kind) => ({
      label: t(`khata.totals.${kind}`),
      paise: Math.abs(sumOf(byKind[kind], 'amountPaise')),
    }));
}
