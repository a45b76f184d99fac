import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { Card } from '../../components/common/Layout.js';
import { ListRow } from '../../components/common/ListRow.js';
import { SearchBox } from '../../components/common/SearchBox.js';
import { BalanceBadge } from '../../components/khata/BalanceBadge.js';
import { formatPhone } from '../../core/contacts/phone.js';
import { fieldId } from '../../hooks/billing/useCounter.js';
import { useCustomerPicker } from '../../hooks/payment/usePayment.js';
import { useKeyRouter } from '../../hooks/scanner/useKeys.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { tones } from '../../styles/theme.js';

const bringIntoView = (row) => void row?.scrollIntoView?.({ block: 'nearest' });

export function CustomerPicker({ text, found, row, actions }) {
  const { t } = useTranslation();
  const picker = useCustomerPicker();
  const { isPhysical } = useKeyRouter().keyboard;
  const isSearching = text.trim() !== '';

  // It gives way to the matches, for which a phone's keyboard leaves little room.
  const addButton = (
    <Button
      kind={row === found.length ? 'tinted' : 'outlined'}
      icon="person-add-outline"
      label={t('payment.newCustomer')}
      onPress={actions.addCustomer}
    />
  );
  return (
    <>
      <SearchBox
        id={fieldId('customer')}
        autoFocus={isPhysical}
        label={t('payment.findCustomer')}
        maxLength={100}
        value={text}
        onChange={picker.type}
        onSubmitEditing={actions.enter}
      />
      {!isSearching && addButton}
      {found.length > 0 && (
        <Card flush>
          {found.map((customer, at) => (
            <ListRow
              key={customer.id}
              ref={at === row ? bringIntoView : null}
              title={customer.name}
              subtitle={customer.phone && formatPhone(customer.phone)}
              right={<BalanceBadge balancePaise={customer.balancePaise} />}
              onPress={() => actions.chooseCustomer(customer.id)}
              style={at === row && styles.highlighted}
            />
          ))}
        </Card>
      )}
      {isSearching && addButton}
    </>
  );
}

const styles = StyleSheet.create({
  highlighted: { backgroundColor: tones.primary.tint },
});
