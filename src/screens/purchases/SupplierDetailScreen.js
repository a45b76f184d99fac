import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { FormDialog } from '../../components/common/FormDialog.js';
import { FormField } from '../../components/common/FormField.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Card, Row } from '../../components/common/Layout.js';
import { Loading } from '../../components/common/Loading.js';
import { SwitchField } from '../../components/common/SwitchField.js';
import { Text } from '../../components/common/Text.js';
import { DateField } from '../../components/dates/DateField.js';
import { balanceTone } from '../../components/khata/BalanceBadge.js';
import { PayModeField } from '../../components/purchases/PayModeField.js';
import { joined, owedText, payModeText } from '../../components/purchases/purchaseWords.js';
import { CardList, CardRow } from '../../components/stock/CardList.js';
import { Figure } from '../../components/stock/Figure.js';
import { Trailing } from '../../components/stock/Trailing.js';
import { dayText } from '../../core/calendar/dateText.js';
import { formatPhone } from '../../core/contacts/phone.js';
import { balanceSide } from '../../core/khata/balance.js';
import { formatRupees } from '../../core/money/format.js';
import { supplierPaymentRules } from '../../core/purchases/purchaseRules.js';
import { useAttempt } from '../../hooks/common/useAttempt.js';
import { useConfirm } from '../../hooks/common/useConfirm.js';
import { useForm } from '../../hooks/common/useForm.js';
import { useDateField } from '../../hooks/dates/useDateField.js';
import { useStartOrder } from '../../hooks/purchases/useOrders.js';
import { useSupplier, useSupplierActions, useSupplierKhata } from '../../hooks/purchases/useSuppliers.js';
import { useScanGuard } from '../../hooks/scanner/useScanGuard.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { space } from '../../styles/theme.js';
import { RecordGate } from '../common/RecordGate.js';
import { Screen } from '../common/Screen.js';

// With an `entry` it corrects that payment.
function PayDialog({ supplier, entry, onClose }) {
  const { t } = useTranslation();
  const suppliers = useSupplierActions();
  const dates = useDateField();
  useScanGuard();
  const confirm = useConfirm();
  const { attempt } = useAttempt();
  const form = useForm({
    rules: supplierPaymentRules,
    initial: entry
      ? { ...entry, amountPaise: Math.abs(entry.amountPaise), isRefund: entry.amountPaise > 0 }
      : { day: dates.today, amountPaise: supplier.balancePaise > 0 ? supplier.balancePaise : null },
    onSave: (values, edited) =>
      (entry ? suppliers.correctPayment(entry.id, values, edited) : suppliers.pay(supplier.id, values)).then(
        onClose,
      ),
  });

  async function remove() {
    const agreed = await confirm({
      title: t('suppliers.removePaymentTitle'),
      message: t('suppliers.removePayment'),
      confirmLabel: t('common.remove'),
      tone: 'danger',
    });
    if (agreed && (await attempt(() => suppliers.removePayment(entry.id)))) onClose();
  }

  return (
    <FormDialog
      form={form}
      title={t(entry ? 'suppliers.correctPayment' : 'suppliers.payTo', { name: supplier.name })}
      action={
        entry && <Button grow kind="tinted" tone="danger" label={t('common.remove')} onPress={remove} />
      }
      onClose={onClose}
    >
      <FormField autoFocus form={form} name="amountPaise" kind="amount" label={t('common.amount')} />
      <FormField form={form} name="mode" as={PayModeField} label={t('purchases.paidBy')} />
      {(supplier.balancePaise < 0 || entry?.amountPaise > 0) && (
        <FormField form={form} name="isRefund" as={SwitchField} label={t('suppliers.isRefund')} />
      )}
      <FormField form={form} name="day" as={DateField} {...dates} label={t('common.date')} />
      <FormField form={form} name="note" label={t('common.note')} />
    </FormDialog>
  );
}

function KhataRow({ entry: { type, amountPaise, balanceAfterPaise, mode, day, note }, onPress }) {
  const { t } = useTranslation();
  const kind = type === 'supplier_payment' && amountPaise > 0 ? 'refund' : type;
  const amounts = (
    <Trailing>
      <Text
        variant="strong"
        tone={balanceTone(amountPaise)}
      >{`${amountPaise > 0 ? '+' : ''}${formatRupees(amountPaise)}`}</Text>
      <Text variant="small" tone="neutral">
        {owedText(t, balanceAfterPaise)}
      </Text>
    </Trailing>
  );
  return (
    <CardRow
      title={t(`suppliers.entries.${kind}`, { mode: mode && payModeText(t, mode) })}
      subtitle={joined(dayText(t, day), note)}
      right={amounts}
      onPress={onPress}
    />
  );
}

function Supplier({ supplier }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, entries, showMore } = useSupplierKhata(supplier.id);
  const { startFor, busy } = useStartOrder();
  const [paying, setPaying] = useState(null);
  const { id: supplierId, balancePaise, phone, gstin, timing } = supplier;
  const edit = () => navigation.navigate('SupplierForm', { supplierId });

  function open(entry) {
    if (entry.refId) navigation.navigate('PurchaseDetail', { purchaseId: entry.refId });
    else if (entry.type === 'supplier_payment') setPaying({ entry });
    else edit();
  }

  const header = (
    <Card style={styles.card}>
      <Figure
        variant="hero"
        testID="supplier-balance"
        tone={balanceTone(balancePaise)}
        label={t(`suppliers.sides.${balanceSide(balancePaise)}`)}
        value={formatRupees(Math.abs(balancePaise))}
      />
      <Text variant="caption" tone="neutral">
        {joined(
          phone && formatPhone(phone),
          gstin,
          t('suppliers.takes', { count: Math.round(timing.leadDays) }),
        )}
      </Text>
      <Button
        small
        kind="tinted"
        icon="arrow-undo-outline"
        label={t('purchases.back.open')}
        onPress={() => navigation.navigate('SupplierReturn', { supplierId })}
      />
    </Card>
  );
  const footer = (
    <Row>
      <Button
        grow
        kind="tinted"
        icon="cart-outline"
        label={t('suppliers.order')}
        busy={busy}
        onPress={() => startFor(supplierId)}
      />
      <Button grow icon="cash-outline" label={t('suppliers.pay')} onPress={() => setPaying({})} />
    </Row>
  );
  return (
    <Screen
      title={supplier.name}
      width="form"
      scroll={false}
      actions={<IconButton icon="create-outline" label={t('common.edit')} onPress={edit} />}
      footer={footer}
    >
      <CardList
        testID="supplier-khata"
        data={entries}
        renderItem={({ item }) => <KhataRow entry={item} onPress={() => open(item)} />}
        onEndReached={showMore}
        ListHeaderComponent={header}
        ListEmptyComponent={
          entries ? <Text tone="neutral">{t('suppliers.noEntries')}</Text> : <Loading query={query} />
        }
      />
      {paying && <PayDialog supplier={supplier} entry={paying.entry} onClose={() => setPaying(null)} />}
    </Screen>
  );
}

export function SupplierDetail({ supplierId }) {
  const { t } = useTranslation();
  return (
    <RecordGate query={useSupplier(supplierId)} title={t('suppliers.one')} missing={t('suppliers.missing')}>
      {(supplier) => <Supplier key={supplier.id} supplier={supplier} />}
    </RecordGate>
  );
}

export const SupplierDetailScreen = ({ route }) => <SupplierDetail supplierId={route.params?.supplierId} />;

const styles = StyleSheet.create({
  card: { marginTop: space.sm, gap: space.sm },
});
