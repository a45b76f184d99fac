import { tones } from '../../src/styles/theme.js';

// How the app appears outside itself: on a home screen, a splash screen and a taskbar.
export const BRAND = { name: 'Retail Shop Billing', shortName: 'Shop Billing', color: tones.primary.main };
