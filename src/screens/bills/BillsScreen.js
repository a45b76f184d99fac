import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { BillPill, BillRow } from '../../components/bills/BillRow.js';
import { Banner } from '../../components/common/Banner.js';
import { Button } from '../../components/common/Button.js';
import { Chip, Chips } from '../../components/common/Chips.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Column, Row } from '../../components/common/Layout.js';
import { Loading } from '../../components/common/Loading.js';
import { Text } from '../../components/common/Text.js';
import { PeriodPicker } from '../../components/dates/PeriodPicker.js';
import { PAYMENT_MODES } from '../../core/billing/payment.js';
import { momentText } from '../../core/calendar/dateText.js';
import { formatRupees } from '../../core/money/format.js';
import { useBillList } from '../../hooks/bills/useBillList.js';
import { useCardKeys } from '../../hooks/bills/useCardKeys.js';
import { useCatalogue } from '../../hooks/common/useCatalogue.js';
import { useIsWide } from '../../hooks/common/useIsWide.js';
import { useToast } from '../../hooks/common/useToast.js';
import { usePeriod } from '../../hooks/dates/usePeriod.js';
import { useClashes } from '../../hooks/returns/useReturns.js';
import { useKeyboardScanner } from '../../hooks/scanner/useKeyboardScanner.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { size, space, tones } from '../../styles/theme.js';
import { RecordList } from '../common/RecordList.js';
import { Screen } from '../common/Screen.js';
import { ScreenSearchBox } from '../common/ScreenSearchBox.js';
import { ScanButton } from '../products/ScanButton.js';
import { ReturnDetail } from '../returns/ReturnDetailScreen.js';
import { BillDetail } from './BillDetailScreen.js';
import { routeOfRow } from './routeOfRow.js';

const PERIOD_KINDS = ['day', 'week', 'month', 'range'];
const ITEMS_OFFERED = 3;
const NONE = [];

const columnsIn = (t) =>
  [
    { key: 'number', title: t('bills.number'), width: 165, text: (row) => row.number },
    {
      key: 'createdAt',
      title: t('common.date'),
      width: 205,
      optional: true,
      text: (row) => momentText(t, row.createdAt),
    },
    { key: 'customer', title: t('bills.customer'), text: (row) => row.customer },
    {
      key: 'mode',
      title: t('bills.paidBy'),
      width: 110,
      optional: true,
      render: (row) => <BillPill row={row} />,
    },
    {
      key: 'totalPaise',
      title: t('common.total'),
      width: 130,
      numeric: true,
      text: (row) => formatRupees(row.totalPaise),
      tone: (row) => (row.undone ? 'muted' : 'text'),
    },
  ].map((column) => ({ ...column, sortable: true }));

// What is searched for: the typed `text`, or the `products` that a scan or a tap chose.
function useSearch() {
  const { catalogue } = useCatalogue();
  const toast = useToast();
  const [{ text, products }, setSearch] = useState({ text: '' });
  const findWith = (chosen) => setSearch({ text: chosen[0].name, products: chosen });
  const type = (typed) => setSearch({ text: typed });
  // A code that is no product's may be a bill's number.
  const scan = (code) =>
    catalogue
      .readCode(code)
      .then(
        (found) => (found.length > 0 ? findWith(found.map(({ product }) => product)) : type(code)),
        toast.fail,
      );
  useKeyboardScanner(scan);
  const mayBeItem = !products && /\p{L}\p{M}*\p{L}|^\d{8}/u.test(text);
  return {
    text,
    products,
    type,
    scan,
    findWith,
    offered: mayBeItem ? catalogue.search(text, ITEMS_OFFERED) : NONE,
  };
}

