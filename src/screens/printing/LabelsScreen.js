import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { FormDialog } from '../../components/common/FormDialog.js';
import { FormField } from '../../components/common/FormField.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Card, Row } from '../../components/common/Layout.js';
import { Loading } from '../../components/common/Loading.js';
import { ProductName } from '../../components/common/ProductName.js';
import { Text } from '../../components/common/Text.js';
import { Touchable } from '../../components/common/Touchable.js';
import { MAX_LABELS, sheetRules, usableCode } from '../../core/receipt/labels.js';
import { useForm } from '../../hooks/common/useForm.js';
import { useLabels } from '../../hooks/printing/useLabels.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, space } from '../../styles/theme.js';
import { quantityText } from '../../utils/quantityText.js';
import { Screen } from '../common/Screen.js';
import { SlipPreview } from './BillPreview.js';
import { LabelDialog } from './LabelDialog.js';
import { PrintStatus } from './PrintStatus.js';

const NAME_LENGTH = 40;

function LabelRow({ label: { product, count, packing }, onCount, onEdit }) {
  const { t } = useTranslation();
  const { name } = product;
  return (
    <Row gap="none" style={styles.row}>
      <Touchable onPress={onEdit} style={styles.words}>
        <ProductName name={name} most={NAME_LENGTH} />
        <Text variant="caption" tone="primary">
          {packing
            ? t('printing.labels.packets', { net: quantityText(t, packing.netMilli, packing.netUnit) })
            : t('printing.labels.edit')}
        </Text>
      </Touchable>
      <IconButton
        icon="remove"
        label={t('printing.labels.fewer', { name })}
        disabled={count === 0}
        onPress={() => onCount(count - 1)}
      />
      <Text center variant="strong" tone={count === 0 ? 'muted' : 'text'} style={styles.count}>
        {count}
      </Text>
      <IconButton
        icon="add"
        label={t('printing.labels.more', { name })}
        disabled={count === MAX_LABELS}
        onPress={() => onCount(count + 1)}
      />
    </Row>
  );
}

function SheetDialog({ sheet, onMake, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    rules: sheetRules(sheet),
    initial: { skipped: 0 },
    onSave({ skipped }) {
      onClose();
      onMake(skipped ?? 0);
    },
  });
  return (
    <FormDialog
      form={form}
      title={t('printing.labels.sheet')}
      saveLabel={t('printing.labels.makeSheet')}
      onClose={onClose}
    >
      <Text variant="caption">{t('printing.labels.sheetHint', sheet)}</Text>
      <FormField
        selectTextOnFocus
        form={form}
        name="skipped"
        inputMode="numeric"
        label={t('printing.labels.skipped')}
      />
    </FormDialog>
  );
}

export function LabelsScreen() {
  const { t } = useTranslation();
  const { labels, total, ...work } = useLabels();
  const [touchedAt, setTouchedAt] = useState(null);
  const [dialog, setDialog] = useState(null);
  const title = t('printing.labels.title');
  if (!labels?.length) {
    return (
      <Screen width="form" title={title}>
        {labels ? (
          <EmptyState icon="barcode-outline" message={t('printing.labels.none')} />
        ) : (
          <Loading query={work.query} />
        )}
      </Screen>
    );
  }

  const shownAt =
    touchedAt ??
    Math.max(
      0,
      labels.findIndex(({ count }) => count > 0),
    );
  const shown = labels[shownAt] ?? labels[0];
  const close = () => setDialog(null);
  const footer = (
    <>
      <PrintStatus job={work.job} onRetry={work.print} />
      <Row>
        <Button
          kind="outlined"
          label={t('printing.labels.sheet')}
          disabled={total === 0}
          busy={work.makingSheet}
          onPress={() => setDialog('sheet')}
        />
        <Button
          grow
          icon="print-outline"
          label={t('printing.labels.print', { count: total })}
          disabled={total === 0}
          busy={work.printing}
          onPress={work.print}
        />
      </Row>
    </>
  );
  return (
    <Screen width="form" title={title} footer={footer}>
      <Card flush>
        {labels.map((label, at) => (
          <LabelRow
            key={at}
            label={label}
            onCount={(count) => {
              setTouchedAt(at);
              work.change(at, { count });
            }}
            onEdit={() => {
              setTouchedAt(at);
              setDialog('label');
            }}
          />
        ))}
      </Card>
      <SlipPreview slip={work.slipOf(shown)} label={t('printing.labels.preview')} />
      {!usableCode(shown) && (
        <Text center variant="caption" tone="muted">
          {t('printing.labels.newCode')}
        </Text>
      )}
      {dialog === 'label' && (
        <LabelDialog label={shown} onChange={(changes) => work.change(shownAt, changes)} onClose={close} />
      )}
      {dialog === 'sheet' && <SheetDialog sheet={work.sheet} onMake={work.makeSheet} onClose={close} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: space.xs, borderBottomWidth: 1, borderBottomColor: colors.hairline },
  words: { flex: 1, paddingLeft: space.lg, paddingVertical: space.sm, outlineOffset: -2 },
  count: { minWidth: space.xxl },
});
