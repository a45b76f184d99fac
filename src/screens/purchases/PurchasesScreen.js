import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { AmountRow } from '../../components/common/AmountRow.js';
import { Button } from '../../components/common/Button.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Initials } from '../../components/common/Initials.js';
import { Card, Column } from '../../components/common/Layout.js';
import { ListCard } from '../../components/common/ListCard.js';
import { Loading } from '../../components/common/Loading.js';
import { Pill } from '../../components/common/Pill.js';
import { Segments } from '../../components/common/Segments.js';
import { Text } from '../../components/common/Text.js';
import { PeriodPicker } from '../../components/dates/PeriodPicker.js';
import { BalanceFigure, balanceTone } from '../../components/khata/BalanceBadge.js';
import { joined, owedText } from '../../components/purchases/purchaseWords.js';
import { Trailing } from '../../components/stock/Trailing.js';
import { dayAndMonthText, dayText, periodText } from '../../core/calendar/dateText.js';
import { formatPhone } from '../../core/contacts/phone.js';
import { splitBySign } from '../../core/khata/balance.js';
import { formatRupees } from '../../core/money/format.js';
import { useIsWide } from '../../hooks/common/useIsWide.js';
import { usePeriod } from '../../hooks/dates/usePeriod.js';
import { usePurchases } from '../../hooks/purchases/usePurchases.js';
import { useSuppliers } from '../../hooks/purchases/useSuppliers.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { space } from '../../styles/theme.js';
import { RecordList } from '../common/RecordList.js';
import { Screen } from '../common/Screen.js';
import { PurchaseDetail } from './PurchaseDetailScreen.js';
import { SupplierDetail } from './SupplierDetailScreen.js';

const column = (key, title, text, more) => ({ key, title, text, sortBy: (row) => row[key], ...more });

const signedTotal = ({ kind, totalPaise }) => (kind === 'return' ? 0 - totalPaise : totalPaise);

function PurchasePill({ purchase: { kind, voided } }) {
  const { t } = useTranslation();
  if (voided) return <Pill tone="danger" label={t('purchases.cancelled')} />;
  return kind === 'return' && <Pill tone="warning" label={t('purchases.sentBack')} />;
}

function Header({ tabs, label, paise, children }) {
  const wide = useIsWide();
  return (
    <Column style={[styles.header, wide && styles.wideHeader]}>
      <Column style={wide && styles.wideTabs}>{tabs}</Column>
      {children ? <Column style={wide && styles.sharesRow}>{children}</Column> : null}
      {paise !== undefined && (
        <Card style={[styles.total, wide && styles.sharesRow]}>
          <AmountRow variant="strong" label={label} paise={paise} testID="purchases-total" />
        </Card>
      )}
    </Column>
  );
}

function PurchaseList({ tabs, navigation }) {
  const { t } = useTranslation();
  const picker = usePeriod('month');
  const query = usePurchases(picker.period);
  const open = ({ id }) => navigation.navigate('PurchaseDetail', { purchaseId: id });
  const columns = useMemo(
    () => [
      column('day', t('common.date'), ({ day }) => dayText(t, day), { width: 130 }),
      column('supplierName', t('suppliers.one'), ({ supplierName }) => supplierName ?? t('suppliers.none')),
      column('billNo', t('purchases.billNo'), ({ billNo }) => billNo, { width: 140, optional: true }),
      {
        key: 'kind',
        title: t('purchases.status'),
        width: 120,
        render: (row) => <PurchasePill purchase={row} />,
      },
      column('total', t('common.total'), (row) => formatRupees(signedTotal(row)), {
        width: 130,
        numeric: true,
        sortBy: signedTotal,
      }),
    ],
    [t],
  );
  const renderCard = (row) => (
    <ListCard
      title={row.supplierName ?? t('suppliers.none')}
      subtitle={joined(dayAndMonthText(t, row.day), row.billNo, t('stock.items', { count: row.lineCount }))}
      right={
        <Trailing>
          <Text variant="strong" tone={row.voided ? 'muted' : undefined}>
            {formatRupees(signedTotal(row))}
          </Text>
          <PurchasePill purchase={row} />
        </Trailing>
      }
      onPress={() => open(row)}
    />
  );
  const totalPaise = query.data?.reduce((sum, row) => sum + (row.voided ? 0 : signedTotal(row)), 0);
  const empty = (
    <EmptyState
      icon="reader-outline"
      message={t('purchases.empty', { month: periodText(t, picker.period) })}
    />
  );
  return (
    <RecordList
      label={t('purchases.tabs.bills')}
      rows={query.data}
      columns={columns}
      header={
        <Header tabs={tabs} label={t('purchases.bought')} paise={totalPaise}>
          <PeriodPicker {...picker} />
        </Header>
      }
      empty={query.data ? empty : <Loading query={query} />}
      renderCard={renderCard}
      renderDetail={({ id }) => <PurchaseDetail purchaseId={id} />}
      onOpen={open}
    />
  );
}

