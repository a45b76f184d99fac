import assert from 'node:assert/strict';
import { test } from 'node:test';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { createRandom } from '../../../test/simulation/random.js';
import { openTwoShops } from '../../../test/support/twoShops.js';
import { cartLine, emptyCart } from '../../core/billing/cart.js';
import { addDays } from '../../core/calendar/businessDay.js';
import { createBillCorrections } from '../bills/billCorrections.js';
import { createExpenses } from '../expenses/expenses.js';
import { readBalancePaise } from '../khata/balances.js';
import { createKhata } from '../khata/khata.js';
import { createReturns } from '../returns/returns.js';
import { readStock } from '../stock/stockMoves.js';
import { createReports } from './reports.js';

const CUSTOMERS = [{ name: 'Ramesh' }, { name: 'Sunita', stateCode: '29' }, { name: 'Imran' }];
const PRODUCTS = Array.from({ length: 9 }, (_, at) => ({
  name: `Product ${at}`,
  unit: 'kg',
  salePricePaise: 1150 + at * 3737,
  costPaise: at % 4 === 3 ? null : 701 + at * 2333,
  gstRateBp: [0, 500, 1800, 2800, 1200][at % 5],
  priceIncludesGst: at % 3 > 0,
  stockMilli: 900_000,
}));
const TAXED = ['taxablePaise', 'cgstPaise', 'sgstPaise', 'igstPaise'];
const SIGNS = { receivePayment: -1, giveUdhar: 1, payOut: 1, writeOff: -1 };

const add = (rows, of) => sumBy(rows, of) || 0;
const share = (figure, part, whole) => Math.round((figure * Math.min(part, whole)) / whole);
const standing = (facts) => facts.filter((fact) => !fact.undoneOn);

