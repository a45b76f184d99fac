import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { Column, Row } from '../../components/common/Layout.js';
import { useIsWide } from '../../hooks/common/useIsWide.js';
import { useBillActions } from '../../hooks/printing/useBillActions.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { PrintStatus } from './PrintStatus.js';

export function BillActions({ bill, reprint = false, justSaved = false }) {
  const { t } = useTranslation();
  const wide = useIsWide();
  const actions = useBillActions({ bill, reprint, justSaved });
  return (
    <Column gap="sm">
      <PrintStatus job={actions.job} onRetry={actions.print} />
      <Row wrap>
        <Button
          small
          kind="tinted"
          icon="print-outline"
          label={t(actions.isReprint ? 'printing.reprint' : 'printing.print')}
          keys={wide ? 'Ctrl+P' : undefined}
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

const styles = StyleSheet.create({
  // Each keeps the width of its label, so that "WhatsApp" never breaks on a small phone.
  button: { flexGrow: 1 },
});
