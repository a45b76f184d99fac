import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Column, Row } from '../../components/common/Layout.js';
import { Loading } from '../../components/common/Loading.js';
import { Segments } from '../../components/common/Segments.js';
import { BalanceCard } from '../../components/khata/BalanceCard.js';
import { EntryRow, PurchaseRow } from '../../components/khata/HistoryRows.js';
import { reminderText } from '../../core/khata/khataText.js';
import { useShop } from '../../hooks/common/useShop.js';
import { useCustomerQuery } from '../../hooks/khata/useCustomer.js';
import { useCustomerHistory } from '../../hooks/khata/useCustomerHistory.js';
import { useWhatsApp } from '../../hooks/printing/useWhatsApp.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { space } from '../../styles/theme.js';
import { RecordGate } from '../common/RecordGate.js';
import { Screen } from '../common/Screen.js';
import { EntryDialog, RepaymentDialog, UdharDialog } from './EntryDialogs.js';
import { StatementDialog } from './StatementDialog.js';

const VIEWS = ['entries', 'bills'];
const ROWS_IN_SIGHT = 6;

const EMPTY = {
  entries: { icon: 'book-outline', key: 'khata.noEntries' },
  bills: { icon: 'receipt-outline', key: 'khata.noBills' },
};

function CustomerDetail({ customer, history, view, onView, navigation }) {
  const { t } = useTranslation();
  const shop = useShop();
  const whatsApp = useWhatsApp();
  const [dialog, setDialog] = useState(null);
  const openBill = (billId) => navigation.push('BillDetail', { billId });
  const openEntry = (entry) =>
    entry.billId ? openBill(entry.billId) : setDialog({ Shown: EntryDialog, entry });

  const renderRow = ({ item }) =>
    view === 'entries' ? (
      <EntryRow entry={item} onPress={() => openEntry(item)} />
    ) : (
      <PurchaseRow row={item} onPress={() => openBill(item.id)} />
    );

  const header = (
    <Column style={styles.header}>
      <BalanceCard
        customer={customer}
        onRemind={() => whatsApp.send({ phone: customer.phone, text: reminderText(t, shop, customer) })}
        onStatement={() => setDialog({ Shown: StatementDialog })}
      />
      <Segments
        label={t('khata.view')}
        options={VIEWS.map((value) => ({ value, label: t(`khata.views.${value}`) }))}
        value={view}
        onChange={onView}
      />
    </Column>
  );
  const footer = (
    <Row style={styles.footer}>
      <Button
        kind="tinted"
        tone="danger"
        label={t('khata.give')}
        onPress={() => setDialog({ Shown: UdharDialog })}
      />
      <Button
        grow
        tone="success"
        label={t('khata.receive')}
        onPress={() => setDialog({ Shown: RepaymentDialog })}
      />
    </Row>
  );
  const edit = () => navigation.push('CustomerForm', { customerId: customer.id });

  return (
    <Screen
      title={customer.name}
      width="form"
      scroll={false}
      actions={<IconButton icon="create-outline" label={t('customers.edit')} onPress={edit} />}
      footer={footer}
    >
      <FlatList
        data={history.rows}
        renderItem={renderRow}
        initialNumToRender={ROWS_IN_SIGHT}
        windowSize={5}
        onEndReached={history.loadMore}
        ListHeaderComponent={header}
        ListEmptyComponent={
          history.rows ? (
            <EmptyState icon={EMPTY[view].icon} message={t(EMPTY[view].key)} />
          ) : (
            <Loading query={history.query} />
          )
        }
      />
      {dialog ? (
        <dialog.Shown customer={customer} entry={dialog.entry} onClose={() => setDialog(null)} />
      ) : null}
    </Screen>
  );
}

export function CustomerDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const customerId = route.params?.customerId ?? '';
  const [view, setView] = useState('entries');
  const query = useCustomerQuery(customerId);
  const history = useCustomerHistory(customerId, view);
  // Waiting for the history too draws the screen once, not twice.
  const awaited = history.query.isPending ? history.query : query;
  return (
    <RecordGate query={awaited} title={t('tabs.Customers')} missing={t('customers.missing')}>
      {(customer) => (
        <CustomerDetail
          customer={customer}
          history={history}
          view={view}
          onView={setView}
          navigation={navigation}
        />
      )}
    </RecordGate>
  );
}

const styles = StyleSheet.create({
  header: { padding: space.lg, paddingBottom: space.md },
  footer: { alignItems: 'stretch' },
});
