import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { Dialog } from '../../components/common/Dialog.js';
import { Field } from '../../components/common/Field.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Card, Column, Row } from '../../components/common/Layout.js';
import { ListRow } from '../../components/common/ListRow.js';
import { SearchBox } from '../../components/common/SearchBox.js';
import { Text } from '../../components/common/Text.js';
import { BalanceBadge } from '../../components/khata/BalanceBadge.js';
import { formatPhone } from '../../core/contacts/phone.js';
import { isPhoneLike } from '../../core/search/customerSearch.js';
import { useCustomer } from '../../hooks/khata/useCustomer.js';
import { useAddCustomer } from '../../hooks/khata/useCustomerForm.js';
import { useCustomerSearch } from '../../hooks/khata/useCustomerSearch.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { tones } from '../../styles/theme.js';

const MOST_SHOWN = 20;

// Enter takes only the customer whom the arrows reached, or the one with exactly the typed name or number:
// a similar name may be someone else's khata. `twinOf` is left out, and those like them come first.
export function CustomerChooser({ title, twinOf, onChoose, onClose }) {
  const { t } = useTranslation();
  const addCustomer = useAddCustomer(onChoose);
  const [{ text, movedTo }, setState] = useState({ text: '' });
  const typed = text.trim();
  const { customers: found, query } = useCustomerSearch(text);
  const others = found.filter(({ id }) => id !== twinOf?.id);
  const isMeant = ({ name, phone }, wanted) =>
    Boolean(wanted) && [name.toLowerCase(), phone, phone?.slice(-10)].includes(wanted.toLowerCase());
  const wanted = typed ? [typed] : [twinOf?.name, twinOf?.phone];
  const meant = others.filter((customer) => wanted.some((words) => isMeant(customer, words)));
  const customers = [...new Set([...meant, ...others])].slice(0, MOST_SHOWN);
  const at = movedTo ?? (typed && meant.length === 1 ? 0 : -1);
  const canAdd = !twinOf && query.data && typed !== '' && meant.length === 0 && !isPhoneLike(typed);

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
      {customers.length > 0 && (
        <Card flush>
          {customers.map((customer, position) => (
            <ListRow
              key={customer.id}
              title={customer.name}
              subtitle={customer.phone && formatPhone(customer.phone)}
              right={<BalanceBadge balancePaise={customer.balancePaise} />}
              onPress={() => onChoose(customer)}
              style={position === at && styles.highlighted}
            />
          ))}
        </Card>
      )}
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
  highlighted: { backgroundColor: tones.primary.tint },
  badge: { alignSelf: 'flex-start' },
});
