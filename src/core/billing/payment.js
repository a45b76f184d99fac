import { InputError } from '../InputError.js';
import { formatRupees } from '../money/format.js';
import { assertInteger } from '../money/integers.js';

export const PAYMENT_MODES = ['cash', 'upi', 'credit', 'split'];

// Shares out a total. `cashPaise` is what was handed over (null is exact, for a cash sale), and in a split
// whatever cash and UPI leave unpaid goes on credit. The three parts always add up to the total.
export function sharePayment(totalPaise, { mode, cashPaise = null, upiPaise = null }) {
  const paidUpiPaise = { upi: totalPaise, split: upiPaise ?? 0 }[mode] ?? 0;
  const givenPaise = { cash: cashPaise ?? totalPaise, split: cashPaise ?? 0 }[mode] ?? 0;
  if (assertInteger(paidUpiPaise, 'upiPaise') > totalPaise) {
    throw new InputError('payment.upiOverTotal', {}, 'upiPaise');
  }
  const paidCashPaise = Math.min(assertInteger(givenPaise, 'cashPaise'), totalPaise - paidUpiPaise);
  const creditPaise = totalPaise - paidUpiPaise - paidCashPaise;
  if (mode === 'cash' && creditPaise > 0) {
    throw new InputError('payment.cashShort', { amount: formatRupees(creditPaise) }, 'cashPaise');
  }
  return { paidCashPaise, paidUpiPaise, creditPaise, changePaise: givenPaise - paidCashPaise };
}

// The old dues that can be paid with a bill: out of the change, or all of them on top of a UPI payment.
export function payableDuesPaise({ mode }, { changePaise }, customer) {
  const owedPaise = Math.max(0, customer?.balancePaise ?? 0);
  return mode === 'upi' ? owedPaise : Math.min(changePaise, owedPaise);
}

// The shares of the total, and with `payment.withDues` what goes toward the customer's khata as well.
export function settlePayment(totalPaise, payment, customer) {
  const shares = sharePayment(totalPaise, payment);
  const duesPaidPaise = payment.withDues ? payableDuesPaise(payment, shares, customer) : 0;
  if (duesPaidPaise === 0) return { ...shares, duesPaidPaise, duesMode: null };
  if (payment.mode === 'upi') return { ...shares, duesPaidPaise, duesMode: 'upi' };
  return { ...shares, changePaise: shares.changePaise - duesPaidPaise, duesPaidPaise, duesMode: 'cash' };
}

// What is to be collected now by cash or UPI, or handed back if it is below zero. `paidBefore` has the paise, by mode,
// that were paid for the cancelled bill which this one corrects.
export function toCollectPaise(mode, { paidCashPaise, paidUpiPaise, duesMode, duesPaidPaise }, paidBefore) {
  const paidPaise = mode === 'cash' ? paidCashPaise : paidUpiPaise;
  return paidPaise + (duesMode === mode ? duesPaidPaise : 0) - (paidBefore?.[mode] ?? 0);
}

// How far this credit would take a customer past their limit, or 0.
export const overLimitPaise = ({ creditLimitPaise, balancePaise }, creditPaise) =>
  creditLimitPaise == null || creditPaise === 0
    ? 0
    : Math.max(0, balancePaise + creditPaise - creditLimitPaise);

// What a customer is likely to hand over: the total rounded up to each size of note.
export function likelyNotesPaise(totalPaise) {
  const roundedUp = [10, 50, 100, 200, 500].map((note) => Math.ceil(totalPaise / (note * 100)) * note * 100);
  return [...new Set(roundedUp)]
    .filter((paise) => paise > totalPaise)
    .sort((a, b) => a - b)
    .slice(-3);
}

export function modeOf({ paidCashPaise, paidUpiPaise, creditPaise }) {
  const parts = Object.entries({ cash: paidCashPaise, upi: paidUpiPaise, credit: creditPaise });
  const used = parts.filter(([, paise]) => paise > 0);
  return used.length > 1 ? 'split' : (used[0]?.[0] ?? 'cash');
}
