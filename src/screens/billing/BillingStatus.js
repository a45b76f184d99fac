import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/common/Icon.js';
import { Text } from '../../components/common/Text.js';
import { Touchable } from '../../components/common/Touchable.js';
import { formatCount, formatRupeesShort } from '../../core/money/format.js';
import { useTodaySales } from '../../hooks/reports/useTodaySales.js';
import { usePendingCount } from '../../hooks/sync/usePendingCount.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { radius, size, space, tones } from '../../styles/theme.js';

export const BillingStatus = memo(function BillingStatus() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const amount = formatRupeesShort(useTodaySales());
  const count = usePendingCount();
  return (
    <>
      {count > 0 && (
        <Touchable
          label={t('billing.unsynced', { count })}
          onPress={() => navigation.navigate('Settings')}
          style={styles.item}
        >
          <Icon name="cloud-upload-outline" size={18} tone="warning" />
          <Text variant="small" tone="warning">
            {formatCount(count)}
          </Text>
        </Touchable>
      )}
      <Touchable
        label={t('billing.todaySales', { amount })}
        onPress={() => navigation.navigate('DailySummary')}
        style={[styles.item, styles.today]}
      >
        <Text variant="small" tone="neutral">
          {t('common.today')}
        </Text>
        <Text variant="label" tone="primary">
          {amount}
        </Text>
      </Touchable>
    </>
  );
});

const styles = StyleSheet.create({
  item: { minWidth: size.target, minHeight: size.target, alignItems: 'center', justifyContent: 'center' },
  today: { paddingHorizontal: space.sm, borderRadius: radius.card, backgroundColor: tones.primary.tint },
});
