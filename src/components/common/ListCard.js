import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../styles/theme.js';
import { ListRow } from './ListRow.js';

// A ListRow that stands alone on the page, lined up with the cards above it.
export const ListCard = (props) => <ListRow {...props} style={styles.card} />;

const styles = StyleSheet.create({
  card: {
    marginHorizontal: space.lg,
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
});
