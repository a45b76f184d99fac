import { useTranslation } from '../../locales/useTranslation.js';
import { createCustomers } from '../../services/khata/customers.js';
import { useAttempt } from '../common/useAttempt.js';
import { useService } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';
import { useToast } from '../common/useToast.js';

// `joined` are the customers who were merged into this one.
export function useMerging(customerId) {
  const { t } = useTranslation();
  const customers = useService(createCustomers);
  const toast = useToast();
  const { attempt, busy } = useAttempt();
  const query = useStoreQuery({
    key: ['mergedInto', customerId],
    watch: ['customers', 'mergedRecords'],
    read: () => customers.mergedInto(customerId),
  });

  const separate = ({ id, name }) =>
    attempt(async () => {
      await customers.undoMerge(id);
      toast.show(t('customers.separated', { name }));
    });

  const merge = (gone, kept) =>
    attempt(async () => {
      await customers.merge({ goneId: gone.id, keptId: kept.id });
      const action = { label: t('common.undo'), onPress: () => separate(gone) };
      toast.show(t('customers.merged', { name: kept.name }), { action });
    });

  return { joined: query.data ?? [], merge, separate, busy };
}
