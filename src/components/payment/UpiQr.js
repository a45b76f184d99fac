import { StyleSheet } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { upiLink } from '../../core/billing/upiLink.js';
import { formatRupees } from '../../core/money/format.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { space } from '../../styles/theme.js';
import { Banner } from '../common/Banner.js';
import { View } from '../common/primitives';
import { Text } from '../common/Text.js';

export function UpiQr({ shop, amountPaise, onAddUpiId }) {
  const { t } = useTranslation();
  if (!shop.upiId)
    return (
      <Banner message={t('payment.noUpiId')} action={{ label: t('payment.addUpiId'), onPress: onAddUpiId }} />
    );
  const amount = formatRupees(amountPaise);
  return (
    <View style={styles.centre}>
      <View accessible role="img" aria-label={t('payment.qr', { amount })}>
        <QRCode
          size={196}
          quietZone={space.md}
          value={upiLink({ upiId: shop.upiId, payeeName: shop.name, amountPaise })}
        />
      </View>
      <Text variant="strong">{t('payment.scanToPay', { amount })}</Text>
      <Text center variant="caption" tone="muted">
        {shop.upiId} · {t('payment.checkUpi')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center' },
});
