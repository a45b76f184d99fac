import { StyleSheet } from 'react-native';
import { CartBar } from '../../components/billing/CartBar.js';
import { Banner } from '../../components/common/Banner.js';
import { useCounter, useCounterState, usePricedCart } from '../../hooks/billing/useCounter.js';
import { useObservable } from '../../hooks/common/useObservable.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { space } from '../../styles/theme.js';
import { UpdateBanner } from '../common/UpdateBanner.js';

export function PayBar({ wide, actions, onShowCart }) {
  const { t } = useTranslation();
  const { cart } = useCounterState();
  const { priced } = usePricedCart(cart);
  const failure = useObservable(useCounter().saveFailure);
  if (cart.lines.length === 0) return <UpdateBanner style={styles.banner} />;
  return (
    <>
      {failure && (
        <Banner
          tone="danger"
          message={t('billing.cartNotKept', { cause: failure.message })}
          style={styles.banner}
        />
      )}
      <CartBar
        count={cart.lines.length}
        gstPaise={priced.cgstPaise + priced.sgstPaise + priced.igstPaise}
        totalPaise={priced.totalPaise}
        keys={wide && 'Enter'}
        onPress={onShowCart}
        onPay={actions.pay}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { margin: space.sm },
});
