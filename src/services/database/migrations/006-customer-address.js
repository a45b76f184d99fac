// An address that a newer device sent before this update has waited in `extra`.
export const customerAddress = `
ALTER TABLE customers ADD COLUMN address TEXT;
UPDATE customers SET address = extra ->> 'address', extra = nullif(json_remove(extra, '$.address'), '{}')
  WHERE extra -> 'address' IS NOT NULL;
`;
