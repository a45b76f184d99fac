import { cancelProblem, paymentChange } from '../../core/bills/corrections.js';
import { businessDay } from '../../core/calendar/businessDay.js';
import { InputError } from '../../core/InputError.js';
import { billEntry, reversalOf } from '../../core/khata/entries.js';
import { cancelMove, saleMove } from '../../core/stock/moves.js';
import { derivedId } from '../../core/sync/derivedId.js';
import { correctEntry } from '../khata/corrections.js';
import { readCustomer } from '../khata/customers.js';
import { saveMoves } from '../stock/stockMoves.js';
import { readBill } from './readBill.js';

// Whoever bought the goods also handed over any old dues paid with them.
async function moveDuesPaid(tx, { id, customerId, changedAt }, heldBy) {
  const dues = await tx.first('SELECT id FROM khataLines WHERE id = ? AND partyId = ? AND amountPaise <> 0', [
    derivedId('dues', id),
    heldBy.id,
  ]);
  if (!dues) return;
  if (!customerId) throw new InputError('bills.creditNeedsCustomer', {}, 'customerId');
  await correctEntry(tx, dues.id, { customerId }, changedAt);
}

export function createBillCorrections({ store, clock }) {
  const cancel = (billId) =>
    store.write(async (tx) => {
      const bill = await readBill(tx, billId);
      if (bill.status === 'cancelled') return bill;
      const nowMs = clock.now();
      const problem = cancelProblem(bill, businessDay(nowMs));
      if (problem) throw new InputError(problem);
      const saleIds = bill.lines.map((line) => saleMove(line).id);
      await saveMoves(tx, (await tx.rowsById('stockMoves', saleIds)).map(cancelMove), nowMs);
      // The entry that the bill first wrote. Credit from a changed payment ends with the bill's status.
      const credit = await tx.row('ledgerEntries', billEntry(bill).id);
      if (credit) await tx.save('ledgerEntries', [reversalOf(credit, nowMs)]);
      const cancelled = { id: billId, status: 'cancelled', cancelledAt: nowMs };
      await tx.save('bills', [cancelled]);
      return { ...bill, ...cancelled };
    });

  // `payment` is what sharePayment takes, with a upiRef. With `customerId` left out, the customer stays.
  const changePayment = (billId, { customerId, ...payment }) =>
    store.write(async (tx) => {
      const bill = await readBill(tx, billId);
      const heldBy = await readCustomer(tx, bill.customerId);
      const customer = customerId === undefined ? heldBy : await readCustomer(tx, customerId);
      const change = paymentChange({ bill, customer, heldBy, payment, nowMs: clock.now() });
      await tx.save('paymentChanges', [change]);
      if (heldBy && change.customerId !== bill.customerId) await moveDuesPaid(tx, change, heldBy);
    });

  return { cancel, changePayment, get: (billId) => store.read((reader) => readBill(reader, billId)) };
}
