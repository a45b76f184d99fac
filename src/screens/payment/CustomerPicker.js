import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { Card } from '../../components/common/Layout.js';
import { ListRow } from '../../components/common/ListRow.js';
import { SearchBox } from '../../components/common/SearchBox.js';
import { BalanceBadge } from '../../components/khata/BalanceBadge.js';
import { formatPhone } from '../../core/contacts/phone.js';
import { useCustomerSearch } from '../../hooks/khata/useCustomerSearch.js';
import { runShortcut, useKeys } from '../../hooks/scanner/useKeys.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { tones } from '../../styles/theme.js';

const MOST_SHOWN = 20;

// Nobody is highlighted until something is typed or an arrow is pressed, so a stray Enter can't put a bill
// on the wrong khata. Past the last customer comes New customer.
export function CustomerPicker({ text, autoFocus, onType, onChoose, onAdd, onNothingTyped }) {
  const { t } = useTranslation();
  const [movedTo, setMovedTo] = useState(null);
  const { customers: found, query } = useCustomerSearch(text);
  const customers = found.slice(0, MOST_SHOWN);
  const isSearching = text.trim() !== '';
  const at = movedTo ?? (isSearching ? 0 : -1);
  const move = (step) => setMovedTo(Math.max(0, Math.min(at + step, customers.length)));
  useKeys((press) => runShortcut({ ArrowDown: () => move(1), ArrowUp: () => move(-1) }, press), {
    dialogs: 1,
  });

  function type(typed) {
    setMovedTo(null);
    onType(typed);
  }

  function submit() {
    if (at < 0) onNothingTyped();
    else if (customers[at]) onChoose(customers[at].id);
    else if (query.data) onAdd();
  }

  // It gives way to the matches, for which a phone's keyboard leaves little room.
  const addButton = (
    <Button
      kind={at === customers.length ? 'tinted' : 'outlined'}
      icon="person-add-outline"
      label={t('payment.newCustomer')}
      onPress={onAdd}
    />
  );
  return (
    <>
      <SearchBox
        autoFocus={autoFocus}
        label={t('payment.findCustomer')}
        value={text}
        onChange={type}
        onSubmitEditing={submit}
      />
      {!isSearching && addButton}
      {customers.length > 0 && (
        <Card flush>
          {customers.map((customer, position) => (
            <ListRow
              key={customer.id}
              title={customer.name}
              subtitle={customer.phone && formatPhone(customer.phone)}
              right={<BalanceBadge balancePaise={customer.balancePaise} />}
              onPress={() => onChoose(customer.id)}
              style={position === at && styles.highlighted}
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
