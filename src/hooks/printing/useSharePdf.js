import { useState } from 'react';
import { createDocuments } from '../../context/printing.js';
import { printPage } from '../../core/receipt/printPage.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { useService } from '../common/useService.js';
import { useToast } from '../common/useToast.js';

// share({ title, html }) puts a body made with the html tag on A4 pages.
export function useSharePdf() {
  const { t, i18n } = useTranslation();
  const documents = useService(createDocuments);
  const toast = useToast();
  const [busy, setBusy] = useState(false);

  async function share({ title, html: body }) {
    if (busy) return;
    setBusy(true);
    try {
      await documents.sharePdf({ title, page: printPage({ title, body, language: i18n.language }) });
    } catch {
      toast.show(t('printing.pdfFailed'), { tone: 'danger' });
    }
    setBusy(false);
  }

  return { share, busy };
}
