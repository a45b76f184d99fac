import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../components/common/Banner.js';
import { IconButton } from '../../components/common/IconButton.js';
import { View } from '../../components/common/primitives';
import { usePrintActions, usePrintQueue } from '../../hooks/printing/usePrintQueue.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { radius, shadow, size, space } from '../../styles/theme.js';
import { PrinterPicker } from './PrinterPicker.js';
import { PrintStatus } from './PrintStatus.js';
import { UnprintedDialog } from './UnprintedDialog.js';

// A failure starts as one line over the header, so that it hides nothing that the next sale needs.
function News({ job }) {
  const { t } = useTranslation();
  const queue = usePrintActions();
  const [opened, setOpened] = useState(null);
  if (job.state !== 'failed' || opened === job.id) return <PrintStatus named job={job} />;
  return (
    <>
      <Banner
        tone="danger"
        message={t('printing.notPrinted', { title: job.title })}
        action={{ label: t('printing.seeWhy'), onPress: () => setOpened(job.id) }}
        style={styles.brief}
      />
      <View style={styles.dismiss}>
        <IconButton
          icon="close"
          tone="danger"
          label={t('printing.dismiss')}
          onPress={() => queue.close(job)}
        />
      </View>
    </>
  );
}

// Over any screen: the dialogs, and news of a job whose own screen has gone. The news never takes the focus.
export function PrintingHost() {
  const { dialog, unattended } = usePrintQueue();
  const { top } = useSafeAreaInsets();
  if (dialog === 'picker') return <PrinterPicker />;
  if (dialog === 'unprinted') return <UnprintedDialog />;
  if (unattended.length === 0) return null;
  return (
    <View style={[styles.lane, { top: top + space.xs }]}>
      <View style={styles.card}>
        <News job={unattended[unattended.length - 1]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  brief: { paddingRight: size.target - space.sm },
  dismiss: { position: 'absolute', top: 0, right: 0 },
  card: {
    position: 'relative',
    width: '100%',
    maxWidth: size.dialog,
    borderRadius: radius.input,
    ...shadow.raised,
  },
});