function SupplierList({ tabs, navigation }) {
  const { t } = useTranslation();
  const query = useSuppliers();
  const open = ({ id }) => navigation.navigate('SupplierDetail', { supplierId: id });
  const columns = useMemo(
    () => [
      column('name', t('common.name'), ({ name }) => name),
      column('phone', t('common.phone'), ({ phone }) => phone && formatPhone(phone), {
        width: 160,
        optional: true,
      }),
      column('balancePaise', t('suppliers.khata'), ({ balancePaise }) => owedText(t, balancePaise), {
        width: 190,
        numeric: true,
        tone: ({ balancePaise }) => balanceTone(balancePaise),
      }),
    ],
    [t],
  );
  const renderCard = (supplier) => (
    <ListCard
      left={<Initials round name={supplier.name} />}
      title={supplier.name}
      subtitle={supplier.phone && formatPhone(supplier.phone)}
      right={
        <Trailing>
          <BalanceFigure
            stacked
            balancePaise={supplier.balancePaise}
            text={owedText(t, supplier.balancePaise)}
          />
        </Trailing>
      }
      onPress={() => open(supplier)}
    />
  );
  const owedPaise = query.data && splitBySign(query.data.map(({ balancePaise }) => balancePaise)).upPaise;
  return (
    <RecordList
      label={t('purchases.tabs.suppliers')}
      rows={query.data}
      columns={columns}
      header={<Header tabs={tabs} label={t('suppliers.sides.due')} paise={owedPaise} />}
      empty={
        query.data ? (
          <EmptyState icon="people-outline" message={t('suppliers.empty')} />
        ) : (
          <Loading query={query} />
        )
      }
      renderCard={renderCard}
      renderDetail={({ id }) => <SupplierDetail supplierId={id} />}
      onOpen={open}
    />
  );
}

const VIEWS = {
  suppliers: { Shown: SupplierList, addRoute: 'SupplierForm', addKey: 'suppliers.new' },
  bills: { Shown: PurchaseList, addRoute: 'Delivery', addKey: 'stock.delivery.title' },
};

export function PurchasesScreen({ route, navigation }) {
  const { t } = useTranslation();
  const wide = useIsWide();
  const hasNoSuppliers = useSuppliers().data?.length === 0;
  const names = Object.keys(VIEWS);
  const view = names.find((name) => name === route.params?.view) ?? (hasNoSuppliers ? 'bills' : 'suppliers');
  const { Shown } = VIEWS[view];
  const tabs = (
    <Segments
      label={t('purchases.title')}
      options={names.map((value) => ({ value, label: t(`purchases.tabs.${value}`) }))}
      value={view}
      onChange={(chosen) => navigation.setParams({ view: chosen })}
    />
  );
  const add = (name, kind) => {
    const { addRoute, addKey } = VIEWS[name];
    return (
      <Button
        small={wide}
        kind={kind}
        icon="add"
        label={t(addKey)}
        onPress={() => navigation.navigate(addRoute)}
      />
    );
  };
  return (
    <Screen
      title={t('purchases.title')}
      width={wide ? 'full' : 'form'}
      scroll={false}
      actions={
        wide && (
          <>
            {add('suppliers', 'tinted')}
            {add('bills')}
          </>
        )
      }
      footer={!wide && add(view)}
    >
      <Shown tabs={tabs} navigation={navigation} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { padding: space.lg, gap: space.sm },
  wideHeader: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: space.sm },
  wideTabs: { width: 220 },
  total: { paddingVertical: space.md },
  sharesRow: { flex: 1, minWidth: 240 },
});
