import { formatPercent, formatRupees } from '../money/format.js';
import { html } from '../receipt/html.js';
import { figureTable, shopDocument } from './documentParts.js';
import { hasActivity } from './figures.js';
import { figureText, outsideGstNote, reportSections, taxNames, uncostedNote } from './sections.js';

const sectionTable = (t, { rows, note }) =>
  html`<table>
      ${rows.map(
        ({ label, detail, paise, kind }) =>
          html`<tr class="${kind !== 'plain' && 'strong'}">
            <td>${label} ${detail && html`<span class="muted">(${detail})</span>`}</td>
            <td class="amount">${figureText(t, paise)}</td>
          </tr>`,
      )}
    </table>
    ${note && html`<p class="muted">${note}</p>`}`;

// A page has room for a column to each tax, which is how an accountant wants them.
function gstTable(t, gst, shop) {
  const columns = { taxablePaise: t('reports.taxable'), ...taxNames(shop), taxPaise: t('reports.totalGst') };
  const amounts = (sums) => Object.keys(columns).map((field) => formatRupees(sums[field]));
  const table = figureTable({
    header: [t('common.gstRate'), ...Object.values(columns)],
    rows: gst.rates.map((rate) => [formatPercent(rate.gstRateBp), ...amounts(rate)]),
    foot: [t('common.total'), ...amounts(gst)],
  });
  const note = outsideGstNote(t, gst);
  return html`${table} ${note && html`<p class="muted">${note}</p>`}`;
}

const topSellersTable = (t, sellers, quantityOf) =>
  figureTable({
    header: [t('reports.product'), t('reports.rankings.quantity'), t('reports.rankings.revenue')],
    rows: sellers.map((seller, at) => [
      `${at + 1}. ${seller.name}`,
      quantityOf(seller),
      formatRupees(seller.revenuePaise),
    ]),
  });

const titled = (title, body) =>
  html`<section>
    <h2>${title}</h2>
    ${body}
  </section>`;

function reportBody(t, { shop, report, ranking, quantityOf }) {
  if (!hasActivity(report)) return html`<p>${t('reports.empty')}</p>`;
  const sellers = report.topSellers[ranking];
  return html`<p class="muted">${t('reports.withoutCancelled')}</p>
    ${report.profit.uncostedPaise > 0 && html`<p>${uncostedNote(t, report.profit)}</p>`}
    ${reportSections(t, report, shop).map((section) =>
      titled(section.title, section.id === 'gst' ? gstTable(t, report.gst, shop) : sectionTable(t, section)),
    )}
    ${sellers.length > 0 && titled(t(`reports.rankedBy.${ranking}`), topSellersTable(t, sellers, quantityOf))}`;
}

// { title, html } for sharing as a PDF. `quantityOf(seller)` words a top seller's quantity.
export const reportDocument = (t, { nowMs, ...contents }) =>
  shopDocument(
    t,
    { shop: contents.shop, title: t('reports.documentTitle'), period: contents.report.period, nowMs },
    reportBody(t, contents),
  );

// Sales and margin by item or by category. `columns` are { title, numeric, text(row) }.
export function itemSalesDocument(t, { columns, rows, total, ...page }) {
  const cellsOf = (row) => columns.map(({ text }) => text(row));
  const table = figureTable({
    wordColumns: columns.filter(({ numeric }) => !numeric).length,
    header: columns.map(({ title }) => title),
    rows: rows.map(cellsOf),
    foot: cellsOf(total),
  });
  const body = html`<p class="muted">${t('reports.marginNote')}</p>
    ${table}`;
  return shopDocument(t, { ...page, title: t('reports.itemsTitle') }, body);
}
