import { encodeSlip } from '../../core/receipt/escpos/encodeSlip.js';
import { needsTypeface } from '../../core/receipt/paper/layOutPaper.js';
import { PrintError } from '../../core/receipt/printers.js';
import { printPage } from '../../core/receipt/printPage.js';
import { slipHtml } from '../../core/receipt/slipHtml.js';
import { createPrinterPort } from './printerPort.js';

// The two ways onto paper. `chosen` is the printer settings.
export function createSlipPrinter({ links, documents, loadTypeface }) {
  const port = createPrinterPort({ links });
  let loading = null;

  function getTypeface() {
    loading ??= loadTypeface().catch((error) => {
      loading = null;
      throw new PrintError('noFont', error);
    });
    return loading;
  }

  return {
    // Resolves to the letters that could not be printed.
    async send({ slip, original, takesCash }, chosen) {
      const { bytes, missing } = encodeSlip(slip, {
        ...chosen,
        typeface: needsTypeface(slip, chosen) ? await getTypeface() : null,
        copies: original ? chosen.copies : 1,
        openDrawer: Boolean(original && takesCash && chosen.cashDrawer),
      });
      await port.printBytes(chosen.device.id, bytes, chosen);
      return missing;
    },

    showDialog({ title, slip, language }, { paperWidth: rollMm }) {
      const page = printPage({ title, body: slipHtml(slip), language, rollMm });
      return documents.printRoll({ title, page, rollMm });
    },

    // Reading the font takes a cheap phone a moment. If it fails here, the first bill tries again and says so.
    warmUp: () =>
      getTypeface().then(
        (typeface) => void typeface.shape('कुल ₹0'),
        () => {},
      ),

    close: port.close,
  };
}
