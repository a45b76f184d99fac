import { StyleSheet, useWindowDimensions } from 'react-native';
import { size, space } from '../../styles/theme.js';
import { View } from './primitives';

// Two groups of cards: side by side on a wide window, and otherwise one under the other. Each child is a group.
export function Sides({ children: [first, second] }) {
  const wide = useWindowDimensions().width >= size.wide;
  return (
    <View style={[styles.cards, wide && styles.across]}>
      <View style={[styles.cards, wide && styles.half]}>{first}</View>
      <View style={[styles.cards, wide && styles.half]}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.lg },
  across: { flexDirection: 'row' },
  half: { flex: 1 },
});
