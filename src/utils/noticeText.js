import partition from 'lodash/partition.js';
import { dayText } from '../core/calendar/dateText.js';
import { quantityText } from './quantityText.js';

const NAMES_SHOWN = 3;

export const someNames = (names) =>
  `${names.slice(0, NAMES_SHOWN).join(', ')}${names.length > NAMES_SHOWN ? '…' : ''}`;

const namesOf = (concerns) => someNames(concerns.map(({ product }) => product.name));

function lowWords(t, low) {
  if (low.length > 1) return [t('stock.notice.many', { count: low.length }), namesOf(low)];
  const { name, stockMilli, unit } = low[0].product;
  return [
    t(stockMilli > 0 ? 'stock.notice.low' : 'stock.notice.out', { name }),
    t('stock.notice.left', { quantity: quantityText(t, stockMilli, unit) }),
  ];
}

function expiringWords(t, expiring) {
  if (expiring.length > 1)
    return [t('stock.notice.manyExpiring', { count: expiring.length }), namesOf(expiring)];
  const [{ product, qtyMilli, expiryDay }] = expiring;
  return [
    t('stock.notice.expiring', { names: product.name }),
    t('stock.expiring.lot', {
      quantity: quantityText(t, qtyMilli, product.unit),
      day: dayText(t, expiryDay),
    }),
  ];
}

// One notice for all the `concerns`. It replaces the last, so it also says how many products are low in all.
export function noticeText(t, concerns, lowCount) {
  const [low, expiring] = partition(concerns, { kind: 'low' });
  const [title, ...body] = [
    ...(low.length > 0 ? lowWords(t, low) : expiringWords(t, expiring)),
    lowCount > low.length && t('stock.notice.inAll', { count: lowCount }),
    low.length > 0 && expiring.length > 0 && t('stock.notice.expiring', { names: namesOf(expiring) }),
  ];
  return { title, body: body.filter(Boolean).join(' · ') };
}
