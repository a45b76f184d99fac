// CGST Rule 31D. Tobacco leaves and bidi share these headings, but not the rate.
const TAXED_ON_MRP = ['21069020', '2401', '2402', '2403', '24041100', '24041900'];
const THEIR_RATE_BP = 4000;

// Whether the owner has to say what the tax is worked out from, because no HSN does.
export const needsTaxBasis = ({ gstRateBp, hsn }) => gstRateBp === THEIR_RATE_BP && !hsn;

// 'mrp' for tobacco and pan masala, 'price' for all else, and null until the owner has said which this is.
export function taxBasisOf({ gstRateBp, hsn, taxBasis }) {
  if (gstRateBp !== THEIR_RATE_BP) return 'price';
  if (!hsn) return taxBasis ?? null;
  return TAXED_ON_MRP.some((code) => hsn.startsWith(code) || code.startsWith(hsn)) ? 'mrp' : 'price';
}
