import uniqBy from 'lodash/uniqBy.js';
import { barcodeKey } from '../search/barcode.js';
import { MEASURED_UNITS } from '../stock/units.js';
import { derivedId } from '../sync/derivedId.js';
import { findScaleLabel, itemNumber } from './scaleLabel.js';
import { readScan } from './scannedCode.js';

const scaleKey = (digits) => `scale ${itemNumber(digits)}`;

// The id follows the product and the code, so two devices that give a product one code make one row.
export const codeRow = ({ productId, code, packId = null, isScaleItem = false }, nowMs) => ({
  id: derivedId('code', `${productId}/${isScaleItem ? scaleKey(code) : barcodeKey(code)}`),
  productId,
  code,
  packId,
  isScaleItem,
  createdAt: nowMs,
  deleted: false,
});

export const distinctCodes = (codes) => (codes.length > 1 ? uniqBy(codes, barcodeKey) : codes);

export const holdsCode = ({ barcodes }, code) => barcodes.some((own) => barcodeKey(own) === barcodeKey(code));

export const isWeighed = ({ unit }) => MEASURED_UNITS[unit]?.base === 'g';

// Every barcode of a catalogue product, its packs' too.
export const codesOf = ({ barcodes, packs }) =>
  packs.length > 0 ? barcodes.concat(...packs.map((pack) => pack.barcodes)) : barcodes;

// What a product is looked up by. Shops give loose goods the same short code here and in the scale.
export function lookupKeys(product) {
  const keys = new Set(codesOf(product).map(barcodeKey));
  for (const item of product.scaleItems) keys.add(scaleKey(item));
  if (isWeighed(product))
    for (const code of product.barcodes) if (/^\d{1,6}$/.test(code)) keys.add(scaleKey(code));
  return keys;
}

function measured(product, { grams, millilitres, count, amountPaise }) {
  if (amountPaise) return { product, amountPaise };
  const { base, size = 1 } = MEASURED_UNITS[product.unit] ?? {};
  const held = base ? { g: grams, ml: millilitres }[base] : count;
  return held ? { product, qtyMilli: (held * 1000) / size } : { product };
}

function holdersOf(scan, withKey) {
  return withKey(barcodeKey(scan.code)).map((product) => {
    const pack = product.packs.find((each) => holdsCode(each, scan.code));
    return pack ? { product, pack } : measured(product, scan);
  });
}

/**
 * What a scan means, as `[{ product, pack?, qtyMilli?, amountPaise? }]`. A saved code always wins over a scale's
 * layout. `withKey(key)` gives the products that have a key among their `lookupKeys`.
 */
export function matchScan(text, withKey, scaleLayouts) {
  const scan = readScan(text);
  for (const reading of [{ code: text }, scan]) {
    const holders = holdersOf(reading, withKey);
    if (holders.length > 0) return holders;
  }
  const label = findScaleLabel(scan.code, scaleLayouts);
  if (!label) return [];
  const products = withKey(scaleKey(label.item));
  const taught = products.filter(({ scaleItems }) => scaleItems.includes(label.item));
  return (taught.length > 0 ? taught : products).map((product) => measured(product, label));
}
