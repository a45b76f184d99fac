import { formatRupees } from '../money/format.js';

// What changes hands for a return, and for the `bill` of its exchange: a list of { way, mode, paise },
// where `way` is refund or collect. Money comes before the khata.
export function movements({ refundCashPaise, refundUpiPaise, khataPaise, exchangePaise }, bill) {
  return [
    ['refund', 'cash', refundCashPaise - exchangePaise],
    ['refund', 'upi', refundUpiPaise],
    ['collect', 'cash', bill && bill.paidCashPaise - exchangePaise],
    ['collect', 'upi', bill?.paidUpiPaise],
    ['refund', 'khata', khataPaise],
    ['collect', 'khata', bill?.creditPaise],
  ]
    .filter(([, , paise]) => paise > 0)
    .map(([way, mode, paise]) => ({ way, mode, paise }));
}

export const movementText = (t, { way, mode, paise }) =>
  t(`returns.${way}.${mode}`, { amount: formatRupees(paise) });
