import { StyleSheet } from 'react-native';
import { colors, HAS_MOUSE, radius, size, space, tones } from '../../styles/theme.js';
import { Icon } from './Icon.js';
import { ScrollView, View } from './primitives';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

// With `selected` true or false it is one of several choices; without, a small button.
export function Chip({ label, icon, selected, ...props }) {
  const ink = selected ? 'onSolid' : 'neutral';
  const choice = selected === undefined ? {} : { role: 'radio', 'aria-checked': selected };
  return (
    <Touchable label={label} {...choice} {...props} style={styles.target}>
      <View style={[styles.chip, selected && styles.selected]}>
        {icon ? <Icon name={icon} size={16} tone={ink} /> : null}
        <Text variant="label" tone={ink} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

// `options` are { value, label }. They wrap, or with `scroll` stay on one line.
export function Chips({ label, options, value, onChange, scroll, style, ref }) {
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.row, !scroll && styles.wrap, style]}>
      {options.map((option, at) => (
        <Chip
          key={String(option.value)}
          ref={at === 0 ? ref : undefined}
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!scroll) return chips;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroll}>
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, justifyContent: 'center', borderRadius: radius.chip },
  chip: {
    minWidth: size.target,
    minHeight: HAS_MOUSE ? 32 : 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: tones.primary.solid, borderColor: tones.primary.solid },
  row: { flexDirection: 'row', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
  scroll: { flexGrow: 0, flexShrink: 0, maxWidth: '100%' },
});
