import { toAsciiDigits } from '../money/parse.js';
import { hasCheckDigit } from '../search/barcode.js';

const SEPARATOR = '\x1d';
// A scanner may name the symbology first: ]C1 is GS1-128, ]d2 DataMatrix, ]Q3 QR and ]E0 EAN-13.
const SYMBOLOGY = /^\][A-Za-z]\d/;
const LINK = /^(?:[a-z][a-z\d+.-]*:\/\/)?[^?#\s]*\/01\/(\d{8}|\d{12,14})(?=[/?#]|$)/i;
const FIXED_ELEMENT = /^(?:00\d{18}|0[1-3]\d{14}|1[1-9]\d{6}|20\d\d|3[1-6]\d{8}|41\d{14})/;

// Elements of a fixed length follow each other. Any other runs up to the separator.
function elementsIn(run) {
  const elements = [];
  for (let rest = run; rest; rest = rest.slice(elements.at(-1).length)) {
    elements.push(FIXED_ELEMENT.exec(rest)?.[0] ?? rest);
  }
  return elements;
}

// Each GS1 element as its identifier followed by its value.
function gs1Elements(text) {
  const link = LINK.exec(text);
  if (link) {
    const others = [...text.matchAll(/[?&](\d{2,4})=([^&#]*)/g)].map(([, key, value]) => key + value);
    return [`01${link[1].padStart(14, '0')}`, ...others];
  }
  if (text.startsWith('(')) return text.split('(').map((element) => element.replace(')', '').trim());
  if (text.includes(SEPARATOR)) return text.split(SEPARATOR).flatMap(elementsIn);
  // A scanner that types may drop the separator, which leaves a last weight stuck to the batch number.
  const elements = elementsIn(text);
  return /^(10|21)./.test(elements.at(-1) ?? '') ? [...elements, text.slice(-10)] : elements;
}

// 310n is kilograms and 315n litres, with n decimals. 30 is a count.
function contentsIn(elements) {
  const found = (pattern) => elements.map((element) => pattern.exec(element)).find(Boolean) ?? [];
  const [, kind, decimals, value] = found(/^31([05])([0-5])(\d{6})$/);
  if (kind) return { [kind === '0' ? 'grams' : 'millilitres']: Math.round((value * 1000) / 10 ** decimals) };
  const [, count] = found(/^30(\d{1,5})$/);
  return count ? { count: Number(count) } : {};
}

/**
 * The `code` that names the product, which is the GTIN of a GS1 code or link and otherwise the scan itself, with
 * the `grams`, `millilitres` or `count` that the scan holds.
 */
export function readScan(scanned) {
  const text = toAsciiDigits(scanned).trim().replace(SYMBOLOGY, '');
  const elements = gs1Elements(text);
  const gtin = elements.find((element) => /^01\d{14}$/.test(element))?.slice(2);
  if (!gtin || !hasCheckDigit(gtin)) return { code: text.replaceAll(SEPARATOR, '') };
  return { code: gtin.replace(/^0{6}|^0/, ''), ...contentsIn(elements) };
}
