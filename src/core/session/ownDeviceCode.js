// A device with no account draws its own code. It begins with a digit, which no code from a server does.
// I, O and 0 are left out, since a receipt prints them like each other and like 1.
const DIGITS = '123456789';
const SIGNS = `ABCDEFGHJKLMNPQRSTUVWXYZ${DIGITS}`;

export const OWN_CODE_PATTERN = `^[${DIGITS}][${SIGNS}]{2}$`;

export const isOwnCode = (code) => new RegExp(OWN_CODE_PATTERN).test(code);

// `random` is like Math.random.
export function drawOwnCode(random, taken = []) {
  const pick = (signs) => signs[Math.floor(random() * signs.length)];
  const code = pick(DIGITS) + pick(SIGNS) + pick(SIGNS);
  return taken.includes(code) ? drawOwnCode(random, taken) : code;
}
