import { Button } from '../../components/common/Button.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Card } from '../../components/common/Layout.js';
import { ListRow } from '../../components/common/ListRow.js';
import { BalanceBadge } from '../../components/khata/BalanceBadge.js';
import { Text } from '../../components/common/Text.js';
import { balanceText } from '../../core/khata/khataText.js';
import { useTranslation } from '../../locales/useTranslation.js';

export function ChosenCustomer({ customer, creditPaise, keys, onPick, onRemove }) {
  const { t } = useTranslation();
  if (!customer) {
    const label = t(creditPaise > 0 ? 'payment.selectCustomer' : 'payment.addCustomer');
    return <Button kind="outlined" icon="person-add-outline" label={label} keys={keys} onPress={onPick} />;
  }
  const after = balanceText(t, customer.balancePaise + (creditPaise ?? 0));
  return (
    <>
      <Card flush>
        <ListRow
          icon="person-outline"
          title={customer.name}
          subtitle={<BalanceBadge balancePaise={customer.balancePaise} style={{ alignSelf: 'flex-start' }} />}
          right={<IconButton icon="close" label={t('payment.removeCustomer')} onPress={onRemove} />}
        />
      </Card>
      {creditPaise > 0 && <Text tone="neutral">{t('payment.newBalance', { balance: after })}</Text>}
    </>
  );
}
