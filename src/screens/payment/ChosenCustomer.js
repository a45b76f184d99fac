import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Card } from '../../components/common/Layout.js';
import { ListRow } from '../../components/common/ListRow.js';
import { Text } from '../../components/common/Text.js';
import { BalanceBadge } from '../../components/khata/BalanceBadge.js';
import { balanceText } from '../../core/khata/khataText.js';
import { useTranslation } from '../../locales/useTranslation.js';

// `khataPaise` is what this bill adds to the customer's dues, or takes off them.
export const ChosenCustomer = memo(function ChosenCustomer({ customer, khataPaise, keys, actions }) {
  const { t } = useTranslation();
  if (!customer) {
    const label = t(khataPaise > 0 ? 'payment.selectCustomer' : 'payment.addCustomer');
    return (
      <Button
        kind="outlined"
        icon="person-add-outline"
        label={label}
        keys={keys}
        onPress={actions.pickCustomer}
      />
    );
  }
  const after = balanceText(t, customer.balancePaise + khataPaise);
  return (
    <>
      <Card flush>
        <ListRow
          icon="person-outline"
          title={customer.name}
          subtitle={<BalanceBadge balancePaise={customer.balancePaise} style={styles.badge} />}
          right={
            <IconButton
              icon="close"
              label={t('payment.removeCustomer')}
              onPress={() => actions.chooseCustomer(null)}
            />
          }
        />
      </Card>
      {khataPaise !== 0 && <Text tone="neutral">{t('payment.newBalance', { balance: after })}</Text>}
    </>
  );
});

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start' },
});
