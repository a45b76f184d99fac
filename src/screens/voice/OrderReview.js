import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { ScrollView, View } from '../../components/common/primitives';
import { Text } from '../../components/common/Text.js';
import { OrderLine, UnmatchedLine } from '../../components/voice/OrderLine.js';
import { formatRupeesShort } from '../../core/money/format.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, space } from '../../styles/theme.js';
import { ProductChooser } from './ProductChooser.js';

function addLabel(t, { items, totalPaise }) {
  if (items.length === 0) return t('order.addNone');
  const label = t('order.add', { count: items.length });
  return totalPaise === null ? label : `${label} · ${formatRupeesShort(totalPaise)}`;
}

/** What was understood of an order from `useTypedOrder`. Nothing reaches the cart until `onAdd(items)`. */
export function OrderReview({ order, onAdd, onAddProduct }) {
  const { t } = useTranslation();
  const [choosingKey, setChoosingKey] = useState(null);
  const choosing = order.lines.find(({ key }) => key === choosingKey);
  const count = order.items.length;
  // Named beside the button, since their own lines may be scrolled out of sight.
  const unmatched = order.lines.filter(({ product }) => !product).map(({ name }) => name);
  const add = () => count > 0 && onAdd(order.items);

  function choose(product) {
    order.setProduct(choosingKey, product);
    setChoosingKey(null);
  }

  return (
    <View role="region" aria-label={t('order.title')} style={styles.review}>
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.lines}>
        <Text variant="label" tone="neutral" style={styles.title}>
          {t(order.lines.length > 0 ? 'order.title' : 'order.empty')}
        </Text>
        {order.lines.map((line) =>
          line.product ? (
            <OrderLine
              key={line.key}
              line={line}
              onChoose={() => setChoosingKey(line.key)}
              onQuantity={(text) => order.setQuantity(line.key, text)}
              onRemove={() => order.remove(line.key)}
              onSubmit={add}
            />
          ) : (
            <UnmatchedLine
              key={line.key}
              name={line.name}
              nearest={line.choices}
              isLoading={order.isLoading}
              onPick={(product) => order.setProduct(line.key, product)}
              onChoose={() => setChoosingKey(line.key)}
              onAddProduct={() => onAddProduct(line.name)}
              onRemove={() => order.remove(line.key)}
            />
          ),
        )}
      </ScrollView>
      {count > 0 && unmatched.length > 0 && (
        <Text center variant="caption" tone="danger" numberOfLines={2}>
          {t('order.leftOut', { names: unmatched.join(', ') })}
        </Text>
      )}
      <Button
        icon="cart-outline"
        label={addLabel(t, order)}
        disabled={count === 0}
        onPress={add}
        style={styles.add}
      />
      {choosing ? (
        <ProductChooser line={choosing} onChoose={choose} onClose={() => setChoosingKey(null)} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  review: { flex: 1, backgroundColor: colors.surface },
  // The button follows a short order, and stays in view under a long one.
  lines: { flexGrow: 0, flexShrink: 1 },
  title: { paddingHorizontal: space.lg, paddingTop: space.sm },
  add: { marginHorizontal: space.lg, marginVertical: space.md },
});
