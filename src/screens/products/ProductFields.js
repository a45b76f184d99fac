import union from 'lodash/union.js';
import { FormField } from '../../components/common/FormField.js';
import { GstRateField } from '../../components/common/GstRateField.js';
import { Card } from '../../components/common/Layout.js';
import { SwitchField } from '../../components/common/SwitchField.js';
import { Text } from '../../components/common/Text.js';
import { PickerField } from '../../components/products/PickerField.js';
import { MAX_LABEL_LENGTH, MAX_UNIT_LENGTH } from '../../core/products/productRules.js';
import { COMMON_UNITS } from '../../core/stock/units.js';
import { useFormValue } from '../../hooks/common/useForm.js';
import { useKeyRouter } from '../../hooks/scanner/useKeys.js';
import { useNamesInUse } from '../../hooks/products/useNamesInUse.js';
import { useKeyboardScanner } from '../../hooks/scanner/useKeyboardScanner.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { unitText } from '../../utils/quantityText.js';
import { PhotoField } from './PhotoField.js';
import { CostFields, FieldPair, PriceFields } from './PriceFields.js';
import { ScanButton } from './ScanButton.js';

const Picker = (props) => <PickerField hasKeyboard={useKeyRouter().keyboard.isPhysical} {...props} />;

function LabelField({ form, name }) {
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
      <FormField
        form={form}
        name="unit"
        as={Picker}
        label={t('products.unit')}
        names={union(COMMON_UNITS, useNamesInUse('unit'))}
        labelOf={(name) => unitText(t, name)}
        maxLength={MAX_UNIT_LENGTH}
      />
    </Card>
  );
}

export function ProductFields({ form, gstCharged, isNew }) {
  const { t } = useTranslation();
  const fillBarcode = (code) => form.set('barcode', code);
  useKeyboardScanner(fillBarcode);
  const unit = useFormValue(form, 'unit');
  const field = (name) => ({ form, name, label: t(`products.${name}`) });
  return (
    <>
      <Card>
        <FormField {...field('name')} autoFocus={isNew} autoCapitalize="words" />
        <PriceFields form={form} />
        {gstCharged && <GstFields form={form} />}
        {/* A scanner ends its code with Enter, which must not save a half-filled form. */}
        <FormField
          {...field('barcode')}
          kind="code"
          onSubmitEditing={undefined}
          right={<ScanButton onCode={fillBarcode} />}
        />
      </Card>
      <StockFields form={form} unit={unit} />
      <Card>
        <CostFields form={form} unit={unit} gstCharged={gstCharged} hint={t('products.costHint')} />
      </Card>
      <Card>
        <LabelField form={form} name="category" />
        <LabelField form={form} name="brand" />
        <FormField {...field('otherNames')} hint={t('products.otherNamesHint')} />
        {!gstCharged && <GstFields form={form} hint={t('products.rateUnused')} />}
        <FormField {...field('hsn')} inputMode="numeric" />
        <PhotoField form={form} />
      </Card>
    </>
  );
}
