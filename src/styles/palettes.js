// In a tone, `solid` carries white text, and `text` reads on the page, on a surface and on `tint`,
// each at a contrast of 4.5 or more. `main` is for marks that carry no text.

export const LIGHT = {
  colors: {
    page: '#F9FAFB',
    surface: '#FFFFFF',
    fill: '#F3F4F6',
    hairline: '#E5E7EB',
    border: '#D1D5DB',
    charcoal: '#1F2937',
    text: '#1C1C1E',
    muted: '#636A78',
    onSolid: '#FFFFFF',
    scrim: 'rgba(17, 24, 39, 0.55)',
    ripple: 'rgba(17, 24, 39, 0.12)',
  },
  tones: {
    primary: { main: '#2563EB', solid: '#2563EB', text: '#2563EB', tint: '#EFF6FF', border: '#BFDBFE' },
    success: { main: '#10B981', solid: '#047857', text: '#047857', tint: '#D1FAE5', border: '#A7F3D0' },
    warning: { main: '#F59E0B', solid: '#92400E', text: '#92400E', tint: '#FEF3C7', border: '#FDE68A' },
    danger: { main: '#EF4444', solid: '#DC2626', text: '#B91C1C', tint: '#FEE2E2', border: '#FECACA' },
    neutral: { main: '#6B7280', solid: '#1F2937', text: '#4B5563', tint: '#F3F4F6', border: '#E5E7EB' },
  },
};

export const DARK = {
  colors: {
    page: '#0B1120',
    surface: '#161E2E',
    fill: '#222C3F',
    hairline: '#2B364A',
    border: '#46536B',
    charcoal: '#334155',
    text: '#F3F4F6',
    muted: '#A0AABB',
    onSolid: '#FFFFFF',
    scrim: 'rgba(0, 0, 0, 0.7)',
    ripple: 'rgba(255, 255, 255, 0.14)',
  },
  tones: {
    primary: { main: '#60A5FA', solid: '#2563EB', text: '#7DB4FC', tint: '#172A4D', border: '#274A85' },
    success: { main: '#34D399', solid: '#047857', text: '#4ADEA8', tint: '#0E3530', border: '#16594A' },
    warning: { main: '#FBBF24', solid: '#A8500A', text: '#FCCB58', tint: '#3A2C14', border: '#664A17' },
    danger: { main: '#F87171', solid: '#DC2626', text: '#FC9B9B', tint: '#411D25', border: '#752B31' },
    neutral: { main: '#9CA3AF', solid: '#3E4C63', text: '#C5CCD8', tint: '#222C3F', border: '#2B364A' },
  },
};

// Slips and QR codes are black on white in either palette.
export const PAPER = { paper: '#FFFFFF', ink: '#111111' };
