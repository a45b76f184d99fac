import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePrintQueue } from '../../hooks/printing/usePrintQueue.js';
import { radius, shadow, size, space } from '../../styles/theme.js';
import { PrinterPicker } from './PrinterPicker.js';
import { PrintStatus } from './PrintStatus.js';

// Over any screen: the picker, and news of a job whose own screen has gone. The news never takes the focus.
export function PrintingHost() {
  const { pickerOpen, unattended } = usePrintQueue();
  const { top } = useSafeAreaInsets();
  if (pickerOpen) return <PrinterPicker />;
  if (unattended.length === 0) return null;
  return (
    <View style={[styles.lane, { top: top + space.xs }]}>
      <View style={styles.card}>
        <PrintStatus named job={unattended[unattended.length - 1]} />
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
  card: { width: '100%', maxWidth: size.dialog, borderRadius: radius.input, ...shadow.raised },
});
