import { StyleSheet } from 'react-native';
import { colors, space } from '../../styles/theme.js';
import { Text } from './Text.js';

export function KeyHint({ keys }) {
  return (
    <Text aria-hidden variant="small" tone="neutral" style={styles.key}>
      {keys}
    </Text>
  );
}

const styles = StyleSheet.create({
  key: {
    paddingHorizontal: space.xs,
    borderRadius: space.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
