import { tableAsPairs } from './slip.js';

// WhatsApp shows *this* in bold. Its font is proportional, so nothing is lined up with spaces.
const styled = (words, style) => (style === 'plain' ? words : `*${words}*`);

const ROWS = {
  text: ({ text, style }) => styled(text, style),
  pair: ({ label, value, style, indent }) =>
    indent ? `   ${label} = ${value}` : styled(`${label}: ${value}`, style),
  table: (row) => slipText(tableAsPairs(row)),
  rule: () => '',
  qr: ({ caption }) => caption,
};

export const slipText = (slip) => slip.map((row) => ROWS[row.kind](row)).join('\n');
