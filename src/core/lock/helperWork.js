// All that a locked device may do without the PIN. Whatever is not listed here needs it.

const isBillOnCredit = ({ type, billId, amountPaise }) => type === 'credit_sale' && billId && amountPaise > 0;
const isPaymentOf = (today, { type, day, amountPaise }) =>
  type === 'payment' && day === today && amountPaise < 0;

const MAY_SAVE = {
  bills: ({ status }) => status === 'active',
  billLines: () => true,
  stockMoves: ({ reason }) => reason === 'sale',
  ledgerEntries: (entry, today) => isBillOnCredit(entry) || isPaymentOf(today, entry),
  // The shop notes the paper width and language that a device chose.
  shops: ({ id, paperWidth, language, ...others }) => Object.keys(others).length === 0,
  printStates: () => true,
  // Search learns from what is picked while billing.
  learnedWords: () => true,
};

export const helperMaySave = (table, rows, today) => rows.every((row) => MAY_SAVE[table]?.(row, today));

const isNewlySet = (before, after, fields) =>
  fields.some((field) => after[field] && after[field] !== before?.[field]);

function isRepriced(before, line) {
  const isTyped = line.ownPrice || !line.productId;
  return (
    (isTyped && ['unitPricePaise', 'gstRateBp'].some((field) => line[field] !== before?.[field])) ||
    isNewlySet(before, line, ['lineDiscountPaise', 'lineDiscountBp'])
  );
}

// Whether a change to the cart brings in no typed price or discount. One that the owner allowed earlier may stay.
export function keepsSavedPrices(before, after) {
  const earlier = new Map(before.lines.map((line) => [line.id, line]));
  return (
    !isNewlySet(before, after, ['discountPaise', 'discountBp']) &&
    !after.lines.some((line) => isRepriced(earlier.get(line.id), line))
  );
}
