import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Dialog } from '../../components/common/Dialog.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Card } from '../../components/common/Layout.js';
import { ListRow } from '../../components/common/ListRow.js';
import { Loading } from '../../components/common/Loading.js';
import { Pill } from '../../components/common/Pill.js';
import { Text } from '../../components/common/Text.js';
import { CardList } from '../../components/stock/CardList.js';
import { Figure } from '../../components/stock/Figure.js';
import { NoCostNote } from '../../components/stock/NoCostNote.js';
import { DAY_MS, dayStartMs } from '../../core/calendar/businessDay.js';
import { dayText } from '../../core/calendar/dateText.js';
import { formatRupees, formatRupeesShort } from '../../core/money/format.js';
import { EXPIRING_DAYS } from '../../core/purchases/expiry.js';
import { totalValue } from '../../core/stock/valuation.js';
import { useToday } from '../../hooks/common/useToday.js';
import { useExpiring } from '../../hooks/stock/useStockFigures.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { quantityText } from '../../utils/quantityText.js';
import { ProductCardRow } from '../products/ProductCardRow.js';
import { NoticesBanner } from './LowStockItems.js';

const URGENT_DAYS = 7;

function daysPill(t, expiryDay, today) {
  const count = (dayStartMs(expiryDay) - dayStartMs(today)) / DAY_MS;
  const key = (count < 0 && 'expired') || (count === 0 ? 'today' : 'inDays');
  return { label: t(`stock.expiring.${key}`, { count }), tone: count <= URGENT_DAYS ? 'danger' : 'warning' };
}

function LotDialog({ lot: { product, qtyMilli, purchaseId }, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = (route, params) => () => {
    onClose();
    navigation.navigate(route, { productId: product.id, ...params });
  };
  return (
    <Dialog title={product.name} onClose={onClose}>
      <Card flush>
        <ListRow
          icon="arrow-undo-outline"
          title={t('purchases.back.title')}
          onPress={open('SupplierReturn', { purchaseId, qtyMilli })}
        />
        <ListRow
          icon="trash-outline"
          title={t('stock.expiring.writeOff')}
          onPress={open('StockAdjust', { damagedMilli: qtyMilli })}
        />
        <ListRow
          icon="reader-outline"
          title={t('stock.expiring.seePurchase')}
          onPress={open('PurchaseDetail', { purchaseId })}
        />
        <ListRow icon="cube-outline" title={t('stock.expiring.seeProduct')} onPress={open('ProductDetail')} />
      </Card>
    </Dialog>
  );
}

export function ExpiringLots() {
  const { t } = useTranslation();
  const query = useExpiring();
  const today = useToday();
  const [opened, setOpened] = useState(null);
  if (!query.data) return <Loading query={query} />;
  if (query.data.length === 0) {
    return (
      <EmptyState
        icon="checkmark-circle-outline"
        message={t('stock.expiring.none', { days: EXPIRING_DAYS })}
      />
    );
  }

  const { valuePaise, unknownCount } = totalValue(query.data);
  const header = (
    <Card>
      <Figure
        variant="title"
        testID="expiring-value"
        label={t('stock.expiring.value', { days: EXPIRING_DAYS })}
        value={formatRupees(valuePaise)}
      />
      <NoCostNote count={unknownCount} />
      <Text variant="caption" tone="neutral">
        {t('stock.expiring.assumes')}
      </Text>
    </Card>
  );
  const renderLot = ({ item: lot }) => (
    <ProductCardRow
      product={lot.product}
      subtitle={`${quantityText(t, lot.qtyMilli, lot.product.unit)} · ${dayText(t, lot.expiryDay)}`}
      onPress={() => setOpened(lot)}
    >
      <Pill {...daysPill(t, lot.expiryDay, today)} />
      <Text variant="caption" tone="neutral">
        {lot.valuePaise === null ? t('stock.noCostPrice') : formatRupeesShort(lot.valuePaise)}
      </Text>
    </ProductCardRow>
  );
  return (
    <>
      <CardList
        data={query.data}
        renderItem={renderLot}
        ListHeaderComponent={header}
        ListFooterComponent={NoticesBanner}
      />
      {opened && <LotDialog lot={opened} onClose={() => setOpened(null)} />}
    </>
  );
}
