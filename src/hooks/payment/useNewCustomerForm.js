import pick from 'lodash/pick.js';
import { customerRules } from '../../core/khata/customerRules.js';
import { isPhoneLike } from '../../core/search/customerSearch.js';
import { createCheckout } from '../../services/billing/checkout.js';
import { createCustomers } from '../../services/khata/customers.js';
import { useCounterForm } from '../billing/useCounterForm.js';
import { useService } from '../common/useService.js';

const RULES = pick(customerRules, ['name', 'phone', 'creditLimitPaise', 'gstin', 'stateCode']);

// `typed` is what was being searched for, which is a phone number or a name.
export function useNewCustomerForm(typed) {
  const customers = useService(createCustomers);
  const { chooseCustomer } = useService(createCheckout).actions;
  return useCounterForm({
    rules: RULES,
    initial: isPhoneLike(typed) ? { phone: typed } : { name: typed },
    onSave: async (values) => chooseCustomer((await customers.save(values)).id),
  });
}
