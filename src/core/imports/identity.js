import { barcodeKey, hasCheckDigit } from '../search/barcode.js';
import { DEFAULT_UNIT } from '../stock/units.js';
import { looseNameKey, nameKey } from './text.js';

// What makes two rows, or a row and a record, the same thing. Of a record's codes, one that `tellsApart` belongs
// to no other thing of the same name, and one that `identifies` names the thing whatever it is called.
function createIdentity({ codesOf, identifies, detailOf = () => '', differs = () => false, ...rest }) {
  const labelOf = (record) => `${nameKey(record.name)}|${detailOf(record)}`;

  // No two rows of a file may share one of these. An export gives a namesakeId to the products that would.
  function claimsOf(record) {
    if (record.namesakeId) return [`id:${record.namesakeId}`];
    const codes = codesOf(record);
    return codes.length > 0 ? codes.map((code) => `code:${code}`) : [`name:${labelOf(record)}`];
  }

  // The same for one thing in any file.
  function keyOf(record) {
    const [code] = codesOf(record);
    if (!code || record.namesakeId) return claimsOf(record)[0];
    return identifies(code) ? `code:${code}` : `code:${code}|${labelOf(record)}`;
  }

  return { codesOf, identifies, differs, detailOf, labelOf, claimsOf, keyOf, ...rest };
}

const isGtin = (key) => /^\d{14}$/.test(key) && !key.startsWith('0000000');

// Unlike an item code, which the next file may give to something else. 890 is India's prefix. A shop's own labels
// begin with 2, and one serial number in ten, being short or full of zeros, has a fitting check digit by chance.
const isMakersCode = (key) =>
  isGtin(key) && (/^(\d|0{6})890/.test(key) || (!/^(02|002|0{6})|[1-9]0000/.test(key) && hasCheckDigit(key)));

export const productIdentity = createIdentity({
  purpose: 'imported-product',
  codesOf: ({ barcodes }) => barcodes.map(barcodeKey),
  identifies: isMakersCode,
  tellsApart: isGtin,
  detailOf: ({ brand, unit }) => nameKey(`${brand ?? ''}|${unit ?? DEFAULT_UNIT}`),
  differs: (row, product) =>
    row.brand && product.brand && looseNameKey(row.brand) !== looseNameKey(product.brand),
  repeatedCodeKey: 'imports.row.repeatedBarcode',
  repeatedNameKey: 'imports.row.repeatedProduct',
});

// A family shares a phone, and a number is easily mistyped, so it never settles who is meant.
export const customerIdentity = createIdentity({
  purpose: 'imported-customer',
  codesOf: ({ phone }) => (phone ? [phone] : []),
  identifies: () => false,
  tellsApart: () => true,
  repeatedCodeKey: 'imports.row.repeatedPhone',
  repeatedNameKey: 'imports.row.repeatedCustomer',
});
