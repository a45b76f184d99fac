import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { memo } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { BareText } from './primitives';
import { inkOf } from './Text.js';

// Whether icons may be drawn. A browser draws them by itself once their font arrives.
export function useIconFont() {
  const [loaded, error] = useFonts(Ionicons.font);
  return Platform.OS === 'web' || loaded || error !== null;
}

// Plain text in the icon font, since the library's component checks on its font for every icon.
export const Icon = memo(function Icon({ name, size = 22, tone, color = inkOf(tone) }) {
  return (
    <BareText aria-hidden allowFontScaling={false} style={[styles.icon, { fontSize: size, color }]}>
      {String.fromCharCode(Ionicons.glyphMap[name])}
    </BareText>
  );
});

const styles = StyleSheet.create({
  icon: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' },
});
