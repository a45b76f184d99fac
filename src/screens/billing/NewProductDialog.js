import { FormDialog } from '../../components/common/FormDialog.js';
import { FormField } from '../../components/common/FormField.js';
import { GstRateField } from '../../components/common/GstRateField.js';
import { Text } from '../../components/common/Text.js';
import { shortProductRules } from '../../core/products/productRules.js';
import { chargesGst } from '../../core/gst/rates.js';
import { useCatalogue } from '../../hooks/common/useCatalogue.js';
import { useForm, useFormValue } from '../../hooks/common/useForm.js';
import { useShop } from '../../hooks/common/useShop.js';
import { useKeyboardScanner } from '../../hooks/scanner/useKeyboardScanner.js';
import { useProductActions } from '../../hooks/products/useProductActions.js';
import { useTranslation } from '../../locales/useTranslation.js';

// `forOrder` only saves it: the order under review then finds it, and adds the quantity asked for.
export function NewProductDialog({ barcode, productName, forOrder, actions, onAdd, onClose }) {
  const { t } = useTranslation();
  const products = useProductActions();
  const gstCharged = chargesGst(useShop());
  const form = useForm({
    rules: shortProductRules(gstCharged),
    initial: { barcode, name: productName },
    async onSave(values) {
      const product = await products.add(values);
      if (forOrder) onClose();
      else onAdd({ product });
    },
  });

  // A new code is this product's, unless it has one. Any other is the next item's.
  const { catalogue } = useCatalogue();
  const typedCode = useFormValue(form, 'barcode');
  useKeyboardScanner(async (code) => {
    const isOwn = ['', code].includes(typedCode) && (await catalogue.byBarcode(code)).length === 0;
    if (isOwn) form.set('barcode', code);
    else actions.scan(code);
  });

  return (
    <FormDialog
      form={form}
      title={t('billing.addNew')}
      saveLabel={t(forOrder ? 'common.save' : 'billing.addToBill')}
      onClose={onClose}
    >
      {barcode && <Text tone="neutral">{t('billing.unknownCode', { code: barcode })}</Text>}
      <FormField
        autoFocus
        form={form}
        name="name"
        label={t('common.name')}
        autoCapitalize="words"
        onSubmitEditing={() => form.focus('salePricePaise')}
      />
      <FormField form={form} name="salePricePaise" kind="amount" label={t('billing.price')} />
      {gstCharged && <FormField form={form} name="gstRateBp" as={GstRateField} />}
      <FormField form={form} name="barcode" kind="code" label={t('billing.barcode')} />
    </FormDialog>
  );
}
