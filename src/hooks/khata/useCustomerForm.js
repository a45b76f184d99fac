import { useState } from 'react';
import { customerRules } from '../../core/khata/customerRules.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { KHATA_TOPICS } from '../../services/khata/balances.js';
import { createCustomers } from '../../services/khata/customers.js';
import { useAttempt } from '../common/useAttempt.js';
import { useConfirm } from '../common/useConfirm.js';
import { useForm } from '../common/useForm.js';
import { useService } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';
import { useToast } from '../common/useToast.js';

// What the form starts from: a customer with `hasOpeningBalance`, or null if there is none with this id.
export function useCustomerToEdit(customerId) {
  const customers = useService(createCustomers);
  return useStoreQuery({
    key: ['customerToEdit', customerId],
    watch: ['customers', ...KHATA_TOPICS],
    async read() {
      const customer = await customers.get(customerId);
      return customer && { ...customer, hasOpeningBalance: await customers.hasOpeningBalance(customer.id) };
    },
  });
}

// `phoneHolder` is { customerId, name } after a save that met someone else's phone number.
export function useCustomerForm(customer, onSaved) {
  const customers = useService(createCustomers);
  const [phoneHolder, setPhoneHolder] = useState(null);
  const form = useForm({
    rules: customerRules,
    initial: customer,
    async onSave(values, edited) {
      // An edit leaves what another device changed meanwhile. A GSTIN and its state go together.
      const { gstin, stateCode, openingBalancePaise } = values;
      const gst = ('gstin' in edited || 'stateCode' in edited) && { gstin, stateCode };
      const fields = customer.id ? { ...edited, ...gst, openingBalancePaise, id: customer.id } : values;
      try {
        onSaved(await customers.save(fields));
      } catch (error) {
        setPhoneHolder(error.field === 'phone' ? error.values : null);
        throw error;
      }
    },
  });
  return { form, phoneHolder };
}

export function useDeleteCustomer(customer, onDeleted) {
  const { t } = useTranslation();
  const customers = useService(createCustomers);
  const confirm = useConfirm();
  const toast = useToast();
  const ask = () =>
    confirm({
      title: t('customers.delete'),
      message: t('customers.deleteQuestion', { name: customer.name }),
      confirmLabel: t('common.delete'),
      tone: 'danger',
    });
  return async () => {
    // With a balance the service refuses and says why, so there is nothing to ask.
    if (customer.balancePaise !== 0 || (await ask()))
      customers.remove(customer.id).then(onDeleted, toast.fail);
  };
}

// A customer with only a name, made in the middle of another task.
export function useAddCustomer(onAdded) {
  const customers = useService(createCustomers);
  const { attempt, busy } = useAttempt();
  return { busy, add: (name) => attempt(async () => onAdded(await customers.save({ name }))) };
}
