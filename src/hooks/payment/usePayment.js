import { readPayment } from '../../core/billing/counterRules.js';
import { settlePayment } from '../../core/billing/payment.js';
import { createCheckout } from '../../services/billing/checkout.js';
import { createCustomerPicker } from '../../services/billing/customerPicker.js';
import { useCounterState, WHILE_PAYING } from '../billing/useCounter.js';
import { useObservable } from '../common/useObservable.js';
import { useService } from '../common/useService.js';

export const useCustomerPicker = () => useService(createCustomerPicker);

// The payment as typed so far. It has no `shares` while that makes no payment.
export function usePayment() {
  const checkout = useService(createCheckout);
  const { stage, cart, priced, customer, shop, notices } = useCounterState(WHILE_PAYING);
  const { totalPaise } = priced;
  const { payment, shares } = readPayment(cart.payment, totalPaise, customer);
  return {
    isOpen: stage === 'payment',
    typed: cart.payment,
    note: cart.note,
    notices,
    shop,
    customer,
    totalPaise,
    shares,
    payableDuesPaise: shares
      ? settlePayment(totalPaise, { ...payment, withDues: true }, customer).duesPaidPaise
      : 0,
    picking: useObservable(useCustomerPicker().state),
    error: useObservable(checkout.error),
    focus: useObservable(checkout.focus),
    type: checkout.type,
    focusOn: checkout.focusOn,
  };
}
