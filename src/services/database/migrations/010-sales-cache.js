const BILLS = 'bills AS bill';
const LINES = 'bills AS bill JOIN billLines AS line ON line.billId = bill.id';

const MARGIN = {
  lineCount: '1',
  taxablePaise: 'line.taxablePaise',
  costedPaise: 'iif(line.unitCostPaise IS NULL, 0, line.taxablePaise)',
  costPaise: 'coalesce((line.unitCostPaise * line.qtyMilli + 500) / 1000, 0)',
};

// Each cache sums the active bills by its `keys`, so that a year's report reads days and months, and not bills.
// Returns and changed payments are few, and are read from their own tables.
const CACHES = [
  {
    table: 'daySales',
    from: BILLS,
    keys: { day: 'bill.day' },
    sums: {
      billCount: '1',
      totalPaise: 'bill.totalPaise',
      cashPaise: 'bill.paidCashPaise',
      upiPaise: 'bill.paidUpiPaise',
      creditPaise: 'bill.creditPaise',
      discountPaise: 'bill.discountPaise',
      roundOffPaise: 'bill.roundOffPaise',
    },
  },
  {
    table: 'dayRateSales',
    from: LINES,
    keys: { day: 'bill.day', gstRateBp: 'line.gstRateBp' },
    sums: {
      ...MARGIN,
      cgstPaise: 'line.cgstPaise',
      sgstPaise: 'line.sgstPaise',
      igstPaise: 'line.igstPaise',
      lineDiscountPaise: 'coalesce(line.lineDiscountPaise, 0)',
    },
  },
  {
    table: 'monthItemSales',
    from: LINES,
    keys: { month: 'substr(bill.day, 1, 7)', item: 'coalesce(line.productId, line.name)', unit: 'line.unit' },
    sums: {
      ...MARGIN,
      qtyMilli: '(line.qtyMilli * coalesce(line.packFactorMilli, 1000) + 500) / 1000',
      revenuePaise: 'line.payablePaise',
    },
  },
];
const LINE_CACHES = CACHES.filter(({ from }) => from === LINES);

const create = ({ table, keys, sums }) => `
  CREATE TABLE ${table} (${Object.keys(keys)}, ${Object.keys(sums).map((name) => `${name} INTEGER`)},
    PRIMARY KEY (${Object.keys(keys)})) WITHOUT ROWID;`;

const add = (caches, sign, where) =>
  caches
    .map(
      ({ table, from, keys, sums }) => `
      INSERT INTO ${table} SELECT ${Object.values(keys)}, ${Object.values(sums).map((sum) => `${sign}(${sum})`)}
      FROM ${from} WHERE ${where} AND bill.status = 'active'
      ON CONFLICT DO UPDATE SET ${Object.keys(sums).map((name) => `${name} = ${name} + excluded.${name}`)};`,
    )
    .join('');

// A line may arrive before its bill or after it. Whichever comes second counts it.
const follow = (table, alias, caches) => `
  CREATE TRIGGER sales_${table}_INSERT AFTER INSERT ON ${table}
  BEGIN ${add(caches, '+', `${alias}.id = NEW.id`)} END;
  CREATE TRIGGER sales_${table}_BEFORE BEFORE UPDATE ON ${table}
  BEGIN ${add(caches, '-', `${alias}.id = OLD.id`)} END;
  CREATE TRIGGER sales_${table}_UPDATE AFTER UPDATE ON ${table}
  BEGIN ${add(caches, '+', `${alias}.id = NEW.id`)} END;`;

export const salesCache = [
  ...CACHES.map(create),
  add(CACHES, '+', 'true'),
  follow('bills', 'bill', CACHES),
  follow('billLines', 'line', LINE_CACHES),
].join('\n');
