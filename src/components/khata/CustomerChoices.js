import { StyleSheet } from 'react-native';
import { formatPhone } from '../../core/contacts/phone.js';
import { tones } from '../../styles/theme.js';
import { Card } from '../common/Layout.js';
import { ListRow } from '../common/ListRow.js';
import { BalanceBadge } from './BalanceBadge.js';

const bringIntoView = (row) => void row?.scrollIntoView?.({ block: 'nearest' });

// `row` is the position of the customer whom Enter would take.
export function CustomerChoices({ customers, row, onChoose }) {
  if (customers.length === 0) return null;
  return (
    <Card flush>
      {customers.map((customer, at) => (
        <ListRow
          key={customer.id}
          ref={at === row ? bringIntoView : null}
          title={customer.name}
          subtitle={customer.phone && formatPhone(customer.phone)}
          right={<BalanceBadge balancePaise={customer.balancePaise} />}
          onPress={() => onChoose(customer)}
          style={at === row && styles.highlighted}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  highlighted: { backgroundColor: tones.primary.tint },
});
