import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/common/Button.js';
import { ChipsField } from '../../components/common/ChipsField.js';
import { FormField } from '../../components/common/FormField.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Card } from '../../components/common/Layout.js';
import { Sides } from '../../components/common/Sides.js';
import { StateField } from '../../components/common/StateField.js';
import { chargesGst } from '../../core/gst/rates.js';
import { useFormValue } from '../../hooks/common/useForm.js';
import { useShop } from '../../hooks/common/useShop.js';
import { useCustomerForm, useCustomerToEdit, useDeleteCustomer } from '../../hooks/khata/useCustomerForm.js';
import { useScanGuard } from '../../hooks/scanner/useScanGuard.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { FormScreen } from '../common/FormScreen.js';
import { RecordGate } from '../common/RecordGate.js';

const SIDES = ['due', 'advance'];

function OpeningBalanceFields({ form }) {
  const { t } = useTranslation();
  const typed = useFormValue(form, 'openingBalancePaise');
  const options = SIDES.map((value) => ({ value, label: t(`customers.openingSides.${value}`) }));
  return (
    <>
      <FormField
        form={form}
        name="openingBalancePaise"
        kind="amount"
        label={t('customers.opening')}
        hint={t('customers.openingHint')}
      />
      {typed !== '' && (
        <FormField
          form={form}
          name="openingSide"
          as={ChipsField}
          label={t('customers.openingSide')}
          options={options}
        />
      )}
    </>
  );
}

function CustomerForm({ customer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shop = useShop();
  const isNew = !customer.id;
  const { form, phoneHolder } = useCustomerForm(customer, ({ id }) =>
    isNew ? navigation.replace('CustomerDetail', { customerId: id }) : navigation.goBack(),
  );
  const remove = useDeleteCustomer(customer, () => navigation.popTo('Tabs', { screen: 'Customers' }));
  useScanGuard();
  return (
    <FormScreen
      width="list"
      form={form}
      title={t(isNew ? 'customers.add' : 'customers.edit')}
      actions={
        !isNew && (
          <IconButton icon="trash-outline" tone="danger" label={t('customers.delete')} onPress={remove} />
        )
      }
    >
      <Sides>
        <>
          <Card>
            <FormField
              form={form}
              name="name"
              label={t('common.name')}
              autoFocus={isNew}
              autoCapitalize="words"
            />
            <FormField form={form} name="phone" kind="phone" label={t('common.phone')} />
            {phoneHolder ? (
              <Button
                kind="tinted"
                label={t('customers.openHolder', { name: phoneHolder.name })}
                onPress={() => navigation.push('CustomerDetail', { customerId: phoneHolder.customerId })}
              />
            ) : null}
          </Card>
          <Card>
            <FormField
              form={form}
              name="creditLimitPaise"
              kind="amount"
              label={t('customers.creditLimit')}
              hint={t('customers.creditLimitHint')}
            />
            {!customer.hasOpeningBalance && <OpeningBalanceFields form={form} />}
          </Card>
        </>
        <Card>
          <FormField
            form={form}
            name="stateCode"
            as={StateField}
            label={t('customers.state')}
            noneLabel={t('customers.shopState')}
            hint={chargesGst(shop) && t('customers.stateHint')}
          />
          <FormField form={form} name="gstin" kind="code" label={t('shop.gstin')} />
          <FormField
            multiline
            form={form}
            name="address"
            label={t('shop.address')}
            hint={t('customers.addressHint')}
          />
        </Card>
      </Sides>
    </FormScreen>
  );
}

function SavedCustomerForm({ customerId }) {
  const { t } = useTranslation();
  return (
    <RecordGate
      query={useCustomerToEdit(customerId)}
      title={t('customers.edit')}
      missing={t('customers.missing')}
    >
      {(customer) => <CustomerForm customer={customer} />}
    </RecordGate>
  );
}

// With no `customerId` it adds a customer, starting from any `name` or `phone`.
export function CustomerFormScreen({ route: { params: { customerId, name, phone } = {} } }) {
  return customerId ? (
    <SavedCustomerForm customerId={customerId} />
  ) : (
    <CustomerForm customer={{ name, phone }} />
  );
}
