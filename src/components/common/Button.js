import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, size, space, tones } from '../../styles/theme.js';
import { ButtonSurface } from './ButtonSurface';
import { Icon } from './Icon.js';
import { KeyHint } from './KeyHint.js';
import { View } from './primitives';
import { inkOf, Text } from './Text.js';

const SKINS = {
  solid: (tone) => ({ backgroundColor: tone.solid }),
  tinted: (tone) => ({ backgroundColor: tone.tint, borderColor: tone.border }),
  outlined: () => ({ backgroundColor: colors.surface, borderColor: colors.border }),
  plain: () => null,
};

// `kind` is solid, tinted, outlined or plain. `keys` shows a keyboard shortcut. A long label wraps.
export function Button({ label, icon, keys, kind = 'solid', tone = 'primary', small, grow, busy, ...props }) {
  const ink = kind === 'solid' ? 'onSolid' : tone;
  return (
    <ButtonSurface
      label={label}
      aria-busy={busy}
      {...props}
      onPress={(event) => busy || props.onPress(event)}
      style={[
        styles.button,
        SKINS[kind](tones[tone]),
        small && styles.small,
        grow && styles.grow,
        props.disabled && styles.disabled,
        props.style,
      ]}
    >
      <View style={styles.content}>
        {busy && <ActivityIndicator aria-hidden size={18} color={inkOf(ink)} />}
        {icon && !busy ? <Icon name={icon} size={20} tone={ink} /> : null}
        <Text center variant={small ? 'label' : 'strong'} tone={ink} style={styles.label}>
          {label}
        </Text>
        {keys ? <KeyHint keys={keys} /> : null}
      </View>
    </ButtonSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  small: { paddingHorizontal: space.sm },
  grow: { flex: 1 },
  disabled: { opacity: 0.45 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
