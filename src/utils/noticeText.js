import { quantityText } from './quantityText.js';

const NAMES_SHOWN = 3;

// One notice for all the products that are `due`. It replaces the last, so it also says how many are low in all.
export function noticeText(t, due, lowCount) {
  const [first] = due;
  const inAll = lowCount > due.length ? [t('stock.notice.inAll', { count: lowCount })] : [];
  if (due.length === 1) {
    const left = t('stock.notice.left', { quantity: quantityText(t, first.stockMilli, first.unit) });
    return {
      title: t(first.stockMilli > 0 ? 'stock.notice.low' : 'stock.notice.out', { name: first.name }),
      body: [left, ...inAll].join(' · '),
    };
  }
  const names = due.slice(0, NAMES_SHOWN).map(({ name }) => name);
  return {
    title: t('stock.notice.many', { count: due.length }),
    body: [`${names.join(', ')}${due.length > NAMES_SHOWN ? '…' : ''}`, ...inAll].join(' · '),
  };
}
