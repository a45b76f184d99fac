import { statementSlip } from '../../core/khata/khataSlips.js';
import { statementDocument } from '../../core/khata/statementDocument.js';
import { slipText } from '../../core/receipt/slipText.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { KHATA_TOPICS } from '../../services/khata/balances.js';
import { createKhata } from '../../services/khata/khata.js';
import { useService, useServices } from '../common/useService.js';
import { useShop } from '../common/useShop.js';
import { useStoreQuery } from '../common/useStoreQuery.js';
import { useLetterhead } from '../printing/useLetterhead.js';
import { useSharePdf } from '../printing/useSharePdf.js';
import { useWhatsApp } from '../printing/useWhatsApp.js';

export function useStatement(customer, period) {
  const { t } = useTranslation();
  const shop = useShop();
  const { logo } = useLetterhead();
  const { clock } = useServices();
  const khata = useService(createKhata);
  const { share, busy } = useSharePdf();
  const whatsApp = useWhatsApp();
  const query = useStoreQuery({
    key: ['statement', customer.id, period],
    watch: KHATA_TOPICS,
    read: () => khata.statement(customer.id, period),
  });
  return {
    query,
    busy,
    send: () =>
      whatsApp.send({
        phone: customer.phone,
        text: slipText(statementSlip(t, { shop, customer, statement: query.data })),
      }),
    share: () =>
      share(statementDocument(t, { shop, logo, customer, statement: query.data, nowMs: clock.now() })),
  };
}
