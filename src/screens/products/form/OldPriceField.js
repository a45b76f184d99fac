import { useState } from 'react';
import { Button } from '../../../components/common/Button.js';
import { FormDialog } from '../../../components/common/FormDialog.js';
import { FormField } from '../../../components/common/FormField.js';
import { Text } from '../../../components/common/Text.js';
import { OldPriceRow } from '../../../components/products/PriceRows.js';
import { readForm } from '../../../core/forms/rules.js';
import { mayKeepOldPrice, priceAsOld } from '../../../core/products/product.js';
import { checkOldPrice, oldPriceRules, productRules } from '../../../core/products/productRules.js';
import { useForm, useFormValue } from '../../../hooks/common/useForm.js';
import { useTranslation } from '../../../locales/useTranslation.js';
import { formatRupeesShort } from '../../../core/money/format.js';
import { unitText } from '../../../utils/quantityText.js';
import { FieldPair } from '../PriceFields.js';
import { AddButton } from './BarcodeFields.js';

function OldPriceDialog({ product, gstCharged, onSave, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    rules: oldPriceRules(product.mrpPaise),
    initial: { ...product.oldPrice },
    onSave(values) {
      const oldPrice = { ...values, salePricePaise: values.salePricePaise ?? values.mrpPaise };
      checkOldPrice(oldPrice, product, gstCharged);
      onSave(oldPrice);
    },
  });
  const field = (name) => ({ form, name, label: t(`products.oldPrice.${name}`) });
  const typedMrp = useFormValue(form, 'mrpPaise');
  return (
    <FormDialog
      form={form}
      title={t('products.oldPrice.title')}
      saveLabel={t('common.done')}
      onClose={onClose}
    >
      <Text tone="neutral">{t('products.oldPrice.hint')}</Text>
      <FieldPair>
        <FormField grow autoFocus {...field('mrpPaise')} kind="amount" />
        <FormField grow {...field('salePricePaise')} kind="amount" placeholder={typedMrp} />
      </FieldPair>
      {product.stockMilli != null && (
        <FormField
          {...field('leftMilli')}
          kind="number"
          suffix={unitText(t, product.unit)}
          hint={t('products.oldPrice.leftHint')}
        />
      )}
    </FormDialog>
  );
}

// A second MRP, for stock that came before the present one. Typing over the MRP of `shown` offers it in one tap.
export function OldPriceField({ form, shown, gstCharged }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const product = readForm(productRules(gstCharged), useFormValue(form)).values;
  const { oldPrice, mrpPaise } = product;
  const offersToKeep = shown && mayKeepOldPrice(shown, mrpPaise) && oldPrice?.mrpPaise !== shown.mrpPaise;

  function set(value) {
    form.set('oldPrice', value);
    setOpen(false);
  }

  return (
    <>
      {oldPrice && <OldPriceRow product={product} onPress={() => setOpen(true)} onDrop={() => set(null)} />}
      {offersToKeep && (
        <Button
          kind="tinted"
          label={t('products.keepOldPrice', { mrp: formatRupeesShort(shown.mrpPaise) })}
          onPress={() => set(priceAsOld(shown))}
        />
      )}
      {mrpPaise > 0 && !oldPrice && !offersToKeep && (
        <AddButton label={t('products.oldPrice.add')} onPress={() => setOpen(true)} />
      )}
      {isOpen && (
        <OldPriceDialog
          product={product}
          gstCharged={gstCharged}
          onSave={set}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
