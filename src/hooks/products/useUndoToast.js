import { useTranslation } from '../../locales/useTranslation.js';
import { useToast } from '../common/useToast.js';

// Gives `tell(message, undo)`, which says what was done and offers to undo it.
export function useUndoToast() {
  const { t } = useTranslation();
  const toast = useToast();
  return (message, undo) =>
    toast.show(message, { action: { label: t('common.undo'), onPress: () => undo().catch(toast.fail) } });
}