export function BillsScreen({ navigation }) {
  const { t } = useTranslation();
  const wide = useIsWide();
  const picker = usePeriod('day');
  const search = useSearch();
  const [mode, setMode] = useState(null);
  const [sort, setSort] = useState(null);
  const text = search.text.trim();
  const productIds = search.products?.map(({ id }) => id);
  const { query, rows, isFresh, showMore } = useBillList({ ...picker.period, mode, sort, text, productIds });
  const [clash] = useClashes();
  const columns = useMemo(() => columnsIn(t), [t]);
  const open = useCallback((row) => navigation.navigate(...routeOfRow(row)), [navigation]);
  const noBill = { label: t('returns.noBill'), onPress: () => navigation.navigate('Return') };

  // An Enter that is quicker than the search waits for it, and never opens a row of the search before.
  const enteredText = useRef(null);
  const enter = (row) => (isFresh ? row && open(row) : (enteredText.current = text));
  useEffect(() => {
    if (!isFresh) return;
    if (enteredText.current === text && rows[0]) open(rows[0]);
    enteredText.current = null;
  }, [isFresh, text, rows, open]);
  const keys = useCardKeys(rows ?? NONE, text, enter);

  const modes = [
    { value: null, label: t('common.all') },
    ...PAYMENT_MODES.map((value) => ({ value, label: t(`modes.${value}`) })),
    { value: 'return', label: t('returns.title') },
  ];
  const modeChips = (
    <Chips scroll={!wide} label={t('bills.show')} options={modes} value={mode} onChange={setMode} />
  );
  const scope = (
    <Row wrap style={styles.scope}>
      {search.offered.map((product) => (
        <Chip
          key={product.id}
          icon="cube-outline"
          label={t('bills.withItem', { name: product.name })}
          onPress={() => search.findWith([product])}
        />
      ))}
      {search.offered.length === 0 && (
        <Text tone="neutral">
          {productIds ? t('bills.withItem', { name: text }) : t('bills.searchingAllDays')}
        </Text>
      )}
    </Row>
  );
  const reach = text ? scope : <PeriodPicker {...picker} kinds={PERIOD_KINDS} inRow={wide} />;
  const header = (
    <Column gap="sm" style={[styles.filters, wide && styles.wideFilters]}>
      {clash && (
        <Banner
          tone="danger"
          message={t('returns.clashOn', { billNo: clash.billNo })}
          action={{ label: t('bills.open'), onPress: () => open({ kind: 'bill', id: clash.billId }) }}
        />
      )}
      <Row wrap style={styles.searchRow}>
        <ScreenSearchBox
          label={t('bills.search')}
          value={search.text}
          onChange={search.type}
          onSubmitEditing={() => (rows?.length ? keys.submit() : enter(null))}
          right={<ScanButton onCode={search.scan} />}
          style={styles.box}
        />
        {wide && <Column style={styles.reach}>{reach}</Column>}
      </Row>
      {!wide && reach}
      {!wide && modeChips}
    </Column>
  );
  const isForReturn = Boolean(productIds) || mode === 'return';
  const newBill = !text && { label: t('bills.newBill'), onPress: () => navigation.navigate('Billing') };
  const empty = (
    <EmptyState
      icon="receipt-outline"
      message={t(text || mode ? 'bills.noneFound' : 'bills.none')}
      action={isForReturn ? noBill : newBill}
    />
  );
  return (
    <Screen
      title={t('tabs.Bills')}
      scroll={false}
      width={wide ? 'full' : 'list'}
      actions={
        <Row gap="xl" style={!wide && styles.action}>
          {wide && modeChips}
          <Button small kind="plain" icon="return-up-back" {...noBill} style={styles.noBill} />
        </Row>
      }
    >
      <RecordList
        label={t('tabs.Bills')}
        rows={rows}
        columns={columns}
        sort={sort}
        onSort={setSort}
        header={header}
        empty={rows ? empty : <Loading query={query} />}
        onEndReached={showMore}
        onOpen={enter}
        renderCard={(row) => (
          <BillRow row={row} onPress={open} style={row === keys.highlighted && styles.highlighted} />
        )}
        renderDetail={({ kind, id }) =>
          kind === 'bill' ? <BillDetail billId={id} /> : <ReturnDetail returnId={id} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { maxWidth: '60%' },
  noBill: { flexShrink: 1 },
  filters: { padding: space.md, paddingBottom: space.xs },
  wideFilters: { paddingVertical: space.sm, paddingHorizontal: space.lg },
  searchRow: { alignItems: 'flex-start' },
  reach: { flexGrow: 2, flexShrink: 1, flexBasis: 540 },
  box: { flexGrow: 1, flexBasis: 295 },
  scope: { minHeight: size.target, rowGap: 0 },
  highlighted: { backgroundColor: tones.primary.tint },
});
