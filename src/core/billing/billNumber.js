// CGST Rule 46 allows 16 letters, digits, hyphens and slashes.
const MAX_LENGTH = 16;
export const MAX_PREFIX_LENGTH = 5;

// The device code and running number make it unique, so the prefix gives way if they outgrow the limit.
export function billNumber(prefix, deviceCode, running) {
  const unique = `${deviceCode}-${String(running).padStart(6, '0')}`;
  const fitted = (prefix ?? '').slice(0, Math.max(0, MAX_LENGTH - unique.length - 1));
  return fitted ? `${fitted}-${unique}` : unique;
}
