import pick from 'lodash/pick.js';
import { customerRules } from '../../core/khata/customerRules.js';
import { createCustomers } from '../../services/khata/customers.js';
import { useForm } from '../common/useForm.js';
import { useService } from '../common/useService.js';

const RULES = pick(customerRules, ['name', 'phone', 'creditLimitPaise']);

// `typed` is what was being searched for, which is a phone number or a name.
export function useNewCustomerForm(typed, onSaved) {
  const customers = useService(createCustomers);
  return useForm({
    rules: RULES,
    initial: /^[+\d\s-]+$/.test(typed) ? { phone: typed } : { name: typed },
    onSave: async (values) => onSaved(await customers.save(values)),
  });
}
