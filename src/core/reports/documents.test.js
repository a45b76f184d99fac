import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openTestShop } from '../../../test/support/testShop.js';
import { createI18n } from '../../locales/createI18n.js';
import { createExpenses } from '../../services/expenses/expenses.js';
import { createReports } from '../../services/reports/reports.js';
import { quantityText } from '../../utils/quantityText.js';
import { periodOf } from '../calendar/periods.js';
import { sumOf } from '../money/integers.js';
import { slipText } from '../receipt/slipText.js';
import { compactAmount } from './compactAmount.js';
import { reportDocument } from './reportDocument.js';
import { reportSections, uncostedNote } from './sections.js';
import { summarySlip } from './summarySlip.js';

const SHOP = { name: '<b>Ram & Sons', stateCode: '04', gstRegistered: true };
const TODAY = '2027-01-06';

async function reportOn(day) {
  const { sell, use } = await openTestShop({ shop: SHOP });
  await sell([
    { product: { name: '<i>Lot', salePricePaise: 99_99_952_00, costPaise: 90_00_000_00, gstRateBp: 1800 } },
    { product: { name: 'Sugar', salePricePaise: 4790, gstRateBp: 500 } },
  ]);
  await use(createExpenses).save({ day: TODAY, category: 'rent', mode: 'cash', amountPaise: 100000 });
  const { report, topSellers } = use(createReports);
  const period = periodOf('day', day);
  return { ...(await report(period)), topSellers: await topSellers(period) };
}

function pageOf(t, report) {
  const quantityOf = ({ qtyMilli, unit }) => quantityText(t, qtyMilli, unit);
  return String(reportDocument(t, { shop: SHOP, report, ranking: 'revenue', quantityOf, nowMs: 0 }).html);
}

for (const language of ['en', 'hi']) {
  const { t } = createI18n(language);

  test(`${language}: the PDF shows a crore, a loss and UTGST, and keeps names as text`, async () => {
    const page = pageOf(t, await reportOn(TODAY));
    for (const wanted of [
      '₹1,00,00,000.00',
      t('reports.netLoss'),
      'UTGST',
      '&lt;b&gt;Ram &amp; Sons',
      '&lt;i&gt;Lot',
    ]) {
      assert.ok(page.includes(wanted), wanted);
    }
    assert.doesNotMatch(page, /<[bi]>|undefined|NaN|reports\./);
  });

  test(`${language}: the PDF of an empty period says so`, async () => {
    assert.ok(pageOf(t, await reportOn('2027-01-05')).includes(t('reports.empty')));
  });

  test(`${language}: the printed summary holds the day's net cash`, async () => {
    const text = slipText(summarySlip(t, SHOP, await reportOn(TODAY)));
    assert.match(text, new RegExp(`${t('reports.netCash')}.*₹99,99,000\\.00`));
  });
}

test('the rows above the gross profit add up to it', async () => {
  const { rows } = reportSections(createI18n().t, await reportOn(TODAY), SHOP).find(
    ({ id }) => id === 'profit',
  );
  const at = rows.findIndex(({ id }) => id === 'gross');
  assert.equal(at, 5);
  assert.equal(sumOf(rows.slice(0, at), 'paise'), rows[at].paise);
});

test("a chart's figures are in thousands, lakhs and crores", () => {
  const { t } = createI18n();
  assert.deepEqual(
    [0, 95000, 154900, 4560000, 12500000, 1_00_00_000_00].map((paise) => compactAmount(t, paise)),
    ['0', '950', '1.5k', '46k', '1.3L', '1Cr'],
  );
});

test('the share of sales with no cost is never overstated, nor shown as nothing', () => {
  const shareOf = (uncostedPaise) =>
    uncostedNote((key, { share }) => share, { uncostedPaise, taxablePaise: 1_00_000_00 });
  assert.deepEqual([100, 100_00, 25_000_00].map(shareOf), ['<0.1%', '0.1%', '25%']);
});
