/* global FONT_BASE64 */
import './phoneGlobals.js';
import { Buffer } from 'buffer';
import { createTypeface } from '../../../src/core/receipt/paper/typeface.js';
import { sampleJobs } from './sampleJobs.js';

print(JSON.stringify(sampleJobs(createTypeface(new Uint8Array(Buffer.from(FONT_BASE64, 'base64'))))));
