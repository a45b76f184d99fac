export const BILLS_ROUTES = ['BillDetail'];
