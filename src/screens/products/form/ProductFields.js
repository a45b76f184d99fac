import union from 'lodash/union.js';
import { ChipsField } from '../../../components/common/ChipsField.js';
import { FormField } from '../../../components/common/FormField.js';
import { GstRateField } from '../../../components/common/GstRateField.js';
import { Card } from '../../../components/common/Layout.js';
import { Sides } from '../../../components/common/Sides.js';
import { SwitchField } from '../../../components/common/SwitchField.js';
import { Text } from '../../../components/common/Text.js';
import { PickerField } from '../../../components/products/PickerField.js';
import { needsTaxBasis } from '../../../core/gst/taxBasis.js';
import { MAX_LABEL_LENGTH, MAX_UNIT_LENGTH } from '../../../core/products/productRules.js';
import { COMMON_UNITS } from '../../../core/stock/units.js';
import { useFormValue } from '../../../hooks/common/useForm.js';
import { useKeyRouter } from '../../../hooks/scanner/useKeys.js';
import { useNamesInUse } from '../../../hooks/products/useNamesInUse.js';
import { useTranslation } from '../../../locales/useTranslation.js';
import { unitText } from '../../../utils/quantityText.js';
import { PhotoField } from './PhotoField.js';
import { CostFields, FieldPair, PriceFields } from '../PriceFields.js';
import { BarcodeFields } from './BarcodeFields.js';
import { OldPriceField } from './OldPriceField.js';
import { PacksField } from './PacksField.js';

const Picker = (props) => <PickerField hasKeyboard={useKeyRouter().keyboard.isPhysical} {...props} />;

export function LabelField({ form, name }) {
  const { t } = useTranslation();
  return (
    <FormField
      form={form}
      name={name}
      as={Picker}
      label={t(`products.${name}`)}
      names={useNamesInUse(name)}
      noneLabel={t('products.none')}
      maxLength={MAX_LABEL_LENGTH}
    />
  );
}

function GstFields({ form, hint }) {
  const { t } = useTranslation();
  return (
    <>
      <FormField form={form} name="gstRateBp" as={GstRateField} hint={hint} />
      <FormField
        form={form}
        name="priceIncludesGst"
        as={SwitchField}
        label={t('products.priceIncludesGst')}
      />
    </>
  );
}

function TaxBasisField({ form }) {
  const { t } = useTranslation();
  const gstRateBp = useFormValue(form, 'gstRateBp');
  const hsn = useFormValue(form, 'hsn').trim();
  if (!needsTaxBasis({ gstRateBp, hsn })) return null;
  return (
    <FormField
      form={form}
      name="taxBasis"
      as={ChipsField}
      label={t('products.isTobacco')}
      hint={t('products.isTobaccoHint')}
      options={['mrp', 'price'].map((value) => ({ value, label: t(`products.taxBasis.${value}`) }))}
    />
  );
}

function UnitField({ form }) {
  const { t } = useTranslation();
  return (
    <FormField
      form={form}
      name="unit"
      as={Picker}
      label={t('products.unit')}
      names={union(COMMON_UNITS, useNamesInUse('unit'))}
      labelOf={(name) => unitText(t, name)}
      maxLength={MAX_UNIT_LENGTH}
    />
  );
}

function StockFields({ form, unit }) {
  const { t } = useTranslation();
  const suffix = unitText(t, unit);
  return (
    <Card>
      <FieldPair>
        {['stockMilli', 'lowStockMilli'].map((name) => (
          <FormField
            grow
            key={name}
            form={form}
            name={name}
            kind="number"
            suffix={suffix}
            label={t(`products.${name}`)}
          />
        ))}
      </FieldPair>
      <Text variant="caption" tone="muted">
        {t('products.stockHint')}
      </Text>
    </Card>
  );
}

// `shown` is the product being edited, as the form opened.
export function ProductFields({ form, gstCharged, shown }) {
  const { t } = useTranslation();
  const unit = useFormValue(form, 'unit');
  const field = (name) => ({ form, name, label: t(`products.${name}`) });
  return (
    <Sides>
      <>
        <Card>
          <FormField {...field('name')} autoFocus={!shown} autoCapitalize="words" />
          <PriceFields form={form} />
          <OldPriceField form={form} shown={shown} gstCharged={gstCharged} />
          {gstCharged && <GstFields form={form} />}
          {gstCharged && <TaxBasisField form={form} />}
          <BarcodeFields form={form} label={t('products.barcode')} />
          <UnitField form={form} />
        </Card>
      </>
      <>
        <StockFields form={form} unit={unit} />
        <Card>
          <CostFields
            form={form}
            unit={unit}
            gstCharged={gstCharged}
            heldPaise={shown?.costPaise}
            hint={t('products.costHint')}
          />
        </Card>
        <PacksField form={form} gstCharged={gstCharged} />
        <Card>
          <LabelField form={form} name="category" />
          <LabelField form={form} name="brand" />
          <FormField {...field('otherNames')} hint={t('products.otherNamesHint')} />
          {!gstCharged && <GstFields form={form} hint={t('products.rateUnused')} />}
          <FormField {...field('hsn')} inputMode="numeric" />
          <PhotoField form={form} />
        </Card>
      </>
    </Sides>
  );
}
