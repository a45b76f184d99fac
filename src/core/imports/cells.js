import { GST_RATES_BP } from '../gst/rates.js';
import { InputError } from '../InputError.js';
import { scale } from '../money/integers.js';
import { parsePaise, parsePercentBp, toAsciiDigits } from '../money/parse.js';
import { keywords } from './text.js';

const yesOrNo = keywords({
  yes: 'y, yes, true, 1, inclusive, included, incl, with tax, हाँ, हां',
  no: 'n, no, false, 0, exclusive, excluded, excl, without tax, नहीं, ना',
});

const untaxed = keywords({
  untaxed: 'exempt, exempted, nil, nil rated, none, no tax, tax free, non gst, छूट',
});

export function readYesNo(text) {
  const answer = yesOrNo(text);
  if (!answer) throw new InputError('imports.row.badYesNo');
  return answer === 'yes';
}

// Saved in a Windows code page, every Hindi letter becomes a question mark. Opened in one, it becomes à¤ and
// a third character. UTF-16 with no byte-order mark passes for UTF-8, with a null beside each letter.
export const hasLostLetters = (text) => /\?\?|\ufffd|à[¤¥]|\0/.test(text);

export function readWords(text, most = Infinity) {
  if (hasLostLetters(text)) throw new InputError('imports.row.lostLetters');
  if (/^#(error|n\/a|ref!|value!|name\?|div\/0!)$/i.test(text))
    throw new InputError('imports.row.formulaError');
  if (text.length > most) throw new InputError('errors.tooLong', { most });
  return text;
}

export const looksLikeAmount = (text) => /^(₹|rs\.?)? ?-?\d[\d,]*(\.\d+)?(\/-)?$/i.test(text);

// A formula leaves a long fraction, which is rounded to the paisa. Exactly three decimals are refused
// unless `roundFrom` allows them, as 1.255 may mean 1,255.
export function readAmount(text, { signed = false, roundFrom = 4 } = {}) {
  const [, kept, rest = ''] = /^(.*\.\d\d)(\d+)$/.exec(text) ?? [];
  if (rest.length + 2 < roundFrom) return parsePaise(text, { signed });
  return parsePaise(kept, { signed }) + (kept.includes('-') ? -1 : 1) * scale(Number(rest[0]), 1, 10);
}

// 18, 18%, GST@18%, and the 0.18 that a percent cell leaves when it loses its format.
export function readGstRate(text) {
  if (untaxed(text)) return 0;
  const rateBp = parsePercentBp(text.replace(/^i?gst\s*[@-]?\s*|\s*i?gst$/gi, ''));
  const meantBp = rateBp < 100 && !text.includes('%') ? rateBp * 100 : rateBp;
  if (GST_RATES_BP.includes(meantBp)) return meantBp;
  const rates = GST_RATES_BP.map((bp) => bp / 100).sort((a, b) => a - b);
  throw new InputError('imports.row.badGstRate', { rates: rates.join(', ') });
}

// 8.90123E+12, or the 8901230000000 that it turns into when the file is saved once more.
const SHORTENED = /^\d([.,]\d+)?e\+\d+$|^\d[.,]\d+e\d+$|^[1-9]\d{4}[1-9]0{6,}$/i;

// A barcode, phone or HSN, which a spreadsheet may have taken for a number.
export function readCode(text) {
  const code = toAsciiDigits(text).replace(/^'(?=[\d+])/, '');
  if (SHORTENED.test(code)) throw new InputError('imports.row.shortenedCode');
  const asNumber = /^(\d+|\d{1,3}(?:,\d{2,3})+)(?:\.0+)?$/.exec(code);
  return asNumber ? asNumber[1].replace(/,/g, '') : code;
}
