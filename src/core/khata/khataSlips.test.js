import assert from 'node:assert/strict';
import { test } from 'node:test';
import { GST_SHOP, wordsIn } from '../../../test/support/receipts.js';
import { slipHtml } from '../receipt/slipHtml.js';
import { receiptSlip } from './khataSlips.js';
import { statementDocument } from './statementDocument.js';

const DAY = '2027-01-06';
const GIVEN = {
  shop: GST_SHOP,
  customer: { name: 'Sunita', balancePaise: 0 },
  entry: { kind: 'payment', mode: 'cash', day: DAY, amountPaise: -5000 },
  statement: {
    period: { from: DAY, to: DAY },
    entries: [],
    openingPaise: 0,
    upPaise: 0,
    downPaise: 0,
    closingPaise: 0,
  },
  today: DAY,
  nowMs: Date.parse(DAY),
};

test('a payment receipt and a statement show the logo, if the shop has one', () => {
  const t = wordsIn('en');
  const picturesWith = (logo) =>
    [slipHtml(receiptSlip(t, { ...GIVEN, logo })), statementDocument(t, { ...GIVEN, logo }).html].map(
      (page) => /<img[^>]*base64,(\w+)/.exec(page)?.[1],
    );
  assert.deepEqual(picturesWith({ png: 'logo' }), ['logo', 'logo']);
  assert.deepEqual(picturesWith(null), [undefined, undefined]);
});
