import { DefaultTheme as MD3LightTheme } from 'react-native-paper';
import { colors, IS_DARK, tones } from './theme.js';

const role = (name, tone) => {
  const capital = name[0].toUpperCase() + name.slice(1);
  return {
    [name]: tone.solid,
    [`on${capital}`]: colors.onSolid,
    [`${name}Container`]: tone.tint,
    [`on${capital}Container`]: tone.text,
  };
};

// Each Paper component takes this as its `theme`. A provider would put Paper in the first load.
export const paperTheme = {
  ...MD3LightTheme,
  dark: IS_DARK,
  colors: {
    ...MD3LightTheme.colors,
    ...role('primary', tones.primary),
    ...role('secondary', tones.primary),
    ...role('tertiary', tones.success),
    ...role('error', tones.danger),
    background: colors.page,
    onBackground: colors.text,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: colors.hairline,
    onSurfaceVariant: colors.muted,
    outline: colors.border,
    outlineVariant: colors.hairline,
    inversePrimary: tones.primary.border,
    backdrop: colors.scrim,
    elevation: Object.fromEntries([0, 1, 2, 3, 4, 5].map((level) => [`level${level}`, colors.surface])),
  },
};
