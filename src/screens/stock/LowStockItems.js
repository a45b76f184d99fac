import { space } from '../../styles/theme.js';
import xor from 'lodash/xor.js';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/common/Banner.js';
import { Button } from '../../components/common/Button.js';
import { Chip } from '../../components/common/Chips.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Column, Row } from '../../components/common/Layout.js';
import { Loading } from '../../components/common/Loading.js';
import { ScrollView } from '../../components/common/primitives';
import { Text } from '../../components/common/Text.js';
import { joined } from '../../components/purchases/purchaseWords.js';
import { CardList } from '../../components/stock/CardList.js';
import { ListAction } from '../../components/stock/ListAction.js';
import { LowStockRow } from '../../components/stock/LowStockRow.js';
import { groupBySupplier, needsOrdering, orderOf } from '../../core/stock/reorder.js';
import { useStartOrder } from '../../hooks/purchases/useOrders.js';
import { useSuppliers } from '../../hooks/purchases/useSuppliers.js';
import { useNoticePermission } from '../../hooks/stock/useNoticePermission.js';
import { useLowStockItems } from '../../hooks/stock/useStockFigures.js';
import { useTranslation } from '../../locales/useTranslation.js';

export function NoticesBanner() {
  const { t } = useTranslation();
  const { permission, ask } = useNoticePermission();
  if (permission === 'denied') return <Banner tone="neutral" message={t('stock.low.noticesOff')} />;
  if (permission !== 'unasked') return null;
  return (
    <Banner
      message={t('stock.low.askNotices')}
      action={{ label: t('stock.low.allowNotices'), onPress: ask }}
    />
  );
}

// For a salesman at the counter: his order is one tap away, even if none of his goods is low yet.
// The supplier at the top of the list has a button in view already.
function SupplierChips({ topId, onOrder }) {
  const { t } = useTranslation();
  const suppliers = useSuppliers().data ?? [];
  if (suppliers.every(({ id }) => id === topId)) return null;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false}>
      <Row>
        {suppliers.map(({ id, name }) => (
          <Chip
            key={id}
            icon="cart-outline"
            label={name}
            aria-label={t('suppliers.orderFrom', { name })}
            onPress={() => onOrder(id)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

function GroupHeading({ group: { supplier, items }, onOrder }) {
  const { t } = useTranslation();
  const name = supplier?.name ?? t('suppliers.none');
  return (
    <Row style={styles.heading}>
      <Column grow gap="none">
        <Text role="heading" aria-level={2} variant="strong" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" tone="neutral">
          {joined(
            t('stock.items', { count: items.length }),
            supplier && t('suppliers.takes', { count: Math.round(supplier.timing.leadDays) }),
          )}
        </Text>
      </Column>
      {items.some(needsOrdering) && (
        <Button
          small
          icon="cart-outline"
          label={t('suppliers.order')}
          aria-label={`${t('suppliers.order')}: ${name}`}
          onPress={onOrder}
        />
      )}
    </Row>
  );
}

// Each supplier's heading, then their items. A shop with no suppliers sees the items alone.
function rowsOf(items = []) {
  const groups = groupBySupplier(items);
  return groups[0]?.supplier ? groups.flatMap((group) => [group, ...group.items]) : items;
}

export function LowStockItems({ onOpenProduct, onShowLevels }) {
  const { t } = useTranslation();
  const query = useLowStockItems();
  const { start, startFor, busy } = useStartOrder();
  const [selectedIds, setSelectedIds] = useState([]);
  const toggle = useCallback((id) => setSelectedIds((ids) => xor(ids, [id])), []);
  const rows = useMemo(() => rowsOf(query.data), [query.data]);
  if (!query.data) return <Loading query={query} />;

  const selected =
    selectedIds.length > 0 ? query.data.filter(({ product }) => selectedIds.includes(product.id)) : [];
  const order = orderOf(selected.length > 0 || rows !== query.data ? selected : rows.filter(needsOrdering));
  const orderGroup = ({ supplier, items }) =>
    supplier ? startFor(supplier.id) : start(orderOf(items.filter(needsOrdering)));
  const renderRow = ({ item: row }) =>
    row.items ? (
      <GroupHeading group={row} onOrder={() => orderGroup(row)} />
    ) : (
      <LowStockRow
        item={row}
        selected={selectedIds.includes(row.product.id)}
        onToggle={toggle}
        onOpen={onOpenProduct}
      />
    );
  const empty = (
    <EmptyState
      icon="checkmark-circle-outline"
      message={t('stock.low.empty')}
      action={{ label: t('stock.low.seeLevels'), kind: 'tinted', onPress: onShowLevels }}
    />
  );
  return (
    <>
      <CardList
        testID="low-stock-list"
        initialNumToRender={7}
        data={rows}
        extraData={selectedIds}
        keyExtractor={(row) => (row.product ?? row.supplier)?.id ?? 'none'}
        renderItem={renderRow}
        ListHeaderComponent={
          <>
            <NoticesBanner />
            <SupplierChips topId={rows[0]?.supplier?.id} onOrder={startFor} />
          </>
        }
        ListEmptyComponent={empty}
      />
      {order.lines.length > 0 && (
        <ListAction
          icon="cart-outline"
          label={t('stock.low.orderAll', { count: order.lines.length })}
          busy={busy}
          onPress={async () => (await start(order)) && setSelectedIds([])}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.xs },
});
