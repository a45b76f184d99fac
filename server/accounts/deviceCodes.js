// Device codes go into bill numbers, so they are short: A1 to Z9, then AA1 to ZZ9, and so on.
// I and O are left out, since a receipt prints them like 1 and 0.
const LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';
const DIGITS = 9;

export const DEVICE_CODE_PATTERN = `^[${LETTERS}]{1,5}[1-9]$`;

// How far to jump when some codes may have been given out and then forgotten, as after a restore.
// The jump is random, or restoring one backup twice would give two devices the same code.
const LEAST_JUMP = 50;
const JUMP_SPREAD = 5_000;
export const forgottenCodes = (random = Math.random) => LEAST_JUMP + Math.floor(random() * JUMP_SPREAD);

// The code of an account's nth device, counting from 1.
export function deviceCodeOf(deviceNo) {
  let code = String(((deviceNo - 1) % DIGITS) + 1);
  for (let rest = Math.ceil(deviceNo / DIGITS); rest > 0; rest = Math.floor((rest - 1) / LETTERS.length)) {
    code = LETTERS[(rest - 1) % LETTERS.length] + code;
  }
  return code;
}

export function deviceNoOf(code) {
  const letters = [...code.slice(0, -1)];
  const series = letters.reduce((sum, letter) => sum * LETTERS.length + LETTERS.indexOf(letter) + 1, 0);
  return (series - 1) * DIGITS + Number(code.at(-1));
}
