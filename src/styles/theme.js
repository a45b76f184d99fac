import { Appearance } from 'react-native';
import { DARK, LIGHT, PAPER } from './palettes.js';

// Chosen once, at start, so that styles stay constants and no screen pays for a theme context.
export const IS_DARK = Appearance.getColorScheme() === 'dark';
export const HAS_MOUSE = globalThis.matchMedia?.('(pointer: fine)').matches ?? false;

const palette = IS_DARK ? DARK : LIGHT;
export const colors = { ...palette.colors, ...PAPER };
export const { tones } = palette;

// Each way of paying keeps one tone everywhere.
export const MODE_TONES = { cash: 'success', upi: 'primary', credit: 'warning', split: 'neutral' };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { input: 8, card: 12, chip: 16, dialog: 20, round: 999 };

export const size = {
  target: 48,
  wide: 900,
  form: 560,
  list: 840,
  dialog: 440,
  cart: 440,
  rail: 84,
  pane: 400,
  row: HAS_MOUSE ? 36 : 48,
};

// The line heights leave room for Devanagari marks above and below.
export const type = {
  hero: { fontSize: 32, lineHeight: 44, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 34, fontWeight: '700' },
  section: { fontSize: 18, lineHeight: 28, fontWeight: '600' },
  price: { fontSize: 18, lineHeight: 26, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  small: { fontSize: 12, lineHeight: 18, fontWeight: '500' },
};

// For the web. The browser paints an `island` apart from the page, and skips a `covered` part altogether:
// that is out of the Tab key's reach, yet keeps its layout for a quick return.
export const painting = {
  island: { contain: 'paint' },
  covered: { contentVisibility: 'hidden' },
};

export const shadow = {
  faint: { boxShadow: '0 1px 2px rgba(17, 24, 39, 0.06)' },
  raised: { boxShadow: '0 4px 16px rgba(17, 24, 39, 0.2)' },
};
