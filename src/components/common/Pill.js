import mapValues from 'lodash/mapValues.js';
import { StyleSheet } from 'react-native';
import { radius, space, tones } from '../../styles/theme.js';
import { Text } from './Text.js';

export function Pill({ label, tone = 'neutral', solid, style }) {
  return (
    <Text
      variant="small"
      tone={solid ? 'onSolid' : tone}
      numberOfLines={1}
      style={[styles.pill, (solid ? solids : tints)[tone], style]}
    >
      {label}
    </Text>
  );
}

const fills = (shade) => StyleSheet.create(mapValues(tones, (tone) => ({ backgroundColor: tone[shade] })));
const [solids, tints] = [fills('solid'), fills('tint')];
const styles = StyleSheet.create({
  pill: { paddingHorizontal: space.sm, paddingVertical: 1, borderRadius: radius.card, overflow: 'hidden' },
});
