import mapValues from 'lodash/mapValues.js';
import { taxByRate } from '../../core/billing/taxByRate.js';
import { gstr1Of } from '../../core/accountant/gstr1.js';
import { gstr1Json } from '../../core/accountant/gstr1Json.js';
import { gstr1Sheets } from '../../core/accountant/gstr1Sheets.js';
import { byProduct, cmp08Figures, describeItem, groupsOf } from '../../core/accountant/items.js';
import { findMissing } from '../../core/accountant/missing.js';
import { registerSheets } from '../../core/accountant/registers.js';
import { addDays } from '../../core/calendar/businessDay.js';
import { workbookFile } from '../../core/exports/workbook.js';
import { chargesGst } from '../../core/gst/rates.js';
import { sumOf } from '../../core/money/integers.js';
import { openLongWork } from '../database/longWork.js';
import { readPurchaseRegister } from '../purchases/purchaseRegister.js';
import { readRateSums } from '../reports/lineSums.js';
import { readDailySales, SALES_TOPICS, sumSales } from '../reports/sales.js';
import { createShopProfile } from '../shop/shopProfile.js';
import { readItemRows, readRateRows, readSeries, tallyItems, tallySeries } from './readSales.js';

export const ACCOUNTANT_TOPICS = [
  ...SALES_TOPICS,
  'shops',
  'products',
  'mergedRecords',
  'purchases',
  'suppliers',
  'supplyKinds',
];

const documentsOf = (rateRows) =>
  groupsOf(rateRows, 'id').map((rows) => {
    const { gstRateBp, taxablePaise, cgstPaise, sgstPaise, igstPaise, ...facts } = rows[0];
    return { ...facts, taxedOnMrp: rows.some((row) => row.taxedOnMrp), rates: taxByRate(rows) };
  });

// The register's lines come bill by bill, and only a bill's first has its total.
function purchasesOf(lines) {
  const bills = [];
  for (const line of lines) {
    if ('totalPaise' in line) bills.push([]);
    bills.at(-1).push(line);
  }
  return bills.map((billLines) => ({ ...billLines[0], rates: taxByRate(billLines) }));
}

// Workbooks are packed already.
async function zipOf(baseName, files) {
  const { zipSync } = await import('fflate');
  const bytes = zipSync(Object.fromEntries(files.map((file) => [file.name, file.bytes])), { level: 0 });
  return { name: `${baseName}.zip`, mimeType: 'application/zip', bytes };
}

// What is to be filed follows from the period's bills, since the shop may have changed its scheme since.
function booksOf({ shop, period, itemRows, runs, purchaseLines, documents = [] }) {
  for (const rows of [itemRows, runs, documents]) for (const row of rows) row.sellerGstin ??= shop.gstin;
  const items = itemRows.map(describeItem);
  const isIdle = runs.length === 0;
  const taxedUnder = runs.filter(({ isTaxed }) => isTaxed).map(({ sellerGstin }) => sellerGstin);
  const isComposition = isIdle
    ? shop.gstRegistered && shop.composition
    : items.some((item) => item.isComposition);
  const books = {
    shop,
    period,
    items,
    documents,
    series: runs,
    purchases: purchasesOf(purchaseLines),
    gstins: isIdle && chargesGst(shop) ? [shop.gstin] : [...new Set(taxedUnder)],
    cmp08: isComposition ? cmp08Figures(items) : null,
  };
  return { ...books, missing: findMissing(books) };
}

function daysOf({ from, to }) {
  const days = [from];
  while (days.at(-1) < to) days.push(addDays(days.at(-1), 1));
  return days.map((day) => ({ from: day, to: day }));
}