// Each action is done through the services, and noted in `tally` with arithmetic of its own. A bill's figures
// are taken as it froze them. A fact is `knownOn` the devices that have it, and `undoneOn` those that know it undone.
function actionsOn(shop, { random, tally, products, customers, day }) {
  const [bills, khata, returns] = [createBillCorrections, createKhata, createReturns].map(shop.use);
  const standsHere = (fact) => fact.knownOn.includes(shop) && !fact.undoneOn?.includes(shop);
  const recent = (facts) => random.pick(facts.filter(standsHere).slice(-4));
  const returnsOf = (bill) => tally.returns.filter((fact) => fact.bill === bill && standsHere(fact));
  const note = (kind, fact) => tally[kind].push({ day, knownOn: [shop], ...fact });
  const undo = (fact) => (fact.undoneOn = [...(fact.undoneOn ?? []), shop]);
  const anyone = () => random.pick(customers).id;
  const anItem = () => ({ product: random.pick(products), qtyMilli: 250 + random.below(9000) });
  const anEntry = () => ({
    amountPaise: 1 + random.below(30_000),
    mode: random.pick(['cash', 'upi']),
    day: addDays(day, -random.below(3)),
  });
  const noteBill = (bill, paid) => note('bills', { ...bill, day, cash: 0, upi: 0, credit: 0, ...paid });

  function goodsFrom(bill) {
    const earlier = returnsOf(bill);
    const given = (sold, field) =>
      add(
        earlier.flatMap(({ lines }) => lines),
        (line) => (line.id === sold.id ? line[field] : 0),
      );
    let payablePaise = 0;
    const lines = bill.lines.map((sold) => {
      const before = given(sold, 'qtyMilli');
      const left = Math.max(0, sold.qtyMilli - before);
      const qtyMilli = random.pick([0, left, random.below(left), random.below(left)]);
      const upTo = (field) => share(sold[field], before + qtyMilli, sold.qtyMilli);
      const costOf = (milli) => Math.round((sold.unitCostPaise * milli) / 1000);
      payablePaise += upTo('payablePaise');
      const parts = [...TAXED, 'payablePaise'].map((field) => [
        field,
        Math.max(0, upTo(field) - given(sold, field)),
      ]);
      return {
        ...sold,
        ...Object.fromEntries(parts),
        qtyMilli,
        cost: costOf(before + qtyMilli) - costOf(before),
        damaged: random.chance(0.2),
      };
    });
    const totalPaise = Math.max(0, Math.round(payablePaise / 100) * 100 - add(earlier, 'totalPaise'));
    return { lines: lines.filter(({ qtyMilli }) => qtyMilli > 0), totalPaise };
  }

  function goodsWithNoBill() {
    const line = cartLine(shop.newId(), anItem());
    const paise = Math.round((line.unitPricePaise * line.qtyMilli) / 1000);
    const lines = [{ ...line, gstRateBp: null, taxablePaise: paise, payablePaise: paise }];
    return { lines, totalPaise: Math.round(paise / 100) * 100 };
  }

  return {
    async sell() {
      const mode = random.pick(['cash', 'upi', 'credit']);
      const items = Array.from({ length: 1 + random.below(3) }, () => ({
        ...anItem(),
        lineDiscountPaise: random.pick([0, 0, 133]),
      }));
      const bill = await shop.sell(items, {
        customerId: anyone(),
        discountBp: random.pick([null, 333, 1000]),
        payment: { mode },
      });
      noteBill(bill, { [mode]: bill.totalPaise });
    },
    async cancel(bill = recent(tally.bills)) {
      if (!bill) return;
      if (bill.day !== day || returnsOf(bill).length > 0) return assert.rejects(bills.cancel(bill.id));
      await bills.cancel(bill.id);
      undo(bill);
    },
    async changePayment(bill = recent(tally.bills)) {
      if (!bill) return;
      const [mode, customerId] = [random.pick(['cash', 'upi', 'credit']), anyone()];
      await bills.changePayment(bill.id, { mode, customerId });
      const cash = bill.paidBy && standsHere(bill.paidBy) ? bill.paidBy.setOff : 0;
      Object.assign(bill, { cash, upi: 0, credit: 0, customerId });
      bill[mode] += bill.totalPaise - cash;
    },
    async takeBack(bill = random.chance(0.9) ? recent(tally.bills) : null) {
      const { lines, totalPaise } = bill ? goodsFrom(bill) : goodsWithNoBill();
      if (lines.length === 0) return;
      const [mode, chosenId] = [random.pick(['cash', 'upi', 'khata']), anyone()];
      const customerId = bill ? (await bills.get(bill.id)).customerId : chosenId;
      const owedPaise = Math.max(0, await readBalancePaise(shop.store, customerId));
      const cart = {
        ...emptyCart(shop.newId()),
        lines: random.chance(0.3) ? [cartLine(shop.newId(), anItem())] : [],
      };
      const items = lines.map((line) => (bill ? { ...line, lineId: line.id } : line));
      const { id } = await returns.save({ billId: bill?.id, items, mode, customerId, cart });
      const taken = await bills.get(cart.id);
      const setOff = Math.min(totalPaise, taken?.totalPaise ?? 0);
      const refund = { cash: setOff, upi: 0, khata: Math.min(owedPaise, totalPaise - setOff) };
      refund[mode] += totalPaise - setOff - refund.khata;
      note('returns', { id, bill, customerId, lines, totalPaise, setOff, ...refund });
      if (!taken) return;
      noteBill(taken, { cash: setOff, paidBy: tally.returns.at(-1) });
      tally.bills.at(-1)[mode === 'khata' ? 'credit' : mode] += taken.totalPaise - setOff;
    },
    async makeVoid(fact = recent(tally.returns)) {
      if (fact?.day !== day) return;
      await returns.makeVoid(fact.id);
      undo(fact);
    },
    async enter() {
      const [kind, customerId, entry] = [random.pick(Object.keys(SIGNS)), anyone(), anEntry()];
      if (kind === 'writeOff' && entry.amountPaise > (await readBalancePaise(shop.store, customerId))) return;
      note('entries', { id: (await khata[kind](customerId, entry)).id, kind, customerId, ...entry });
    },
    async correct(entry = recent(tally.entries)) {
      if (!entry) return;
      const isRemoved = entry.kind === 'writeOff' || random.chance(0.3);
      const changes = { ...anEntry(), customerId: anyone(), ...(isRemoved && { amountPaise: 0 }) };
      await khata.correct(entry.id, { ...changes, amountPaise: SIGNS[entry.kind] * changes.amountPaise });
      Object.assign(entry, changes);
    },
    async spend(entry = anEntry()) {
      await shop.use(createExpenses).save({ ...entry, category: 'tea' });
      note('entries', { ...entry, kind: 'spend', knownOn: [] });
    },
  };
}

// Every line sold, and with a `sign` of -1 every line returned.
const signedLines = (bills, returns) => [
  ...bills.flatMap(({ lines }) => lines.map((line) => ({ ...line, sign: 1 }))),
  ...returns.flatMap(({ lines }) => lines.map((line) => ({ ...line, sign: -1 }))),
];
const net = (lines, field) => add(lines, (line) => line.sign * line[field]);

