import { amountCell } from '../exports/cells.js';
import { amount, day, text, time } from '../exports/columns.js';

export const DRAWER_MOVE_SHEET = {
  date: day('day'),
  type: ({ kind }, t) => t(`drawer.rows.${kind}`),
  amount: amount('amountPaise'),
  note: text('note'),
};

export const DRAWER_CLOSE_SHEET = {
  date: day('day'),
  time: time('closedAt'),
  expected: amount('expectedPaise'),
  counted: amount('countedPaise'),
  difference: ({ countedPaise, expectedPaise }) => amountCell(countedPaise - expectedPaise),
  kept: amount('keptPaise'),
};
