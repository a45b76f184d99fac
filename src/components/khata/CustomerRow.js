import { memo } from 'react';
import { dayText } from '../../core/calendar/dateText.js';
import { formatPhone } from '../../core/contacts/phone.js';
import { balanceText } from '../../core/khata/khataText.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { Initials } from '../common/Initials.js';
import { ListCard } from '../common/ListCard.js';
import { Text } from '../common/Text.js';
import { Trailing } from '../stock/Trailing.js';
import { BalanceFigure } from './BalanceBadge.js';

export const CustomerRow = memo(function CustomerRow({ customer, isHighlighted, onPress }) {
  const { t } = useTranslation();
  const { balancePaise } = customer;
  const details = [
    customer.phone && formatPhone(customer.phone),
    customer.dueSince && t('customers.dueSinceDay', { day: dayText(t, customer.dueSince) }),
    customer.hasTwin && t('customers.twin'),
  ];
  return (
    <ListCard
      title={customer.name}
      tone={isHighlighted ? 'primary' : undefined}
      chevron={isHighlighted}
      subtitle={details.filter(Boolean).map((line) => (
        <Text key={line} variant="caption" tone="neutral">
          {line}
        </Text>
      ))}
      left={<Initials round name={customer.name} />}
      right={
        <Trailing>
          <BalanceFigure stacked balancePaise={balancePaise} text={balanceText(t, balancePaise)} />
        </Trailing>
      }
      onPress={() => onPress(customer)}
    />
  );
});
