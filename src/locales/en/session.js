export const signIn = {
  tagline: 'Bills, stock and khata for your shop, with or without internet',
  withGoogle: 'Sign in with Google',
  withLink: 'Sign in',
  ownerLink: 'Owner link',
  failed: 'Sign-in failed, try again',
  expired: 'Sign in again to carry on. Your bills and the open cart are safe on this device.',
  deleted: 'This shop’s data has been deleted.',
  otherShop:
    'Another device set up a different shop in that account first, and two shops are never mixed. This device’s shop is safe here: open it below.',
  noMethod: 'This server needs Google sign-in, and it is not set up. Tell the person who runs the server.',
  server: 'Server address',
  serverHint: 'Type or scan the address, or the owner link',
  badAddress: 'Type an address like https://shop.example.com',
  connect: 'Connect',
  scan: 'Scan QR',
  ownerLinkHint: 'Paste the server’s link, or one from Add a device',
  badLink: 'Paste the whole link. It has #owner= or #device= in it',
  oldLink: 'This link is used or out of date. Get a new one from Add a device, or use the server’s latest.',
  withQrOrLink: 'Sign in with a QR or link',
};

export const session = {
  elsewhereTitle: 'Open in another window',
  elsewhereMessage: 'The shop can be open in one window at a time. Your cart moves with you.',
  takeOver: 'Use this window',
  takeOverFailed: 'The other window did not answer. Close it, then try again.',
  failedTitle: 'Could not open your shop',
  failedMessage:
    'Nothing has been deleted. Free some storage space, leave private browsing if it is on, and try again.',
  expired: 'You have been signed out. Finish this sale, then sign in again.',
  deleted: 'This shop was deleted on another device.',
  otherShop: 'This account has another shop. This one stays on this device.',
  deletedTitle: 'This shop was deleted',
  removeCopy: 'Remove from this device',
  removeUnsavedTitle: 'Remove without saving?',
  nothingDeleted: 'Nothing has been deleted.',
  stillHeld: 'Another window still has the shop open. Close it, then try again.',
  storageCleared:
    'Not saved: this browser’s data was cleared. In Settings, export or back up what is still open, then reload the page.',
  deletedMessage: 'This device has work that was never sent. Save it before it is removed.',
  saveUnsent: 'Save unsent work as CSV',
  savePhotos: 'Save unsent photos',
  removeUnsavedMessage: 'This work exists nowhere else.',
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
  signOutOthers: 'Sign out other devices',
  signOutOthersHint: 'Use this if a phone is lost',
  signOutOthersMessage: 'Every other device must sign in again. Their unsent bills stay on them until then.',
  othersSignedOut: 'Other devices are signed out',
  delete: 'Delete all data',
  deleteMessage:
    'This deletes every bill, product, customer and photo from the server and from all your devices. It cannot be undone, and it needs internet. Older server backups hold a copy until they are removed.',
  deleteLabel: 'Type DELETE to confirm',
  deleteMismatch: 'Type the word DELETE',
  signOutMessage:
    'Everything is on the server. The shop is removed from this device, and signing in again needs internet.',
  signOutOffline:
    'The server is not answering. You cannot bill on this device until you sign in again, and that needs the server.',
  signOutPending_one:
    '{{count, grouped}} change is not synced yet. It stays on this device, and is sent when you sign in here again.',
  signOutPending_other:
    '{{count, grouped}} changes are not synced yet. They stay on this device, and are sent when you sign in here again.',
  signOutDrafts: 'Unfinished, and only on this device: {{drafts}}. Sign in here again to finish.',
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
  what: 'What',
  name: 'Name',
  amount: 'Amount',
  details: 'Details',
};

export const drafts = {
  openCart: 'Open cart',
  heldCarts: 'Held bills',
  openOrders: 'Open orders',
  openDelivery: 'Half-entered delivery',
  shelfCount: 'Stock count',
};

export const localShop = {
  start: 'Start without an account',
  startHint: 'No internet needed. You can sign in later.',
  warning:
    'This shop is only on this device. If the device is lost or the app’s data is cleared, only a backup file brings it back.',
  signIn: 'Sign in to sync',
  signInHint: 'Keep the shop on a server, and use it on more devices',
  signInMessage: 'Nothing is uploaded until you have checked the server and the account.',
  linksAccount: 'The account of this link',
  accountsShop: 'The shop in this account',
  uploadMessage:
    'All of {{name}} will be uploaded here: bills, khata, stock and photos. Go on only if you trust this server.',
  upload: 'Upload my shop',
  otherShopMessage:
    'This account has another shop, and two shops are never mixed. {{name}} stays on this device: sign out of the account to open it again.',
  openOther: 'Open the account’s shop',
  close: 'Open or restore another shop',
  closeHint: 'This one stays on this device',
  deleteMessage:
    'This deletes every bill, product, customer and photo from this device. Only a backup file can bring them back.',
  tooMany: 'This device already holds {{most}} shops. Open one and delete it first.',
};

export const backupFile = {
  title: 'Backup',
  none: 'No backup file yet',
  last: 'Last backup file: {{when}}',
  dueMessage: 'A week of work is only on this device, and in no backup. Make a backup file now.',
  make: 'Make a backup file',
  makeMessage:
    'The file holds the whole shop. Keep it off this device, as on Drive or WhatsApp. Write the password down: nobody can open the file without it.',
  steps: { password: 'Step 1 of 2: working on the password', shop: 'Step 2 of 2: copying the shop' },
  wait: 'This can take a minute or more. Keep the app open.',
  keptTitle: 'Did you send or save the file?',
  keptMessage: 'It is a backup only once it is off this device, as on Drive, WhatsApp or a pen drive.',
  kept: 'Yes',
  notKept: 'No',
  made: 'Backup done',
  password: 'Password',
  again: 'Type it again',
  tooShort: 'Use at least {{least}} characters',
  mismatch: 'The two passwords differ',
  restoreTitle: 'Restore from a backup file',
  restoreMessage: '{{name}} opens as a shop of its own. Nothing on this device is replaced.',
  restore: 'Restore',
  wrongPassword: 'Wrong password, or the file is damaged',
  damaged: 'The file is damaged or cut short. Nothing was changed. Try another copy.',
  notABackup: 'This is not a backup file of this app. Its name ends in .shopbackup',
  newer: 'A newer app made this file. Update the app first.',
};

export const serverBackup = {
  title: 'Server backup',
  last: 'Last backup: {{when}}',
  none: 'This shop is in no daily backup yet',
  inFolder: 'On the server, in {{folder}}. If that disk fails, only a copy kept elsewhere helps.',
  onServer: 'In the server’s backup folder',
  unknown: 'Not known: the server did not say',
  off: 'Daily backups are turned off on this server.',
  failed: 'The latest backup failed. The server’s disk may be full. Tell the person who runs it.',
};

export const addDevice = {
  title: 'Add a device',
  hint: 'Bill from another phone or PC',
  message: 'On the other device, scan this from the app’s Sign-in screen, or open the link in a browser.',
  qr: 'Sign-in QR code',
  limits: 'It works once, for 10 minutes. Whoever uses it gets the whole shop.',
  copy: 'Copy link',
  copied: 'Link copied',
  thisPcOnly: 'This address works only on this PC. For a phone, the server needs an https:// address.',
};
