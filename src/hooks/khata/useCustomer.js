import { createCustomers } from '../../services/khata/customers.js';
import { useService } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';

export function useCustomerQuery(customerId) {
  const customers = useService(createCustomers);
  return useStoreQuery({
    key: ['customer', customerId],
    watch: ['customers', 'ledgerEntries'],
    read: () => customers.get(customerId),
    enabled: customerId != null,
  });
}

// The customer with their balancePaise. Null with no id, and until that very customer has loaded.
export function useCustomer(customerId) {
  const { data } = useCustomerQuery(customerId);
  return data && data.id === customerId ? data : null;
}
