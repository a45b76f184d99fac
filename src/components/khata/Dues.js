import { StyleSheet } from 'react-native';
import { splitBySign } from '../../core/khata/balance.js';
import { formatRupees } from '../../core/money/format.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { space } from '../../styles/theme.js';
import { Column } from '../common/Layout.js';
import { Text } from '../common/Text.js';

export function Dues({ customers, inRow }) {
  const { t } = useTranslation();
  const balances = customers.map((customer) => customer.balancePaise);
  const { upPaise: duesPaise, downPaise: advancesPaise } = splitBySign(balances);
  const facts = [
    t('customers.owing', { count: balances.filter((paise) => paise > 0).length }),
    advancesPaise > 0 && t('customers.advancesHeld', { amount: formatRupees(advancesPaise) }),
  ];
  return (
    <Column gap="none" style={inRow && styles.inRow}>
      <Text variant="caption" tone="neutral">
        {t('customers.totalDue')}
      </Text>
      <Text variant={inRow ? 'price' : 'title'} tone={duesPaise > 0 ? 'danger' : 'text'} testID="totalDue">
        {formatRupees(duesPaise)}
      </Text>
      <Text variant="caption" tone="muted">
        {facts.filter(Boolean).join(' · ')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  inRow: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
