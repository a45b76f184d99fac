import { useTranslation } from 'react-i18next';
import { createFeedback } from '../../context/counterDevices.js';
import { paymentRules } from '../../core/billing/counterRules.js';
import { overLimitPaise, sharePayment } from '../../core/billing/payment.js';
import { readForm } from '../../core/forms/rules.js';
import { InputError } from '../../core/InputError.js';
import { formatRupees } from '../../core/money/format.js';
import { useCounter, usePricedCart } from '../billing/useCounter.js';
import { useConfirmWhileMounted } from '../common/useConfirm.js';
import { useForm, useFormValue } from '../common/useForm.js';
import { useService } from '../common/useService.js';

// The shares as typed so far, or null while they make no payment.
function sharesSoFar(totalPaise, typed) {
  const { values, errors } = readForm(paymentRules, typed);
  try {
    return Object.keys(errors).length === 0 ? sharePayment(totalPaise, values) : null;
  } catch (error) {
    if (error instanceof InputError) return null;
    throw error;
  }
}

export function usePayment({ cart, onPaid }) {
  const { t } = useTranslation();
  const counter = useCounter();
  const confirm = useConfirmWhileMounted();
  const feedback = useService(createFeedback);
  const { priced, customer, shop } = usePricedCart(cart);
  const { totalPaise } = priced;

  function limitWarning(creditPaise) {
    const overPaise = customer ? overLimitPaise(customer, creditPaise) : 0;
    if (overPaise === 0) return null;
    const [amount, limit] = [overPaise, customer.creditLimitPaise].map(formatRupees);
    return t('payment.overLimit', { name: customer.name, amount, limit });
  }

  const form = useForm({
    rules: paymentRules,
    async onSave(payment) {
      const message = limitWarning(sharePayment(totalPaise, payment).creditPaise);
      const question = { title: t('payment.overLimitTitle'), message, confirmLabel: t('payment.giveAnyway') };
      if (message && !(await confirm({ ...question, tone: 'warning' }))) return;
      const bill = await counter.confirm(cart, payment);
      feedback.succeeded();
      onPaid(bill);
    },
  });

  const typed = useFormValue(form);
  const shares = sharesSoFar(totalPaise, typed);
  return {
    form,
    typed,
    shop,
    customer,
    totalPaise,
    shares,
    limitWarning: shares && limitWarning(shares.creditPaise),
    // Until the chosen customer has loaded, their limit can't be checked.
    isReady: cart.customerId === null || customer !== null,
    setCustomer: counter.setCustomer,
  };
}
