import { useState } from 'react';
import { Button } from '../../components/common/Button.js';
import { Column, Row } from '../../components/common/Layout.js';
import { Loading } from '../../components/common/Loading.js';
import { Text } from '../../components/common/Text.js';
import { CardList } from '../../components/stock/CardList.js';
import { HistoryRow } from '../../components/stock/HistoryRow.js';
import { useStockHistory } from '../../hooks/stock/useStockHistory.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { Screen } from '../common/Screen.js';
import { LabelsButton } from '../printing/LabelsButton.js';
import { ProductSupply } from '../stock/ProductSupply.js';
import { MergeDialog } from './MergeParts.js';
import { ProductSummary } from './ProductSummary.js';
import { WithProduct } from './WithProduct.js';

export function ProductDetail({ product, navigation }) {
  const { t } = useTranslation();
  const { query, showMore } = useStockHistory(product.id);
  const [isMerging, setMerging] = useState(false);
  const open = (route) => () => navigation.navigate(route, { productId: product.id });

  const header = (
    <Column>
      <ProductSummary product={product} />
      <ProductSupply product={product} />
      <Row wrap gap="xs">
        <LabelsButton small kind="plain" items={[{ productId: product.id }]} />
        <Button
          small
          kind="plain"
          icon="git-merge-outline"
          label={t('products.merge.start')}
          onPress={() => setMerging(true)}
        />
      </Row>
      <Text role="heading" aria-level={2} variant="section">
        {t('stock.detail.history')}
      </Text>
    </Column>
  );
  const footer = (
    <Row>
      <Button
        grow
        kind="outlined"
        icon="create-outline"
        label={t('common.edit')}
        onPress={open('ProductForm')}
      />
      {product.tracked && <Button grow label={t('stock.adjust.title')} onPress={open('StockAdjust')} />}
    </Row>
  );
  return (
    <Screen title={t('stock.detail.title')} width="form" scroll={false} footer={footer}>
      <CardList
        testID="stock-history"
        initialNumToRender={4}
        data={query.data?.entries}
        renderItem={({ item }) => (
          <HistoryRow entry={item} unit={product.unit} onOpen={navigation.navigate} />
        )}
        onEndReached={showMore}
        ListHeaderComponent={header}
        ListEmptyComponent={
          query.data ? <Text tone="neutral">{t('stock.detail.noHistory')}</Text> : <Loading query={query} />
        }
      />
      {isMerging && <MergeDialog product={product} onClose={() => setMerging(false)} />}
    </Screen>
  );
}

export function ProductDetailScreen({ route, navigation }) {
  const { t } = useTranslation();
  return (
    <WithProduct productId={route.params?.productId} title={t('stock.detail.title')}>
      {(product) => <ProductDetail product={product} navigation={navigation} />}
    </WithProduct>
  );
}
