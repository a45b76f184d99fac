export const sync = {
  title: 'Sync',
  firstTitle: 'Getting your shop',
  firstMessage: 'Products come first. Older bills follow while you work.',
  filling: 'Getting older bills and stock: {{percent}}%',
  upToDate: 'Everything is synced',
  waiting: 'Saved here, not synced yet',
  notReached: 'Could not sync',
  lastSynced: 'Last synced',
  never: 'Not yet',
  pending: 'Pending changes',
  count: '{{value, grouped}}',
  now: 'Sync now',
  failedTitle_one: 'The server refused {{count, grouped}} change',
  failedTitle_other: 'The server refused {{count, grouped}} changes',
  retry: 'Retry',
};

export const syncedThings = {
  shops: 'Shop profile',
  categories: 'Category',
  products: 'Product',
  customers: 'Customer',
  bills: 'Bill',
  billLines: 'Bill',
  ledgerEntries: 'Khata entry',
  stockMoves: 'Stock change',
  expenses: 'Expense',
  returns: 'Return',
  paymentChanges: 'Changed payment',
  entryCorrections: 'Khata correction',
  suppliers: 'Supplier',
  orders: 'Order',
  purchases: 'Purchase',
  merges: 'Merge',
  images: 'Photo',
  other: 'Change',
};

export const serverProblems = {
  unreachable: 'The server cannot be reached. Check the internet connection.',
  bad_reply: 'Something other than the server answered. The Wi-Fi may need a login.',
  server_error: 'The server has a problem. Try again in a while.',
  too_many_requests: 'Too many attempts. Wait a minute.',
  too_large: 'It is too large for the server.',
  https_required: 'The address must start with https://',
  google_in_use: 'That Google account already has a shop. Choose another.',
  sign_in_failed: 'Sign-in failed, try again',
  unauthorized: 'You have been signed out. Sign in again.',
  account_deleted: 'This shop was deleted.',
  app_too_old: 'This app is older than the server. Update the app.',
  server_too_old: 'The server needs updating. Until then, your work waits on this device.',
  account_full: 'The shop has used all its space on the server. Your work waits here. Ask for more space.',
  disk_full: 'The server’s disk is full. Your work waits on this device.',
  storage: 'This device could not save. Free some storage space.',
  other: 'It did not work ({{cause}}).',
};

export const clock = {
  title: 'Check the date and time',
  wrong:
    'This device’s clock says {{other}}, but the time is {{now}}. Bills get the right time. Please set the clock.',
  beforeLastBill:
    'The clock says {{now}}, which is before your last bill ({{other}}). If it is wrong, set it first.',
  beforeLastSync:
    'The clock says {{now}}, which is before the last sync ({{other}}). If it is wrong, set it first.',
  longAfter:
    'The clock says {{now}}, long after the last bill or sync ({{other}}). If it is wrong, set it first.',
  goOn: 'Use this time',
  deviceIsRight: 'My clock is right',
};
