import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import capitalize from 'lodash/capitalize.js';
import once from 'lodash/once.js';
import { SCRIPTS } from '../../src/core/receipt/paper/scripts.js';
import { createTypeface } from '../../src/core/receipt/paper/typeface.js';

const fileOf = (script) =>
  `@expo-google-fonts/noto-sans-${script}/500Medium/NotoSans${capitalize(script)}_500Medium.ttf`;

export const readFontBytes = (script) =>
  new Uint8Array(readFileSync(fileURLToPath(import.meta.resolve(fileOf(script)))));

export const readTypeface = once(() => {
  const typeface = createTypeface();
  for (const script of SCRIPTS) typeface.add(script, readFontBytes(script));
  return typeface;
});
