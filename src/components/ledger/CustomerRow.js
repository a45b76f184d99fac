import { memo } from 'react';
import { formatPhone } from '../../core/contacts/phone.js';
import { Initials } from '../common/Initials.js';
import { ListCard } from '../common/ListCard.js';
import { BalanceBadge } from './BalanceBadge.js';

export const CustomerRow = memo(function CustomerRow({ customer, onPress }) {
  return (
    <ListCard
      title={customer.name}
      subtitle={customer.phone && formatPhone(customer.phone)}
      left={<Initials round name={customer.name} />}
      right={<BalanceBadge balancePaise={customer.balancePaise} />}
      onPress={() => onPress(customer)}
    />
  );
});
