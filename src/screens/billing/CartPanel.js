import { memo, useEffect, useMemo, useRef } from 'react';
import { FlatList, Platform, StyleSheet } from 'react-native';
import { CartLine } from '../../components/billing/CartLine.js';
import { CartTotals } from '../../components/billing/CartTotals.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Icon } from '../../components/common/Icon.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Column, Row } from '../../components/common/Layout.js';
import { Text } from '../../components/common/Text.js';
import { lineProblem } from '../../core/billing/cart.js';
import { taxModeFor } from '../../core/gst/rates.js';
import { stateTaxName } from '../../core/gst/states.js';
import { quantitiesByProduct } from '../../core/stock/lines.js';
import { usePricedCart, useSettledCounterState } from '../../hooks/billing/useCounter.js';
import { useCatalogue } from '../../hooks/common/useCatalogue.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, space } from '../../styles/theme.js';
import { CartButtons } from './CartButtons.js';

// Brings the line that was added or chosen into view, once the list has left its top.
function useActiveInView(position) {
  const list = useRef(null);
  const atTop = useRef(true);
  useEffect(() => {
    if (position > 0 || (position === 0 && !atTop.current)) {
      list.current.scrollToIndex({ index: position, viewPosition: 0.5, animated: false });
    }
  }, [position]);
  return {
    ref: list,
    onScroll: ({ nativeEvent }) => (atTop.current = nativeEvent.contentOffset.y <= 0),
    onScrollToIndexFailed: ({ index, averageItemLength }) =>
      list.current.scrollToOffset({ offset: index * averageItemLength }),
  };
}

// The newest line is on top, where a phone's keyboard doesn't hide it.
export const CartPanel = memo(function CartPanel({ wide, actions }) {
  const { t } = useTranslation();
  const { cart, held, activeLineId } = useSettledCounterState();
  const { priced, customer, shop, gstCharged } = usePricedCart(cart);
  const { catalogue } = useCatalogue();
  const lines = useMemo(() => [...cart.lines].reverse(), [cart]);
  const inCart = useMemo(() => quantitiesByProduct(priced.lines), [priced]);
  const scrolling = useActiveInView(lines.findIndex((line) => line.id === activeLineId));

  function renderLine({ item: line, index }) {
    const { qtyMilli, amountPaise, priceIncludesGst } = priced.lines[lines.length - 1 - index];
    const product = catalogue.get(line.productId);
    const pastZero = product?.tracked && inCart.get(product.id) > product.stockMilli;
    return (
      <CartLine
        line={line}
        qtyMilli={qtyMilli}
        amountPaise={amountPaise}
        gstOnTop={gstCharged && !priceIncludesGst}
        problem={lineProblem(line, gstCharged)}
        stockMilli={pastZero ? product.stockMilli : null}
        active={line.id === activeLineId}
        onStep={actions.step}
        onEdit={actions.edit}
        onWeigh={actions.weigh}
      />
    );
  }

  const summary = (
    <Column gap="sm" style={styles.summary}>
      {lines.length > 0 && (
        <CartTotals
          priced={priced}
          discountBp={cart.discountBp}
          taxMode={taxModeFor(shop, customer)}
          taxName={stateTaxName(shop.stateCode)}
        />
      )}
      {customer && (
        <Row>
          <Icon name="person-outline" size={20} tone="neutral" />
          <Text grow numberOfLines={1}>
            {customer.name}
          </Text>
          <IconButton icon="close" label={t('payment.removeCustomer')} onPress={actions.removeCustomer} />
        </Row>
      )}
      <CartButtons wide={wide} hasLines={lines.length > 0} heldCount={held.length} actions={actions} />
    </Column>
  );
  return (
    <>
      <FlatList
        {...scrolling}
        aria-label={t('billing.cart')}
        role="group"
        data={lines}
        renderItem={renderLine}
        initialNumToRender={10}
        maxToRenderPerBatch={5}
        windowSize={3}
        style={styles.list}
        keyboardShouldPersistTaps="always"
        ListEmptyComponent={<EmptyState icon="cart-outline" message={t('billing.emptyCart')} />}
        ListFooterComponent={wide ? null : summary}
      />
      {wide && summary}
    </>
  );
});

const styles = StyleSheet.create({
  // A browser would otherwise scroll to keep the old top line in place, hiding the new one.
  list: Platform.select({ web: { overflowAnchor: 'none' }, default: {} }),
  summary: { padding: space.md, paddingBottom: space.xs, borderTopWidth: 1, borderTopColor: colors.hairline },
});
