import { toCurrency as inEnglish } from 'to-words/en-IN';
import { toCurrency as inHindi } from 'to-words/hi-IN';
import { taxByRate } from '../billing/taxByRate.js';
import { formatAmount, formatPercent, plainAmount } from '../money/format.js';
import { billParts, isTaxed, numberOf, quantityOf, remarksOn, taxOn, taxesOf } from './billSlip.js';
import { html } from './html.js';
import { clean } from './slip.js';
import { rowsHtml } from './slipHtml.js';

const STYLES = html`<style>
  @page {
    margin: 12mm 12mm 14mm;
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      font: 8pt sans-serif;
    }
  }
  body {
    font-size: 9.5pt;
    line-height: 1.4;
  }
  .beside {
    display: flex;
    gap: 8mm;
  }
  .beside > .wide {
    flex: 1;
    min-width: 0;
  }
  .beside > .narrow {
    flex: 0 0 68mm;
  }
  header.beside {
    gap: 4mm;
    align-items: center;
    padding-bottom: 3mm;
    border-bottom: 1.5pt solid black;
  }
  header .wide p {
    text-align: left;
  }
  header .narrow p,
  .parties .narrow {
    text-align: right;
  }
  header .large,
  header .narrow p:first-child {
    font-size: 1.45em;
  }
  header .picture {
    margin: 0;
  }
  .parties {
    margin: 3mm 0;
  }
  .parties p:first-child {
    font-weight: 700;
  }
  thead tr:last-child th {
    border-block: 0.75pt solid black;
    vertical-align: bottom;
  }
  thead .running {
    padding-left: 0;
    border: 0;
    font-size: 0.85em;
  }
  .item ~ .amount {
    padding-left: 1em;
  }
  .item {
    min-width: 30mm;
    width: 100%;
    overflow-wrap: anywhere;
  }
  .item .muted,
  .rates {
    font-size: 0.9em;
  }
  .rates {
    margin: 0 0 3mm;
  }
  .lines tbody tr:last-child {
    break-after: avoid;
  }
  .ending {
    break-inside: avoid;
    break-before: avoid;
    padding-top: 2mm;
  }
  .ending hr {
    border: 0;
    border-top: 0.5pt solid silver;
  }
  .ending figure {
    display: flex;
    align-items: center;
    gap: 3mm;
    margin-top: 3mm;
    text-align: left;
  }
  .ending figure svg {
    flex: none;
    width: 32mm;
  }
  footer.beside {
    align-items: flex-end;
    margin-top: 5mm;
  }
  footer .wide p {
    text-align: left;
  }
  .signature {
    margin-top: 16mm;
    border-top: 0.5pt solid black;
  }
</style>`;

const IN_WORDS = { en: inEnglish, hi: inHindi };

const amountIn = (field) => (row) => formatAmount(row[field]);

// A column is [heading, cellOf(row, at), className].
function tableHtml(className, columns, rows, runningTitle) {
  const shown = columns.filter(Boolean);
  return html`<table class="${className}">
    <thead>
      ${
        runningTitle &&
        html`<tr>
          <td class="running muted" colspan="${shown.length}">${runningTitle}</td>
        </tr>`
      }
      <tr>
        ${shown.map(([name, , kind = 'amount']) => html`<th class="${kind}">${name}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (row, at) =>
          html`<tr>
            ${shown.map(([, cellOf, kind = 'amount']) => html`<td class="${kind}">${cellOf(row, at)}</td>`)}
          </tr>`,
      )}
    </tbody>
  </table>`;
}

function linesHtml(bill, words) {
  const { t } = words;
  const { lines } = bill;
  const taxed = isTaxed(bill);
  const itemOf = (line) =>
    html`${clean(line.name)}${remarksOn(line, words).map((remark) => html`<p class="muted">${clean(remark)}</p>`)}`;
  const rateOf = (line) => `${line.priceIncludesGst ? '' : '+'}${formatPercent(line.gstRateBp)}`;
  const columns = [
    ['#', (_, at) => at + 1],
    [t('receipt.invoice.item'), itemOf, 'item'],
    (taxed || lines.some(({ hsn }) => hsn)) && ['HSN', ({ hsn }) => hsn],
    [t('receipt.invoice.quantity'), (line) => clean(quantityOf(line, words))],
    [t('receipt.invoice.price'), amountIn('unitPricePaise')],
    [t('receipt.invoice.amount'), amountIn('amountPaise')],
    bill.discountPaise > 0 && [t('receipt.discount'), amountIn('discountPaise')],
    taxed && [t('receipt.invoice.taxable'), amountIn('taxablePaise')],
    taxed && ['GST', rateOf],
  ];
  return tableHtml('lines', columns, lines, `${t(`receipt.titles.${bill.title}`)} ${numberOf(bill)}`);
}

function ratesHtml(bill, t) {
  const taxes = taxesOf(bill);
  const columns = [
    ['GST', ({ gstRateBp }) => formatPercent(gstRateBp), ''],
    [t('receipt.taxable'), amountIn('taxablePaise')],
    ...taxes.flatMap(({ name, field }) => [
      [t('receipt.invoice.rateOf', { name }), ({ gstRateBp }) => formatPercent(gstRateBp / taxes.length)],
      [name, amountIn(field)],
    ]),
    [t('receipt.invoice.totalTax'), (rate) => formatAmount(taxOn(rate))],
  ];
  return tableHtml('rates', columns, taxByRate(bill.lines));
}

// A bill or return on A4, with what Rules 46 and 53 of the CGST Rules ask for. It takes billParts' options.
// The totals stay with the last item, so that no page holds only the end of a bill.
export function invoiceHtml(bill, options) {
  const { t, language } = options;
  const parts = billParts(bill, options);
  const taxed = isTaxed(bill);
  return html`${STYLES}
    <header class="beside">
      ${rowsHtml(parts.logo)}
      <div class="wide">${rowsHtml(parts.seller)}</div>
      <div class="narrow">${rowsHtml(parts.title)}</div>
    </header>
    <div class="beside parties">
      <div class="wide">${rowsHtml(parts.buyer)}</div>
      <div class="narrow">
        ${rowsHtml(parts.number)} ${bill.taxMode !== 'none' && rowsHtml(parts.place)}
        ${taxed && html`<p>${t('receipt.invoice.reverseCharge')}</p>`}
      </div>
    </div>
    ${linesHtml(bill, options)}
    <div class="ending">
      ${taxed && ratesHtml(bill, t)}
      <div class="beside">
        <div class="wide">
          <p class="muted">${t('receipt.invoice.inWords')}</p>
          <p class="strong">${IN_WORDS[language](plainAmount(bill.totalPaise))}</p>
          ${rowsHtml(parts.note)} ${rowsHtml(parts.upi)}
        </div>
        <div class="narrow">${rowsHtml(parts.totals)} ${rowsHtml(parts.khata)}</div>
      </div>
      <footer class="beside">
        <div class="wide">${rowsHtml(parts.closing)}</div>
        <div class="narrow center">
          <p>${t('receipt.invoice.signedFor', { name: clean(bill.seller.name) })}</p>
          <p class="signature">${t('receipt.invoice.signatory')}</p>
        </div>
      </footer>
    </div>`;
}
