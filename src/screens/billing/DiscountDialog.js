import { useEffect, useEffectEvent } from 'react';
import { FormDialog } from '../../components/common/FormDialog.js';
import { FormField } from '../../components/common/FormField.js';
import { Segments } from '../../components/common/Segments.js';
import { discountRules } from '../../core/billing/counterRules.js';
import { useCounter, useCounterState, usePricedCart } from '../../hooks/billing/useCounter.js';
import { useForm, useFormValue } from '../../hooks/common/useForm.js';
import { useTranslation } from '../../locales/useTranslation.js';

// `refused` says that Pay found the discount too large, so the dialog opens with the reason showing.
export function DiscountDialog({ refused, onClose }) {
  const { t } = useTranslation();
  const counter = useCounter();
  const { cart } = useCounterState();
  const form = useForm({
    rules: discountRules(usePricedCart(cart).priced.subtotalPaise),
    initial: { kind: cart.discountBp ? 'percent' : 'rupees', discount: cart },
    onSave({ discount }) {
      counter.setDiscount(discount);
      onClose();
    },
  });
  const showReason = useEffectEvent(form.submit);
  useEffect(() => {
    if (refused) showReason();
  }, [refused]);
  const inPercent = useFormValue(form, 'kind') === 'percent';
  const kinds = ['rupees', 'percent'].map((value) => ({ value, label: t(`billing.${value}`) }));
  return (
    <FormDialog form={form} title={t('billing.discount')} onClose={onClose}>
      <FormField form={form} name="kind" as={Segments} label={t('billing.discountIn')} options={kinds} />
      <FormField
        autoFocus
        form={form}
        name="discount"
        label={t('billing.discountAmount')}
        kind={inPercent ? 'number' : 'amount'}
        suffix={inPercent && '%'}
      />
    </FormDialog>
  );
}
