import { useDeferredValue, useMemo } from 'react';
import { SlipView } from '../../components/printing/SlipView.js';
import { billSlip } from '../../core/receipt/billSlip.js';
import { usePrinterSettings } from '../../hooks/printing/usePrinterSettings.js';
import { useTranslation } from '../../locales/useTranslation.js';

const FIRST_SCREEN_ROWS = 32;

export function BillPreview({ bill, reprint = false }) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const { paperWidth } = usePrinterSettings().settings;
  const slip = useMemo(() => billSlip(bill, { t, language, reprint }), [bill, t, language, reprint]);
  // A long bill's tail and the QR come a frame later, so that the screen opens at once.
  const whole = useDeferredValue(true, false);
  const rows = whole ? slip : slip.slice(0, FIRST_SCREEN_ROWS).filter(({ kind }) => kind !== 'qr');
  return <SlipView slip={rows} paperWidth={paperWidth} label={t('printing.preview')} />;
}
