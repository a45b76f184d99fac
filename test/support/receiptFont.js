import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import once from 'lodash/once.js';
import { createTypeface } from '../../src/core/receipt/paper/typeface.js';

const FONT_FILE = '@expo-google-fonts/noto-sans-devanagari/500Medium/NotoSansDevanagari_500Medium.ttf';

export const readFontBytes = () =>
  new Uint8Array(readFileSync(fileURLToPath(import.meta.resolve(FONT_FILE))));

export const readTypeface = once(() => createTypeface(readFontBytes()));
