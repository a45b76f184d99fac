import mapValues from 'lodash/mapValues.js';

// Each line of the purchases and returns that stand, with its bill and supplier, oldest first.
// A return's figures are below zero. The bill's own round-off, total and payment are on its first line.
export async function readPurchaseRegister(reader, { from = '', to = '9999' } = {}) {
  const purchases = await reader.all(
    `SELECT firstId, kind, day, billNo, coalesce(billDay, day) AS billDay, lines, taxMode, otherPaise, totalPaise, paidPaise,
       supplierId, name AS supplierName, coalesce(supplierGstin, gstin) AS supplierGstin
     FROM standingPurchases AS purchase LEFT JOIN suppliers ON suppliers.id = supplierId
     WHERE day BETWEEN ? AND ? AND NOT voided ORDER BY day, purchase.createdAt, firstId`,
    [from, to],
  );
  return purchases.flatMap(({ lines, otherPaise, totalPaise, paidPaise, ...bill }) =>
    JSON.parse(lines).map((line, at) =>
      mapValues(
        {
          ...bill,
          ...line,
          ...(bill.taxMode === 'none' && { gstRateBp: 0 }),
          ...(at === 0 && { otherPaise, totalPaise, paidPaise }),
        },
        (value, name) => (bill.kind === 'return' && value && /(Paise|Milli)$/.test(name) ? -value : value),
      ),
    ),
  );
}
