import { memo } from 'react';
import { SlipView } from '../../components/printing/SlipView.js';
import { billSlip } from '../../core/receipt/billSlip.js';
import { useDeviceSetting } from '../../hooks/common/useDeviceSettings.js';
import { useLetterhead } from '../../hooks/printing/useLetterhead.js';
import { useWords } from '../../hooks/printing/usePrintJob.js';
import { usePrintState } from '../../hooks/printing/usePrintState.js';

export function SlipPreview({ slip, label }) {
  const [paperWidth] = useDeviceSetting('paperWidth');
  return <SlipView slip={slip} paperWidth={paperWidth} label={label} />;
}

const Paper = memo(function Paper({ bill, printState }) {
  const words = useWords();
  const { logo } = useLetterhead();
  return (
    <SlipPreview slip={billSlip(bill, { ...words, logo, printState })} label={words.t('printing.preview')} />
  );
});

function NextPrint({ bill }) {
  const printState = usePrintState(bill);
  return printState && <Paper bill={bill} printState={printState} />;
}

// What would print next. A bill that was `justSaved` stays as it was issued, while its customer may be scanning its QR.
export const BillPreview = ({ bill, justSaved }) =>
  justSaved ? <Paper bill={bill} printState="never" /> : <NextPrint bill={bill} />;

export const ReturnPreview = ({ document, ...props }) => <BillPreview bill={document} {...props} />;
