// What a newer device sent before this update has waited in `extra`.
const addColumn = (table, name, type) => `
ALTER TABLE ${table} ADD COLUMN ${name} ${type};
UPDATE ${table} SET ${name} = extra ->> '${name}', extra = nullif(json_remove(extra, '$.${name}'), '{}')
  WHERE extra -> '${name}' IS NOT NULL;`;

export const billDetails = [
  addColumn('bills', 'note', 'TEXT'),
  addColumn('bills', 'duesPaidPaise', 'INTEGER'),
  addColumn('bills', 'duesMode', 'TEXT'),
  addColumn('billLines', 'packName', 'TEXT'),
  addColumn('billLines', 'packFactorMilli', 'INTEGER'),
  addColumn('billLines', 'lineDiscountPaise', 'INTEGER'),
  addColumn('billLines', 'taxedOnMrp', 'INTEGER'),
].join('');
