import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { Dialog } from '../../components/common/Dialog.js';
import { FormFailure, FormField } from '../../components/common/FormField.js';
import { GstRateField } from '../../components/common/GstRateField.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Column, Row } from '../../components/common/Layout.js';
import { ListRow } from '../../components/common/ListRow.js';
import { Segments } from '../../components/common/Segments.js';
import { SwitchField } from '../../components/common/SwitchField.js';
import { Text } from '../../components/common/Text.js';
import { ShortList } from '../../components/imports/ShortList.js';
import { Change } from '../../components/products/Change.js';
import { formatPercent, formatRupeesShort } from '../../core/money/format.js';
import { BULK_RULES, checkBulkSize } from '../../core/products/bulkChange.js';
import { useAttempt } from '../../hooks/common/useAttempt.js';
import { useFormValue } from '../../hooks/common/useForm.js';
import { useBulkChange } from '../../hooks/products/useBulkChange.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { errorText } from '../../utils/errorText.js';
import { LabelField } from './form/ProductFields.js';

function PriceStepFields({ form }) {
  const { t } = useTranslation();
  const by = useFormValue(form, 'by');
  const choice = (name, values) => (
    <Column grow>
      <FormField
        form={form}
        name={name}
        as={Segments}
        label={t(`products.bulk.${name}`)}
        options={Object.entries(values).map(([key, value]) => ({ value, label: t(`products.bulk.${key}`) }))}
      />
    </Column>
  );
  return (
    <>
      <Row>
        {choice('direction', { raise: 1, lower: -1 })}
        {choice('by', { percent: 'percent', rupees: 'rupees' })}
      </Row>
      <FormField
        autoFocus
        form={form}
        name="step"
        label={t('products.bulk.step')}
        kind={by === 'percent' ? 'number' : 'amount'}
        suffix={by === 'percent' ? '%' : undefined}
      />
      <FormField form={form} name="wholeRupees" as={SwitchField} label={t('products.bulk.wholeRupees')} />
    </>
  );
}

const KINDS = {
  category: { Fields: ({ form }) => <LabelField form={form} name="category" />, show: String },
  gstRateBp: {
    Fields: ({ form }) => <FormField form={form} name="gstRateBp" as={GstRateField} />,
    show: formatPercent,
  },
  salePricePaise: { Fields: PriceStepFields, show: formatRupeesShort },
};

function BulkDialog({ field, products, onDone, onClose }) {
  const { t } = useTranslation();
  const { form, plan } = useBulkChange({ field, products, onDone });
  const { Fields, show } = KINDS[field];
  const count = plan.changes.length;
  const textOf = (value) => (value == null ? null : show(value));
  const label = count > 0 ? t('products.bulk.apply', { count }) : t('products.bulk.nothing');
  return (
    <Dialog
      tall
      title={t(`products.bulk.change.${field}`)}
      actions={<Button grow label={label} disabled={count === 0} busy={form.busy} onPress={form.submit} />}
      onClose={onClose}
    >
      <Fields form={form} />
      <FormFailure form={form} />
      {plan.refused.length > 0 && (
        <Column gap="xs">
          <Text variant="label" tone="danger">
            {t('products.bulk.refused', { count: plan.refused.length })}
          </Text>
          <ShortList
            rows={plan.refused}
            renderRow={({ product, error }) => (
              <ListRow key={product.id} title={product.name} subtitle={errorText(t, error)} />
            )}
          />
        </Column>
      )}
      {count > 0 && (
        <Column gap="xs">
          <Text variant="label">{t('products.bulk.preview')}</Text>
          <ShortList
            rows={plan.changes}
            renderRow={({ product, after }) => (
              <ListRow
                key={product.id}
                title={product.name}
                right={<Change before={textOf(product[field])} after={textOf(after)} />}
              />
            )}
          />
        </Column>
      )}
    </Dialog>
  );
}

// The bar under the table while rows are chosen.
export function BulkActions({ products, onClear }) {
  const { t } = useTranslation();
  const { attempt } = useAttempt();
  const [field, setField] = useState(null);
  const open = (name) =>
    attempt(() => {
      checkBulkSize(products.length);
      setField(name);
    });
  return (
    <>
      <Row gap="xs" style={styles.count}>
        <IconButton icon="close" label={t('products.bulk.clear')} onPress={onClear} />
        <Text variant="label" tone="primary">
          {t('products.bulk.chosen', { count: products.length })}
        </Text>
      </Row>
      <Row wrap style={styles.buttons}>
        {Object.keys(BULK_RULES).map((name) => (
          <Button
            key={name}
            small
            kind="outlined"
            label={t(`products.bulk.change.${name}`)}
            onPress={() => open(name)}
          />
        ))}
      </Row>
      {field && (
        <BulkDialog field={field} products={products} onDone={onClear} onClose={() => setField(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  count: { flexGrow: 1 },
  buttons: { flexShrink: 1 },
});
