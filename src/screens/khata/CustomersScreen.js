import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { Chips } from '../../components/common/Chips.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Card, Column, Row } from '../../components/common/Layout.js';
import { Loading } from '../../components/common/Loading.js';
import { balanceTone } from '../../components/khata/BalanceBadge.js';
import { CustomerRow } from '../../components/khata/CustomerRow.js';
import { Dues } from '../../components/khata/Dues.js';
import { dayText } from '../../core/calendar/dateText.js';
import { formatPhone } from '../../core/contacts/phone.js';
import { balanceText } from '../../core/khata/khataText.js';
import { twinIds } from '../../core/khata/twins.js';
import { isPhoneLike } from '../../core/search/customerSearch.js';
import { useCardKeys } from '../../hooks/bills/useCardKeys.js';
import { useIsWide } from '../../hooks/common/useIsWide.js';
import { useCustomerSearch, useDueSince } from '../../hooks/khata/useCustomerSearch.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { space } from '../../styles/theme.js';
import { RecordList } from '../common/RecordList.js';
import { Screen } from '../common/Screen.js';
import { ScreenSearchBox } from '../common/ScreenSearchBox.js';
import { sortRows } from '../common/table/columns.js';
import { CustomerDetail } from './CustomerDetailScreen.js';

const ORDERS = {
  name: null,
  dues: { key: 'balancePaise', descending: true },
  oldest: { key: 'dueSince', descending: false },
};

const columnsIn = (t) =>
  [
    {
      key: 'name',
      title: t('common.name'),
      text: ({ name, hasTwin }) => (hasTwin ? `${name} · ${t('customers.twin')}` : name),
    },
    {
      key: 'phone',
      title: t('common.phone'),
      width: 140,
      optional: true,
      text: ({ phone }) => phone && formatPhone(phone),
    },
    {
      key: 'dueSince',
      title: t('customers.dueSince'),
      width: 150,
      optional: true,
      text: ({ dueSince }) => dueSince && dayText(t, dueSince),
    },
    {
      key: 'balancePaise',
      title: t('khata.balance'),
      width: 190,
      numeric: true,
      text: ({ balancePaise }) => balanceText(t, balancePaise),
      tone: ({ balancePaise }) => balanceTone(balancePaise),
    },
  ].map((column) => ({ ...column, sortBy: (row) => row[column.key] }));

export function CustomersScreen({ navigation }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const { customers, everyone, query } = useCustomerSearch(text);
  const open = useCallback(
    ({ id }) => navigation.navigate('CustomerDetail', { customerId: id }),
    [navigation],
  );
  const wide = useIsWide();
  const [sort, setSort] = useState(null);
  const searching = text.trim() !== '';
  const columns = useMemo(() => columnsIn(t), [t]);
  const dueSince = useDueSince(Boolean(query.data));
  const twins = useMemo(() => twinIds(everyone), [everyone]);
  // A search keeps its best match first.
  const order = searching ? null : sort;
  const rows = useMemo(() => {
    const described = customers.map((row) => ({
      ...row,
      dueSince: dueSince?.[row.id],
      hasTwin: twins.has(row.id),
    }));
    return sortRows(described, columns, order);
  }, [customers, dueSince, twins, columns, order]);
  const keys = useCardKeys(rows, text.trim(), (row) => row && open(row));
  const importFile = () => navigation.navigate('ImportCustomers');

  // A search that found nobody becomes the new customer's name or number.
  function add() {
    const typed = customers.length === 0 && text.trim();
    navigation.navigate('CustomerForm', typed ? { [isPhoneLike(typed) ? 'phone' : 'name']: typed } : {});
    setText('');
  }

  const addButton = (
    <Button
      small
      icon="add"
      label={t(wide ? 'customers.add' : 'common.add')}
      aria-label={t('customers.add')}
      onPress={add}
    />
  );
  const search = (
    <Row wrap={wide} style={[styles.search, wide && styles.wideSearch]}>
      <ScreenSearchBox
        label={t('customers.search')}
        value={text}
        onChange={setText}
        onSubmitEditing={keys.submit}
        style={[styles.box, wide && styles.wideBox]}
      />
      {wide ? <Dues inRow customers={everyone} /> : addButton}
    </Row>
  );
  const summary = (
    <Column gap="xs" style={styles.header}>
      <Card>
        <Dues customers={everyone} />
      </Card>
      <Chips
        scroll
        label={t('customers.order')}
        options={Object.entries(ORDERS).map(([name, value]) => ({
          value: value?.key,
          label: t(`customers.orders.${name}`),
        }))}
        value={sort?.key}
        onChange={(key) => setSort(Object.values(ORDERS).find((value) => value?.key === key))}
      />
    </Column>
  );

  return (
    <Screen
      width={wide ? 'full' : 'list'}
      title={t('tabs.Customers')}
      scroll={false}
      actions={
        <>
          {wide && everyone.length > 0 && addButton}
          <IconButton icon="download-outline" label={t('customers.import')} onPress={importFile} />
        </>
      }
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
          {!wide && search}
          <RecordList
            label={t('tabs.Customers')}
            rows={rows}
            columns={columns}
            sort={order}
            onSort={setSort}
            header={wide ? search : !searching && summary}
            empty={
              <EmptyState
                icon="search"
                message={t('customers.noMatch', { text: text.trim() })}
                action={{ label: t('customers.add'), onPress: add }}
              />
            }
            renderCard={(row) => (
              <CustomerRow customer={row} isHighlighted={row === keys.highlighted} onPress={open} />
            )}
            renderDetail={({ id }) => <CustomerDetail customerId={id} />}
            onOpen={open}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingVertical: space.md },
  wideSearch: { columnGap: space.xl, paddingVertical: space.sm },
  box: { flex: 1 },
  wideBox: { minWidth: 280 },
  header: { paddingHorizontal: space.lg, paddingBottom: space.xs },
});
