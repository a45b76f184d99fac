export function hasCheckDigit(digits) {
  let sum = 0;
  for (let at = 0; at < digits.length; at += 1) sum += digits[at] * ((digits.length - at) % 2 ? 1 : 3);
  return sum % 10 === 0;
}

// UPC-E leaves out a run of zeros, and its last digit before the check digit says which.
const UPC_E_FORMS = [
  [/^([01]\d\d)(\d{3})([0-2])(\d)$/, (_, maker, item, last, check) => `${maker}${last}0000${item}${check}`],
  [/^([01]\d\d[3-9])(\d\d)3(\d)$/, (_, maker, item, check) => `${maker}00000${item}${check}`],
  [/^([01]\d{3}[1-9])(\d)4(\d)$/, (_, maker, item, check) => `${maker}00000${item}${check}`],
  [/^([01]\d{4}[1-9])([5-9])(\d)$/, (_, maker, item, check) => `${maker}0000${item}${check}`],
];

function expandUpcE(digits) {
  const form = UPC_E_FORMS.find(([pattern]) => pattern.test(digits));
  const expanded = form && digits.replace(...form);
  return expanded && hasCheckDigit(expanded) ? expanded : null;
}

/**
 * What two spellings of one code have in common. A GTIN is the same at 8, 12, 13 or 14 digits, as UPC-E, and
 * after a spreadsheet has dropped its leading zeros. A short number is a GTIN only if its check digit fits.
 */
export function barcodeKey(code) {
  if (/^[1-9]\d{12}$/.test(code)) return `0${code}`;
  const bare = code.trim();
  if (!/^\d{7,14}$/.test(bare)) return bare.toUpperCase();
  const gtin = bare.padStart(14, '0');
  const expanded = gtin.startsWith('000000') && expandUpcE(gtin.slice(6));
  if (expanded) return `00${expanded}`;
  return bare.length >= 12 || hasCheckDigit(bare) ? gtin : bare;
}
