import { formatAmount } from '../money/format.js';

export function upiLink({ upiId, payeeName, amountPaise, note }) {
  const fields = {
    pa: upiId,
    pn: payeeName,
    am: formatAmount(amountPaise).replace(/,/g, ''),
    cu: 'INR',
    tn: note,
  };
  const query = Object.entries(fields)
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  // "@" is legal in a query, and some UPI apps don't decode it in the payee's address.
  return `upi://pay?${query.join('&').replace('%40', '@')}`;
}
