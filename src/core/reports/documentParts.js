import { momentText, periodText } from '../calendar/dateText.js';
import { formatPhone } from '../contacts/phone.js';
import { html } from '../receipt/html.js';
import { picture } from '../receipt/slip.js';

export function contactLine({ address, phone, gstin }) {
  const parts = [address, phone && formatPhone(phone), gstin && `GSTIN ${gstin}`].filter(Boolean);
  return parts.length > 0 && html`<p class="muted">${parts.join(' · ')}</p>`;
}

// What a report and a statement share: the shop and the period above the body, and the time under it.
export const shopDocument = (t, { shop, logo, title, period, nowMs }, body) => ({
  title: `${title}, ${periodText(t, period)}`,
  html: html`${logo && html`<img class="picture corner" alt="" src="${picture(logo).uri}" />`}
    <h1>${shop.name}</h1>
    ${contactLine(shop)}
    <h2>${title} · ${periodText(t, period)}</h2>
    ${body}
    <p class="muted">${t('reports.madeAt', { time: momentText(t, nowMs) })}</p>`,
});

// The first `wordColumns` columns hold words, and the rest figures.
export function figureTable({ header, rows, foot, wordColumns = 1 }) {
  const cellClass = (at) => at >= wordColumns && 'amount';
  const line = (cells, rowClass) =>
    html`<tr class="${rowClass}">
      ${cells.map((cell, at) => html`<td class="${cellClass(at)}">${cell}</td>`)}
    </tr>`;
  // The foot is a row of the body, because a tfoot would repeat the totals on every page.
  return html`<table>
    <thead>
      <tr>
        ${header.map((cell, at) => html`<th class="${cellClass(at)}">${cell}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map((cells) => line(cells, false))} ${foot && line(foot, 'strong')}
    </tbody>
  </table>`;
}
