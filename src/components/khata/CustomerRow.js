import { memo } from 'react';
import { formatPhone } from '../../core/contacts/phone.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { Initials } from '../common/Initials.js';
import { ListCard } from '../common/ListCard.js';
import { BalanceBadge } from './BalanceBadge.js';

export const CustomerRow = memo(function CustomerRow({ customer, hasTwin, onPress }) {
  const { t } = useTranslation();
  const details = [customer.phone && formatPhone(customer.phone), hasTwin && t('customers.twin')];
  return (
    <ListCard
      title={customer.name}
      subtitle={details.filter(Boolean).join('\n') || null}
      left={<Initials round name={customer.name} />}
      right={<BalanceBadge balancePaise={customer.balancePaise} />}
      onPress={() => onPress(customer)}
    />
  );
});
