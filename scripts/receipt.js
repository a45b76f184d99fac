// Writes a bill's ESC/POS bytes to FILE, and a picture of the paper to FILE.png.
import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { encodeSlip } from '../src/core/receipt/escpos/encodeSlip.js';
import { makeLogo } from '../src/core/receipt/logo.js';
import { printOnPaper } from '../test/fakes/printer/thermalPrinter.js';
import { billFrom, slipFor, wordsIn } from '../test/support/receipts.js';
import { readTypeface } from '../test/support/receiptFont.js';

const USAGE = `Usage: npm run receipt -- --bill BILL.json --out FILE [--language en|hi] [--width 58|80]
         [--logo FILE.png] [--reprint] [--inset-words] [--as-image] [--older-images] [--cut]
docs/printing.md describes BILL.json.`;

const flag = { type: 'boolean', default: false };

function readOptions() {
  const { values } = parseArgs({
    options: {
      bill: { type: 'string' },
      out: { type: 'string' },
      language: { type: 'string', default: 'en' },
      width: { type: 'string', default: '58' },
      logo: { type: 'string' },
      reprint: flag,
      'inset-words': flag,
      'as-image': flag,
      'older-images': flag,
      cut: flag,
    },
  });
  if (!values.bill || !values.out) throw new Error('Give both --bill and --out.');
  if (!['en', 'hi'].includes(values.language)) throw new Error('--language is en or hi.');
  if (!['58', '80'].includes(values.width)) throw new Error('--width is 58 or 80.');
  return values;
}

function readLogo(file) {
  const png = readFileSync(file, 'base64');
  try {
    return makeLogo(png);
  } catch (error) {
    throw new Error(error.key ? wordsIn('en')(error.key) : `${file} is not a PNG.`, { cause: error });
  }
}

function main() {
  const options = readOptions();
  const paperWidth = Number(options.width);
  const bill = billFrom(JSON.parse(readFileSync(options.bill, 'utf8')), Date.now());
  const logo = options.logo && readLogo(options.logo);
  const { bytes, missing } = encodeSlip(
    slipFor(bill, { language: options.language, printState: options.reprint ? 'sent' : 'never', logo }),
    {
      typeface: readTypeface(),
      paperWidth,
      insetWords: options['inset-words'],
      asImage: options['as-image'],
      olderImages: options['older-images'],
      cut: options.cut,
    },
  );
  writeFileSync(options.out, bytes);
  writeFileSync(`${options.out}.png`, printOnPaper(bytes, { paperWidth }).toPng(readTypeface()));
  console.log(`Wrote ${bytes.length} bytes to ${options.out}, and the paper to ${options.out}.png`);
  if (missing.length > 0) console.warn(`The font has no letters for: ${missing.join(' ')}`);
}

try {
  main();
} catch (error) {
  console.error(`${error.message}\n\n${USAGE}`);
  process.exitCode = 1;
}
