const running = (number) => `CAST(substr(${number}, length(rtrim(${number}, '0123456789')) + 1) AS INTEGER)`;

const addBuyer = (bill, from = '') => `
  INSERT INTO buyerNames
  SELECT ${bill}.customerId, coalesce(${bill}.buyer ->> 'name', ''), coalesce(${bill}.buyer ->> 'phone', '')
  ${from} WHERE ${bill}.customerId IS NOT NULL ON CONFLICT DO NOTHING;`;

// An index for each way of finding a bill, so that no search reads them all.
export const billSearch = `
CREATE INDEX billsByRunning ON bills (${running('billNo')});
CREATE INDEX returnsByRunning ON returns (${running('returnNo')});
CREATE INDEX returnsByCustomer ON returns (customerId) WHERE customerId IS NOT NULL;
CREATE INDEX billsByUpiRef ON bills (lower(replace(upiRef, ' ', ''))) WHERE upiRef IS NOT NULL;
CREATE INDEX billsByUpiRefEnd ON bills (substr(lower(replace(upiRef, ' ', '')), -4)) WHERE upiRef IS NOT NULL;
CREATE INDEX billLinesByProduct ON billLines (productId);

-- Every name and phone that a customer's bills were printed with.
CREATE TABLE buyerNames (customerId TEXT, name TEXT, phone TEXT, PRIMARY KEY (customerId, name, phone)) WITHOUT ROWID;
${addBuyer('bills', 'FROM bills')}
CREATE TRIGGER buyerAfterBill AFTER INSERT ON bills BEGIN ${addBuyer('NEW')} END;
`;
