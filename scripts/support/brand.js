import { LIGHT } from '../../src/styles/palettes.js';

// How the app appears outside itself: on a home screen, a splash screen and a taskbar.
export const BRAND = {
  name: 'Retail Shop Billing',
  shortName: 'Shop Billing',
  color: LIGHT.tones.primary.main,
};
