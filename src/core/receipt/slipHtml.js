import { html } from './html.js';
import { qrDrawing } from './qrGrid.js';

function qrSvg(content) {
  const { viewBox, path } = qrDrawing(content);
  return html`<svg viewBox="${viewBox}" shape-rendering="crispEdges"><path d="${path}" /></svg>`;
}

const cellClass = (at) => at > 0 && 'amount';

const ROWS = {
  text: ({ text, align, style }) => html`<p class="${align} ${style}">${text}</p>`,
  pair: ({ label, value, style, indent }) =>
    html`<p class="pair ${style} ${indent && 'indent'}">
      <span>${label}</span><span class="amount">${value}</span>
    </p>`,
  table: ({ header, rows }) =>
    html`<table>
      <tr>
        ${header.map((cell, at) => html`<th class="${cellClass(at)}">${cell}</th>`)}
      </tr>
      ${rows.map(
        (cells) =>
          html`<tr>
            ${cells.map((cell, at) => html`<td class="${cellClass(at)}">${cell}</td>`)}
          </tr>`,
      )}
    </table>`,
  rule: () => html`<hr />`,
  qr: ({ content, caption }) =>
    html`<figure>
      ${qrSvg(content)}
      <figcaption>${caption}</figcaption>
    </figure>`,
};

export const slipHtml = (slip) => html`<div class="slip">${slip.map((row) => ROWS[row.kind](row))}</div>`;
