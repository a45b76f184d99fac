import orderBy from 'lodash/orderBy.js';
import { useCallback, useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { Chips } from '../../components/common/Chips.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Column, Row } from '../../components/common/Layout.js';
import { Loading } from '../../components/common/Loading.js';
import { CustomerRow } from '../../components/khata/CustomerRow.js';
import { DuesCard } from '../../components/khata/DuesCard.js';
import { twinIds } from '../../core/khata/twins.js';
import { useCustomerSearch } from '../../hooks/khata/useCustomerSearch.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { space } from '../../styles/theme.js';
import { Screen } from '../common/Screen.js';
import { ScreenSearchBox } from '../common/ScreenSearchBox.js';

const ORDERS = ['name', 'dues'];

function CustomerList({ customers, everyone, text, onAdd, onOpen }) {
  const { t } = useTranslation();
  const [order, setOrder] = useState('name');
  const searching = text.trim() !== '';
  const rows = useMemo(
    () => (order === 'dues' && !searching ? orderBy(customers, 'balancePaise', 'desc') : customers),
    [customers, order, searching],
  );
  const twins = useMemo(() => twinIds(everyone), [everyone]);
  const header = (
    <Column gap="xs" style={styles.header}>
      <DuesCard customers={everyone} />
      <Chips
        label={t('customers.order')}
        options={ORDERS.map((value) => ({ value, label: t(`customers.orders.${value}`) }))}
        value={order}
        onChange={setOrder}
      />
    </Column>
  );
  return (
    <FlatList
      data={rows}
      keyboardShouldPersistTaps="handled"
      windowSize={5}
      renderItem={({ item }) => <CustomerRow customer={item} hasTwin={twins.has(item.id)} onPress={onOpen} />}
      ListHeaderComponent={searching ? null : header}
      ListEmptyComponent={
        <EmptyState
          icon="search"
          message={t('customers.noMatch', { text: text.trim() })}
          action={{ label: t('customers.add'), onPress: onAdd }}
        />
      }
    />
  );
}

export function CustomersScreen({ navigation }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const { customers, everyone, query } = useCustomerSearch(text);
  const open = useCallback(
    ({ id }) => navigation.navigate('CustomerDetail', { customerId: id }),
    [navigation],
  );
  const importFile = () => navigation.navigate('ImportCustomers');

  // A search that found nobody becomes the new customer's name or number.
  function add() {
    const typed = customers.length === 0 && text.trim();
    navigation.navigate(
      'CustomerForm',
      typed ? { [/^[+\d\s-]+$/.test(typed) ? 'phone' : 'name']: typed } : {},
    );
    setText('');
  }

  return (
    <Screen
      title={t('tabs.Customers')}
      scroll={false}
      actions={<IconButton icon="download-outline" label={t('customers.import')} onPress={importFile} />}
    >
      {!query.data && <Loading query={query} />}
      {query.data?.length === 0 && (
        <EmptyState
          icon="people-outline"
          message={t('customers.empty')}
          action={{ label: t('customers.add'), onPress: add }}
        >
          <Button kind="plain" label={t('customers.import')} onPress={importFile} />
        </EmptyState>
      )}
      {everyone.length > 0 && (
        <>
          <Row style={styles.search}>
            <ScreenSearchBox
              label={t('customers.search')}
              value={text}
              onChange={setText}
              style={styles.box}
            />
            <Button small icon="add" label={t('common.add')} aria-label={t('customers.add')} onPress={add} />
          </Row>
          <CustomerList customers={customers} everyone={everyone} text={text} onAdd={add} onOpen={open} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingVertical: space.md },
  box: { flex: 1 },
  header: { paddingHorizontal: space.lg, paddingBottom: space.xs },
});
