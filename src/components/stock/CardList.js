import { FlatList, StyleSheet } from 'react-native';
import { colors, radius, shadow, space } from '../../styles/theme.js';
import { ListRow } from '../common/ListRow.js';

// A long list of CardRows. Only the first screenful is drawn before it shows.
export function CardList(props) {
  return (
    <FlatList
      tabIndex={0}
      initialNumToRender={9}
      maxToRenderPerBatch={5}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      {...props}
    />
  );
}

export const CardRow = ({ style, ...props }) => (
  <ListRow {...props} style={[cardStyles.card, styles.row, style]} />
);

export const cardStyles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    ...shadow.faint,
  },
});

const styles = StyleSheet.create({
  list: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
  row: { paddingHorizontal: space.md },
});
