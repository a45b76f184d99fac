import { useNavigation } from '@react-navigation/native';
import { createFeedback } from '../../context/counterDevices.js';
import { paymentRules } from '../../core/billing/counterRules.js';
import { overLimitPaise, PAYMENT_MODES, sharePayment } from '../../core/billing/payment.js';
import { readForm } from '../../core/forms/rules.js';
import { InputError } from '../../core/InputError.js';
import { formatRupees } from '../../core/money/format.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { createCustomers } from '../../services/khata/customers.js';
import { errorText } from '../../utils/errorText.js';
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

export function usePayment({ cart, mode, onPaid }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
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

  // A scan or Escape may have closed the sheet, where the failure would show, and the owner has moved on.
  function reportFailure(error) {
    if (navigation.isFocused()) throw error;
    feedback.refused();
    const message = `${errorText(t, error)}\n${t('payment.stillInCart')}`;
    confirm({
      title: t('payment.notSaved', { amount: formatRupees(totalPaise) }),
      message,
      cancelLabel: null,
    });
  }

  const form = useForm({
    rules: paymentRules,
    initial: { mode: PAYMENT_MODES.find((known) => known === mode) },
    async onSave(payment) {
      const bill = await counter.confirm(cart, payment, () => isCreditAllowed(payment)).catch(reportFailure);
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
