import pick from 'lodash/pick.js';
import { modeOf, sharePayment } from '../billing/payment.js';
import { amount, chosen, showForm, text } from '../forms/rules.js';
import { InputError } from '../InputError.js';
import { standingReturns } from '../returns/returned.js';

// The locale key of why a bill can't be cancelled, or null if it can.
export function cancelProblem(bill, today) {
  if (bill.day !== today) return 'bills.tooLateToCancel';
  return standingReturns(bill).length > 0 ? 'bills.hasReturn' : null;
}

// Goods taken back in an exchange paid their part of the bill, and no change of payment alters that.
export const changeablePaise = (bill) => bill.totalPaise - (bill.exchange?.paise ?? 0);

export const changeRules = {
  mode: chosen('cash'),
  cashPaise: amount(),
  upiPaise: amount(),
  upiRef: text(40),
  customerId: chosen(),
};

// A bill's payment, as changeRules hold it.
export function paymentOf(bill) {
  const { paidUpiPaise, creditPaise, upiRef, customerId } = bill;
  const paidCashPaise = changeablePaise(bill) - paidUpiPaise - creditPaise;
  const mode = modeOf({ paidCashPaise, paidUpiPaise, creditPaise });
  const parts = mode === 'split' && { cashPaise: paidCashPaise, upiPaise: paidUpiPaise };
  return { mode, ...parts, upiRef, customerId };
}

// The same as it would be typed at the counter, for the bill that replaces a cancelled one. What an exchange paid
// counts as cash there, since its return still counts it as a cash refund.
export const typedPaymentOf = (bill) => ({
  ...pick(
    showForm(changeRules, paymentOf({ ...bill, exchange: null })),
    'mode',
    'cashPaise',
    'upiPaise',
    'upiRef',
  ),
  paidBefore: { cash: bill.paidCashPaise, upi: bill.paidUpiPaise },
});

// The sale and its tax stand, so the place of supply stays, and the bill gains no GSTIN.
function buyerAfterChange(bill, customer) {
  if (bill.buyer?.gstin) throw new InputError('bills.keepsBuyer', {}, 'customerId');
  if (!customer && bill.taxMode === 'inter') throw new InputError('bills.needsBuyer', {}, 'customerId');
  const stateCode = bill.buyer?.stateCode ?? null;
  return customer && { ...pick(customer, 'name', 'address', 'phone'), gstin: null, stateCode };
}

// `customer` is who it should have been, and `heldBy` who it is now. Each has a balancePaise, or is null.
export function paymentChange({ bill, customer, heldBy, payment, nowMs }) {
  if (bill.status !== 'active') throw new InputError('bills.wasCancelled');
  const { paidUpiPaise, creditPaise, changePaise } = sharePayment(
    changeablePaise(bill),
    payment.mode === 'split' ? payment : { mode: payment.mode },
  );
  if (payment.mode === 'split' && changePaise > 0) throw new InputError('bills.overTotal', {}, 'cashPaise');
  const onKhata = creditPaise > 0 || standingReturns(bill).some(({ khataPaise }) => heldBy && khataPaise > 0);
  if (onKhata && !customer) throw new InputError('bills.creditNeedsCustomer', {}, 'customerId');
  const isSame = customer?.id === heldBy?.id;
  return {
    id: bill.id,
    day: bill.day,
    customerId: isSame ? bill.customerId : (customer?.id ?? null),
    buyer: isSame ? bill.buyer : buyerAfterChange(bill, customer),
    paidCashPaise: bill.totalPaise - paidUpiPaise - creditPaise,
    paidUpiPaise,
    creditPaise,
    previousBalancePaise: isSame ? bill.previousBalancePaise : (customer?.balancePaise ?? null),
    upiRef: (paidUpiPaise > 0 && payment.upiRef) || null,
    changedAt: nowMs,
  };
}
