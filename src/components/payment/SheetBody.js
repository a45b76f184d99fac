import { StyleSheet } from 'react-native';
import { colors, space } from '../../styles/theme.js';
import { Column } from '../common/Layout.js';
import { ScrollView } from '../common/primitives';

// The children scroll, and `foot` stays above the keyboard.
export const SheetBody = ({ foot, children }) => (
  <>
    <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.body}>
      {children}
    </ScrollView>
    <Column gap="sm" style={styles.foot}>
      {foot}
    </Column>
  </>
);

const styles = StyleSheet.create({
  body: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.sm },
  foot: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
});
