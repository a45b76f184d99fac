import { StyleSheet } from 'react-native';
import { FormDialog } from '../../components/common/FormDialog.js';
import { FormField } from '../../components/common/FormField.js';
import { Field } from '../../components/common/Field.js';
import { Row } from '../../components/common/Layout.js';
import { Segments } from '../../components/common/Segments.js';
import { checkDiscount, discountRules } from '../../core/billing/counterRules.js';
import { mostDiscountPaise, priceCart } from '../../core/billing/priceCart.js';
import { useCounter } from '../../hooks/billing/useCounter.js';
import { useCounterForm } from '../../hooks/billing/useCounterForm.js';
import { useFormValue } from '../../hooks/common/useForm.js';
import { useTranslation } from '../../locales/useTranslation.js';

export function DiscountFields({ form, label, autoFocus }) {
  const { t } = useTranslation();
  const inPercent = useFormValue(form, 'kind') === 'percent';
  const kinds = ['rupees', 'percent'].map((value) => ({ value, label: t(`billing.${value}`) }));
  return (
    <Row style={styles.pair}>
      <FormField
        grow
        autoFocus={autoFocus}
        form={form}
        name="discount"
        label={label}
        kind={inPercent ? 'number' : 'amount'}
        suffix={inPercent && '%'}
      />
      <Field grow label={t('billing.discountIn')}>
        <FormField form={form} name="kind" as={Segments} label={t('billing.discountIn')} options={kinds} />
      </Field>
    </Row>
  );
}

export function DiscountDialog({ refused, onClose }) {
  const { t } = useTranslation();
  const counter = useCounter();
  const opened = counter.state.get().cart;
  const form = useCounterForm({
    rules: discountRules,
    refused,
    initial: { kind: opened.discountBp ? 'percent' : 'rupees', discount: opened },
    onSave({ discount }) {
      const { cart, shop, customer } = counter.state.get();
      const priced = priceCart({ lines: cart.lines, ...discount }, shop, customer);
      checkDiscount(discount, mostDiscountPaise(priced), discount ? priced.lines : []);
      counter.setDiscount(discount);
    },
  });
  return (
    <FormDialog form={form} title={t('billing.discount')} onClose={onClose}>
      <DiscountFields autoFocus form={form} label={t('billing.discountAmount')} />
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
});
