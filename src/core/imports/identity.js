import { barcodeKey } from '../search/barcode.js';
import { DEFAULT_UNIT } from '../stock/units.js';
import { nameKey } from './text.js';

// What makes two rows, or a row and a record, the same thing: a code, or else a name and its details.
function createIdentity({ codeOf, detailOf = () => '', ...rest }) {
  const labelOf = (record) => `${nameKey(record.name)}|${detailOf(record)}`;
  function keyOf(record) {
    // An export gives this to the products that nothing else tells apart.
    if (record.namesakeId) return `id:${record.namesakeId}`;
    const code = codeOf(record);
    return code ? `code:${code}` : `name:${labelOf(record)}`;
  }
  return { codeOf, labelOf, keyOf, ...rest };
}

export const productIdentity = createIdentity({
  purpose: 'imported-product',
  codeOf: ({ barcode }) => barcode && barcodeKey(barcode),
  detailOf: ({ brand, unit }) => nameKey(`${brand ?? ''}|${unit ?? DEFAULT_UNIT}`),
  repeatedCodeKey: 'imports.row.repeatedBarcode',
  repeatedNameKey: 'imports.row.repeatedProduct',
  ambiguousKey: 'imports.row.ambiguousProduct',
});

export const customerIdentity = createIdentity({
  purpose: 'imported-customer',
  codeOf: ({ phone }) => phone,
  repeatedCodeKey: 'imports.row.repeatedPhone',
  repeatedNameKey: 'imports.row.repeatedCustomer',
  ambiguousKey: 'imports.row.ambiguousCustomer',
});
