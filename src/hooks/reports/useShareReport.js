import { itemSalesDocument, reportDocument } from '../../core/reports/reportDocument.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { quantityText } from '../../utils/quantityText.js';
import { useServices } from '../common/useService.js';
import { useShop } from '../common/useShop.js';
import { useSharePdf } from '../printing/useSharePdf.js';

export function useShareReport() {
  const { t } = useTranslation();
  const shop = useShop();
  const { clock } = useServices();
  const { share, busy } = useSharePdf();
  const quantityOf = ({ qtyMilli, unit }) => quantityText(t, qtyMilli, unit);
  return {
    busy,
    shareItems: (table) => share(itemSalesDocument(t, { ...table, shop, nowMs: clock.now() })),
    share: (report, ranking) =>
      share(reportDocument(t, { shop, report, ranking, quantityOf, nowMs: clock.now() })),
  };
}
