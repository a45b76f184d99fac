import { memo } from 'react';
import { formatPhone } from '../../core/contacts/phone.js';
import { Initials } from '../common/Initials.js';
import { ListRow } from '../common/ListRow.js';
import { BalanceBadge } from './BalanceBadge.js';

export const CustomerRow = memo(function CustomerRow({ customer, onPress }) {
  return (
    <ListRow
      title={customer.name}
      subtitle={customer.phone && formatPhone(customer.phone)}
      left={<Initials round name={customer.name} />}
      right={<BalanceBadge balancePaise={customer.balancePaise} />}
      onPress={() => onPress(customer)}
    />
  );
});
