import { useEffect, useEffectEvent } from 'react';
import { billSlip } from '../../core/receipt/billSlip.js';
import { slipHtml } from '../../core/receipt/slipHtml.js';
import { slipText } from '../../core/receipt/slipText.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { useIsShown } from '../common/useIsShown.js';
import { runShortcut, useKeys } from '../scanner/useKeys.js';
import { usePrintJob } from './usePrintJob.js';
import { useSharePdf } from './useSharePdf.js';
import { useWhatsApp } from './useWhatsApp.js';

export function useBillActions({ bill, reprint, justSaved }) {
  const { t, i18n } = useTranslation();
  const shown = useIsShown();
  const printing = usePrintJob(`bill:${bill.id}`, { showsStatus: shown });
  const whatsApp = useWhatsApp();
  const pdf = useSharePdf();

  const title = t('printing.billTitle', { billNo: bill.billNo });
  const slipOf = (marked) => billSlip(bill, { t, language: i18n.language, reprint: marked });
  // A bill has one original. Whatever follows it onto paper is marked.
  const isReprint = Boolean(reprint || printing.job?.printed);
  const request = () => ({
    title,
    slip: slipOf(isReprint),
    isBill: true,
    billStatus: bill.status,
    original: !isReprint && bill.status !== 'cancelled',
    takesCash: bill.paidCashPaise > 0,
  });
  const print = () => printing.print(request());

  const onSaved = useEffectEvent(() => printing.printAutomatically(request()));
  useEffect(() => {
    // After the screen has been drawn, and even if the next scan has closed it by then.
    if (justSaved) setTimeout(() => onSaved(), 0);
  }, [justSaved, bill.id]);

  // A job that failed before the bill was cancelled would print it unmarked, and with its QR.
  const outdated = printing.job?.state === 'failed' && printing.job.billStatus !== bill.status;
  const onOutdated = useEffectEvent(() => printing.close());
  useEffect(() => {
    if (outdated) onOutdated();
  }, [outdated]);

  useKeys((press) => runShortcut({ 'Ctrl+p': () => press.repeat || print() }, press));

  return {
    job: printing.job,
    printing: printing.busy,
    makingPdf: pdf.busy,
    isReprint,
    print,
    sendByWhatsApp: () => whatsApp.send({ phone: bill.buyer?.phone, text: slipText(slipOf(reprint)) }),
    sharePdf: () => pdf.share({ title, html: slipHtml(slipOf(reprint)) }),
  };
}
