import { StyleSheet } from 'react-native';
import { Column } from '../common/Layout.js';
import { Text } from '../common/Text.js';

// A caption over its figure.
export function Figure({ label, value, variant = 'strong', tone, style, testID }) {
  return (
    <Column gap="none" style={[styles.figure, style]}>
      <Text variant="caption" tone="neutral">
        {label}
      </Text>
      <Text variant={variant} tone={tone} testID={testID}>
        {value}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, flexShrink: 1 },
});
