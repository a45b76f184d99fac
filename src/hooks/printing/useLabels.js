import sumBy from 'lodash/sumBy.js';
import { useState } from 'react';
import { labelSheetHtml, labelSlip, sheetFor } from '../../core/receipt/labels.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { createLabels } from '../../services/printing/labels.js';
import { useAttempt } from '../common/useAttempt.js';
import { useIsShown } from '../common/useIsShown.js';
import { useService } from '../common/useService.js';
import { useShop } from '../common/useShop.js';
import { useStoreQuery } from '../common/useStoreQuery.js';
import { useLetterhead } from './useLetterhead.js';
import { usePrintJob } from './usePrintJob.js';
import { useSharePdf } from './useSharePdf.js';

// choose([{ productId, count, expiryDay }]) says what the Labels screen will show.
export const useChooseLabels = () => useService(createLabels).choose;

export function useLabels() {
  const { t } = useTranslation();
  const service = useService(createLabels);
  const context = { t, shop: useShop(), fssai: useLetterhead().fssai };
  const printing = usePrintJob({ showsStatus: useIsShown() });
  const pdf = useSharePdf();
  const { attempt } = useAttempt();
  const query = useStoreQuery({ key: ['labels'], watch: service.topics, read: service.read });
  const [edits, setEdits] = useState({});

  const labels = query.data?.map((label, at) => ({ ...label, ...edits[at] }));
  const wanted = labels?.filter(({ count }) => count > 0) ?? [];
  const slipOf = (label) => labelSlip(label, context);
  const title = t('printing.labels.title');
  const registered = () => attempt(() => service.register(wanted));

  return {
    query,
    labels,
    total: sumBy(wanted, 'count'),
    sheet: sheetFor(wanted),
    slipOf,
    change: (at, changes) => setEdits((all) => ({ ...all, [at]: { ...all[at], ...changes } })),
    job: printing.job,
    printing: printing.busy,
    makingSheet: pdf.busy,
    print: async () =>
      (await registered()) &&
      printing.print({ title, slips: wanted.map((label) => ({ slip: slipOf(label), copies: label.count })) }),
    makeSheet: async (skipped) =>
      (await registered()) && pdf.share({ title, html: labelSheetHtml(wanted, context, skipped) }),
  };
}
