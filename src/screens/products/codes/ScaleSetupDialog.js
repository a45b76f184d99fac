import { useState } from 'react';
import { FormDialog } from '../../../components/common/FormDialog.js';
import { FormField } from '../../../components/common/FormField.js';
import { IconButton } from '../../../components/common/IconButton.js';
import { Card } from '../../../components/common/Layout.js';
import { ListRow } from '../../../components/common/ListRow.js';
import { Text } from '../../../components/common/Text.js';
import { learnScaleLabel, scaleLabelRules } from '../../../core/products/scaleLabel.js';
import { readScan } from '../../../core/products/scannedCode.js';
import { useAttempt } from '../../../hooks/common/useAttempt.js';
import { useForm } from '../../../hooks/common/useForm.js';
import { useScaleLabels, useScaleLayouts } from '../../../hooks/products/useScaleLabels.js';
import { useKeyboardScanner } from '../../../hooks/scanner/useKeyboardScanner.js';
import { useTranslation } from '../../../locales/useTranslation.js';
import { ScanButton } from '../ScanButton.js';
import { GiveCodeDialog } from './GiveCodeDialog.js';

function KnownLayouts() {
  const { t } = useTranslation();
  const layouts = useScaleLayouts();
  const { remove } = useScaleLabels();
  const { attempt } = useAttempt();
  if (!layouts?.length) return null;
  return (
    <Card flush>
      {layouts.map(({ id, pattern, measure }) => (
        <ListRow
          key={id}
          title={t(`products.scale.layout.${measure}`)}
          subtitle={t('products.scale.shape', {
            length: pattern.length,
            sample: pattern.replace(/[ivc]/g, '•'),
          })}
          right={
            <IconButton
              icon="trash-outline"
              tone="danger"
              label={t('products.scale.remove')}
              onPress={() => attempt(() => remove(id))}
            />
          }
        />
      ))}
    </Card>
  );
}

// Learns a scale's layout from one label, which may be the `code` just scanned, and then asks whose label it is.
export function ScaleSetupDialog({ code, onGiven, onClose }) {
  const { t } = useTranslation();
  const [label, setLabel] = useState(null);
  const form = useForm({
    rules: scaleLabelRules,
    initial: { code },
    onSave: (values) => setLabel(learnScaleLabel(values.code, values)),
  });
  const field = (name) => ({ form, name, label: t(`products.scale.${name}`) });

  function takeScan(scanned) {
    form.set('code', readScan(scanned).code);
    form.focus('grams');
  }
  useKeyboardScanner(takeScan);

  if (label) return <GiveCodeDialog label={label} onGiven={onGiven} onClose={onClose} />;
  return (
    <FormDialog
      form={form}
      title={t('products.scale.title')}
      saveLabel={t('products.scale.next')}
      onClose={onClose}
    >
      {code ? null : <KnownLayouts />}
      {code ? null : <Text tone="neutral">{t('products.scale.intro')}</Text>}
      <FormField
        {...field('code')}
        kind="code"
        onSubmitEditing={() => form.focus('grams')}
        right={<ScanButton onCode={takeScan} />}
      />
      <FormField {...field('grams')} autoFocus={Boolean(code)} kind="number" suffix={t('units.kg')} />
      <FormField {...field('amountPaise')} kind="amount" hint={t('products.scale.valueHint')} />
    </FormDialog>
  );
}
