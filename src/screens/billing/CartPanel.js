import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { CartLine } from '../../components/billing/CartLine.js';
import { CartTotals } from '../../components/billing/CartTotals.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Icon } from '../../components/common/Icon.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Row } from '../../components/common/Layout.js';
import { ScrollView, View } from '../../components/common/primitives';
import { Text } from '../../components/common/Text.js';
import { baseQuantities } from '../../core/billing/baseQty.js';
import { lineProblem } from '../../core/billing/cartLine.js';
import { chargesGst, taxModeFor } from '../../core/gst/rates.js';
import { stateTaxName } from '../../core/gst/states.js';
import { useCounterState, WHILE_SELLING } from '../../hooks/billing/useCounter.js';
import { useCatalogue } from '../../hooks/common/useCatalogue.js';
import { useShop } from '../../hooks/common/useShop.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, size, space } from '../../styles/theme.js';
import { CartButtons } from './CartButtons.js';

const usePart = (select) => useCounterState(WHILE_SELLING, select);

const LINES_AT_A_TIME = 30;

// A long cart is drawn a part at a time, newest first, as it is scrolled. The line that was added or chosen is
// brought into view. Measuring forces a layout, so that is skipped at the top.
function useLinesInView(lines, activeLine) {
  const list = useRef(null);
  const activeRef = useRef(null);
  const atTop = useRef(true);
  const [partsScrolled, setPartsScrolled] = useState(0);
  const place = activeLine ? lines.length - 1 - lines.indexOf(activeLine) : 0;
  useEffect(() => {
    if (!activeRef.current || (place === 0 && atTop.current)) return;
    if (Platform.OS === 'web') activeRef.current.scrollIntoView({ block: 'nearest' });
    else activeRef.current.measure((_, y) => list.current?.scrollTo({ y: y - size.target, animated: false }));
  }, [activeLine, place]);

  function onScroll({ nativeEvent, target }) {
    const y = nativeEvent.contentOffset?.y ?? target.scrollTop;
    atTop.current = y <= 0;
    setPartsScrolled(Math.ceil(Math.max(0, y) / (size.row * LINES_AT_A_TIME)));
  }

  const count = Math.max(place, partsScrolled * LINES_AT_A_TIME) + LINES_AT_A_TIME;
  return [{ ref: list, onScroll }, activeRef, lines.length - count];
}

function Summary({ priced, shop, actions }) {
  const { t } = useTranslation();
  const customer = usePart((state) => state.customer);
  const note = usePart(({ cart }) => cart.note);
  const discountBp = usePart(({ cart }) => cart.discountBp);
  const isOnCredit = usePart(({ cart }) => cart.payment.mode === 'credit');
  return (
    <View style={styles.summary}>
      <CartTotals
        priced={priced}
        discountBp={discountBp}
        taxMode={taxModeFor(shop, customer)}
        taxName={stateTaxName(shop.stateCode)}
      />
      {note && (
        <Text variant="caption" tone="neutral" numberOfLines={2}>
          {t('billing.noteIs', { note })}
        </Text>
      )}
      {customer && (
        <Row>
          <Icon name="person-outline" size={20} tone="neutral" />
          <Text grow numberOfLines={1}>
            {isOnCredit ? `${customer.name} · ${t('modes.credit')}` : customer.name}
          </Text>
          <IconButton
            icon="close"
            label={t('payment.removeCustomer')}
            onPress={() => actions.chooseCustomer(null)}
          />
        </Row>
      )}
    </View>
  );
}

// The newest line is on top, where a phone's keyboard doesn't hide it.
export const CartPanel = memo(function CartPanel({ wide, showsKeys, actions }) {
  const { t } = useTranslation();
  const shop = useShop();
  const { catalogue } = useCatalogue();
  const lines = usePart(({ cart }) => cart.lines);
  const priced = usePart((state) => state.priced);
  const activeLineId = usePart((state) => state.activeLineId);
  const heldCount = usePart(({ held }) => held.length);
  const inCart = useMemo(() => baseQuantities(priced.lines), [priced]);
  const activeLine = lines.find(({ id }) => id === activeLineId);
  const [scrolling, activeRef, firstDrawn] = useLinesInView(lines, activeLine);
  // A phone shows the grid instead, and keeps this ready for the first line.
  const isEmpty = wide && lines.length === 0;

  function drawLine(line, at) {
    if (at < firstDrawn) return null;
    const { qtyMilli, amountPaise, lineDiscountPaise, priceIncludesGst, taxablePaise } = priced.lines[at];
    const product = catalogue.get(line.productId);
    const pastZero = product?.tracked && inCart.get(product.id) > product.stockMilli;
    return (
      <CartLine
        key={line.id}
        ref={line === activeLine ? activeRef : null}
        line={line}
        packs={product?.packs}
        qtyMilli={qtyMilli}
        amountPaise={amountPaise}
        discountPaise={lineDiscountPaise}
        gstOnTop={chargesGst(shop) && !priceIncludesGst}
        problem={lineProblem(line, chargesGst(shop)) ?? (taxablePaise < 0 ? 'belowTax' : null)}
        stockMilli={pastZero ? product.stockMilli : null}
        active={line === activeLine}
        actions={actions}
      />
    );
  }

  const summary = !isEmpty && <Summary priced={priced} shop={shop} actions={actions} />;
  return (
    <View role="group" aria-label={t('billing.cart')} style={styles.fill}>
      <ScrollView {...scrolling} style={styles.list} keyboardShouldPersistTaps="always">
        {lines.map(drawLine).reverse()}
        {isEmpty && <EmptyState icon="cart-outline" message={t('billing.emptyCart')} />}
        {!wide && summary}
      </ScrollView>
      {wide && summary}
      <CartButtons showsKeys={showsKeys} isEmpty={isEmpty} heldCount={heldCount} actions={actions} />
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // A browser would otherwise scroll to keep the old top line in place, hiding the new one.
  list: Platform.select({ web: { overflowAnchor: 'none' }, default: {} }),
  summary: { paddingHorizontal: space.md, paddingVertical: space.sm, backgroundColor: colors.page },
});
