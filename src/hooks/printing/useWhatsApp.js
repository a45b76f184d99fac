import { createDocuments } from '../../context/printing.js';
import { whatsAppLink } from '../../core/receipt/whatsAppLink.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { useService } from '../common/useService.js';
import { useToast } from '../common/useToast.js';

// send({ phone, text }) drafts the text in that number's chat, or asks for a chat if there is no number.
export function useWhatsApp() {
  const { t } = useTranslation();
  const documents = useService(createDocuments);
  const toast = useToast();

  async function send(message) {
    try {
      await documents.openLink(whatsAppLink(message));
    } catch {
      toast.show(t('printing.whatsAppFailed'), { tone: 'danger' });
    }
  }

  return { send };
}
