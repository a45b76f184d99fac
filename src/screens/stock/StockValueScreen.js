import { StyleSheet } from 'react-native';
import { Card, Column } from '../../components/common/Layout.js';
import { Loading } from '../../components/common/Loading.js';
import { Text } from '../../components/common/Text.js';
import { CardList, CardRow } from '../../components/stock/CardList.js';
import { Figure } from '../../components/stock/Figure.js';
import { NoCostNote } from '../../components/stock/NoCostNote.js';
import { businessDay } from '../../core/calendar/businessDay.js';
import { dayText } from '../../core/calendar/dateText.js';
import { formatRupees, formatRupeesShort } from '../../core/money/format.js';
import { IDLE_DAYS } from '../../core/stock/valuation.js';
import { useStockValue } from '../../hooks/stock/useStockFigures.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { space } from '../../styles/theme.js';
import { quantityText } from '../../utils/quantityText.js';
import { Screen } from '../common/Screen.js';
import { ProductPicture } from '../products/ProductPicture.js';

function ValueCard({ label, value, count, tone, testID }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Figure
        variant="title"
        tone={tone}
        testID={testID}
        label={`${label} · ${t('stock.items', { count })}`}
        value={formatRupees(value.valuePaise)}
      />
      <NoCostNote count={value.unknownCount} />
    </Card>
  );
}

function IdleRow({ line: { product, valuePaise, lastSaleAt }, onPress }) {
  const { t } = useTranslation();
  const quantity = quantityText(t, product.stockMilli, product.unit);
  const subtitle = lastSaleAt
    ? t('stock.value.lastSold', { quantity, day: dayText(t, businessDay(lastSaleAt)) })
    : t('stock.value.neverSold', { quantity });
  const value =
    valuePaise === null ? (
      <Text variant="caption" tone="neutral">
        {t('stock.noCostPrice')}
      </Text>
    ) : (
      <Text variant="strong">{formatRupeesShort(valuePaise)}</Text>
    );
  return (
    <CardRow
      title={product.name}
      subtitle={subtitle}
      left={<ProductPicture product={product} />}
      right={value}
      onPress={onPress}
    />
  );
}

export function StockValueScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useStockValue();
  const { all, idle } = query.data ?? {};
  const open = ({ id }) => navigation.navigate('ProductDetail', { productId: id });
  return (
    <Screen title={t('stock.value.title')} width="form" scroll={false}>
      {query.data ? (
        <CardList
          data={idle.lines}
          keyExtractor={({ product }) => product.id}
          renderItem={({ item }) => <IdleRow line={item} onPress={() => open(item.product)} />}
          ListHeaderComponent={
            <Column style={styles.header}>
              <ValueCard
                tone="primary"
                testID="stock-value"
                label={t('stock.value.atCost')}
                value={all}
                count={all.count}
              />
              <ValueCard
                label={t('stock.value.idle', { days: IDLE_DAYS })}
                value={idle}
                count={idle.lines.length}
              />
            </Column>
          }
          ListEmptyComponent={<Text tone="neutral">{t('stock.value.noneIdle', { days: IDLE_DAYS })}</Text>}
        />
      ) : (
        <Loading query={query} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: space.sm },
  card: { gap: space.xs },
});