export function createAccountant({ store, whenIdle, use }) {
  const shopProfile = use(createShopProfile);
  const { run, ...exporting } = openLongWork({ store, whenIdle });

  // What the owner sees before sending. `untaxed` are the products whose kind of supply they may choose.
  async function review(period) {
    const [shop, itemRows, runs, purchaseLines, sales, rates] = await store.read((reader) =>
      Promise.all([
        shopProfile.read(reader),
        readItemRows(reader, period, { onlyOpen: true }),
        ...[readSeries, readPurchaseRegister, readDailySales, readRateSums].map((read) =>
          read(reader, period),
        ),
      ]),
    );
    const { missing, items, purchases, gstins, cmp08 } = booksOf({
      shop,
      period,
      itemRows,
      runs,
      purchaseLines,
    });
    return {
      missing,
      cmp08,
      hasGstr1: gstins.length > 0,
      salesPaise: sumSales(sales).netPaise,
      taxPaise: sumOf(rates, 'cgstPaise') + sumOf(rates, 'sgstPaise') + sumOf(rates, 'igstPaise'),
      purchasesPaise: sumOf(purchases, 'totalPaise'),
      untaxed: byProduct(items.filter(({ productId, kinds }) => productId && kinds.length > 0)),
    };
  }

  // A day at a time, so that a bill never waits for more than a day's reading.
  async function readBooks(period, reach) {
    const [items, series, documents] = [tallyItems(), tallySeries(), []];
    const days = daysOf(period);
    for (const [at, day] of days.entries()) {
      const [itemRows, runs, rateRows] = await store.read((reader) =>
        Promise.all([readItemRows, readSeries, readRateRows].map((read) => read(reader, day))),
      );
      itemRows.forEach(items.add);
      runs.forEach(series.add);
      documents.push(documentsOf(rateRows));
      await reach(at / days.length);
    }
    const [shop, purchaseLines] = await Promise.all([
      shopProfile.read(),
      readPurchaseRegister(store, period),
    ]);
    return booksOf({
      shop,
      period,
      itemRows: items.rows(),
      runs: series.rows(),
      purchaseLines,
      documents: documents.flat(),
    });
  }

  // `workbooks` are { name: sheets }. A trip to the database before each page lets keys through, and unlike a timer
  // isn't slowed in a hidden window.
  async function writeWorkbooks(workbooks, reach) {
    const pages = Object.values(workbooks)
      .flatMap(Object.values)
      .flatMap((sheet) => sheet.pages);
    const paced = (page) => async () => {
      await store.first('SELECT 1');
      await reach(pages.indexOf(page) / pages.length);
      return page();
    };
    const files = [];
    for (const [name, sheets] of Object.entries(workbooks)) {
      files.push(
        await workbookFile(
          name,
          mapValues(sheets, (sheet) => ({ ...sheet, pages: sheet.pages.map(paced) })),
        ),
      );
    }
    return files;
  }

  // The workbook of registers, or a zip of it and GSTR-1, since a phone shares one file at a time.
  async function file(t, period, reach = () => {}) {
    const books = await readBooks(period, (share) => reach(share / 2));
    const months = [...new Set([period.from, period.to].map((day) => day.slice(0, 7)))].join('-to-');
    const returns = books.gstins.map((gstin) => gstr1Of(gstin, books));
    const nameOf = ({ gstin }) => ['GSTR1', gstin, months].filter(Boolean).join('-');
    const workbooks = {
      [`registers-${months}`]: registerSheets(t, books, returns),
      ...Object.fromEntries(returns.map((gstr1) => [nameOf(gstr1), gstr1Sheets(gstr1)])),
    };
    const files = [
      ...(await writeWorkbooks(workbooks, (share) => reach((1 + share) / 2))),
      ...returns.map((gstr1) => ({
        name: `${nameOf(gstr1)}.json`,
        bytes: new TextEncoder().encode(JSON.stringify(gstr1Json(gstr1))),
      })),
    ];
    return files.length === 1 ? files[0] : zipOf(`accountant-${months}`, files);
  }

  const send = (t, period, files) => run(async (reach) => files.save(await file(t, period, reach)));

  const setSupplyKind = (productId, kind) =>
    store.write((tx) => tx.save('supplyKinds', [{ id: productId, kind }]));

  return { ...exporting, review, file, send, setSupplyKind };
}
