import { Field } from '../../components/common/Field.js';
import { FormField } from '../../components/common/FormField.js';
import { GstRateField } from '../../components/common/GstRateField.js';
import { Segments } from '../../components/common/Segments.js';
import { needsMrp } from '../../core/billing/counterRules.js';
import { needsTaxBasis } from '../../core/gst/taxBasis.js';
import { useFormValue } from '../../hooks/common/useForm.js';
import { useTranslation } from '../../locales/useTranslation.js';

function TaxBasisField({ error, ...props }) {
  const { t } = useTranslation();
  const options = ['price', 'mrp'].map((value) => ({ value, label: t(`billing.taxBasis.${value}`) }));
  return (
    <Field label={t('billing.isTobacco')} hint={t('billing.tobaccoHint')} error={error}>
      <Segments {...props} label={t('billing.isTobacco')} options={options} />
    </Field>
  );
}

// Asks for whatever the tax needs that the `line`'s product doesn't say. A quick item has no product.
export function TaxFields({ form, line = {} }) {
  const { t } = useTranslation();
  const { productId, hsn } = line;
  const typed = { gstRateBp: useFormValue(form, 'gstRateBp'), taxBasis: useFormValue(form, 'taxBasis'), hsn };
  const lacks = (name) => !productId || line[name] == null;
  return (
    <>
      {lacks('gstRateBp') && <FormField form={form} name="gstRateBp" as={GstRateField} />}
      {lacks('taxBasis') && needsTaxBasis(typed) && (
        <FormField form={form} name="taxBasis" as={TaxBasisField} />
      )}
      {(!productId || !line.mrpPaise) && needsMrp(typed, { gstCharged: true, hsn }) && (
        <FormField form={form} name="mrpPaise" kind="amount" label={t('billing.printedMrp')} />
      )}
    </>
  );
}
