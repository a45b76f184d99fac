import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { Column, Row } from '../../components/common/Layout.js';
import { slipHtml } from '../../core/receipt/slipHtml.js';
import { slipText } from '../../core/receipt/slipText.js';
import { useIsShown } from '../../hooks/common/useIsShown.js';
import { usePrintSlip } from '../../hooks/printing/usePrintSlip.js';
import { useSharePdf } from '../../hooks/printing/useSharePdf.js';
import { useWhatsApp } from '../../hooks/printing/useWhatsApp.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { PrintStatus } from './PrintStatus.js';

export function PaperButtons({ actions, printLabel, printKeys, children }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      {children}
      <PrintStatus job={actions.job} onRetry={actions.print} />
      <Row wrap>
        <Button
          small
          kind="tinted"
          icon="print-outline"
          label={printLabel}
          keys={printKeys}
          busy={actions.printing}
          onPress={actions.print}
          style={styles.button}
        />
        <Button
          small
          kind="outlined"
          tone="success"
          icon="logo-whatsapp"
          label={t('printing.whatsApp')}
          onPress={actions.sendByWhatsApp}
          style={styles.button}
        />
        <Button
          small
          kind="outlined"
          tone="neutral"
          icon="document-text-outline"
          label={t('printing.pdf')}
          busy={actions.makingPdf}
          onPress={actions.sharePdf}
          style={styles.button}
        />
      </Row>
    </Column>
  );
}

// Print, WhatsApp and PDF for any slip that has no print state of its own.
export function SlipActions({ title, slip, phone }) {
  const { t } = useTranslation();
  const printing = usePrintSlip({ showsStatus: useIsShown() });
  const whatsApp = useWhatsApp();
  const pdf = useSharePdf();
  const actions = {
    job: printing.job,
    printing: printing.busy,
    makingPdf: pdf.busy,
    print: () => printing.print({ title, slip }),
    sendByWhatsApp: () => whatsApp.send({ phone, text: slipText(slip) }),
    sharePdf: () => pdf.share({ title, html: slipHtml(slip) }),
  };
  return <PaperButtons actions={actions} printLabel={t('printing.print')} />;
}

const styles = StyleSheet.create({
  // Each keeps the width of its label, so that "WhatsApp" never breaks on a small phone.
  button: { flexGrow: 1 },
});
