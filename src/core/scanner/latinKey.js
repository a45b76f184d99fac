import { toAsciiDigits } from '../money/parse.js';

const PUNCTUATION = {
  Backquote: '`~',
  Minus: '-_',
  Equal: '=+',
  BracketLeft: '[{',
  BracketRight: ']}',
  Backslash: '\\|',
  Semicolon: ';:',
  Quote: '\'"',
  Comma: ',<',
  Period: '.>',
  Slash: '/?',
};

// The InScript layout, key for key: unshifted, then shifted.
const US_KEYS = '=qwertyuiop[]asdfghjkl;\'zxcvbnm/_+QWERTYUIOP{}ASDFGHJKL:"ZXCVBNM<>?';
const INSCRIPT =
  '\u0943\u094c\u0948\u093e\u0940\u0942बहगदजड\u093c\u094b\u0947\u094d\u093f\u0941परकतचट\u0946\u0902मनवलसय' +
  '\u0903ऋऔऐआईऊभङघधझढञओएअइउफ\u0931खथछठऎ\u0901ण\u0929\u0934ळशष।\u095f';

function onUsKeyboard(code = '', shifted) {
  const [, letter, digit] = /^(?:Key(\w)|Digit(\d))$/.exec(code) ?? [];
  const pair = (letter && letter.toLowerCase() + letter) || (digit && digit + ')!@#$%^&*('[digit]);
  return (pair || PUNCTUATION[code])?.[shifted ? 1 : 0];
}

// Whether a key types something. One key of a Hindi layout can type several letters.
export const isText = (key) => key.length === 1 || /[^ -~]/.test(key);

// The character that a scanner meant. It presses the keys of a US keyboard, whatever layout is in use.
// A browser names the key in `code`; Android gives only what was typed. An input method calls each key Process.
export function latinKey(key, code, shifted) {
  if (/^[ -~]$/.test(key)) return key;
  if (key === 'Process') return onUsKeyboard(code, shifted);
  if (!isText(key)) return undefined;
  return onUsKeyboard(code, shifted) ?? US_KEYS[INSCRIPT.indexOf(key)] ?? toAsciiDigits(key);
}
