export const signIn = {
  tagline: 'Bills, stock and khata for your shop, with or without internet',
  withGoogle: 'Sign in with Google',
  withLink: 'Sign in',
  ownerLink: 'Owner link',
  ownerLinkHint: 'Paste the link that the server showed when it started',
  badLink: 'Paste the whole link. It has #owner= in it',
  oldLink: 'The link changes each time the server starts, so use the latest one.',
  failed: 'Sign-in failed, try again',
  expired: 'Sign in again to carry on. Your bills and the open cart are safe on this device.',
  deleted: 'This shop’s data has been deleted.',
  noGoogle: 'Google sign-in appears here once the server has a Google client id.',
  noMethod: 'This server needs Google sign-in, and it is not set up. Tell the person who runs the server.',
  server: 'Server address',
  serverHint: 'Type or scan the address, or the owner link',
  badAddress: 'Type an address like https://shop.example.com',
  connect: 'Connect',
  scan: 'Scan QR',
};

export const session = {
  elsewhereTitle: 'Open in another window',
  elsewhereMessage: 'The shop can be open in one window at a time. Your cart moves with you.',
  takeOver: 'Use this window',
  takeOverFailed: 'The other window did not answer. Close it, then try again.',
  failedTitle: 'Could not open your shop',
  failedMessage:
    'Nothing has been deleted. Free some storage space, leave private browsing if it is on, and try again.',
  expired: 'You have been signed out. Finish what you are doing, then sign in again.',
  deleted: 'This shop was deleted on another device.',
  deletedTitle: 'This shop was deleted',
  deletedMessage_one: '{{count, grouped}} bill on this device was never sent. Save it before it is removed.',
  deletedMessage_other:
    '{{count, grouped}} bills on this device were never sent. Save them before they are removed.',
  saveUnsent: 'Save unsent bills as CSV',
  removeCopy: 'Remove from this device',
  removeUnsavedTitle: 'Remove without saving?',
  removeUnsavedMessage: 'These bills exist nowhere else.',
};

export const account = {
  title: 'Account',
  shopSection: 'Shop',
  device: 'This device’s bills carry the code {{deviceCode}}',
  printer: 'Printer',
  noPrinter: 'None chosen',
  export: 'Export all data',
  exportHint: 'An Excel file of bills, khata, stock and expenses',
  attachGoogle: 'Attach a Google account',
  attachGoogleHint: 'Then you sign in with Google, and the owner link stops working',
  attached: 'Google account attached',
  signInAgain: 'Sign in',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage:
    'If the server confirms its backup, the shop is removed from this device until you sign in again. The open cart and held bills are not backed up, and go with it.',
  signOutPending_one:
    '{{count, grouped}} change is not backed up yet. It stays on this device, and is sent when you sign in here again.',
  signOutPending_other:
    '{{count, grouped}} changes are not backed up yet. They stay on this device, and are sent when you sign in here again.',
  signOutOthers: 'Sign out other devices',
  signOutOthersHint: 'Use this if a phone is lost',
  signOutOthersMessage: 'Every other device must sign in again. Their unsent bills stay on them until then.',
  othersSignedOut: 'Other devices are signed out',
  delete: 'Delete all data',
  deleteMessage:
    'This deletes every bill, product, customer and photo from the server and from all your devices. It cannot be undone, and it needs internet.',
  deleteLabel: 'Type DELETE to confirm',
  deleteMismatch: 'Type the word DELETE',
};

export const unsentBills = {
  billNo: 'Bill no.',
  status: 'Status',
  active: 'Active',
  cancelled: 'Cancelled',
  customer: 'Customer',
  total: 'Bill total',
  item: 'Item',
  itemAmount: 'Item amount',
};
