import { useState } from 'react';
import { Button } from '../../components/common/Button.js';
import { FormDialog } from '../../components/common/FormDialog.js';
import { FormField } from '../../components/common/FormField.js';
import { GstRateField } from '../../components/common/GstRateField.js';
import { Segments } from '../../components/common/Segments.js';
import { Text } from '../../components/common/Text.js';
import { chosen } from '../../core/forms/rules.js';
import { chargesGst } from '../../core/gst/rates.js';
import { shortProductRules } from '../../core/products/productRules.js';
import { findScaleLabel, looksLikeScaleLabel } from '../../core/products/scaleLabel.js';
import { readScan } from '../../core/products/scannedCode.js';
import { DEFAULT_UNIT, isLoose } from '../../core/stock/units.js';
import { useCatalogue } from '../../hooks/common/useCatalogue.js';
import { useForm, useFormValue } from '../../hooks/common/useForm.js';
import { useShop } from '../../hooks/common/useShop.js';
import { useProductActions } from '../../hooks/products/useProductActions.js';
import { useScaleLabels, useScaleLayouts } from '../../hooks/products/useScaleLabels.js';
import { useKeyboardScanner } from '../../hooks/scanner/useKeyboardScanner.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { unitText } from '../../utils/quantityText.js';
import { GiveCodeDialog } from '../products/codes/GiveCodeDialog.js';
import { ScaleSetupDialog } from '../products/codes/ScaleSetupDialog.js';

const UNITS = [DEFAULT_UNIT, 'kg', 'l'];

// With a scale's `label` the product is sold by the kg, and takes the label's item number in place of a barcode.
export function NewProductForm({ initial, label, onSaved, onOtherScan, children, ...props }) {
  const { t } = useTranslation();
  const products = useProductActions();
  const scaleLabels = useScaleLabels();
  const gstCharged = chargesGst(useShop());
  const form = useForm({
    rules: { ...shortProductRules(gstCharged), unit: chosen(DEFAULT_UNIT) },
    initial,
    async onSave(values) {
      const product = await products.add(label ? { ...values, barcode: null, unit: 'kg' } : values);
      if (label) await scaleLabels.assign(label, product);
      await onSaved(product);
    },
  });

  const chosenUnit = useFormValue(form, 'unit');
  const unit = label ? 'kg' : chosenUnit;
  const units = UNITS.map((value) => ({ value, label: unitText(t, value) }));

  // A new code is this product's, unless it has one. Any other is the next item's.
  const { catalogue } = useCatalogue();
  const typedCode = useFormValue(form, 'barcode');
  useKeyboardScanner(async (scanned) => {
    const { code } = readScan(scanned);
    const isOwn = ['', code].includes(typedCode) && (await catalogue.readCode(scanned)).length === 0;
    if (isOwn) form.set('barcode', code);
    else onOtherScan?.(scanned);
  });

  return (
    <FormDialog form={form} title={t('billing.addNew')} {...props}>
      {children}
      <FormField
        autoFocus
        form={form}
        name="name"
        label={t('common.name')}
        autoCapitalize="words"
        onSubmitEditing={() => form.focus('salePricePaise')}
      />
      <FormField
        form={form}
        name="salePricePaise"
        kind="amount"
        label={t('billing.price')}
        suffix={isLoose(unit) ? `/ ${unitText(t, unit)}` : undefined}
      />
      {gstCharged && <FormField form={form} name="gstRateBp" as={GstRateField} />}
      {!initial.barcode && (
        <FormField form={form} name="unit" as={Segments} label={t('products.unit')} options={units} />
      )}
      {!label && <FormField form={form} name="barcode" kind="code" label={t('billing.barcode')} />}
    </FormDialog>
  );
}

// For a name or a scanned `barcode` that nothing has. `forOrder` only saves the product: the order under review
// then finds it, and adds the quantity asked for.
export function NewProductDialog({ barcode, productName, forOrder, actions, onAdd, onClose }) {
  const { t } = useTranslation();
  const { catalogue } = useCatalogue();
  const [step, setStep] = useState('new');
  const code = barcode && readScan(barcode).code;
  const layouts = useScaleLayouts() ?? [];
  const label = code ? findScaleLabel(code, layouts) : null;

  // The scan is read again, since it may hold a pack, a weight or a price.
  async function add(product) {
    const matches = barcode ? await catalogue.readCode(barcode) : [];
    onAdd(matches.find((match) => match.product.id === product.id) ?? { product });
  }

  if (step === 'held') return <GiveCodeDialog code={barcode} label={label} onGiven={add} onClose={onClose} />;
  if (step === 'scale') return <ScaleSetupDialog code={code} onGiven={add} onClose={onClose} />;
  return (
    <NewProductForm
      initial={{ barcode: code, name: productName }}
      label={label}
      saveLabel={t(forOrder ? 'common.save' : 'billing.addToBill')}
      onSaved={(product) => (forOrder ? onClose() : add(product))}
      onOtherScan={actions.scan}
      onClose={onClose}
    >
      {code ? (
        <>
          <Text tone="neutral" numberOfLines={3}>
            {label ? t('products.scale.unknownItem', label) : t('billing.unknownCode', { code })}
          </Text>
          <Button kind="tinted" icon="search" label={t('products.haveIt')} onPress={() => setStep('held')} />
          {!label && looksLikeScaleLabel(code) && (
            <Button
              kind="tinted"
              icon="scale-outline"
              label={t('products.scale.isLabel')}
              onPress={() => setStep('scale')}
            />
          )}
        </>
      ) : null}
    </NewProductForm>
  );
}
