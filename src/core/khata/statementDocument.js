import { formatDay } from '../calendar/businessDay.js';
import { formatRupees } from '../money/format.js';
import { html } from '../receipt/html.js';
import { contactLine, figureTable, shopDocument } from '../reports/documentParts.js';
import { balanceText, entryText, totalsByKind } from './khataText.js';

const amountIf = (paise) => (paise > 0 ? formatRupees(paise) : '');

// { title, html } for sharing as a PDF.
export function statementDocument(t, { shop, logo, customer, statement, nowMs }) {
  const { period, entries, openingPaise, upPaise, downPaise, closingPaise } = statement;
  const balance = (paise) => balanceText(t, paise, formatRupees);
  const entryRow = (entry) => [
    formatDay(entry.day),
    html`${entryText(t, entry)} ${entry.note && html`<p class="muted">${entry.note}</p>`}`,
    amountIf(entry.amountPaise),
    amountIf(-entry.amountPaise),
    balance(entry.balanceAfterPaise),
  ];
  const table = figureTable({
    wordColumns: 2,
    header: [t('common.date'), t('khata.details'), t('khata.added'), t('khata.taken'), t('khata.balance')],
    rows: [
      [formatDay(period.from), t('khata.opening'), '', '', balance(openingPaise)],
      ...entries.map(entryRow),
    ],
    foot: ['', t('khata.closing'), formatRupees(upPaise), formatRupees(downPaise), balance(closingPaise)],
  });
  const totals = totalsByKind(t, entries).map(({ label, paise }) => `${label} ${formatRupees(paise)}`);
  const body = html`<p class="large">${customer.name}</p>
    ${contactLine(customer)} ${table}
    <p>${totals.join(' · ') || t('khata.noneInPeriod')}</p>
    ${closingPaise > 0 && shop.upiId && html`<p>${t('khata.reminderUpi', { upiId: shop.upiId })}</p>`}`;
  const page = shopDocument(t, { shop, logo, title: t('khata.statementTitle'), period, nowMs }, body);
  return { ...page, title: `${customer.name}, ${page.title}` };
}
