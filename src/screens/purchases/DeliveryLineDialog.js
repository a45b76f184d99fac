import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { Chips } from '../../components/common/Chips.js';
import { FormDialog } from '../../components/common/FormDialog.js';
import { FormField } from '../../components/common/FormField.js';
import { GstRateField } from '../../components/common/GstRateField.js';
import { Column } from '../../components/common/Layout.js';
import { Segments } from '../../components/common/Segments.js';
import { SwitchField } from '../../components/common/SwitchField.js';
import { TextField } from '../../components/common/TextField.js';
import { MarginNote } from '../../components/purchases/MarginNote.js';
import { packText } from '../../components/purchases/purchaseWords.js';
import { formatRupeesShort, plainAmount } from '../../core/money/format.js';
import { mayKeepOldPrice } from '../../core/products/product.js';
import { OTHER_PACK } from '../../core/purchases/purchaseRules.js';
import { useDeliveryLineForm } from '../../hooks/purchases/useDeliveryLineForm.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { quantityText, unitText } from '../../utils/quantityText.js';
import { FieldPair, PriceFields } from '../products/PriceFields.js';

// A field that the cost depends on.
function Followed({ control: Control = TextField, onChange, onFollow, ...props }) {
  function change(input) {
    onChange(input);
    onFollow(input);
  }
  return <Control {...props} onChange={change} />;
}

const DISCOUNT_KINDS = [
  { value: true, label: '%' },
  { value: false, label: '₹' },
];

const hasExtras = (line) =>
  ['freeMilli', 'lineDiscountBp', 'lineDiscountPaise', 'expiryDay'].some((name) => line?.[name]);

function Extras({ form, unit, hasGst, followed }) {
  const { t } = useTranslation();
  return (
    <>
      <FieldPair>
        <FormField
          grow
          form={form}
          name="freeMilli"
          kind="number"
          label={t('stock.delivery.free')}
          suffix={unitText(t, unit)}
        />
        <FormField
          grow
          form={form}
          name="expiryDay"
          kind="number"
          label={t('stock.delivery.expiry')}
          hint={t('stock.delivery.expiryHint')}
        />
      </FieldPair>
      <FormField
        form={form}
        name="discount"
        kind="number"
        label={t('stock.delivery.discount')}
        right={
          <Column style={styles.discountKind}>
            <FormField
              form={form}
              name="isPercent"
              as={Segments}
              label={t('stock.delivery.discountKind')}
              options={DISCOUNT_KINDS}
            />
          </Column>
        }
      />
      {hasGst && <FormField {...followed('gstRateBp', GstRateField)} />}
    </>
  );
}

export function DeliveryLineDialog({ ref, product, line, usual, untaxed, onRemove, onClose }) {
  const { t } = useTranslation();
  const { form, values, follow, packs, pack, margin, hasGst } = useDeliveryLineForm({
    ref,
    product,
    line,
    usual,
    untaxed,
    onSaved: onClose,
  });
  const [showsAll, setShowsAll] = useState(hasExtras(line) || usual.hadExpiry);
  const { unit } = product;
  const boughtUnit = unitText(t, pack?.name ?? unit);
  const followed = (name, control) => ({
    form,
    name,
    control,
    as: Followed,
    onFollow: (input) => follow(name, input),
  });
  const stock = t('stock.inStock', { quantity: quantityText(t, product.stockMilli ?? 0, unit) });
  const packOptions = [
    { value: null, label: unitText(t, unit) },
    ...packs.map((one) => ({ value: one.factorMilli, label: packText(t, one) })),
    { value: OTHER_PACK, label: t('stock.delivery.otherPack') },
  ];
  return (
    <FormDialog
      form={form}
      title={product.name}
      saveLabel={t(line ? 'common.done' : 'common.add')}
      action={
        line && <Button grow kind="tinted" tone="danger" label={t('common.remove')} onPress={onRemove} />
      }
      onClose={onClose}
    >
      {(showsAll || packs.length > 0) && (
        <FormField
          {...followed('packChoice', Chips)}
          label={t('stock.delivery.cameBy')}
          options={packOptions}
        />
      )}
      {values.packChoice === OTHER_PACK && (
        <FormField
          autoFocus
          {...followed('factorMilli')}
          kind="number"
          label={t('stock.delivery.packSize')}
          suffix={unitText(t, unit)}
        />
      )}
      <FormField
        autoFocus
        {...followed('qtyMilli')}
        kind="number"
        label={t('stock.delivery.received')}
        suffix={boughtUnit}
        hint={product.tracked ? stock : t('stock.startsTracking')}
      />
      <FieldPair>
        <FormField
          grow
          {...followed('ratePaise')}
          kind="amount"
          label={t('products.costPaise')}
          hint={t('stock.delivery.forOne', { unit: boughtUnit })}
        />
        <FormField
          grow
          {...followed('amountPaise')}
          kind="amount"
          label={t('common.amount')}
          hint={t('stock.delivery.forAll')}
        />
      </FieldPair>
      {hasGst && (
        <FormField {...followed('costIncludesGst', SwitchField)} label={t('products.costIncludesGst')} />
      )}
      {showsAll ? (
        <Extras form={form} unit={unit} hasGst={hasGst} followed={followed} />
      ) : (
        <Button
          small
          kind="plain"
          icon="add"
          label={t('stock.delivery.more')}
          onPress={() => setShowsAll(true)}
        />
      )}
      {margin && (
        <MarginNote
          margin={margin}
          name={product.name}
          onAccept={(paise) => form.set('salePricePaise', plainAmount(paise))}
        />
      )}
      {!product.deleted && <PriceFields form={form} />}
      {mayKeepOldPrice(product, values.mrpPaise) && (
        <FormField
          form={form}
          name="keepsOldPrice"
          as={SwitchField}
          label={t('products.keepOldPrice', { mrp: formatRupeesShort(product.mrpPaise) })}
        />
      )}
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  discountKind: { width: 104 },
});
