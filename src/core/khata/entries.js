import { businessDay } from '../calendar/businessDay.js';
import { derivedId } from '../sync/derivedId.js';

export const khataEntry = (fields, nowMs) => ({ ...fields, createdAt: nowMs, day: businessDay(nowMs) });

// A customer has one opening balance, whichever device writes it.
export const openingEntry = (customerId, amountPaise, nowMs) =>
  khataEntry(
    { id: derivedId('opening-balance', customerId), customerId, type: 'adjust', amountPaise },
    nowMs,
  );

export const billEntry = ({ id, customerId, creditPaise, createdAt }) =>
  khataEntry(
    { id: derivedId('credit', id), customerId, type: 'credit_sale', amountPaise: creditPaise, billId: id },
    createdAt,
  );

export const reversalOf = ({ id, customerId, type, amountPaise, mode, billId, createdAt }, nowMs) =>
  khataEntry(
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

// The lines that the owner writes, and can correct. `sign` is what each does to the dues.
export const ENTRY_KINDS = {
  payment: { type: 'payment', sign: -1, movesMoney: true },
  udhar: { type: 'credit_sale', sign: 1 }, // credit given with no bill
  paidOut: { type: 'paid_out', sign: 1, movesMoney: true }, // an advance handed back, or cash lent
  writeOff: { type: 'write_off', sign: -1 },
  opening: { type: 'adjust', sign: 1 },
};

// One of ENTRY_KINDS, or `bill` or `return` for the line of such a document.
export function entryKind({ type, billId }) {
  if (billId) return 'bill';
  return Object.keys(ENTRY_KINDS).find((kind) => ENTRY_KINDS[kind].type === type) ?? type;
}
