import { StyleSheet } from 'react-native';
import { TEXT_SCALE } from '../../styles/theme.js';
import { Column } from '../common/Layout.js';

// The figures at the right of a row. They never take more than their share from the name.
export const Trailing = ({ children }) => (
  <Column gap="none" style={styles.trailing}>
    {children}
  </Column>
);

const styles = StyleSheet.create({
  trailing: { maxWidth: `${Math.round(42 * TEXT_SCALE)}%`, alignItems: 'flex-end' },
});
