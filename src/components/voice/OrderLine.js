import { StyleSheet } from 'react-native';
import { formatRupeesShort } from '../../core/money/format.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, size, space, tones } from '../../styles/theme.js';
import { errorText } from '../../utils/errorText.js';
import { quantityText, unitText } from '../../utils/quantityText.js';
import { priceText } from '../billing/priceText.js';
import { Button } from '../common/Button.js';
import { Chips } from '../common/Chips.js';
import { Icon } from '../common/Icon.js';
import { IconButton } from '../common/IconButton.js';
import { Row } from '../common/Layout.js';
import { View } from '../common/primitives';
import { Text } from '../common/Text.js';
import { InputBox } from '../common/TextField.js';
import { Touchable } from '../common/Touchable.js';

const MOST_NEAREST = 3;

function figuresText(t, { product, pack, item, isByValue, pricePaise, totalPaise }) {
  const rate = priceText(t, pricePaise, pack?.name ?? product.unit);
  if (!item || (item.qtyMilli === 1000 && !isByValue)) return rate;
  return `${rate} · ${isByValue ? quantityText(t, item.qtyMilli, product.unit) : formatRupeesShort(totalPaise)}`;
}

function RemoveButton({ name, onPress }) {
  const { t } = useTranslation();
  return <IconButton icon="close" label={t('order.remove', { name })} onPress={onPress} />;
}

// The rate that was said, beside the shop's own.
function RateOffer({ line: { product, pack, offeredPricePaise, takesOffer }, onChange }) {
  const { t } = useTranslation();
  const options = [
    {
      value: false,
      label: t('order.shopRate', { price: formatRupeesShort((pack ?? product).salePricePaise) }),
    },
    { value: true, label: t('order.saidRate', { price: formatRupeesShort(offeredPricePaise) }) },
  ];
  return (
    <Chips
      label={t('order.rateOf', { name: product.name })}
      options={options}
      value={takesOffer}
      onChange={onChange}
    />
  );
}

export function OrderLine({ line, onChoose, onQuantity, onOffer, onRemove, onSubmit }) {
  const { t } = useTranslation();
  const { product, isByValue, error } = line;
  const unit = (
    <Text variant="caption" tone="muted" numberOfLines={1} style={styles.unit}>
      {isByValue ? '₹' : unitText(t, line.pack?.name ?? product.unit)}
    </Text>
  );
  return (
    <View style={[styles.line, line.check && styles.marked]}>
      <Row gap="xs">
        <Touchable
          label={t('order.change', { name: product.name })}
          onPress={onChoose}
          style={styles.product}
        >
          <View style={styles.words}>
            <Text>{product.name}</Text>
            <Text variant="caption" tone="neutral">
              {[figuresText(t, line), line.learnedWord && t('learned.tag')].filter(Boolean).join(' · ')}
            </Text>
          </View>
          <Icon name="chevron-down" size={18} tone="primary" />
        </Touchable>
        <InputBox
          selectTextOnFocus
          inputMode="decimal"
          label={t(isByValue ? 'order.amountOf' : 'order.quantityOf', { name: product.name })}
          value={line.text}
          invalid={Boolean(error)}
          left={isByValue ? unit : null}
          right={isByValue ? null : unit}
          onChange={onQuantity}
          onSubmitEditing={onSubmit}
          style={styles.quantity}
        />
        <RemoveButton name={product.name} onPress={onRemove} />
      </Row>
      {error || line.check ? (
        <Text role={error ? 'alert' : undefined} variant="caption" tone={error ? 'danger' : 'warning'}>
          {error ? errorText(t, error) : t(`order.checks.${line.check}`, { words: line.unread })}
        </Text>
      ) : null}
      {line.offeredPricePaise ? <RateOffer line={line} onChange={onOffer} /> : null}
    </View>
  );
}

export function UnmatchedLine({ name, nearest, isLoading, onPick, onChoose, onAddProduct, onRemove }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.line, !isLoading && styles.marked]}>
      <Row gap="xs">
        <Text grow tone={isLoading ? 'neutral' : 'warning'} numberOfLines={3}>
          {t(isLoading ? 'order.looking' : 'order.noMatch', { name })}
        </Text>
        <RemoveButton name={name} onPress={onRemove} />
      </Row>
      {nearest.slice(0, MOST_NEAREST).map((product) => (
        <Touchable
          key={product.id}
          label={t('order.didYouMean', { name: product.name })}
          onPress={() => onPick(product)}
          style={styles.nearest}
        >
          <Text tone="primary">{t('order.didYouMean', { name: product.name })}</Text>
        </Touchable>
      ))}
      {isLoading ? null : (
        <Row wrap>
          <Button small kind="outlined" icon="search" label={t('order.choose')} onPress={onChoose} />
          <Button small kind="tinted" icon="add" label={t('order.addProduct')} onPress={onAddProduct} />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  marked: { backgroundColor: tones.warning.tint },
  product: {
    flex: 1,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingRight: space.xs,
  },
  nearest: {
    minHeight: size.target,
    justifyContent: 'center',
    paddingRight: space.md,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
  quantity: { width: 108, gap: 0, paddingLeft: space.sm },
  unit: { maxWidth: 52, paddingRight: space.sm },
});
