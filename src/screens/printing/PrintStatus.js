import { StyleSheet } from 'react-native';
import { Banner } from '../../components/common/Banner.js';
import { Button } from '../../components/common/Button.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Row } from '../../components/common/Layout.js';
import { View } from '../../components/common/primitives';
import { Text } from '../../components/common/Text.js';
import { failureText, remedyLabel } from '../../components/printing/printerWords.js';
import { isPartPrinted } from '../../core/receipt/printers.js';
import { usePrintActions } from '../../hooks/printing/usePrintQueue.js';
import { usePrintRemedy } from '../../hooks/printing/usePrintRemedy.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { radius, space, tones } from '../../styles/theme.js';

const MAX_LETTERS_SHOWN = 8;

function PrintFailure({ job, named, onRetry }) {
  const { t } = useTranslation();
  const queue = usePrintActions();
  const retry = onRetry ?? (() => queue.print(job));
  const remedy = usePrintRemedy(job.reason, retry);
  return (
    <View style={styles.failure}>
      <Row gap="none" style={styles.top}>
        <View role="alert" aria-live="assertive" style={styles.words}>
          {named ? (
            <Text variant="label" tone="danger">
              {job.title}
            </Text>
          ) : null}
          <Text variant="caption" tone="danger">
            {failureText(t, job.reason, job)}
          </Text>
        </View>
        <IconButton
          icon="close"
          tone="danger"
          label={t('printing.dismiss')}
          onPress={() => queue.close(job)}
        />
      </Row>
      <Row gap="none" wrap>
        {remedy ? (
          <Button small kind="plain" tone="danger" label={remedyLabel(t, job.reason)} onPress={remedy} />
        ) : null}
        {remedy && job.reason === 'bluetoothOff' ? null : (
          <Button
            small
            kind="plain"
            tone="danger"
            label={t(isPartPrinted(job.reason) ? 'printing.printAgain' : 'common.retry')}
            onPress={retry}
          />
        )}
        <Button
          small
          kind="plain"
          tone="danger"
          label={t('printing.otherPrinter')}
          onPress={() => queue.openPicker([job])}
        />
      </Row>
    </View>
  );
}

// How a job is going, and after a failure the ways on. `named` says which job, away from its own screen.
export function PrintStatus({ job, named, onRetry }) {
  const { t } = useTranslation();
  const queue = usePrintActions();
  if (job?.state === 'failed') return <PrintFailure job={job} named={named} onRetry={onRetry} />;
  if (job?.state === 'printing') return <Banner message={t('printing.printing')} />;
  if (job?.state !== 'sent') return null;
  if (job.missing.length === 0) return <Banner tone="success" message={t('printing.sent')} />;
  return (
    <Banner
      tone="warning"
      message={t('printing.missingLetters', { letters: job.missing.slice(0, MAX_LETTERS_SHOWN).join(' ') })}
      action={{ label: t('common.ok'), onPress: () => queue.close(job) }}
    />
  );
}

const styles = StyleSheet.create({
  failure: {
    paddingLeft: space.xs,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: tones.danger.border,
    backgroundColor: tones.danger.tint,
  },
  top: { alignItems: 'flex-start' },
  words: { flex: 1, paddingLeft: space.sm, paddingTop: space.md },
});
