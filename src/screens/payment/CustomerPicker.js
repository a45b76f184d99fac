import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { FormFailure, FormField } from '../../components/common/FormField.js';
import { Card, Row } from '../../components/common/Layout.js';
import { ListRow } from '../../components/common/ListRow.js';
import { SearchBox } from '../../components/common/SearchBox.js';
import { BalanceBadge } from '../../components/ledger/BalanceBadge.js';
import { formatPhone } from '../../core/contacts/phone.js';
import { useCustomerSearch } from '../../hooks/ledger/useCustomerSearch.js';
import { useNewCustomerForm } from '../../hooks/payment/useNewCustomerForm.js';
import { runShortcut, useKeys } from '../../hooks/scanner/useKeys.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { tones } from '../../styles/theme.js';

const MOST_SHOWN = 20;

// In the sheet itself: on the web, a dialog over the sheet would lose its focus to it.
function NewCustomerForm({ typed, onSaved, onClose }) {
  const { t } = useTranslation();
  const form = useNewCustomerForm(typed, onSaved);
  return (
    <>
      <FormField autoFocus form={form} name="name" label={t('common.name')} autoCapitalize="words" />
      <FormField form={form} name="phone" kind="phone" label={t('common.phone')} />
      <FormField form={form} name="creditLimitPaise" kind="amount" label={t('payment.creditLimit')} />
      <FormFailure form={form} />
      <Row>
        <Button grow kind="outlined" tone="neutral" label={t('common.cancel')} onPress={onClose} />
        <Button grow label={t('common.save')} busy={form.busy} onPress={form.submit} />
      </Row>
    </>
  );
}

// Nobody is highlighted until something is typed or an arrow is pressed, so a stray Enter can't put a bill
// on the wrong khata. Past the last customer comes New customer.
export function CustomerPicker({ autoFocus, onChoose, onNothingTyped }) {
  const { t } = useTranslation();
  const [{ text, at }, setSearch] = useState({ text: '', at: -1 });
  const [adding, setAdding] = useState(false);
  const { customers: found, query } = useCustomerSearch(text);
  const customers = found.slice(0, MOST_SHOWN);
  const move = (step) => setSearch({ text, at: Math.max(0, Math.min(at + step, customers.length)) });
  useKeys((press) => runShortcut({ ArrowDown: () => move(1), ArrowUp: () => move(-1) }, press), {
    dialogs: 1,
  });

  function submit() {
    if (at < 0) onNothingTyped();
    else if (customers[at]) onChoose(customers[at].id);
    else if (query.data) setAdding(true);
  }

  if (adding) {
    return (
      <NewCustomerForm
        typed={text.trim()}
        onSaved={({ id }) => onChoose(id)}
        onClose={() => setAdding(false)}
      />
    );
  }
  return (
    <>
      <SearchBox
        autoFocus={autoFocus}
        label={t('payment.findCustomer')}
        value={text}
        onChange={(typed) => setSearch({ text: typed, at: typed.trim() ? 0 : -1 })}
        onSubmitEditing={submit}
      />
      <Button
        kind={at === customers.length ? 'tinted' : 'outlined'}
        icon="person-add-outline"
        label={t('payment.newCustomer')}
        onPress={() => setAdding(true)}
      />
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
    </>
  );
}

const styles = StyleSheet.create({
  highlighted: { backgroundColor: tones.primary.tint },
});
