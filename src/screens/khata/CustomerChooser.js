import sortBy from 'lodash/sortBy.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { Dialog } from '../../components/common/Dialog.js';
import { Field } from '../../components/common/Field.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Column, Row } from '../../components/common/Layout.js';
import { SearchBox } from '../../components/common/SearchBox.js';
import { Text } from '../../components/common/Text.js';
import { BalanceBadge } from '../../components/khata/BalanceBadge.js';
import { CustomerChoices } from '../../components/khata/CustomerChoices.js';
import { namedCustomers } from '../../core/billing/namedCustomers.js';
import { isPhoneLike } from '../../core/search/customerSearch.js';
import { useCustomer } from '../../hooks/khata/useCustomer.js';
import { useAddCustomer } from '../../hooks/khata/useCustomerForm.js';
import { useCustomerSearch } from '../../hooks/khata/useCustomerSearch.js';
import { useTranslation } from '../../locales/useTranslation.js';

const MOST_SHOWN = 20;

// Enter takes only the customer whom the arrows reached, or the one whom the text names beyond doubt:
// a similar name may be someone else's khata. `twinOf` is left out, and those like them come first.
export function CustomerChooser({ title, twinOf, onChoose, onClose }) {
  const { t } = useTranslation();
  const addCustomer = useAddCustomer(onChoose);
  const [{ text, movedTo }, setState] = useState({ text: '' });
  const typed = text.trim();
  const { customers: found, query } = useCustomerSearch(text);
  const isTwin = ({ name, phone }) =>
    name.toLowerCase() === twinOf.name.toLowerCase() || (phone && phone === twinOf.phone);
  const others = found.filter(({ id }) => id !== twinOf?.id);
  const customers = (twinOf && !typed ? sortBy(others, (one) => !isTwin(one)) : others).slice(0, MOST_SHOWN);
  const named = namedCustomers(typed, customers);
  const at = movedTo ?? (named.length === 1 ? customers.indexOf(named[0]) : -1);
  const isListed = customers.some(({ name }) => name.toLowerCase() === typed.toLowerCase());
  const canAdd = !twinOf && query.data && typed !== '' && !isListed && !isPhoneLike(typed);

  function move({ nativeEvent: { key } }) {
    const step = { ArrowDown: 1, ArrowUp: -1 }[key];
    if (step) setState({ text, movedTo: Math.max(0, Math.min(at + step, customers.length - 1)) });
  }

  const search = (
    <SearchBox
      autoFocus
      maxLength={80}
      label={t('customers.search')}
      value={text}
      onChange={(next) => setState({ text: next })}
      onKeyPress={move}
      onSubmitEditing={() => customers[at] && onChoose(customers[at])}
    />
  );
  return (
    <Dialog tall title={title} header={search} onClose={onClose}>
      <CustomerChoices customers={customers} row={at} onChoose={onChoose} />
      {query.data && customers.length === 0 && <Text tone="neutral">{t('common.noMatch')}</Text>}
      {canAdd && (
        <Button
          kind="outlined"
          icon="person-add-outline"
          label={t('customers.addNamed', { name: typed })}
          busy={addCustomer.busy}
          onPress={() => addCustomer.add(typed)}
        />
      )}
    </Dialog>
  );
}

// A form's field for a customer's id. An `optional` one can be emptied, and a `locked` one only shows.
export function CustomerField({ value, onChange, optional, locked, error, hint }) {
  const { t } = useTranslation();
  const customer = useCustomer(value);
  const [isChoosing, setChoosing] = useState(false);
  const open = () => setChoosing(true);

  function choose({ id }) {
    setChoosing(false);
    onChange(id);
  }

  return (
    <Field label={t('bills.customer')} error={error} hint={hint}>
      {customer && (
        <Row gap="none">
          <Column grow gap="none">
            <Text variant="strong">{customer.name}</Text>
            <BalanceBadge balancePaise={customer.balancePaise} style={styles.badge} />
          </Column>
          {!locked && (
            <Button
              small
              kind="plain"
              label={t('customers.change')}
              aria-label={t('customers.changeWho')}
              onPress={open}
            />
          )}
          {!locked && optional && (
            <IconButton icon="close" label={t('customers.nobody')} onPress={() => onChange(null)} />
          )}
        </Row>
      )}
      {!customer && !locked && (
        <Button
          small
          kind="outlined"
          icon="person-add-outline"
          label={t('customers.choose')}
          onPress={open}
        />
      )}
      {isChoosing && (
        <CustomerChooser title={t('customers.choose')} onChoose={choose} onClose={() => setChoosing(false)} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start' },
});
