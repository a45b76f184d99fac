import { createPrinting } from '../../context/printing.js';
import { testSlip } from '../../core/receipt/testSlip.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { printerSettingsFrom } from '../../services/printing/printerSettings.js';
import { useDeviceSetting } from '../common/useDeviceSettings.js';
import { useService } from '../common/useService.js';
import { useToast } from '../common/useToast.js';
import { usePrintSlip } from './usePrintSlip.js';

export function usePrinterSettings() {
  const queue = useService(createPrinting);
  const toast = useToast();
  const [printer] = useDeviceSetting('printer');
  const [paperWidth] = useDeviceSetting('paperWidth');
  return {
    settings: printerSettingsFrom(printer, paperWidth),
    change: (changes) => queue.changeSettings(changes).catch(toast.fail),
    openPicker: () => queue.openPicker(),
  };
}

export function useTestPage(options) {
  const { t } = useTranslation();
  const { settings } = usePrinterSettings();
  const { print, ...status } = usePrintSlip({ id: 'test-page', ...options });
  return {
    ...status,
    print: () => print({ title: t('receipt.test.title'), slip: testSlip({ t, ...settings }) }),
  };
}
