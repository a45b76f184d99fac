// UPC-A, EAN-13 and GTIN-14 differ only by leading zeros, and scanners disagree on how many to send.
export function barcodeKey(code) {
  const bare = code.trim();
  return /^\d{12,14}$/.test(bare) ? bare.padStart(14, '0') : bare.toUpperCase();
}
