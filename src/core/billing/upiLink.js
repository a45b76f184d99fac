import { formatAmount } from '../money/format.js';
import { wrap } from '../receipt/paper/wrap.js';

// A Hindi letter takes nine characters in a link, and a long name would make the QR too dense to scan.
const MAX_PAYEE_LENGTH = 200;

const shortened = (name) => wrap(name, (part) => encodeURIComponent(part).length <= MAX_PAYEE_LENGTH)[0];

export function upiLink({ upiId, payeeName, amountPaise, note }) {
  const fields = {
    pa: upiId,
    pn: shortened(payeeName),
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
