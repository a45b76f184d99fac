// The app's mark: a till receipt that bears the rupee sign, on a grid of 100 by 100.
import { BRAND } from '../support/brand.js';

const RECEIPT = 'M31 16h38a6 6 0 0 1 6 6v62l-8.33-6-8.34 6L50 78l-8.33 6-8.34-6L25 84V22a6 6 0 0 1 6-6z';
const RUPEE = 'M38 30h24M38 40h24M44 30c15 0 15 20 0 20h-4l16 16';

// The sign is cut out rather than painted, because Android keeps only the outline of some icons.
const mark = (fill, scale) => `
  <mask id="sign">
    <path d="${RECEIPT}" fill="white" />
    <path d="${RUPEE}" fill="none" stroke="black" stroke-width="5" stroke-linecap="round" stroke-linejoin="round" />
  </mask>
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <rect width="100" height="100" fill="${fill}" mask="url(#sign)" />
  </g>`;

const tile = (radius) => `<rect width="100" height="100" rx="${radius}" fill="${BRAND.color}" />`;
const svg = (body) => `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${body}</svg>`;

const rounded = svg(tile(22) + mark('white', 1));

// Each scale keeps the mark inside the part that its platform never crops.
export const ICONS = [
  { file: 'public/icons/64.png', size: 64, svg: svg(tile(22) + mark('white', 1.15)) },
  { file: 'public/icons/192.png', size: 192, svg: rounded },
  { file: 'public/icons/512.png', size: 512, svg: rounded },
  { file: 'public/icons/maskable.png', size: 512, svg: svg(tile(0) + mark('white', 0.85)) },
  { file: 'assets/icon.png', size: 1024, svg: rounded },
  { file: 'assets/adaptive-icon.png', size: 1024, svg: svg(mark('white', 0.66)) },
  { file: 'assets/notification-icon.png', size: 96, svg: svg(mark('white', 1.3)) },
];
