import { dayText, momentText, timeText } from '../calendar/dateText.js';
import { formatRupees, formatRupeesShort } from '../money/format.js';
import { sumOf } from '../money/integers.js';
import { less, row, section, total, unlessZero } from '../reports/sections.js';
import { coinsOf, NOTES } from './drawerRules.js';

// `paise` is what was counted less what was expected.
export const differenceLabel = (t, paise) =>
  t(['drawer.short', 'drawer.tallies', 'drawer.over'][Math.sign(paise) + 1]);

export function cashSection(t, { floatPaise, floatFrom, money, putInPaise, takenOutPaise, expectedPaise }) {
  const ins = { collected: money.collected.cashPaise, putIn: putInPaise };
  const outs = {
    refunds: money.returns.cashPaise,
    expenses: money.expenses.cashPaise,
    suppliers: money.suppliers.cashPaise,
    paidOut: money.paidOut.cashPaise,
    takenOut: takenOutPaise,
  };
  const rowsOf = (amounts, toRow) =>
    Object.entries(amounts).map(([id, paise]) => unlessZero(toRow(id, t(`drawer.rows.${id}`), paise)));
  return section('cash', t('drawer.cashTitle'), [
    row('float', t('drawer.rows.float'), floatPaise, {
      detail: floatFrom && t('drawer.leftOn', { day: dayText(t, floatFrom) }),
    }),
    row('drawerSales', t('drawer.rows.sales'), money.sales.cashPaise),
    ...rowsOf(ins, row),
    ...rowsOf(outs, less),
    total('expected', t('drawer.expected'), expectedPaise),
  ]);
}

function notesText(t, close) {
  const notes = NOTES.filter((rupees) => close.noteCounts[rupees]).map(
    (rupees) => `${formatRupeesShort(rupees * 100)} × ${close.noteCounts[rupees]}`,
  );
  const coins = coinsOf(close) > 0 ? [`${t('drawer.coins')} ${formatRupeesShort(coinsOf(close))}`] : [];
  return [...notes, ...coins].join(', ');
}

// A close is never worked out again. What has changed since stands beside it.
export function closeSection(t, { close, expectedPaise }) {
  const { countedPaise, keptPaise } = close;
  const differencePaise = countedPaise - close.expectedPaise;
  const changedPaise = expectedPaise - close.expectedPaise;
  return section(
    'close',
    t('drawer.closed'),
    [
      changedPaise !== 0 && row('expectedThen', t('drawer.expectedThen'), close.expectedPaise),
      row('counted', t('drawer.counted'), countedPaise, { detail: close.noteCounts && notesText(t, close) }),
      row('difference', differenceLabel(t, differencePaise), differencePaise, { kind: 'result' }),
      row('kept', t('drawer.kept'), keptPaise),
      unlessZero(row('takenHome', t('drawer.takenAtClose'), countedPaise - keptPaise)),
      unlessZero(
        total('changedSince', t('drawer.changedSince'), changedPaise, {
          detail: t('drawer.differenceNow', { amount: formatRupees(countedPaise - expectedPaise) }),
        }),
      ),
    ],
    t('drawer.closedAt', { time: momentText(t, close.closedAt) }),
  );
}

export function upiSection(t, { upiReceipts }) {
  const receiptRow = ({ id, receivedAt, billNo, name, reference, amountPaise }) =>
    row(
      `upi-${id}`,
      [receivedAt && timeText(t, receivedAt), billNo ?? name].filter(Boolean).join(' · '),
      amountPaise,
      {
        detail: reference && t('drawer.reference', { reference }),
      },
    );
  return section(
    'upi',
    t('drawer.upiTitle'),
    [
      ...upiReceipts.map(receiptRow),
      total('upiReceived', t('common.total'), sumOf(upiReceipts, 'amountPaise')),
    ],
    t('drawer.upiHint'),
  );
}

export const drawerSections = (t, drawer) =>
  [
    cashSection(t, drawer),
    drawer.close && closeSection(t, drawer),
    drawer.upiReceipts.length > 0 && upiSection(t, drawer),
  ].filter(Boolean);
