import { Button } from '../../components/common/Button.js';
import { SearchBox } from '../../components/common/SearchBox.js';
import { CustomerChoices } from '../../components/khata/CustomerChoices.js';
import { fieldId } from '../../hooks/billing/useCounter.js';
import { useCustomerPicker } from '../../hooks/payment/usePayment.js';
import { useKeyRouter } from '../../hooks/scanner/useKeys.js';
import { useTranslation } from '../../locales/useTranslation.js';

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
      <CustomerChoices customers={found} row={row} onChoose={({ id }) => actions.chooseCustomer(id)} />
      {isSearching && addButton}
    </>
  );
}
