import { encodeSlip } from '../../../src/core/receipt/escpos/encodeSlip.js';
import { GST_SHOP, HINDI_NAMES, billFrom, linesNamed, slipFor } from '../../support/receipts.js';

// The same jobs for each engine, as arrays of bytes.
export function sampleJobs(typeface) {
  const lines = linesNamed([...HINDI_NAMES, 'क\u095dी Café', 'राष्ट्रीयकृत'.repeat(5), 'Tea ચા கோதுமை 茶']);
  const bill = billFrom({ shop: GST_SHOP, lines, paidBy: 'credit', customerName: 'सुनीता' });
  return [
    { language: 'hi', paperWidth: 58 },
    { language: 'hi', paperWidth: 58, insetWords: true },
    { language: 'en', paperWidth: 80, asImage: true, olderImages: true },
  ].map((options) => Array.from(encodeSlip(slipFor(bill, options), { typeface, ...options }).bytes));
}
