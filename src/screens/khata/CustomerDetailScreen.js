import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { Dialog } from '../../components/common/Dialog.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Card, Column, Row } from '../../components/common/Layout.js';
import { List } from '../../components/common/List.js';
import { ListRow } from '../../components/common/ListRow.js';
import { Loading } from '../../components/common/Loading.js';
import { Segments } from '../../components/common/Segments.js';
import { BalanceCard } from '../../components/khata/BalanceCard.js';
import { EntryRow, PurchaseRow } from '../../components/khata/HistoryRows.js';
import { formatPhone } from '../../core/contacts/phone.js';
import { entryKind } from '../../core/khata/entries.js';
import { reminderText } from '../../core/khata/khataText.js';
import { useBillAgain } from '../../hooks/billing/useBillAgain.js';
import { useShop } from '../../hooks/common/useShop.js';
import { useCustomerQuery } from '../../hooks/khata/useCustomer.js';
import { useCustomerHistory } from '../../hooks/khata/useCustomerHistory.js';
import { useMerging } from '../../hooks/khata/useMerging.js';
import { useWhatsApp } from '../../hooks/printing/useWhatsApp.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { space } from '../../styles/theme.js';
import { routeOfRow } from '../bills/routeOfRow.js';
import { RecordGate } from '../common/RecordGate.js';
import { Screen } from '../common/Screen.js';
import { EntryDialog, NewEntryDialog } from './EntryDialogs.js';
import { MergeDialog } from './MergeDialog.js';
import { StatementDialog } from './StatementDialog.js';

const VIEWS = ['entries', 'bills'];
const ROWS_IN_SIGHT = 6;

const EMPTY = {
  entries: { icon: 'book-outline', key: 'khata.noEntries' },
  bills: { icon: 'receipt-outline', key: 'khata.noBills' },
};

function MoreDialog({ customer, onOpen, onClose }) {
  const { t } = useTranslation();
  const { joined, separate } = useMerging(customer.id);
  const entryRow = (kind, icon) => (
    <ListRow
      icon={icon}
      title={t(`khata.add.${kind}`)}
      subtitle={t(`khata.hints.${kind}`)}
      onPress={() => onOpen(NewEntryDialog, { kind })}
    />
  );
  return (
    <Dialog title={customer.name} onClose={onClose}>
      <Card flush>
        {entryRow('paidOut', 'cash-outline')}
        {customer.balancePaise > 0 && entryRow('writeOff', 'cut-outline')}
        <ListRow
          icon="git-merge-outline"
          title={t('customers.merge')}
          subtitle={t('customers.mergeHint')}
          onPress={() => onOpen(MergeDialog)}
        />
        {joined.map((gone) => (
          <ListRow
            key={gone.id}
            icon="arrow-undo-outline"
            title={t('customers.separate', { name: gone.name })}
            subtitle={gone.phone && formatPhone(gone.phone)}
            onPress={() => separate(gone).then(onClose)}
          />
        ))}
      </Card>
    </Dialog>
  );
}

function Khata({ customer, history, view, onView }) {
  const navigation = useNavigation();
  const billAgain = useBillAgain();
  const { t } = useTranslation();
  const shop = useShop();
  const whatsApp = useWhatsApp();
  const [dialog, setDialog] = useState(null);
  const openDialog = (Shown, props) => setDialog({ Shown, props });
  const openRow = (row) => navigation.push(...routeOfRow(row));

  function openEntry(entry) {
    const id = entry.billId ?? entry.refId;
    if (id) openRow({ kind: entryKind(entry), id });
    else openDialog(EntryDialog, { entry });
  }

  const againButton = ({ id, number }) => (
    <IconButton
      tinted
      icon="repeat"
      tone="primary"
      label={`${t('billing.billAgain')}: ${number}`}
      onPress={() => billAgain(id)}
    />
  );
  const renderRow = ({ item }) =>
    view === 'entries' ? (
      <EntryRow entry={item} onPress={() => openEntry(item)} />
    ) : (
      <PurchaseRow
        row={item}
        onPress={() => openRow(item)}
        action={item.kind === 'bill' && againButton(item)}
      />
    );

  const header = (
    <Column style={styles.header}>
      <BalanceCard
        customer={customer}
        onRemind={() => whatsApp.send({ phone: customer.phone, text: reminderText(t, shop, customer) })}
        onHandBack={() => openDialog(NewEntryDialog, { kind: 'paidOut' })}
        onStatement={() => openDialog(StatementDialog)}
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
        label={t('khata.add.udhar')}
        onPress={() => openDialog(NewEntryDialog, { kind: 'udhar' })}
      />
      <Button
        grow
        tone="success"
        label={t('khata.add.payment')}
        onPress={() => openDialog(NewEntryDialog, { kind: 'payment' })}
      />
    </Row>
  );
  const edit = () => navigation.push('CustomerForm', { customerId: customer.id });

  return (
    <Screen
      title={customer.name}
      width="form"
      scroll={false}
      actions={
        <>
          <IconButton icon="create-outline" label={t('customers.edit')} onPress={edit} />
          <IconButton
            icon="ellipsis-vertical"
            label={t('bills.more')}
            onPress={() => openDialog(MoreDialog)}
          />
        </>
      }
      footer={footer}
    >
      <List
        data={history.rows}
        renderItem={renderRow}
        initialNumToRender={ROWS_IN_SIGHT}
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
        <dialog.Shown
          customer={customer}
          {...dialog.props}
          onOpen={openDialog}
          onClose={() => setDialog(null)}
        />
      ) : null}
    </Screen>
  );
}

export function CustomerDetail({ customerId }) {
  const { t } = useTranslation();
  const [view, setView] = useState('entries');
  const query = useCustomerQuery(customerId);
  const history = useCustomerHistory(customerId, view);
  // Waiting for the history too draws the screen once, not twice.
  const awaited = history.query.isPending ? history.query : query;
  return (
    <RecordGate query={awaited} title={t('tabs.Customers')} missing={t('customers.missing')}>
      {(customer) => <Khata customer={customer} history={history} view={view} onView={setView} />}
    </RecordGate>
  );
}

export const CustomerDetailScreen = ({ route }) => (
  <CustomerDetail customerId={route.params?.customerId ?? ''} />
);

const styles = StyleSheet.create({
  header: { padding: space.lg, paddingBottom: space.md },
  footer: { alignItems: 'stretch' },
});
