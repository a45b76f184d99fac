export function assertInteger(value, name) {
  if (!Number.isSafeInteger(value)) throw new TypeError(`${name} must be an integer, not ${value}`);
  return value;
}

// value × multiplier ÷ divisor as a whole part and a remainder. Crores times crores pass 2^53, hence BigInt.
export function scaleWithRemainder(value, multiplier, divisor) {
  const product = assertInteger(value, 'value') * assertInteger(multiplier, 'multiplier');
  if (assertInteger(divisor, 'divisor') <= 0) throw new RangeError('divisor must be above zero');
  if (Number.isSafeInteger(product)) {
    const remainder = product % divisor;
    return { whole: (product - remainder) / divisor, remainder };
  }
  const exact = BigInt(value) * BigInt(multiplier);
  return {
    whole: assertInteger(Number(exact / BigInt(divisor)), 'result'),
    remainder: Number(exact % BigInt(divisor)),
  };
}

// value × multiplier ÷ divisor. Halves round away from zero, so a reversal mirrors what it reverses.
export function scale(value, multiplier, divisor) {
  const { whole, remainder } = scaleWithRemainder(value, multiplier, divisor);
  return whole + (Math.abs(remainder) * 2 >= divisor ? Math.sign(remainder) : 0);
}

export const amountFor = (unitPricePaise, qtyMilli) => scale(unitPricePaise, qtyMilli, 1000);

export const sumOf = (rows, field) => rows.reduce((sum, row) => sum + assertInteger(row[field], field), 0);
