export { KHATA_TOPICS as SUPPLIER_PAYMENT_TABLES } from '../khata/balances.js';

const paidBy = (condition) => `coalesce(-sum(amountPaise) FILTER (WHERE ${condition}), 0)`;

// What suppliers were paid on some days, net of refunds. Only `cash` came out of the drawer.
export const readSupplierPayments = async (reader, { from, to }) => ({
  ...(await reader.first(
    `SELECT ${paidBy("mode = 'cash'")} AS cashPaise, ${paidBy("mode = 'upi'")} AS upiPaise,
       ${paidBy("mode NOT IN ('cash', 'upi')")} AS otherPaise
     FROM khataLines WHERE day BETWEEN ? AND ? AND type = 'supplier_payment'`,
    [from, to],
  )),
});
