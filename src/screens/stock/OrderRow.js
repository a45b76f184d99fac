import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/common/IconButton.js';
import { Row } from '../../components/common/Layout.js';
import { Text } from '../../components/common/Text.js';
import { InputBox } from '../../components/common/TextField.js';
import { CardRow } from '../../components/stock/CardList.js';
import { useTypedQuantity } from '../../hooks/stock/useTypedQuantity.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { space } from '../../styles/theme.js';
import { quantityText, unitText } from '../../utils/quantityText.js';

export function OrderRow({ line: { product, qtyMilli }, justAdded, onChange, onRemove }) {
  const { t } = useTranslation();
  const { text, change, error } = useTypedQuantity(qtyMilli, onChange);
  const input = useRef(null);
  // Not autoFocus: a product that was in the order already is drawn already.
  useEffect(() => {
    if (justAdded) input.current.focus();
  }, [justAdded]);
  const stock = product.tracked
    ? t('stock.inStock', { quantity: quantityText(t, product.stockMilli, product.unit) })
    : t('stock.levels.untracked');
  const subtitle = (
    <Text variant="caption" tone={error ? 'danger' : 'neutral'} role={error ? 'alert' : undefined}>
      {error ?? stock}
    </Text>
  );
  const unit = (
    <Text variant="small" tone="muted" numberOfLines={1} style={styles.unit}>
      {unitText(t, product.unit)}
    </Text>
  );
  const controls = (
    <Row gap="none">
      <InputBox
        selectTextOnFocus
        ref={input}
        inputMode="decimal"
        label={t('stock.order.quantityOf', { name: product.name })}
        invalid={Boolean(error)}
        value={text}
        onChange={change}
        right={unit}
        style={styles.quantity}
      />
      <IconButton icon="close" label={t('stock.removeLine', { name: product.name })} onPress={onRemove} />
    </Row>
  );
  return <CardRow title={product.name} subtitle={subtitle} right={controls} style={styles.row} />;
}

const styles = StyleSheet.create({
  row: { paddingRight: 0, gap: space.sm },
  quantity: { width: 108, gap: 0, paddingLeft: space.sm },
  unit: { maxWidth: 48, paddingRight: space.sm },
});
