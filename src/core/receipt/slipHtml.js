import { html } from './html.js';
import { barsDrawing, qrDrawing } from './codeDrawing.js';

function qrSvg(content) {
  const { viewBox, path } = qrDrawing(content);
  return html`<svg viewBox="${viewBox}" shape-rendering="crispEdges"><path d="${path}" /></svg>`;
}

const BAR_MM = 0.33;

function barsHtml(row) {
  const { modules, viewBox, path } = barsDrawing(row);
  return html`<figure class="bars">
    <svg viewBox="${viewBox}" preserveAspectRatio="none" style="width: ${modules * BAR_MM}mm">
      <path d="${path}" />
    </svg>
    <figcaption>${row.caption}</figcaption>
  </figure>`;
}

const cellClass = (at) => at > 0 && 'amount';

const ROWS = {
  text: ({ text, align, style, indent }) =>
    html`<p class="${align} ${style} ${indent && 'indent'}">${text}</p>`,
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
  bars: barsHtml,
  picture: ({ uri }) => html`<img class="picture" alt="" src="${uri}" />`,
  rule: () => html`<hr />`,
  qr: ({ content, caption }) =>
    html`<figure>
      ${qrSvg(content)}
      <figcaption>${caption}</figcaption>
    </figure>`,
};

export const rowsHtml = (rows) => rows.map((row) => ROWS[row.kind](row));

export const slipHtml = (slip) => html`<div class="slip">${rowsHtml(slip)}</div>`;
