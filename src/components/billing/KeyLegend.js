import { StyleSheet } from 'react-native';
import { colors, space } from '../../styles/theme.js';
import { KeyHint } from '../common/KeyHint.js';
import { Row } from '../common/Layout.js';
import { Text } from '../common/Text.js';

// `entries` are [keys, what they do].
export function KeyLegend({ entries }) {
  return (
    <Row wrap style={styles.legend}>
      {entries.map(([keys, label]) => (
        <Row key={keys} gap="xs" style={styles.entry}>
          <KeyHint keys={keys} />
          <Text variant="small" tone="neutral">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: {
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  entry: { marginRight: space.sm },
});
