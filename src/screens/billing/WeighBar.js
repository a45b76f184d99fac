import { StyleSheet } from 'react-native';
import { LineWeights } from '../../components/billing/QuickWeights.js';
import { View } from '../../components/common/primitives';
import { Text } from '../../components/common/Text.js';
import { isLoose } from '../../core/stock/units.js';
import { useSettledCounterState } from '../../hooks/billing/useCounter.js';
import { colors, space } from '../../styles/theme.js';

// A card adds a whole kilo, and on a phone the grid hides the cart's line where that is changed.
export function WeighBar({ actions }) {
  const { cart, activeLineId } = useSettledCounterState();
  const line = cart.lines.find(({ id }) => id === activeLineId);
  if (!line || !isLoose(line.unit)) return null;
  return (
    <View style={styles.bar}>
      <Text variant="label" numberOfLines={1}>
        {line.name}
      </Text>
      <LineWeights line={line} onWeigh={actions.weigh} onEdit={actions.edit} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.surface,
  },
});
