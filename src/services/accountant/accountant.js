import { taxByRate } from '../../core/billing/taxByRate.js';
import { gstr1Of } from '../../core/accountant/gstr1.js';
import { gstr1Json } from '../../core/accountant/gstr1Json.js';
import { gstr1Sheets } from '../../core/accountant/gstr1Sheets.js';
import { byProduct, cmp08Figures, describeItem, groupsOf } from '../../core/accountant/items.js';
import { findMissing } from '../../core/accountant/missing.js';
import { registerSheets } from '../../core/accountant/registers.js';
import { workbookFile } from '../../core/exports/workbook.js';
import { chargesGst } from '../../core/gst/rates.js';
import { sumOf } from '../../core/money/integers.js';
import { readPurchaseRegister } from '../purchases/purchaseRegister.js';
import { readDailySales, SALES_TOPICS, sumSales } from '../reports/sales.js';
import { createShopProfile } from '../shop/shopProfile.js';
import { readItemRows, readRateRows, readSeries } from './readSales.js';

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
    return { ...facts, rates: taxByRate(rows) };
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

async function zipOf(baseName, files) {
  const { zipSync } = await import('fflate');
  const bytes = zipSync(Object.fromEntries(files.map((file) => [file.name, file.bytes])), { level: 1 });
  return { name: `${baseName}.zip`, mimeType: 'application/zip', bytes };
}

export function createAccountant({ store, use }) {
  // What is to be filed follows from the period's bills, since the shop may have changed its scheme since.
  async function readBooks(reader, period, { withDocuments }) {
    const [shop, itemRows, runs, purchaseLines, rateRows] = await Promise.all([
      use(createShopProfile).read(reader),
      readItemRows(reader, period),
      readSeries(reader, period),
      readPurchaseRegister(reader, period),
      withDocuments ? readRateRows(reader, period) : [],
    ]);
    const withGstin = (row) => ({ ...row, sellerGstin: row.sellerGstin ?? shop.gstin });
    const items = itemRows.map(withGstin).map(describeItem);
    const series = runs.map(withGstin);
    const isIdle = series.length === 0;
    const taxedUnder = series.filter(({ isTaxed }) => isTaxed).map(({ sellerGstin }) => sellerGstin);
    const isComposition = isIdle
      ? shop.gstRegistered && shop.composition
      : items.some((item) => item.isComposition);
    const books = {
      shop,
      period,
      items,
      series,
      documents: documentsOf(rateRows).map(withGstin),
      purchases: purchasesOf(purchaseLines),
      gstins: isIdle && chargesGst(shop) ? [shop.gstin] : [...new Set(taxedUnder)],
      cmp08: isComposition ? cmp08Figures(items) : null,
    };
    return { ...books, missing: findMissing(books) };
  }

  // What the owner sees before sending. `untaxed` are the products whose kind of supply they may choose.
  const review = (period) =>
    store.read(async (reader) => {
      const { missing, items, purchases, gstins, cmp08 } = await readBooks(reader, period, {
        withDocuments: false,
      });
      return {
        missing,
        cmp08,
        hasGstr1: gstins.length > 0,
        salesPaise: sumSales(await readDailySales(reader, period)).netPaise,
        taxPaise: sumOf(items, 'cgstPaise') + sumOf(items, 'sgstPaise') + sumOf(items, 'igstPaise'),
        purchasesPaise: sumOf(purchases, 'totalPaise'),
        untaxed: byProduct(items.filter(({ productId, kinds }) => productId && kinds.length > 0)),
      };
    });

  // The workbook of registers, or a zip of it and GSTR-1, since a phone shares one file at a time.
  async function file(t, period) {
    const books = await store.read((reader) => readBooks(reader, period, { withDocuments: true }));
    const months = [...new Set([period.from, period.to].map((day) => day.slice(0, 7)))].join('-to-');
    const returns = books.gstins.map((gstin) => gstr1Of(gstin, books));
    const files = [await workbookFile(`registers-${months}`, registerSheets(t, books, returns))];
    for (const gstr1 of returns) {
      const name = ['GSTR1', gstr1.gstin, months].filter(Boolean).join('-');
      files.push(await workbookFile(name, gstr1Sheets(gstr1)), {
        name: `${name}.json`,
        bytes: new TextEncoder().encode(JSON.stringify(gstr1Json(gstr1))),
      });
    }
    return files.length === 1 ? files[0] : zipOf(`accountant-${months}`, files);
  }

  const setSupplyKind = (productId, kind) =>
    store.write((tx) => tx.save('supplyKinds', [{ id: productId, kind }]));

  return { review, file, setSupplyKind };
}
