import { Appearance, PixelRatio, Platform } from 'react-native';
import { DARK, LIGHT, PAPER } from './palettes.js';

const WIDE = 900;

// Chosen once, at start, so that styles stay constants and no screen pays for a theme context.
export const IS_DARK = Appearance.getColorScheme() === 'dark';
export const HAS_MOUSE =
  globalThis.matchMedia?.(`(pointer: fine) and (min-width: ${WIDE}px)`).matches ?? false;

const palette = IS_DARK ? DARK : LIGHT;
export const colors = { ...palette.colors, ...PAPER };
export const { tones } = palette;

// Each way of paying keeps one tone everywhere.
export const MODE_TONES = { cash: 'success', upi: 'primary', credit: 'warning', split: 'neutral' };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { input: 8, card: 12, chip: 16, dialog: 20, round: 999 };

export const size = {
  target: HAS_MOUSE ? 40 : 48,
  wide: WIDE,
  form: 560,
  list: 1040,
  dialog: 440,
  cart: 440,
  rail: 84,
  pane: 400,
  row: HAS_MOUSE ? 36 : 48,
};

// Android enlarges text by itself. A browser's text size reaches only the page's root, so it is applied here.
const MOST_TEXT_SCALE = 1.5;
const rootPoints =
  Platform.OS === 'web' ? parseFloat(getComputedStyle(document.documentElement).fontSize) : 16;
const webScale = Math.min(Math.max(rootPoints / 16, 1), MOST_TEXT_SCALE);
export const TEXT_SCALE =
  Platform.OS === 'web' ? webScale : Math.min(Math.max(PixelRatio.getFontScale(), 1), MOST_TEXT_SCALE);

const font = (points, line, fontWeight) => ({
  fontSize: Math.round(points * webScale),
  lineHeight: Math.round(line * webScale),
  fontWeight,
});

// The line heights leave room for Devanagari marks above and below.
export const type = {
  hero: font(32, 44, '700'),
  title: font(24, 34, '700'),
  section: font(18, 28, '600'),
  price: font(18, 26, '700'),
  strong: font(16, 24, '600'),
  body: font(16, 24, '400'),
  name: font(15, 20, '500'),
  label: font(14, 20, '600'),
  caption: font(14, 20, '400'),
  small: font(12, 18, '500'),
  tab: { fontSize: 12, lineHeight: 18, fontWeight: '500' },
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
