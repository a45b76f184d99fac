/* global FONTS_BASE64 */
import './phoneGlobals.js';
import { Buffer } from 'buffer';
import { createTypeface } from '../../../src/core/receipt/paper/typeface.js';
import { sampleJobs } from './sampleJobs.js';

const typeface = createTypeface();
for (const script of Object.keys(FONTS_BASE64)) {
  typeface.add(script, new Uint8Array(Buffer.from(FONTS_BASE64[script], 'base64')));
}
print(JSON.stringify(sampleJobs(typeface)));
