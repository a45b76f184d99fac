import { KHATA_TOPICS } from '../../services/khata/balances.js';
import { createCustomers } from '../../services/khata/customers.js';
import { useService } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';

export function useCustomerQuery(customerId) {
  const customers = useService(createCustomers);
  return useStoreQuery({
    key: ['customer', customerId],
    watch: ['customers', ...KHATA_TOPICS],
    read: () => customers.get(customerId),
    enabled: customerId != null,
  });
}

// The customer with their balancePaise. Null with no id, and until that very customer has loaded.
export function useCustomer(customerId) {
  const { data, isPlaceholderData } = useCustomerQuery(customerId);
  return customerId == null || isPlaceholderData ? null : (data ?? null);
}
