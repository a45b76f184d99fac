import { StyleSheet } from 'react-native';
import { radius, space, tones } from '../../styles/theme.js';
import { View } from './primitives';

// `share` runs from 0 to 1.
export function Progress({ label, share }) {
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: space.sm,
    borderRadius: radius.round,
    backgroundColor: tones.primary.border,
    overflow: 'hidden',
  },
  done: { flex: 1, minWidth: space.sm, backgroundColor: tones.primary.solid },
});
