const survivorOf = (id) =>
  `coalesce((SELECT keptId FROM mergedRecords WHERE mergedRecords.id = ${id}), ${id})`;

const addLines = (select) => `INSERT INTO khataLines SELECT ${survivorOf('ownerId')}, * FROM (${select});`;

const corrected = (name) => `iif(fix.id IS NULL, entry.${name}, fix.${name})`;

const addEntries = (where) =>
  addLines(`
    SELECT ${corrected('customerId')} AS ownerId, entry.id, type,
      iif(EXISTS (SELECT 1 FROM ledgerEntries WHERE reversesId = entry.id), 0, ${corrected('amountPaise')}),
      entry.amountPaise, ${corrected('mode')}, billId, refId, ${corrected('note')}, ${corrected('day')},
      createdAt, correctedAt
    FROM ledgerEntries AS entry LEFT JOIN entryCorrections AS fix ON fix.id = entry.id
    WHERE ${where} AND reversesId IS NULL AND NOT EXISTS (SELECT 1 FROM paymentChanges WHERE id = entry.billId)`);

const refreshEntry = (id) => `DELETE FROM khataLines WHERE id = ${id}; ${addEntries(`entry.id = ${id}`)}`;

// What a return took off the khata follows its bill to the right customer.
const refreshReturns = (where) => `
  DELETE FROM khataLines WHERE id IN (SELECT id FROM returns WHERE ${where});
  ${addLines(`
    SELECT coalesce(change.customerId, returns.customerId) AS ownerId, returns.id, 'return',
      iif(status = 'active', -khataPaise, 0), -khataPaise, NULL, NULL, returns.id, NULL, returns.day,
      createdAt, NULL
    FROM returns LEFT JOIN paymentChanges AS change ON change.id = billId
    WHERE ${where} AND khataPaise > 0 AND ownerId IS NOT NULL`)}`;

// The bill's status is read here, because the device that cancelled it may not have known of the change.
const REFRESH_CHANGED_BILL = `
  DELETE FROM khataLines WHERE billId = NEW.id;
  ${addLines(`
    SELECT change.customerId AS ownerId, bills.id, 'credit_sale', iif(status = 'active', change.creditPaise, 0),
      change.creditPaise, NULL, bills.id, NULL, NULL, bills.day, createdAt, changedAt
    FROM paymentChanges AS change JOIN bills ON bills.id = change.id
    WHERE change.id = NEW.id AND change.creditPaise > 0 AND ownerId IS NOT NULL`)}`;

const afterWrites = (table, body, when = 'true') =>
  ['INSERT', 'UPDATE']
    .map(
      (event) =>
        `CREATE TRIGGER khata_${table}_${event} AFTER ${event} ON ${table} WHEN ${when} BEGIN ${body} END;`,
    )
    .join('\n');

const addToBalance = (line, sign) => `
  INSERT INTO customerBalances VALUES (${line}.partyId, ${sign}${line}.amountPaise)
  ON CONFLICT (customerId) DO UPDATE SET balancePaise = balancePaise + excluded.balancePaise;`;

const moveLines = (ownerId, from, to) =>
  `UPDATE khataLines SET partyId = ${to} WHERE partyId = ${from} AND ownerId = ${ownerId};`;

// The net truth of every khata: entries as corrected, bills as really paid, returns, and merged customers as one.
// A line that was undone stays with an amount of zero, and `firstPaise` is what it first said.
export const khataCache = `
CREATE TABLE khataLines (
  partyId TEXT, ownerId TEXT, id TEXT, type TEXT, amountPaise INTEGER, firstPaise INTEGER, mode TEXT,
  billId TEXT, refId TEXT, note TEXT, day TEXT, createdAt INTEGER, correctedAt INTEGER);
CREATE INDEX khataById ON khataLines (id);
CREATE INDEX khataByParty ON khataLines (partyId, day, createdAt, amountPaise);
CREATE INDEX khataByDay ON khataLines (day);
CREATE INDEX khataByBill ON khataLines (billId) WHERE billId IS NOT NULL;

DROP TRIGGER balanceAfterEntry;
DROP TRIGGER balanceAfterReplace;
DELETE FROM customerBalances;
CREATE TRIGGER balanceAfterLine AFTER INSERT ON khataLines BEGIN ${addToBalance('NEW', '+')} END;
CREATE TRIGGER balanceAfterLineGone AFTER DELETE ON khataLines BEGIN ${addToBalance('OLD', '-')} END;
CREATE TRIGGER balanceAfterLineMoved AFTER UPDATE ON khataLines
BEGIN ${addToBalance('OLD', '-')} ${addToBalance('NEW', '+')} END;

${addEntries('true')}

${afterWrites('ledgerEntries', refreshEntry('coalesce(NEW.reversesId, NEW.id)'))}
${afterWrites('entryCorrections', refreshEntry('NEW.id'))}
${afterWrites('returns', refreshReturns('returns.id = NEW.id'))}
${afterWrites('paymentChanges', REFRESH_CHANGED_BILL + refreshReturns('returns.billId = NEW.id'))}
${afterWrites('bills', REFRESH_CHANGED_BILL, 'EXISTS (SELECT 1 FROM paymentChanges WHERE id = NEW.id)')}

CREATE TRIGGER khataAfterMerge AFTER INSERT ON mergedRecords
BEGIN ${moveLines('NEW.id', 'NEW.id', 'NEW.keptId')} END;
CREATE TRIGGER khataAfterMergeMoved AFTER UPDATE ON mergedRecords
BEGIN ${moveLines('NEW.id', 'OLD.keptId', 'NEW.keptId')} END;
CREATE TRIGGER khataAfterMergeUndone AFTER DELETE ON mergedRecords
BEGIN ${moveLines('OLD.id', 'OLD.keptId', 'OLD.id')} END;
`;
