import { StyleSheet } from 'react-native';
import { colors, radius, shadow, space } from '../../styles/theme.js';
import { View } from './primitives';

// `gap` is a key of the theme's space, or 'none'.
export function Row({ gap = 'sm', wrap, grow, style, ...props }) {
  return <View {...props} style={[styles.row, gaps[gap], wrap && styles.wrap, grow && styles.grow, style]} />;
}

export function Column({ gap = 'md', grow, style, ...props }) {
  return <View {...props} style={[gaps[gap], grow && styles.grow, style]} />;
}

// `flush` leaves out the padding, for a card of ListRows.
export function Card({ flush, style, ...props }) {
  return <View {...props} style={[styles.card, !flush && styles.padded, style]} />;
}

const gaps = StyleSheet.create(Object.fromEntries(Object.entries(space).map(([key, gap]) => [key, { gap }])));
const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
  card: {
    backgroundColor: colors.surface,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    overflow: 'hidden',
    ...shadow.faint,
  },
  padded: { padding: space.lg, gap: space.md },
});
