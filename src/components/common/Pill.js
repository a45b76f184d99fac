import { StyleSheet } from 'react-native';
import { radius, space, tones } from '../../styles/theme.js';
import { Text } from './Text.js';

export function Pill({ label, tone = 'neutral', solid, style }) {
  return (
    <Text
      variant="small"
      tone={solid ? 'onSolid' : tone}
      numberOfLines={1}
      style={[styles.pill, { backgroundColor: tones[tone][solid ? 'solid' : 'tint'] }, style]}
    >
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: space.sm, paddingVertical: 1, borderRadius: radius.card, overflow: 'hidden' },
});
