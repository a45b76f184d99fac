import { StyleSheet } from 'react-native';
import { Text } from '../common/Text.js';

const NOTHING = '—';
const ARROW = ' → ';

// A value as it is and as it will be.
export function Change({ label, before, after }) {
  return (
    <Text variant="caption" tone="neutral" style={styles.change}>
      {label ? `${label}: ` : null}
      {before || NOTHING}
      {ARROW}
      <Text variant="label" tone="primary">
        {after || NOTHING}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  change: { flexShrink: 1 },
});
