import { StyleSheet } from 'react-native';
import { LineChoices } from '../../components/billing/LineChoices.js';
import { View } from '../../components/common/primitives';
import { Text } from '../../components/common/Text.js';
import { isWeighed } from '../../core/billing/cartLine.js';
import { NEVER, useCounterState } from '../../hooks/billing/useCounter.js';
import { useCatalogue } from '../../hooks/common/useCatalogue.js';
import { colors, space } from '../../styles/theme.js';

// A card adds a whole kilo or one piece, and on a phone the grid hides the cart's line where that is changed.
export function WeighBar({ actions }) {
  const { catalogue } = useCatalogue();
  const line = useCounterState(NEVER, ({ cart, activeLineId }) =>
    cart.lines.find(({ id }) => id === activeLineId),
  );
  const packs = line && catalogue.get(line.productId)?.packs;
  if (!line || !(isWeighed(line) || packs?.length > 0)) return null;
  return (
    <View style={styles.bar}>
      <Text variant="label" numberOfLines={1}>
        {line.name}
      </Text>
      <LineChoices line={line} packs={packs} actions={actions} />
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
