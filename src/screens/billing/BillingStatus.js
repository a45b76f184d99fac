import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/common/Icon.js';
import { Text } from '../../components/common/Text.js';
import { Touchable } from '../../components/common/Touchable.js';
import { formatCount, formatRupeesShort } from '../../core/money/format.js';
import { useServices } from '../../hooks/common/useService.js';
import { useShop } from '../../hooks/common/useShop.js';
import { useIsLocked } from '../../hooks/lock/useLock.js';
import { useTodaySales } from '../../hooks/reports/useTodaySales.js';
import { useBackupState } from '../../hooks/session/useBackupState.js';
import { usePendingCount } from '../../hooks/sync/usePendingCount.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { radius, size, space, tones } from '../../styles/theme.js';
import { laterPart } from '../common/laterPart';

function Unsynced({ onPress }) {
  const { t } = useTranslation();
  const count = usePendingCount();
  if (count === 0) return null;
  return (
    <Touchable label={t('billing.unsynced', { count })} onPress={onPress} style={styles.item}>
      <Icon name="cloud-upload-outline" size={18} tone="warning" />
      <Text variant="small" tone="warning">
        {formatCount(count)}
      </Text>
    </Touchable>
  );
}

function OnlyHere({ onPress }) {
  const { t } = useTranslation();
  const { isDue } = useBackupState();
  return (
    <Touchable onPress={onPress} style={[styles.item, styles.onlyHere, isDue && styles.due]}>
      <Text center variant="small" tone={isDue ? 'danger' : 'warning'}>
        {t(isDue ? 'common.backupDue' : 'common.onlyHere')}
      </Text>
    </Touchable>
  );
}

function TodaySales({ onPress }) {
  const { t } = useTranslation();
  const amount = formatRupeesShort(useTodaySales());
  return (
    <Touchable
      label={t('billing.todaySales', { amount })}
      onPress={onPress}
      style={[styles.item, styles.today]}
    >
      <Text variant="small" tone="neutral">
        {t('common.today')}
      </Text>
      <Text variant="label" tone="primary">
        {amount}
      </Text>
    </Touchable>
  );
}

const LockButton = laterPart('LockButton');

export const BillingStatus = memo(function BillingStatus() {
  const navigation = useNavigation();
  const hasPin = Boolean(useShop().pinHash);
  const isLocked = useIsLocked();
  const Safety = useServices().device.isLocal ? OnlyHere : Unsynced;
  return (
    <>
      <Safety onPress={() => navigation.navigate('Settings')} />
      {!isLocked && <TodaySales onPress={() => navigation.navigate('DailySummary')} />}
      {hasPin && <LockButton />}
    </>
  );
});

const styles = StyleSheet.create({
  item: { minWidth: size.target, minHeight: size.target, alignItems: 'center', justifyContent: 'center' },
  onlyHere: { maxWidth: 76, paddingHorizontal: space.xs, borderRadius: radius.card },
  due: { backgroundColor: tones.danger.tint },
  today: { paddingHorizontal: space.sm, borderRadius: radius.card, backgroundColor: tones.primary.tint },
});
