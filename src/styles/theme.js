export const colors = {
  page: '#F9FAFB',
  surface: '#FFFFFF',
  fill: '#F3F4F6',
  hairline: '#E5E7EB',
  border: '#D1D5DB',
  charcoal: '#1F2937',
  text: '#1C1C1E',
  muted: '#6B7280',
  onSolid: '#FFFFFF',
  scrim: 'rgba(17, 24, 39, 0.55)',
  ripple: 'rgba(17, 24, 39, 0.12)',
};

// `solid` carries white text, and `text` reads on white and on `tint`, each at a contrast of 4.5 or more.
export const tones = {
  primary: { main: '#2563EB', solid: '#2563EB', text: '#2563EB', tint: '#EFF6FF', border: '#BFDBFE' },
  success: { main: '#10B981', solid: '#047857', text: '#047857', tint: '#D1FAE5', border: '#A7F3D0' },
  warning: { main: '#F59E0B', solid: '#92400E', text: '#92400E', tint: '#FEF3C7', border: '#FDE68A' },
  danger: { main: '#EF4444', solid: '#DC2626', text: '#B91C1C', tint: '#FEE2E2', border: '#FECACA' },
  neutral: { main: '#6B7280', solid: '#1F2937', text: '#4B5563', tint: '#F3F4F6', border: '#E5E7EB' },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { input: 8, card: 12, chip: 16, dialog: 20, round: 999 };

export const size = { target: 48, wide: 900, form: 560, list: 840, dialog: 440, cart: 440 };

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
