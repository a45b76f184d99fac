import { useEffect, useEffectEvent, useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { FormField } from '../../components/common/FormField.js';
import { Row } from '../../components/common/Layout.js';
import { SwitchField } from '../../components/common/SwitchField.js';
import { costWithGst } from '../../core/gst/costTax.js';
import { formatRupeesShort, plainAmount } from '../../core/money/format.js';
import { goodsAsTyped } from '../../core/products/productRules.js';
import { useFormValue } from '../../hooks/common/useForm.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { unitText } from '../../utils/quantityText.js';

// Two fields side by side, either of which may grow an error.
export const FieldPair = (props) => <Row gap="md" style={styles.pair} {...props} />;

// The sale price and the MRP. When the first is refused for being above the second, one tap raises the MRP.
export function PriceFields({ form }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control, name: 'salePricePaise' });
  const neededMrpPaise = errors.salePricePaise?.cause.values.neededMrpPaise;

  function raiseMrp() {
    form.set('mrpPaise', plainAmount(neededMrpPaise));
    form.submit();
  }

  return (
    <>
      <FieldPair>
        {['salePricePaise', 'mrpPaise'].map((name) => (
          <FormField grow key={name} form={form} name={name} kind="amount" label={t(`products.${name}`)} />
        ))}
      </FieldPair>
      {neededMrpPaise ? (
        <Button
          kind="tinted"
          label={t('products.raiseMrp', { mrp: formatRupeesShort(neededMrpPaise) })}
          onPress={raiseMrp}
        />
      ) : null}
    </>
  );
}

// A cost that the form came with is without GST. While the owner leaves it alone, the switch and the rate change
// how it is shown, and never what it is.
function useHeldCost(form, heldPaise) {
  const { costPaise: typed, costIncludesGst, ...others } = useFormValue(form);
  const asAsked = (paise) => (costIncludesGst ? Math.round(costWithGst(paise, goodsAsTyped(others))) : paise);
  const wanted = heldPaise == null ? null : plainAmount(asAsked(heldPaise));
  const shown = useRef(wanted);
  const show = useEffectEvent((text) => {
    if (text !== shown.current && typed === shown.current) form.set('costPaise', text ?? '');
    shown.current = text;
  });
  useEffect(() => show(wanted), [wanted]);
}

// The unit is shown because a supplier's bill gives the line's total more plainly than the cost of one.
export function CostFields({ form, gstCharged, unit, hint, heldPaise }) {
  const { t } = useTranslation();
  useHeldCost(form, heldPaise);
  return (
    <>
      <FormField
        form={form}
        name="costPaise"
        kind="amount"
        label={t('products.costPaise')}
        suffix={`/ ${unitText(t, unit)}`}
        hint={hint}
      />
      {gstCharged && (
        <FormField
          form={form}
          name="costIncludesGst"
          as={SwitchField}
          label={t('products.costIncludesGst')}
          hint={t('products.costIncludesGstHint')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
});
