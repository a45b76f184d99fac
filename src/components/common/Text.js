import { StyleSheet } from 'react-native';
import { colors, tones, type } from '../../styles/theme.js';
import { BareText } from './primitives';

// `tone` is one of the theme's tones, 'muted', 'onSolid', or 'ink' for paper.
export const inkOf = (tone) => tones[tone]?.text ?? colors[tone] ?? colors.text;

export function Text({ variant = 'body', tone = 'text', center, grow, style, ...props }) {
  return (
    <BareText
      maxFontSizeMultiplier={1.5}
      {...props}
      style={[variants[variant], inks[tone], center && styles.center, grow && styles.grow, style]}
    />
  );
}

const variants = StyleSheet.create(type);
const inks = StyleSheet.create(
  Object.fromEntries(
    [...Object.keys(tones), 'text', 'muted', 'onSolid', 'ink'].map((tone) => [tone, { color: inkOf(tone) }]),
  ),
);
const styles = StyleSheet.create({
  center: { textAlign: 'center' },
  grow: { flex: 1 },
});
