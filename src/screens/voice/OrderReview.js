import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { ScrollView, View } from '../../components/common/primitives';
import { Text } from '../../components/common/Text.js';
import { KhataOffer } from '../../components/voice/KhataOffer.js';
import { OrderLine, UnmatchedLine } from '../../components/voice/OrderLine.js';
import { formatRupeesShort } from '../../core/money/format.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, space } from '../../styles/theme.js';
import { ProductChooser } from './ProductChooser.js';

const LINES_IN_VIEW = 3;
const PAST_THE_END = 100_000;

function addLabel(t, { items, totalPaise }) {
  if (items.length === 0) return t('order.addNone');
  const label = t('order.add', { count: items.length });
  return totalPaise === null ? label : `${label} · ${formatRupeesShort(totalPaise)}`;
}

// Said beside the button, since the lines themselves may be scrolled out of sight.
function warningsFor(t, { lines, items, isCutShort }) {
  const unmatched = lines.filter(({ product }) => !product).map(({ name }) => name);
  const marked = lines.filter(({ check }) => check).length;
  return [
    isCutShort && t('order.cutShort'),
    marked > 0 && lines.length > LINES_IN_VIEW && t('order.toCheck', { count: marked }),
    items.length > 0 && unmatched.length > 0 && t('order.leftOut', { names: unmatched.join(', ') }),
  ].filter(Boolean);
}

// What is typed or said next joins the end of the order, which on a phone is soon out of sight.
function useNewLinesInView(count) {
  const list = useRef(null);
  const shown = useRef(count);
  useEffect(() => {
    if (count > shown.current) list.current.scrollTo({ y: PAST_THE_END, animated: false });
    shown.current = count;
  }, [count]);
  return list;
}

/** What was understood of an order from `useTypedOrder`. Nothing reaches the cart until `onAdd(accepted)`. */
export function OrderReview({ order, onAdd, onAddProduct }) {
  const { t } = useTranslation();
  const [choosingKey, setChoosingKey] = useState(null);
  const choosing = order.lines.find(({ key }) => key === choosingKey);
  const count = order.items.length;
  const list = useNewLinesInView(order.lines.length);
  const warnings = warningsFor(t, order);
  const add = () => order.submit(onAdd);

  function choose(product) {
    order.setProduct(choosing, product);
    setChoosingKey(null);
  }

  return (
    <View role="region" aria-label={t('order.title')} style={styles.review}>
      <ScrollView ref={list} keyboardShouldPersistTaps="handled" style={styles.lines}>
        <Text variant="label" tone="neutral" style={styles.title}>
          {t(order.lines.length > 0 ? 'order.title' : 'order.empty')}
        </Text>
        {order.lines.map((line) =>
          line.product ? (
            <OrderLine
              key={line.key}
              line={line}
              onChoose={() => setChoosingKey(line.key)}
              onQuantity={(text) => order.setQuantity(line, text)}
              onOffer={(takesOffer) => order.takeOffer(line, takesOffer)}
              onRemove={() => order.remove(line)}
              onSubmit={add}
            />
          ) : (
            <UnmatchedLine
              key={line.key}
              name={line.name}
              nearest={line.choices}
              isLoading={order.isLoading}
              onPick={(product) => order.setProduct(line, product)}
              onChoose={() => setChoosingKey(line.key)}
              onAddProduct={() => onAddProduct(line.name)}
              onRemove={() => order.remove(line)}
            />
          ),
        )}
        {order.passedOver.length > 0 && (
          <Text variant="caption" tone="neutral" style={styles.title}>
            {t('order.passedOver', { words: order.passedOver.join(', ') })}
          </Text>
        )}
      </ScrollView>
      {order.khata && <KhataOffer khata={order.khata} onChange={order.setCustomer} />}
      {warnings.length > 0 && (
        <Text center variant="caption" tone="warning" numberOfLines={4} style={styles.title}>
          {warnings.join(' · ')}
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
        <ProductChooser
          line={choosing}
          onChoose={choose}
          onForget={() => order.forget(choosing)}
          onClose={() => setChoosingKey(null)}
        />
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
