import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { CartBar } from '../../components/billing/CartBar.js';
import { Banner } from '../../components/common/Banner.js';
import { useCounter, useCounterState, WHILE_SELLING } from '../../hooks/billing/useCounter.js';
import { useObservable } from '../../hooks/common/useObservable.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { space } from '../../styles/theme.js';
import { UpdateBanner } from '../common/UpdateBanner.js';
import { Notices } from './Notices.js';

export const PayBar = memo(function PayBar({ wide, actions }) {
  const { t } = useTranslation();
  const priced = useCounterState(WHILE_SELLING, (state) => state.priced);
  const notices = useCounterState(WHILE_SELLING, (state) => state.notices);
  const failure = useObservable(useCounter().saveFailure);
  return (
    <>
      <Notices notices={notices} style={styles.banner} />
      {failure && priced.lines.length > 0 && (
        <Banner
          tone="danger"
          message={t('billing.cartNotKept', { cause: failure.message })}
          style={styles.banner}
        />
      )}
      {priced.lines.length === 0 ? (
        <UpdateBanner style={styles.banner} />
      ) : (
        <CartBar
          count={priced.lines.length}
          gstPaise={priced.cgstPaise + priced.sgstPaise + priced.igstPaise}
          totalPaise={priced.totalPaise}
          keys={wide && 'Enter'}
          onPress={actions.showCart}
          onPay={actions.pay}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  banner: { margin: space.sm },
});
