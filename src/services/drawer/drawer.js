import sortBy from 'lodash/sortBy.js';
import { businessDay } from '../../core/calendar/businessDay.js';
import { InputError } from '../../core/InputError.js';
import { splitBySign } from '../../core/khata/balance.js';
import { formatRupees } from '../../core/money/format.js';
import { derivedId } from '../../core/sync/derivedId.js';
import { MONEY_TOPICS, readMoney } from '../reports/reports.js';

export const DRAWER_TOPICS = [...MONEY_TOPICS, 'drawerMoves', 'drawerFloats', 'drawerCloses'];

async function readUpiReceipts(reader, day) {
  const [bills, payments] = await Promise.all([
    reader.all(
      `SELECT id, createdAt AS receivedAt, billNo, upiRef AS reference, paidUpiPaise AS amountPaise, duesPaidPaise
       FROM billsAsPaid WHERE day = ? AND status = 'active' AND paidUpiPaise > 0`,
      [day],
    ),
    reader.all(
      `SELECT line.id, line.createdAt, name, note AS reference, -amountPaise AS amountPaise
       FROM khataLines AS line LEFT JOIN customers ON customers.id = partyId
       WHERE day = ? AND type = 'payment' AND mode = 'upi' AND amountPaise <> 0`,
      [day],
    ),
  ]);
  const apart = new Map(payments.map((payment) => [payment.id, payment]));
  // Old dues paid with a bill reach the bank with it, as one amount.
  const ofBills = bills.map(({ duesPaidPaise, ...bill }) => {
    const dues = duesPaidPaise ? apart.get(derivedId('dues', bill.id)) : undefined;
    apart.delete(dues?.id);
    return { ...bill, amountPaise: bill.amountPaise + (dues?.amountPaise ?? 0) };
  });
  // A payment that was entered on another day has no time.
  const ofKhata = [...apart.values()].map(({ createdAt, ...payment }) => ({
    ...payment,
    receivedAt: businessDay(createdAt) === day ? createdAt : null,
  }));
  return sortBy([...ofBills, ...ofKhata], 'receivedAt', 'id');
}

async function readCash(reader, day) {
  const [money, moves, [typed], [close = null], [lastClose]] = await Promise.all([
    readMoney(reader, { from: day, to: day }),
    reader.all('SELECT * FROM standingDrawerMoves WHERE day = ? ORDER BY createdAt, id', [day]),
    reader.rows('drawerFloats', 'WHERE day = ?', [day]),
    reader.rows('drawerCloses', 'WHERE day = ?', [day]),
    reader.rows('drawerCloses', 'WHERE day < ? ORDER BY day DESC LIMIT 1', [day]),
  ]);
  const floatPaise = typed?.floatPaise ?? lastClose?.keptPaise ?? 0;
  const { upPaise, downPaise } = splitBySign(moves.map((move) => move.amountPaise));
  return {
    day,
    money,
    moves,
    close,
    floatPaise,
    floatFrom: typed ? null : (lastClose?.day ?? null),
    putInPaise: upPaise,
    takenOutPaise: downPaise,
    expectedPaise: floatPaise + money.netCashPaise + upPaise - downPaise,
  };
}

// The shop has one drawer, whichever devices bill into it.
export function createDrawer({ store, clock, newId }) {
  const save = (table, row) => store.write(async (tx) => (await tx.save(table, [row]))[0]);

  const read = (day) =>
    store.read(async (reader) => {
      const [cash, upiReceipts] = await Promise.all([readCash(reader, day), readUpiReceipts(reader, day)]);
      return { ...cash, upiReceipts };
    });

  // With no `keptPaise`, all of it stays.
  const close = (day, { countedPaise, keptPaise, noteCounts = null }) =>
    store.write(async (tx) => {
      if (keptPaise > countedPaise) {
        throw new InputError('drawer.keptTooLarge', { amount: formatRupees(countedPaise) }, 'keptPaise');
      }
      const [saved] = await tx.save('drawerCloses', [
        {
          id: derivedId('drawer-close', day),
          day,
          expectedPaise: (await readCash(tx, day)).expectedPaise,
          countedPaise,
          keptPaise: keptPaise ?? countedPaise,
          noteCounts,
          closedAt: clock.now(),
        },
      ]);
      return saved;
    });

  return {
    read,
    close,
    setFloat: (day, floatPaise) =>
      save('drawerFloats', { id: derivedId('drawer-float', day), day, floatPaise }),
    // `amountPaise` is below zero for money taken out.
    move: (day, { amountPaise, note }) =>
      save('drawerMoves', { id: newId(), day, amountPaise, note, createdAt: clock.now() }),
    undoMove: ({ id, day, amountPaise }) =>
      save('drawerMoves', {
        id: derivedId('reversal', id),
        reversesId: id,
        day,
        amountPaise: -amountPaise,
        createdAt: clock.now(),
      }),
  };
}
