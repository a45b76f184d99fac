import pick from 'lodash/pick.js';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { Dialog } from '../../components/common/Dialog.js';
import { FormDialog } from '../../components/common/FormDialog.js';
import { FormField } from '../../components/common/FormField.js';
import { Icon } from '../../components/common/Icon.js';
import { Initials } from '../../components/common/Initials.js';
import { Loading } from '../../components/common/Loading.js';
import { SearchBox } from '../../components/common/SearchBox.js';
import { Text } from '../../components/common/Text.js';
import { CardRow } from '../../components/stock/CardList.js';
import { formatPhone } from '../../core/contacts/phone.js';
import { chargesGst } from '../../core/gst/rates.js';
import { supplierRules } from '../../core/purchases/purchaseRules.js';
import { createCustomerSearch } from '../../core/search/customerSearch.js';
import { useAttempt } from '../../hooks/common/useAttempt.js';
import { useForm } from '../../hooks/common/useForm.js';
import { useShop } from '../../hooks/common/useShop.js';
import { useSupplierActions, useSuppliers } from '../../hooks/purchases/useSuppliers.js';
import { useKeyRouter } from '../../hooks/scanner/useKeys.js';
import { useListKeys } from '../../hooks/scanner/useListKeys.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { tones } from '../../styles/theme.js';

const MOST_SHOWN = 30;

export function SupplierRow({ supplier, ...props }) {
  const { t } = useTranslation();
  return (
    <CardRow
      chevron
      icon="person-outline"
      title={supplier?.name ?? t('suppliers.choose')}
      subtitle={supplier?.phone ? formatPhone(supplier.phone) : null}
      {...props}
    />
  );
}

function NewSupplierDialog({ name, onAdded, onClose }) {
  const { t } = useTranslation();
  const suppliers = useSupplierActions();
  const gstCharged = chargesGst(useShop());
  const form = useForm({
    rules: pick(supplierRules, 'name', 'phone', 'gstin'),
    initial: { name },
    onSave: async (values) => onAdded((await suppliers.add(values)).id),
  });
  return (
    <FormDialog form={form} title={t('suppliers.new')} onClose={onClose}>
      <FormField autoFocus={!name} form={form} name="name" label={t('common.name')} autoCapitalize="words" />
      <FormField autoFocus={Boolean(name)} form={form} name="phone" kind="phone" label={t('common.phone')} />
      {gstCharged && <FormField form={form} name="gstin" kind="code" label={t('suppliers.gstin')} />}
    </FormDialog>
  );
}

// `onChoose` gets a supplier's id, or null for none.
export function SupplierPicker({ chosen, onChoose, onClose }) {
  const { t } = useTranslation();
  const query = useSuppliers();
  const { attempt } = useAttempt();
  const [text, setText] = useState('');
  const [adding, setAdding] = useState(false);
  const finder = useMemo(() => createCustomerSearch(query.data), [query.data]);
  const name = text.trim();
  const choose = async (id) => (await attempt(() => onChoose(id))) && onClose();
  const shown = name ? finder.search(name, MOST_SHOWN) : (query.data ?? []);
  const hasKeyboard = useKeyRouter().keyboard.isPhysical;
  const highlighted = useListKeys(adding ? [] : shown, ({ id }) => choose(id), { text: name });
  if (query.data?.length === 0 && !adding) setAdding(true);
  if (adding) return <NewSupplierDialog name={name} onAdded={choose} onClose={onClose} />;
  if (query.isPending) return null;

  const actions = (
    <>
      {chosen && (
        <Button
          grow
          kind="outlined"
          tone="neutral"
          label={t('suppliers.none')}
          onPress={() => choose(null)}
        />
      )}
      <Button grow kind="tinted" label={t('suppliers.new')} onPress={() => setAdding(true)} />
    </>
  );
  return (
    <Dialog
      tall
      title={t('suppliers.one')}
      header={
        <SearchBox
          autoFocus={hasKeyboard}
          label={t('suppliers.search')}
          value={text}
          onChange={setText}
          onSubmitEditing={() => shown.length === 0 && setAdding(true)}
        />
      }
      actions={actions}
      onClose={onClose}
    >
      {shown.map((supplier) => (
        <CardRow
          key={supplier.id}
          left={<Initials round name={supplier.name} />}
          title={supplier.name}
          right={supplier.id === chosen?.id && <Icon name="checkmark" tone="primary" />}
          onPress={() => choose(supplier.id)}
          style={hasKeyboard && supplier === highlighted && styles.highlighted}
        />
      ))}
      {query.data ? (
        shown.length === 0 && <Text tone="neutral">{t('common.noMatch')}</Text>
      ) : (
        <Loading query={query} />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  highlighted: { backgroundColor: tones.primary.tint },
});
