import { Platform, StyleSheet } from 'react-native';
import { colors, radius, shadow, size, space, TEXT_SCALE } from '../../styles/theme.js';
import { View } from './primitives';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const ARROW_STEPS = { ArrowLeft: -1, ArrowRight: 1 };

// A few equal choices on one track. `options` are { value, label }.
export function Segments({ label, options, value, onChange, onSubmitEditing, ref }) {
  const tabStop = Math.max(
    0,
    options.findIndex((option) => option.value === value),
  );

  // In a browser the track is one stop for Tab, the arrows choose and Enter saves, as with its own radio buttons.
  const keysAt = (at) => ({
    tabIndex: at === tabStop ? 0 : -1,
    onKeyDown(event) {
      const { key, altKey, currentTarget } = event;
      if (key === 'Enter' && onSubmitEditing && options[at].value === value) {
        event.preventDefault();
        onSubmitEditing();
      }
      const next = at + ARROW_STEPS[key];
      if (altKey || !options[next]) return;
      currentTarget.parentElement.children[next].focus();
      onChange(options[next].value);
    },
  });

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option, at) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            ref={at === tabStop ? ref : undefined}
            {...(Platform.OS === 'web' && keysAt(at))}
            role="radio"
            label={option.label}
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, selected && styles.selected]}>
              <Text center variant="label" tone={selected ? 'primary' : 'neutral'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

// With large text, a long word takes more than its share rather than break.
const share = TEXT_SCALE > 1 ? { flexGrow: 1, flexShrink: 1 } : { flex: 1 };
const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.card, backgroundColor: colors.hairline },
  target: { ...share, minHeight: size.target, padding: space.xs, borderRadius: radius.card },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: radius.input },
  selected: { backgroundColor: colors.surface, ...shadow.faint },
});
