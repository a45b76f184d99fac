import { statementDocument } from '../../core/khata/statementDocument.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { createKhata } from '../../services/khata/khata.js';
import { useService, useServices } from '../common/useService.js';
import { useShop } from '../common/useShop.js';
import { useStoreQuery } from '../common/useStoreQuery.js';
import { useSharePdf } from '../printing/useSharePdf.js';

export function useStatement(customer, period) {
  const { t } = useTranslation();
  const shop = useShop();
  const { clock } = useServices();
  const khata = useService(createKhata);
  const { share, busy } = useSharePdf();
  const query = useStoreQuery({
    key: ['statement', customer.id, period],
    watch: ['ledgerEntries', 'bills'],
    read: () => khata.statement(customer.id, period),
  });
  return {
    query,
    busy,
    share: () => share(statementDocument(t, { shop, customer, statement: query.data, nowMs: clock.now() })),
  };
}
