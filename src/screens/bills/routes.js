export const BILLS_ROUTES = ['BillDone', 'BillDetail'];
