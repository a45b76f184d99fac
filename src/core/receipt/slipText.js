import { tableAsPairs } from './slip.js';

// WhatsApp has no escape. It reads a pair of these around words as a style, and some starts of a line as a list.
const STYLE_MARK = /[*_~`]/;
const OPENING_MARK = /(^|[^A-Za-z\d])([*_~`])(?=.*\2)/g;
const LIST_START = /^([*>-]|\d+\.)(?= )/;
const WORD_JOINER = '\u2060';

const asTyped = (words) =>
  words.replace(OPENING_MARK, `$1${WORD_JOINER}$2${WORD_JOINER}`).replace(LIST_START, `$1${WORD_JOINER}`);

// Words with marks of their own stay plain, since ours would pair with theirs.
const styled = (words, style) =>
  style === 'plain' || STYLE_MARK.test(words) ? asTyped(words) : `*${words}*`;

const INDENT = '   ';

// WhatsApp's font is proportional, so nothing is lined up with spaces.
const ROWS = {
  text: ({ text, style, indent }) => (indent ? INDENT : '') + styled(text, style),
  pair: ({ label, value, style, indent }) =>
    indent ? INDENT + asTyped(`${label} = ${value}`) : styled(`${label}: ${value}`, style),
  table: (row) => slipText(tableAsPairs(row)),
  rule: () => '',
  qr: ({ caption }) => asTyped(caption),
  picture: () => [],
};

export const slipText = (slip) => slip.flatMap((row) => ROWS[row.kind](row)).join('\n');
