import { createFeedback } from '../../context/counterDevices.js';
import { paymentRules } from '../../core/billing/counterRules.js';
import { overLimitPaise, sharePayment } from '../../core/billing/payment.js';
import { readForm } from '../../core/forms/rules.js';
import { InputError } from '../../core/InputError.js';
import { formatRupees } from '../../core/money/format.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { createCustomers } from '../../services/ledger/customers.js';
import { useCounter, usePricedCart } from '../billing/useCounter.js';
import { useConfirm } from '../common/useConfirm.js';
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
  const customers = useService(createCustomers);
  const confirm = useConfirm();
  const feedback = useService(createFeedback);
  const { priced, customer, shop } = usePricedCart(cart);
  const { totalPaise } = priced;

  function limitWarning(buyer, creditPaise) {
    const overPaise = buyer ? overLimitPaise(buyer, creditPaise) : 0;
    if (overPaise === 0) return null;
    const [amount, limit] = [overPaise, buyer.creditLimitPaise].map(formatRupees);
    return t('payment.overLimit', { name: buyer.name, amount, limit });
  }

  async function isCreditAllowed(payment) {
    // Read afresh: Confirm can come before a customer who was just chosen has reached the screen.
    const buyer = cart.customerId && (await customers.get(cart.customerId));
    const message = limitWarning(buyer, sharePayment(totalPaise, payment).creditPaise);
    const question = { title: t('payment.overLimitTitle'), message, confirmLabel: t('payment.giveAnyway') };
    return !message || confirm({ ...question, tone: 'warning' });
  }

  const form = useForm({
    rules: paymentRules,
    async onSave(payment) {
      const bill = await counter.confirm(cart, payment, () => isCreditAllowed(payment));
      if (!bill) return;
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
    limitWarning: shares && limitWarning(customer, shares.creditPaise),
    setCustomer: counter.setCustomer,
  };
}
