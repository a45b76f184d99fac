export async function readBalancePaise(reader, customerId) {
  const record = await reader.first('SELECT balancePaise FROM customerBalances WHERE customerId = ?', [
    customerId,
  ]);
  return record?.balancePaise ?? 0;
}
