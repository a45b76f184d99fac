const addToBalance = (customerId, amountPaise) => `
  INSERT INTO customerBalances VALUES (${customerId}, ${amountPaise})
  ON CONFLICT (customerId) DO UPDATE SET balancePaise = balancePaise + excluded.balancePaise;`;

export const balanceCache = `
CREATE TABLE customerBalances (customerId TEXT PRIMARY KEY, balancePaise INTEGER NOT NULL) WITHOUT ROWID;

CREATE TRIGGER balanceAfterEntry AFTER INSERT ON ledgerEntries
BEGIN ${addToBalance('NEW.customerId', 'NEW.amountPaise')} END;

CREATE TRIGGER balanceAfterReplace AFTER UPDATE ON ledgerEntries
BEGIN
  ${addToBalance('OLD.customerId', '-OLD.amountPaise')}
  ${addToBalance('NEW.customerId', 'NEW.amountPaise')}
END;
`;
