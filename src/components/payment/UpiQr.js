import { StyleSheet } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { upiLink } from '../../core/billing/upiLink.js';
import { formatRupees } from '../../core/money/format.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, space } from '../../styles/theme.js';
import { Banner } from '../common/Banner.js';
import { View } from '../common/primitives';
import { Text } from '../common/Text.js';

// The `children` go under the QR, or beside a `compact` one, which leaves a small phone room for a split's amounts.
export function UpiQr({ shop, amountPaise, compact, onAddUpiId, children }) {
  const { t } = useTranslation();
  const amount = formatRupees(amountPaise);
  if (!shop.upiId) {
    return (
      <>
        <Banner
          message={t('payment.noUpiId')}
          action={{ label: t('payment.addUpiId'), onPress: onAddUpiId }}
        />
        {children}
      </>
    );
  }
  const check = (
    <Text center={!compact} variant="caption" tone="neutral">
      {shop.upiId} · {t('payment.checkUpi')}
    </Text>
  );
  return (
    <View style={styles.stacked}>
      <View style={compact ? styles.beside : styles.stacked}>
        <View accessible role="img" aria-label={t('payment.qr', { amount })} style={styles.qr}>
          <QRCode
            size={compact ? 156 : 188}
            quietZone={space.md}
            color={colors.ink}
            backgroundColor={colors.paper}
            value={upiLink({ upiId: shop.upiId, payeeName: shop.name, amountPaise })}
          />
        </View>
        <View style={[styles.stacked, compact && styles.fill]}>
          <Text center={!compact} variant="strong">
            {t('payment.scanToPay', { amount })}
          </Text>
          {children}
        </View>
      </View>
      {check}
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { gap: space.xs },
  beside: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  fill: { flex: 1 },
  qr: { alignSelf: 'center' },
});