async function assertPeriod(shop, tally, period) {
  const [bills, returns, entries] = Object.values(tally).map((facts) =>
    standing(facts).filter(({ day }) => day >= period.from && day <= period.to),
  );
  const lines = signedLines(bills, returns);
  const entered = (kind, mode) =>
    add(entries, (entry) =>
      entry.kind === kind && (mode ?? entry.mode) === entry.mode ? entry.amountPaise : 0,
    );
  const money = (mode) =>
    add(bills, mode) -
    add(returns, mode) +
    entered('receivePayment', mode) -
    entered('payOut', mode) -
    entered('spend', mode);
  const costed = lines.filter((line) => line.unitCostPaise !== null);
  const costOf = (line) =>
    line.damaged ? 0 : (line.cost ?? Math.round((line.unitCostPaise * line.qtyMilli) / 1000));
  const costPaise = add(costed, (line) => line.sign * costOf(line));

  const reports = shop.use(createReports);
  const report = await reports.report(period);
  assert.partialDeepStrictEqual(report, {
    sales: {
      billCount: bills.length,
      totalPaise: add(bills, 'totalPaise'),
      cashPaise: add(bills, 'cash'),
      upiPaise: add(bills, 'upi'),
      discountPaise: add(bills, 'discountPaise'),
      netPaise: add(bills, 'totalPaise') - add(returns, 'totalPaise'),
    },
    returns: { count: returns.length, khataPaise: add(returns, 'khata') },
    lineDiscountPaise: net(signedLines(bills, []), 'lineDiscountPaise'),
    creditGivenPaise: add(bills, 'credit') + entered('giveUdhar'),
    netCashPaise: money('cash'),
    netUpiPaise: money('upi'),
    losses: { totalPaise: entered('writeOff') },
    profit: { costPaise, uncostedPaise: net(lines, 'taxablePaise') - net(costed, 'taxablePaise') },
  });
  const { sales, gst, profit } = report;
  if (profit.afterLossesPaise !== null) {
    assert.equal(
      profit.afterLossesPaise,
      net(costed, 'taxablePaise') - costPaise - entered('spend') - entered('writeOff'),
    );
  }
  const roundOffPaise = sales.roundOffPaise - report.returns.roundOffPaise;
  assert.equal(gst.taxablePaise + gst.taxPaise - gst.outsidePaise + roundOffPaise, sales.netPaise);
  for (const rate of gst.rates) {
    const atRate = lines.filter((line) => line.gstRateBp === rate.gstRateBp);
    for (const field of TAXED) assert.equal(rate[field], net(atRate, field), field);
  }

  const items = Object.entries(Object.groupBy(lines, ({ name }) => name)).map(([name, rows]) => [
    name,
    net(rows, 'qtyMilli'),
    net(rows, 'payablePaise'),
  ]);
  const figuresOf = (rows) => rows.map((row) => [row.name, row.qtyMilli, row.revenuePaise]).sort();
  assert.deepEqual(figuresOf((await reports.itemSales(period)).items), items.sort());
  assert.deepEqual(
    figuresOf((await reports.topSellers(period)).revenue),
    items.filter(([, qtyMilli]) => qtyMilli > 0),
  );
}

async function assertBalancesAndStock(shop, { tally, customers, products }) {
  const [bills, returns, entries] = Object.values(tally).map(standing);
  for (const { id } of customers) {
    const theirs = (facts) => facts.filter((fact) => (fact.bill ?? fact).customerId === id);
    const owedPaise =
      add(theirs(bills), 'credit') -
      add(theirs(returns), 'khata') +
      add(theirs(entries), (entry) => SIGNS[entry.kind] * entry.amountPaise);
    const { closingPaise } = await shop
      .use(createKhata)
      .statement(id, { from: '2027-03-15', to: '2027-12-31' });
    assert.deepEqual([await readBalancePaise(shop.store, id), closingPaise], [owedPaise, owedPaise]);
  }
  for (const { id } of products) {
    const moved = signedLines(bills, returns).filter((line) => line.productId === id && !line.damaged);
    assert.equal((await readStock(shop.store, [id])).get(id).stockMilli, 900_000 - net(moved, 'qtyMilli'));
  }
}

const WEIGHTS = {
  sell: 8,
  cancel: 2,
  changePayment: 3,
  takeBack: 6,
  makeVoid: 1,
  enter: 4,
  correct: 3,
  spend: 1,
};
const PERIODS = [
  ['2027-03-01', '2027-03-31'],
  ['2027-02-28', '2027-04-01'],
  ['2026-04-01', '2027-03-31'],
  ['2027-03-02', '2027-04-30'],
  ...Array.from({ length: 31 }, (_, at) => Array(2).fill(addDays('2027-03-01', at))),
];

for (const seed of [1, 2, 3]) {
  test(`a random month of sales, returns and corrections on two devices equals its tally (seed ${seed})`, async () => {
    const random = createRandom(seed, 'month');
    const { shops, clock, sync } = await openTwoShops({ gstRegistered: true });
    const products = await shops[0].addProducts(PRODUCTS);
    const customers = await Promise.all(CUSTOMERS.map(shops[0].addCustomer));
    const world = { random, products, customers, tally: { bills: [], returns: [], entries: [] } };

    // Rows arrive in any order, so a correction or a return can come before its own bill.
    async function syncAll() {
      await sync((rows) => sortBy(rows, random.next));
      for (const fact of Object.values(world.tally).flat()) {
        if (fact.id) Object.assign(fact, { knownOn: shops, undoneOn: fact.undoneOn && shops });
      }
    }

    await syncAll();
    for (let day = '2027-02-27'; day <= '2027-04-02'; day = addDays(day, 1)) {
      for (let hour = 0; hour < 24; hour += 3) {
        clock.set(Date.parse(`${day}T00:00+05:30`) + hour * 3_600_000);
        await actionsOn(random.pick(shops), { ...world, day })[random.weighted(WEIGHTS)]();
        if (random.chance(0.12)) await syncAll();
      }
    }
    await syncAll();
    for (const shop of shops) {
      for (const [from, to] of PERIODS) await assertPeriod(shop, world.tally, { from, to });
      await assertBalancesAndStock(shop, world);
    }
  });
}
