import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AmountRow } from '../../components/common/AmountRow.js';
import { Banner } from '../../components/common/Banner.js';
import { Button } from '../../components/common/Button.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Card, Column, Row } from '../../components/common/Layout.js';
import { Pill } from '../../components/common/Pill.js';
import { Text } from '../../components/common/Text.js';
import { PurchaseTotals } from '../../components/purchases/PurchaseTotals.js';
import { boughtText, joined, payModeText, rateText } from '../../components/purchases/purchaseWords.js';
import { CardRow } from '../../components/stock/CardList.js';
import { dayText } from '../../core/calendar/dateText.js';
import { formatPercent, formatRupees } from '../../core/money/format.js';
import { isLoose } from '../../core/stock/units.js';
import { useAttempt } from '../../hooks/common/useAttempt.js';
import { useCatalogue } from '../../hooks/common/useCatalogue.js';
import { useConfirm } from '../../hooks/common/useConfirm.js';
import { usePurchase, usePurchaseActions } from '../../hooks/purchases/usePurchases.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, space } from '../../styles/theme.js';
import { RecordGate } from '../common/RecordGate.js';
import { Screen } from '../common/Screen.js';
import { LabelsButton } from '../printing/LabelsButton.js';
import { extrasText } from './DeliveryRow.js';

function LineRow({ line }) {
  const { t } = useTranslation();
  const bought = boughtText(t, line, line.unit);
  const notes = [
    joined(
      line.valuePaise === null ? bought : `${bought} × ${rateText(t, line, line.unit)}`,
      line.cgstPaise + line.igstPaise > 0 &&
        t(line.costIncludesGst ? 'purchases.withGst' : 'purchases.plusGst', {
          rate: formatPercent(line.gstRateBp),
        }),
    ),
    extrasText(t, line, line.unit),
  ];
  return (
    <Column gap="none">
      <Row>
        <Text grow>{line.name}</Text>
        <Text variant="strong">
          {line.valuePaise === null
            ? t('stock.noCostPrice')
            : formatRupees(line.amountPaise - line.discountPaise)}
        </Text>
      </Row>
      {notes.filter(Boolean).map((words) => (
        <Text key={words} variant="caption" tone="neutral">
          {words}
        </Text>
      ))}
    </Column>
  );
}

function Purchase({ purchase }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const actions = usePurchaseActions();
  const { catalogue } = useCatalogue();
  const { attempt } = useAttempt();
  const { firstId, kind, voided, supplier, billNo, billDay, day, totalPaise, paidPaise, paidMode } = purchase;
  const stands = kind === 'purchase' && !voided;
  const openPurchase = (purchaseId) => navigation.push('PurchaseDetail', { purchaseId });
  const correct = async () =>
    (await attempt(() => actions.startCorrection(firstId))) && navigation.navigate('Delivery');

  async function cancel() {
    const agreed = await confirm({
      title: t('purchases.cancelTitle'),
      message: t('purchases.cancelMessage'),
      confirmLabel: t('purchases.cancel'),
      cancelLabel: t('purchases.keep'),
      tone: 'danger',
    });
    if (agreed) attempt(() => actions.cancel(firstId));
  }

  // Goods that came with a barcode need no label.
  const labels = purchase.lines.flatMap(({ productId, expiryDay, receivedMilli }) => {
    const product = catalogue.get(productId);
    if (!product) return [];
    const count = isLoose(product.unit) ? 1 : Math.ceil(receivedMilli / 1000);
    return { productId: product.id, expiryDay, count: product.barcode ? 0 : count };
  });
  const footer = stands && (
    <Row>
      <Button grow kind="outlined" icon="create-outline" label={t('purchases.correct')} onPress={correct} />
      {purchase.returnable.some(({ mostMilli }) => mostMilli > 0) && (
        <Button
          grow
          kind="tinted"
          label={t('purchases.back.open')}
          onPress={() => navigation.navigate('SupplierReturn', { purchaseId: firstId })}
        />
      )}
    </Row>
  );
  return (
    <Screen
      title={t(`purchases.kinds.${kind}`)}
      width="form"
      actions={
        !voided && (
          <IconButton icon="trash-outline" tone="danger" label={t('purchases.cancel')} onPress={cancel} />
        )
      }
      footer={footer}
    >
      {voided && <Banner tone="warning" message={t('purchases.cancelledNote')} />}
      <CardRow
        chevron={Boolean(supplier)}
        icon="person-outline"
        title={supplier?.name ?? t('suppliers.none')}
        subtitle={joined(
          dayText(t, day),
          billNo && t('purchases.billNumbered', { billNo }),
          billDay && billDay !== day && `${t('purchases.billDay')} ${dayText(t, billDay)}`,
        )}
        right={purchase.version > 1 && !voided && <Pill label={t('purchases.corrected')} />}
        onPress={
          supplier ? () => navigation.navigate('SupplierDetail', { supplierId: supplier.id }) : undefined
        }
      />
      <Card testID="purchase">
        {purchase.lines.map((line, at) => (
          <LineRow key={at} line={line} />
        ))}
        <Column gap="xs" style={styles.totals}>
          <PurchaseTotals purchase={purchase} />
          <AmountRow
            variant="price"
            label={t(kind === 'return' ? 'purchases.back.credit' : 'common.total')}
            paise={totalPaise}
          />
          {paidPaise > 0 && (
            <AmountRow
              label={t(`suppliers.entries.${kind === 'return' ? 'refund' : 'supplier_payment'}`, {
                mode: payModeText(t, paidMode),
              })}
              paise={paidPaise}
            />
          )}
          {supplier && stands && totalPaise !== paidPaise && (
            <AmountRow label={t('purchases.onKhata')} paise={totalPaise - paidPaise} />
          )}
        </Column>
        {purchase.note ? <Text tone="neutral">{purchase.note}</Text> : null}
      </Card>
      {purchase.returns.map((one) => (
        <CardRow
          chevron
          key={one.firstId}
          icon="arrow-undo-outline"
          title={t('purchases.kinds.return')}
          subtitle={joined(dayText(t, one.day), formatRupees(one.totalPaise))}
          onPress={() => openPurchase(one.firstId)}
        />
      ))}
      {purchase.againstId && (
        <CardRow
          chevron
          icon="reader-outline"
          title={t('stock.expiring.seePurchase')}
          onPress={() => openPurchase(purchase.againstId)}
        />
      )}
      {stands && labels.length > 0 && <LabelsButton items={labels} />}
    </Screen>
  );
}

export function PurchaseDetail({ purchaseId }) {
  const { t } = useTranslation();
  return (
    <RecordGate
      query={usePurchase(purchaseId)}
      title={t('purchases.kinds.purchase')}
      missing={t('purchases.missing')}
    >
      {(purchase) => <Purchase purchase={purchase} />}
    </RecordGate>
  );
}

export const PurchaseDetailScreen = ({ route }) => <PurchaseDetail purchaseId={route.params?.purchaseId} />;

const styles = StyleSheet.create({
  totals: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.hairline },
});
