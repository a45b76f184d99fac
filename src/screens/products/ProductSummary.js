import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/common/Banner.js';
import { Button } from '../../components/common/Button.js';
import { Card, Column, Row } from '../../components/common/Layout.js';
import { Pill } from '../../components/common/Pill.js';
import { Text } from '../../components/common/Text.js';
import { OldPriceRow, PackRow } from '../../components/products/PriceRows.js';
import { Figure } from '../../components/stock/Figure.js';
import { stockPillProps } from '../../components/stock/stockLevels.js';
import { formatRupeesShort } from '../../core/money/format.js';
import { daysLeft, weeklySales } from '../../core/stock/demand.js';
import { useAttempt } from '../../hooks/common/useAttempt.js';
import { useProductActions } from '../../hooks/products/useProductActions.js';
import { useUndoToast } from '../../hooks/products/useUndoToast.js';
import { useSalesPace, useSetLevels } from '../../hooks/stock/useStockFigures.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, space } from '../../styles/theme.js';
import { quantityText } from '../../utils/quantityText.js';
import { MergedProducts } from './MergeParts.js';
import { ProductPicture } from './ProductPicture.js';

function Outlook({ product }) {
  const { t } = useTranslation();
  const pace = useSalesPace(product.id);
  const setLevels = useSetLevels();
  const { attempt } = useAttempt();
  if (!pace) {
    return (
      <Text variant="caption" tone="neutral">
        {pace === null ? t('stock.low.tooLittleHistory') : ' '}
      </Text>
    );
  }
  const days = daysLeft(product.stockMilli, pace);
  const { levelMilli } = pace;
  return (
    <>
      <Row>
        <Figure
          style={styles.half}
          label={t('stock.detail.sells')}
          value={quantityText(t, weeklySales(product, pace), product.unit)}
        />
        {product.stockMilli > 0 && (
          <Figure
            style={styles.half}
            label={t('stock.detail.lasts')}
            value={days > 0 ? t('stock.detail.days', { count: days }) : t('stock.detail.underADay')}
          />
        )}
      </Row>
      {product.lowStockMilli == null && (
        <Button
          kind="tinted"
          icon="notifications-outline"
          label={t('stock.detail.useLevel', { quantity: quantityText(t, levelMilli, product.unit) })}
          onPress={() => attempt(() => setLevels([{ product, levelMilli }]))}
        />
      )}
    </>
  );
}

function Stock({ product }) {
  const { t } = useTranslation();
  const { stockMilli, lowStockMilli, unit } = product;
  const level = lowStockMilli == null ? t('stock.detail.noLevel') : quantityText(t, lowStockMilli, unit);
  return (
    <Column style={styles.section}>
      <Row>
        <Figure
          style={styles.half}
          variant="title"
          testID="stock-now"
          label={t('products.stockMilli')}
          value={quantityText(t, stockMilli, unit)}
        />
        <Figure style={[styles.half, styles.top]} label={t('products.lowStockMilli')} value={level} />
      </Row>
      {stockMilli < 0 && <Banner tone="warning" message={t('stock.detail.negative')} />}
      <Outlook product={product} />
    </Column>
  );
}

function OtherPrices({ product }) {
  const { t } = useTranslation();
  const products = useProductActions();
  const tell = useUndoToast();
  const { attempt } = useAttempt();
  const { id, oldPrice, packs } = product;

  async function dropOldPrice() {
    await products.update(id, { oldPrice: null });
    tell(t('products.oldPrice.dropped'), () => products.update(id, { oldPrice }));
  }

  return (
    <Column gap="none">
      {oldPrice && <OldPriceRow product={product} onDrop={() => attempt(dropOldPrice)} />}
      {packs.map((pack) => (
        <PackRow key={pack.id} pack={pack} product={product} />
      ))}
    </Column>
  );
}

export const ProductSummary = memo(function ProductSummary({ product }) {
  const { t } = useTranslation();
  const labels = [
    product.category,
    product.brand,
    ...product.barcodes,
    ...product.scaleItems.map((item) => t('products.scale.item', { item })),
  ]
    .filter(Boolean)
    .join(' · ');
  const prices = ['salePricePaise', 'mrpPaise', 'costPaise'].filter((name) => product[name] != null);
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <ProductPicture product={product} size={product.imageId ? 88 : 56} />
        <Column grow gap="xs" style={styles.names}>
          <Text variant="section">{product.name}</Text>
          {labels ? (
            <Text variant="caption" tone="neutral">
              {labels}
            </Text>
          ) : null}
          <Pill {...stockPillProps(t, product)} />
        </Column>
      </Row>
      <Row wrap>
        {prices.map((name) => (
          <Figure
            key={name}
            label={t(`products.${name}`)}
            value={formatRupeesShort(product[name])}
            tone={name === 'salePricePaise' ? 'primary' : undefined}
          />
        ))}
      </Row>
      {(product.oldPrice || product.packs.length > 0) && <OtherPrices product={product} />}
      {product.tracked ? <Stock product={product} /> : <Banner message={t('stock.detail.untracked')} />}
      <MergedProducts product={product} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginTop: space.sm },
  names: { alignItems: 'flex-start' },
  section: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.hairline },
  half: { flexBasis: 0 },
  top: { alignSelf: 'flex-start' },
});
