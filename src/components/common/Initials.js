import { StyleSheet } from 'react-native';
import { radius, tones } from '../../styles/theme.js';
import { View } from './primitives';
import { Text } from './Text.js';

const TINTS = ['primary', 'success', 'warning', 'neutral'];

// A Devanagari name shows its first syllable, since bare consonants read as nonsense.
function initialsOf(name) {
  const syllable = /^(?:[\u0904-\u0939]\u093c?\u094d)*[\u0904-\u0939][\u093a-\u094c\u0901-\u0903]*/.exec(
    name,
  );
  const letters = (name.match(/\b[a-z]/gi) ?? [...name]).slice(0, 2);
  return syllable?.[0] ?? letters.join('').toUpperCase();
}

export function Initials({ name, size = 40, round }) {
  const tone = TINTS[(name.charCodeAt(0) + name.length) % TINTS.length];
  const box = { width: size, height: size, backgroundColor: tones[tone].tint };
  return (
    <View aria-hidden style={[styles.box, round && styles.round, box]}>
      <Text variant={size < 40 ? 'small' : 'strong'} tone={tone} maxFontSizeMultiplier={1}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.input },
  round: { borderRadius: radius.round },
});
