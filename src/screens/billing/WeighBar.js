import { StyleSheet } from 'react-native';
import { LineChoices } from '../../components/billing/LineChoices.js';
import { Icon } from '../../components/common/Icon.js';
import { View } from '../../components/common/primitives';
import { Text } from '../../components/common/Text.js';
import { Touchable } from '../../components/common/Touchable.js';
import { isWeighed } from '../../core/billing/cartLine.js';
import { NEVER, useCounterState } from '../../hooks/billing/useCounter.js';
import { useCatalogue } from '../../hooks/common/useCatalogue.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, size, space } from '../../styles/theme.js';
import { quantityText } from '../../utils/quantityText.js';

// A card adds a whole kilo or one piece, and on a phone the grid hides the cart's line where that is changed.
export function WeighBar({ actions }) {
  const { t } = useTranslation();
  const { catalogue } = useCatalogue();
  const line = useCounterState(NEVER, ({ cart, activeLineId }) =>
    cart.lines.find(({ id }) => id === activeLineId),
  );
  const packs = line && catalogue.get(line.productId)?.packs;
  if (!line || !(isWeighed(line) || packs?.length > 0)) return null;
  return (
    <View style={styles.bar}>
      <Touchable onPress={() => actions.edit(line)} style={styles.line}>
        <Text grow variant="label" numberOfLines={1}>
          {line.name}
        </Text>
        <Text variant="label" tone="primary">
          {quantityText(t, line.qtyMilli, line.packName ?? line.unit)}
        </Text>
        <Icon name="create-outline" size={20} tone="primary" />
      </Touchable>
      <LineChoices line={line} packs={packs} actions={actions} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.md,
    paddingBottom: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  line: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
