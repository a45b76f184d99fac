// The route and params that open a row of the bill list.
export const routeOfRow = ({ kind, id }) =>
  kind === 'bill' ? ['BillDetail', { billId: id }] : ['ReturnDetail', { returnId: id }];
