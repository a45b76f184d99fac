import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { BareText } from './primitives';
import { inkOf } from './Text.js';

// Plain text in the icon font, since the library's component checks on its font for every icon.
export const Icon = memo(function Icon({ name, size = 22, tone, color = inkOf(tone) }) {
  return (
    <BareText aria-hidden allowFontScaling={false} style={[styles.icon, { fontSize: size, color }]}>
      {String.fromCharCode(glyphs[name])}
    </BareText>
  );
});

const styles = StyleSheet.create({
  icon: { fontFamily: 'ionicons', userSelect: 'none' },
});
