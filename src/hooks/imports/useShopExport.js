import { createFiles } from '../../context/files.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { createShopExport } from '../../services/imports/shopExport.js';
import { useObservable } from '../common/useObservable.js';
import { useService } from '../common/useService.js';
import { useToast } from '../common/useToast.js';

// An export outlives the screen that began it, and every screen that asks sees the same one.
export function useShopExport() {
  const { t } = useTranslation();
  const shopExport = useService(createShopExport);
  const files = useService(createFiles);
  const toast = useToast();
  const percent = useObservable(shopExport.percent);
  return {
    percent,
    busy: percent !== null,
    start: () => shopExport.run(t, files).catch((error) => toast.fail(error, 'imports.exportFailed')),
    cancel: shopExport.cancel,
  };
}
