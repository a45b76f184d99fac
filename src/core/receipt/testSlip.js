import { paperDotsFor } from './escpos/encodeSlip.js';
import { CELL_DOTS } from './paper/pens.js';
import { centred, heading, pair, qr, rule, slip, text } from './slip.js';

// |...5...10...15...20...25...30.|
function ruler(columns) {
  let marks = '|';
  for (let column = 5; column < columns; column += 5)
    marks = marks.padEnd(column - String(column).length, '.') + column;
  return `${marks.padEnd(columns - 1, '.')}|`;
}

// Each part tries one thing that cheap printers differ in. The ASCII lines print even if images do not.
export const testSlip = ({ t, paperWidth, narrowHead }) =>
  slip(
    heading(t('receipt.test.title')),
    centred(`${paperWidth} mm`),
    text(ruler(paperDotsFor({ paperWidth, narrowHead }) / CELL_DOTS)),
    text(t('receipt.test.ruler')),
    rule(),
    pair('Sugar 1kg', '₹1,05,450.50'),
    text('शुद्ध घी, मिर्च, द्राक्ष', { style: 'strong' }),
    pair('नकद', '48.00'),
    text(t('receipt.test.hindi')),
    rule(),
    qr('Printer test OK', t('receipt.test.qr')),
  );
