import { businessDay } from '../calendar/businessDay.js';
import { derivedId } from '../sync/derivedId.js';

export const ledgerEntry = (fields, nowMs) => ({ ...fields, createdAt: nowMs, day: businessDay(nowMs) });

// A customer has one opening balance, whichever device writes it.
export const openingEntry = (customerId, amountPaise, nowMs) =>
  ledgerEntry(
    { id: derivedId('opening-balance', customerId), customerId, type: 'adjust', amountPaise },
    nowMs,
  );

export const billEntry = ({ id, customerId, creditPaise, createdAt }) =>
  ledgerEntry(
    { id: derivedId('credit', id), customerId, type: 'credit_sale', amountPaise: creditPaise, billId: id },
    createdAt,
  );

export const reversalOf = ({ id, customerId, type, amountPaise, mode, billId, createdAt }, nowMs) =>
  ledgerEntry(
    {
      id: derivedId('reversal', id),
      reversesId: id,
      customerId,
      type,
      mode,
      billId,
      amountPaise: -amountPaise,
    },
    Math.max(nowMs, createdAt + 1),
  );

// What an entry stands for: opening, payment, bill or udhar (credit given with no bill).
export function entryKind({ type, billId }) {
  if (type === 'credit_sale') return billId ? 'bill' : 'udhar';
  return type === 'payment' ? 'payment' : 'opening';
}

// A bill's entry is undone only by cancelling the bill, or the khata and the sales would disagree.
export const canReverse = ({ billId, reversesId, reversed }) => !billId && !reversesId && !reversed;
