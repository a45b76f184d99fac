import { billSlip, kindOf, nameOf } from '../../core/receipt/billSlip.js';
import { invoiceHtml } from '../../core/receipt/invoiceHtml.js';
import { slipText } from '../../core/receipt/slipText.js';
import { useIsShown } from '../common/useIsShown.js';
import { runShortcut, useKeys } from '../scanner/useKeys.js';
import { useLetterhead } from './useLetterhead.js';
import { usePrintJob, useWords } from './usePrintJob.js';
import { usePrintState } from './usePrintState.js';
import { useSharePdf } from './useSharePdf.js';
import { useWhatsApp } from './useWhatsApp.js';

// For a saved bill or return.
export function useBillActions({ bill, justSaved }) {
  const words = useWords();
  const printing = usePrintJob({ id: bill.id, showsStatus: useIsShown() });
  const printState = usePrintState(bill, justSaved) ?? 'never';
  const { logo } = useLetterhead();
  const whatsApp = useWhatsApp();
  const pdf = useSharePdf();

  const options = { ...words, printState, justSaved, logo };
  const print = () =>
    printing.print({ kind: kindOf(bill), title: nameOf(bill, words.t), isOwed: printState !== 'sent' });
  useKeys((press) => runShortcut({ 'Ctrl+p': () => press.repeat || print() }, press));

  return {
    job: printing.job,
    printing: printing.busy,
    makingPdf: pdf.busy,
    printState,
    print,
    sendByWhatsApp: () =>
      whatsApp.send({ phone: bill.buyer?.phone, text: slipText(billSlip(bill, options)) }),
    sharePdf: () => pdf.share({ title: nameOf(bill, words.t), html: invoiceHtml(bill, options) }),
  };
}
