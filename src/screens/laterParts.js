// Parts of the first screen that it can be drawn without. On the web they are in the later chunk, along with
// the libraries that only they use. Each name is an export of its file; `laterPart(name)` stands in for it.
export const LATER_PARTS = {
  CameraScanner: () => require('./scanner/CameraScanner.js'),
  Checkout: () => require('./payment/Checkout.js'),
  CounterDialog: () => require('./billing/CounterDialog.js'),
  EmptyShop: () => require('./billing/EmptyShop.js'),
  LockButton: () => require('./lock/LockButton.js'),
  OrderReview: () => require('./voice/OrderReview.js'),
  QuestionDialog: () => require('./common/QuestionDialog.js'),
  ToastQueue: () => require('./common/ToastQueue.js'),
  UnprintedBills: () => require('./printing/UnprintedBills.js'),
};
