export const LOCK_ROUTES = ['OwnerPin'];

// A locked device shows these and no other route. What they may save is in core/lock/helperWork.js.
// OwnerPin asks for the PIN or the recovery code itself.
export const OPEN_ROUTES = [
  'Tabs',
  'Billing',
  'Bills',
  'BillDetail',
  'ReturnDetail',
  'Customers',
  'CustomerDetail',
  'OwnerPin',
];
