import { useState } from 'react';
import { Button } from '../../../components/common/Button.js';
import { Chip } from '../../../components/common/Chips.js';
import { FormDialog } from '../../../components/common/FormDialog.js';
import { FormField } from '../../../components/common/FormField.js';
import { Card, Column, Row } from '../../../components/common/Layout.js';
import { Text } from '../../../components/common/Text.js';
import { PackRow } from '../../../components/products/PriceRows.js';
import { readForm } from '../../../core/forms/rules.js';
import { plainAmount } from '../../../core/money/format.js';
import { distinctCodes } from '../../../core/products/codes.js';
import { packPrice } from '../../../core/products/packs.js';
import { checkPackPrice, MAX_PACKS, packRules, productRules } from '../../../core/products/productRules.js';
import { useForm, useFormValue } from '../../../hooks/common/useForm.js';
import { useTranslation } from '../../../locales/useTranslation.js';
import { unitText } from '../../../utils/quantityText.js';
import { FieldPair } from '../PriceFields.js';
import { AddButton, BarcodeFields } from './BarcodeFields.js';

const USUAL_PACKS = ['strip', 'dozen', 'box', 'bag'];

function PackDialog({ pack, product, gstCharged, onSave, onRemove, onClose }) {
  const { t } = useTranslation();
  const rules = packRules(product.packs.filter((other) => other.name !== pack?.name));
  const form = useForm({
    rules,
    initial: { ...pack, barcode: pack?.barcodes[0], moreBarcodes: pack?.barcodes.slice(1) },
    onSave({ barcode, moreBarcodes, ...values }) {
      checkPackPrice(values, product, gstCharged);
      onSave({ ...pack, ...values, barcodes: distinctCodes([barcode, ...moreBarcodes].filter(Boolean)) });
    },
  });
  const { factorMilli } = readForm(rules, useFormValue(form)).values;
  const followed = factorMilli ? packPrice({ factorMilli }, product) : {};
  const field = (name) => ({ form, name, label: t(`products.packs.${name}`) });
  const hintOf = (paise) => (paise ? plainAmount(paise) : undefined);

  function nameAs(usual) {
    form.set('name', t(`products.packs.usual.${usual}`));
    if (usual === 'dozen') form.set('factorMilli', '12');
    form.focus('factorMilli');
  }

  return (
    <FormDialog
      form={form}
      title={t(pack ? 'products.packs.edit' : 'products.packs.add')}
      saveLabel={t('common.done')}
      action={pack && <Button kind="tinted" tone="danger" label={t('common.remove')} onPress={onRemove} />}
      onClose={onClose}
    >
      <Column gap="xs">
        <FormField {...field('name')} onSubmitEditing={() => form.focus('factorMilli')} />
        <Row wrap gap="xs">
          {USUAL_PACKS.map((usual) => (
            <Chip key={usual} label={t(`products.packs.usual.${usual}`)} onPress={() => nameAs(usual)} />
          ))}
        </Row>
      </Column>
      <FormField {...field('factorMilli')} kind="number" suffix={unitText(t, product.unit)} />
      <FieldPair>
        <FormField
          grow
          {...field('ownPricePaise')}
          kind="amount"
          placeholder={hintOf(followed.salePricePaise)}
        />
        <FormField grow {...field('ownMrpPaise')} kind="amount" placeholder={hintOf(followed.mrpPaise)} />
      </FieldPair>
      <Text variant="caption" tone="muted">
        {t('products.packs.priceHint')}
      </Text>
      <BarcodeFields form={form} label={t('products.packs.barcode')} />
    </FormDialog>
  );
}

// Packs are part of the form, and are saved with it.
export function PacksField({ form, gstCharged }) {
  const { t } = useTranslation();
  const [openAt, setOpenAt] = useState(null);
  const product = { salePricePaise: 0, ...readForm(productRules(gstCharged), useFormValue(form)).values };
  const { packs } = product;

  function replaceOpen(...replacement) {
    form.set('packs', [...packs.slice(0, openAt), ...replacement, ...packs.slice(openAt + 1)]);
    setOpenAt(null);
  }

  return (
    <Card>
      <Column gap="none">
        <Text variant="label">{t('products.packs.title')}</Text>
        {packs.length === 0 && (
          <Text variant="caption" tone="muted">
            {t('products.packs.hint')}
          </Text>
        )}
        {packs.map((pack, at) => (
          <PackRow key={at} pack={pack} product={product} onPress={() => setOpenAt(at)} />
        ))}
        {packs.length < MAX_PACKS && (
          <AddButton label={t('products.packs.add')} onPress={() => setOpenAt(packs.length)} />
        )}
      </Column>
      {openAt !== null && (
        <PackDialog
          pack={packs[openAt]}
          product={product}
          gstCharged={gstCharged}
          onSave={replaceOpen}
          onRemove={() => replaceOpen()}
          onClose={() => setOpenAt(null)}
        />
      )}
    </Card>
  );
}
