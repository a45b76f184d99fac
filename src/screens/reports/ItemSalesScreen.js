import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { Chips } from '../../components/common/Chips.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Column, Row } from '../../components/common/Layout.js';
import { ListRow } from '../../components/common/ListRow.js';
import { Loading } from '../../components/common/Loading.js';
import { Text } from '../../components/common/Text.js';
import { PeriodPicker } from '../../components/dates/PeriodPicker.js';
import { PERIOD_KINDS } from '../../core/calendar/periods.js';
import { formatPercent, formatRupees } from '../../core/money/format.js';
import { figureText } from '../../core/reports/sections.js';
import { useIsWide } from '../../hooks/common/useIsWide.js';
import { usePeriod } from '../../hooks/dates/usePeriod.js';
import { useItemSales } from '../../hooks/reports/useReports.js';
import { useShareReport } from '../../hooks/reports/useShareReport.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { space } from '../../styles/theme.js';
import { quantityText } from '../../utils/quantityText.js';
import { RecordList } from '../common/RecordList.js';
import { Screen } from '../common/Screen.js';

const GROUPS = ['items', 'categories'];

function columnsFor(t, group) {
  const figure = (key, title, text) => ({ key, title: t(title), text, width: 150, numeric: true });
  const ofItems = [
    {
      key: 'category',
      title: t('reports.category'),
      width: 200,
      optional: true,
      text: (row) => row.category ?? '',
    },
    figure('qtyMilli', 'common.quantity', ({ qtyMilli, unit }) =>
      unit ? quantityText(t, qtyMilli, unit) : '',
    ),
  ];
  return [
    {
      key: 'name',
      title: t(group === 'items' ? 'reports.product' : 'reports.category'),
      text: ({ name }) => name ?? t('reports.noCategory'),
    },
    ...(group === 'items' ? ofItems : []),
    figure('revenuePaise', 'reports.sales', ({ revenuePaise }) => formatRupees(revenuePaise)),
    figure(
      'marginPaise',
      'reports.margin',
      (row) => figureText(t, row.marginPaise) + (row.isPartlyCosted ? '*' : ''),
    ),
    figure('marginBp', 'reports.marginShare', ({ marginBp }) =>
      marginBp === null ? '' : formatPercent(marginBp),
    ),
  ].map((column) => ({
    ...column,
    sortBy: (row) => row[column.key],
    tone: (row) => (row[column.key] < 0 ? 'danger' : 'text'),
  }));
}

function SalesRow({ row }) {
  const { t } = useTranslation();
  const cells = Object.fromEntries(columnsFor(t, 'items').map(({ key, text }) => [key, text(row)]));
  const margin = [cells.marginPaise, cells.marginBp].filter(Boolean).join(' · ');
  return (
    <ListRow
      testID="itemSales"
      title={cells.name}
      subtitle={
        <Text variant="caption" tone={row.marginPaise < 0 ? 'danger' : 'neutral'}>
          {t('reports.marginIs', { margin })}
        </Text>
      }
      right={
        <Column gap="none" style={styles.figures}>
          <Text variant="strong">{cells.revenuePaise}</Text>
          {cells.qtyMilli ? (
            <Text variant="caption" tone="neutral">
              {cells.qtyMilli}
            </Text>
          ) : null}
        </Column>
      }
    />
  );
}

export function ItemSalesScreen() {
  const { t } = useTranslation();
  const wide = useIsWide();
  const picker = usePeriod('month');
  const query = useItemSales(picker.period);
  const [group, setGroup] = useState('items');
  const { shareItems, busy } = useShareReport();
  const columns = useMemo(() => columnsFor(t, group), [t, group]);
  // The last period's rows must not be taken for those of the dates now shown.
  const sales = query.isPlaceholderData ? undefined : query.data;
  const total = sales?.items.length > 0 && { ...sales.total, name: t('common.total') };
  const share = (
    <Button
      small={wide}
      icon="share-outline"
      label={t('reports.sharePdf')}
      busy={busy}
      disabled={!total}
      onPress={() => shareItems({ period: picker.period, columns, rows: sales[group], total })}
    />
  );
  const header = (
    <>
      <Column gap="sm" style={styles.header}>
        <PeriodPicker {...picker} kinds={PERIOD_KINDS} inRow={wide} />
        <Row wrap gap="lg" style={styles.groups}>
          <Chips
            label={t('bills.show')}
            options={GROUPS.map((value) => ({ value, label: t(`reports.groups.${value}`) }))}
            value={group}
            onChange={setGroup}
          />
          <Text variant="small" tone="muted" style={styles.note}>
            {t('reports.marginNote')}
          </Text>
        </Row>
      </Column>
      {total && <SalesRow row={total} />}
    </>
  );
  return (
    <Screen
      title={t('reports.itemsTitle')}
      scroll={false}
      width={wide ? 'full' : 'list'}
      actions={wide && share}
      footer={!wide && share}
    >
      <RecordList
        label={t('reports.itemsTitle')}
        rows={sales?.[group]}
        columns={columns}
        header={header}
        empty={
          sales ? (
            <EmptyState icon="cube-outline" message={t('reports.noSales')} />
          ) : (
            <Loading query={query} />
          )
        }
        renderCard={(row) => <SalesRow row={row} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  groups: { rowGap: 0 },
  note: { flex: 1, minWidth: 280 },
  figures: { alignItems: 'flex-end' },
});
