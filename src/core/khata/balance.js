// Above zero the customer owes the shop, and below zero the shop holds their advance.
export function balanceSide(balancePaise) {
  if (balancePaise === 0) return 'settled';
  return balancePaise > 0 ? 'due' : 'advance';
}

const sizeOfSum = (amounts) => Math.abs(amounts.reduce((sum, paise) => sum + paise, 0));

// Rises and falls are kept apart: one customer's advance doesn't lessen what the others owe.
export const splitBySign = (amounts) => ({
  upPaise: sizeOfSum(amounts.filter((paise) => paise > 0)),
  downPaise: sizeOfSum(amounts.filter((paise) => paise < 0)),
});

// `entries` are oldest first, and follow a balance of `openingPaise`.
export function withRunningBalance(entries, openingPaise) {
  let balancePaise = openingPaise;
  return entries.map((entry) => {
    balancePaise += entry.amountPaise;
    return { ...entry, balanceAfterPaise: balancePaise };
  });
}
