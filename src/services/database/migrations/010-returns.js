import { STAMP } from './001-tables.js';
import { raiseCounter } from './007-merges.js';
import { billSearch } from './010-bill-search.js';
import { khataCache } from './010-khata-cache.js';
import { salesCache } from './010-sales-cache.js';

const TAXED =
  'discountPaise INTEGER, taxablePaise INTEGER, cgstPaise INTEGER, sgstPaise INTEGER, igstPaise INTEGER';

const asPaid = (name) => `iif(change.id IS NULL, bill.${name}, change.${name}) AS ${name}`;

const tables = `
CREATE TABLE returns (${STAMP},
  returnNo TEXT, deviceId TEXT, billId TEXT, billNo TEXT, billDay TEXT, customerId TEXT, createdAt INTEGER,
  day TEXT, title TEXT, taxMode TEXT, outsideGst INTEGER, seller TEXT, buyer TEXT, subtotalPaise INTEGER,
  ${TAXED}, roundOffPaise INTEGER, totalPaise INTEGER,
  refundCashPaise INTEGER, refundUpiPaise INTEGER, khataPaise INTEGER, previousBalancePaise INTEGER,
  exchangeBillId TEXT, exchangeBillNo TEXT, exchangePaise INTEGER, status TEXT, voidedAt INTEGER);
CREATE INDEX returnsByDay ON returns (day, createdAt);
CREATE INDEX returnsByBill ON returns (billId);
CREATE INDEX returnsByExchange ON returns (exchangeBillId) WHERE exchangeBillId IS NOT NULL;
CREATE TRIGGER counterAfterReturn AFTER INSERT ON returns
BEGIN ${raiseCounter("iif(NEW.billId IS NULL, 'noBillReturn', 'return')", 'NEW.deviceId', 'NEW.returnNo')} END;

CREATE TABLE returnLines (${STAMP},
  returnId TEXT, billLineId TEXT, position INTEGER, productId TEXT, name TEXT, unit TEXT, hsn TEXT,
  qtyMilli INTEGER, unitPricePaise INTEGER, priceIncludesGst INTEGER, gstRateBp INTEGER, amountPaise INTEGER,
  ${TAXED}, payablePaise INTEGER, mrpValuePaise INTEGER, costPaise INTEGER, damaged INTEGER);
CREATE INDEX returnLinesByReturn ON returnLines (returnId);

CREATE TABLE paymentChanges (${STAMP},
  day TEXT, customerId TEXT, buyer TEXT, paidCashPaise INTEGER, paidUpiPaise INTEGER, creditPaise INTEGER,
  previousBalancePaise INTEGER, upiRef TEXT, changedAt INTEGER);
CREATE INDEX paymentChangesByDay ON paymentChanges (day);
CREATE INDEX paymentChangesByCustomer ON paymentChanges (customerId);

ALTER TABLE ledgerEntries ADD COLUMN refId TEXT;

CREATE TABLE entryCorrections (${STAMP},
  customerId TEXT, amountPaise INTEGER, mode TEXT, note TEXT, day TEXT, correctedAt INTEGER);

CREATE VIEW billsAsPaid AS
SELECT bill.id, bill.updatedAt, bill.updatedBy, bill.extra, billNo, deviceId, createdAt, bill.day, title,
  taxMode, seller, subtotalPaise, discountPaise, taxablePaise, cgstPaise, sgstPaise, igstPaise,
  roundOffPaise, totalPaise, note, duesPaidPaise, duesMode, status, cancelledAt,
  ${['customerId', 'buyer', 'paidCashPaise', 'paidUpiPaise', 'creditPaise', 'previousBalancePaise', 'upiRef'].map(asPaid)},
  iif(change.id IS NULL, changePaise, 0) AS changePaise,
  bill.customerId AS firstCustomerId, changedAt AS paymentChangedAt
FROM bills AS bill LEFT JOIN paymentChanges AS change ON change.id = bill.id;

-- A return follows its bill to the right customer, and the wrong one's balance stays behind.
CREATE VIEW returnsAsCorrected AS
SELECT id, updatedAt, updatedBy, extra, returnNo, deviceId, billId, billNo, billDay, createdAt, day, title, taxMode,
  outsideGst, seller, subtotalPaise, discountPaise, taxablePaise, cgstPaise, sgstPaise, igstPaise, roundOffPaise,
  totalPaise, refundCashPaise, refundUpiPaise, khataPaise, exchangeBillId, exchangeBillNo, exchangePaise, status,
  voidedAt, iif(moved, rightCustomerId, customerId) AS customerId, iif(moved, rightBuyer, buyer) AS buyer,
  iif(moved, NULL, previousBalancePaise) AS previousBalancePaise, customerId AS firstCustomerId, moved
FROM (
  SELECT returns.*, change.customerId AS rightCustomerId, change.buyer AS rightBuyer,
    change.customerId IS NOT returns.customerId AND coalesce(change.customerId, bills.customerId) IS NOT NULL AS moved
  FROM returns LEFT JOIN paymentChanges AS change ON change.id = billId LEFT JOIN bills ON bills.id = change.id);
`;

export const returns = tables + khataCache + salesCache + billSearch;
