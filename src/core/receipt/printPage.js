import { html } from './html.js';
import { SCRIPTS } from './paper/scripts.js';

// Left to choose, Linux may take a font that has only a few of a script's letters.
const SCRIPT_FONTS = SCRIPTS.map((script) => `Noto Sans ${script}`).join();

const STYLES = html`<style>
  * {
    box-sizing: border-box;
  }
  body {
    margin: 0;
    color: black;
    font:
      10.5pt/1.5 system-ui,
      ${SCRIPT_FONTS},
      'Nirmala UI',
      sans-serif;
    overflow-wrap: anywhere;
  }
  h1 {
    margin: 0;
    font-size: 1.7em;
  }
  h2 {
    margin: 1.2em 0 0.3em;
    font-size: 1.2em;
    break-after: avoid;
  }
  p {
    margin: 0;
  }
  table {
    width: 100%;
    margin: 0.5em 0;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 0.3em 0.4em;
    border-bottom: 0.5pt solid silver;
    text-align: left;
    vertical-align: top;
    overflow-wrap: break-word;
  }
  tr,
  figure,
  .pair {
    break-inside: avoid;
  }
  .amount {
    text-align: right;
    white-space: nowrap;
  }
  .muted {
    color: dimgray;
  }
  .strong,
  .large,
  tfoot {
    font-weight: 700;
  }
  .large {
    font-size: 1.4em;
  }
  .center {
    text-align: center;
  }
  .slip {
    max-width: 120mm;
    margin: 0 auto;
  }
  .slip th,
  .slip td {
    padding: 0;
    border: 0;
  }
  .slip hr {
    margin: 0.4em 0;
    border: 0;
    border-top: 0.75pt dashed black;
  }
  .pair {
    display: flex;
    flex-wrap: wrap;
    column-gap: 0.8em;
  }
  .pair .amount {
    margin-left: auto;
  }
  .indent {
    padding-left: 1em;
  }
  figure {
    margin: 0.4em 0;
    text-align: center;
  }
  figure svg {
    width: 44mm;
  }
  .bars svg {
    display: block;
    max-width: 100%;
    height: 10mm;
    margin: 0 auto;
  }
  .picture {
    display: block;
    max-width: 36mm;
    max-height: 18mm;
    margin: 0 auto 1mm;
  }
  .corner {
    float: right;
  }
  /* A page never holds only the last few rows of a slip. */
  .slip > :nth-last-child(-n + 8) {
    break-before: avoid;
  }
</style>`;

const A4 = html`<style>
  @page {
    size: A4;
    margin: 15mm;
  }
</style>`;

const PRINTABLE_MM = { 58: 48, 80: 72 };

// Chromium falls back to US Letter unless the page has a height.
export const ROLL_HEIGHT_MM = 297;

const roll = (widthMm) =>
  html`<style>
    @page {
      size: ${widthMm}mm ${ROLL_HEIGHT_MM}mm;
      margin: 0;
    }
    body {
      width: ${PRINTABLE_MM[widthMm]}mm;
      margin: 0 auto;
      padding: 3mm 0;
      font-size: 8.5pt;
    }
  </style>`;

// A whole document around `body`, which comes from the html tag. It is A4 unless given a roll's width.
export const printPage = ({ title, body, language, rollMm }) =>
  String(
    html`<!doctype html>
      <html lang="${language}">
        <head>
          <meta charset="utf-8" />
          <title>${title}</title>
          ${STYLES} ${rollMm ? roll(rollMm) : A4}
        </head>
        <body>
          ${body}
        </body>
      </html>`,
  );
