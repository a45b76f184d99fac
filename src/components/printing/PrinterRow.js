import { StyleSheet } from 'react-native';
import { colors, radius, space, tones } from '../../styles/theme.js';
import { Icon } from '../common/Icon.js';
import { ListRow } from '../common/ListRow.js';

export function PrinterRow({ chosen, ...props }) {
  return (
    <ListRow
      {...props}
      aria-current={chosen}
      accessibilityState={{ selected: chosen }}
      right={chosen ? <Icon name="checkmark-circle" tone="primary" /> : null}
      style={[styles.row, chosen && styles.chosen]}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.card,
  },
  chosen: {
    backgroundColor: tones.primary.tint,
    borderColor: tones.primary.main,
    borderBottomColor: tones.primary.main,
  },
});
