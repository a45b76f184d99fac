import { readPayment } from '../../core/billing/counterRules.js';
import { PAYMENT_MODES } from '../../core/billing/payment.js';
import { formatRupees } from '../../core/money/format.js';
import { toAsciiDigits } from '../../core/money/parse.js';
import { isLongNumber, looksScanned } from '../../core/scanner/keyRuns.js';
import { isText } from '../../core/scanner/latinKey.js';
import { hasCheckDigit } from '../../core/search/barcode.js';
import { createCatalogue } from '../products/catalogue.js';
import { takeScan } from '../scanner/keyRouter.js';
import { createCartActions } from './cartActions.js';
import { createCheckout, FIELDS_OF_MODE } from './checkout.js';
import { createCounter } from './counter.js';
import { createCustomerPicker } from './customerPicker.js';
import { createProductFinder } from './productFinder.js';
import { createPrompts } from './prompts.js';

// The id of a text field whose text the counter holds.
export const fieldId = (name) => `counter-${name}`;

export const functionKey = (position) => (position < 4 ? `F${position + 1}` : undefined);

const NOTHING = () => {};
const NO_FIELD = { text: '', type: NOTHING };

// A UPI reference has 12 digits and a phone 10 to 12, so there a hand's number of those lengths is no scan.
const isReferenceOrPhone = (name, text) =>
  ['upiRef', 'customer'].includes(name) && /^\d{9,12}$/.test(text.replace(/[\s+-]/g, ''));

const isGtin = (code) => /^(\d{8}|\d{12,14})$/.test(code) && hasCheckDigit(code);

// What each key means at the counter. It reads only the counter's state, never the screen, which may be behind.
export function createCounterKeys({ use }) {
  const catalogue = use(createCatalogue);
  const counter = use(createCounter);
  const finder = use(createProductFinder);
  const picker = use(createCustomerPicker);
  const prompts = use(createPrompts);
  const checkout = use(createCheckout);
  const act = { ...use(createCartActions).actions, ...checkout.actions };
  const stage = () => counter.state.get().stage;
  const refuse = () => prompts.signal({ feedback: 'refused' });
  const payment = () => counter.state.get().cart.payment;

  // Where typing goes.
  function currentField() {
    if (prompts.dialog.get()) return NO_FIELD;
    if (stage() !== 'payment') return { name: 'search', text: finder.get(), type: finder.type };
    if (picker.state.get()) return { name: 'customer', text: picker.state.get().text, type: picker.type };
    const { field: name, isFresh } = checkout.focus.get();
    if (!name) return NO_FIELD;
    const type = (text) => checkout.type(name, text);
    return { name, isFresh, text: payment()[name], type, expectsNumber: name !== 'upiRef' };
  }

  // A field that is drawn and has the focus edits itself. Otherwise the key is typed for it.
  function typing(press) {
    const { name, text, isFresh, type } = currentField();
    press.undo = () => type(text);
    if (!press.isLate && press.field === fieldId(name) && stage() !== 'done') return null;
    if (press.key === ' ' && (press.onControl || !text)) return null;
    const kept = isFresh ? '' : text;
    return () => type(press.key === 'Backspace' ? kept.slice(0, -1) : kept + press.key);
  }

  // What an Enter or Tab may have ended: the last run of keys, or all of the field, since a hand or a radio link may
  // pause in the middle of a code. Each `isSure` to be a scan, or is one only if a product has that code.
  function possibleCodes({ run }) {
    const { name, text, expectsNumber } = currentField();
    const whole = name ? toAsciiDigits(text.trim()) : (run?.withEarlier ?? '');
    const isLong = (code) => isLongNumber(code) && !isReferenceOrPhone(name, whole);
    const possible = [];
    // A hand's last word, as in "maggi 101", is part of a name.
    if (
      run &&
      (run.isQuick || run.code.length >= whole.length || isLong(run.code) || expectsNumber || !name)
    ) {
      const mayBeAmount = stage() === 'payment' && /^\d{0,7}$/.test(run.code);
      const isSure = isLong(run.code) || looksScanned(run, { expectsNumber: mayBeAmount });
      possible.push({ code: run.code, isSure });
    }
    // An amount from a chip was not typed, and can't be a scan.
    if (whole && whole !== run?.code && (run || name === 'search' || isLong(whole))) {
      possible.push({ code: whole, isSure: isLong(whole), isWhole: true });
    }
    return possible.filter(
      ({ code, isSure }) => name !== 'customer' || isSure || run?.isSteady || isLongNumber(code),
    );
  }

  async function readCode(press) {
    const possible = possibleCodes(press);
    const sure = possible.filter(({ isSure }) => isSure);
    const worthLooking = possible.filter(({ isSure, isWhole }) => isSure || isWhole || sure.length === 0);
    if (worthLooking.length === 1 && sure.length === 1) return sure[0];
    // The whole comes first, since its end may be another product's short code.
    for (const each of worthLooking.reverse()) {
      const [match] = await catalogue.readCode(each.code);
      if (match) return { ...each, product: match.product };
    }
    return sure.find(({ code }) => isGtin(code)) ?? sure[0];
  }

  function scan({ code, isWhole }, { run }) {
    if (run) takeScan(run);
    if (isWhole) currentField().type('');
    return act.scan(code);
  }

  function couldBeMoney() {
    const { priced, customer } = counter.state.get();
    return currentField().expectsNumber && !readPayment(payment(), priced.totalPaise, customer).problem;
  }

  function nextField() {
    const fields = FIELDS_OF_MODE[payment().mode];
    return stage() === 'payment' && !picker.state.get() && fields[fields.indexOf(currentField().name) + 1];
  }

  function submit({ key }) {
    if (key === 'Tab') return nextField() && checkout.focusOn(nextField());
    if (stage() === 'payment') return act.submitPayment();
    if (stage() === 'done') return act.newBill();
    return finder.get().trim() ? act.submitSearch() : act.pay();
  }

  async function scanOrSubmit(press) {
    const scanned = await readCode(press);
    if (!scanned) return submit(press);
    if (scanned.isSure || !couldBeMoney()) return scan(scanned, press);
    refuse();
    prompts.ask('moneyOrItem', {
      typed: currentField().text,
      product: scanned.product,
      options: ['money', 'item'],
      onAnswer: (meant) => meant && (meant === 'item' ? scan(scanned, press) : submit(press)),
    });
  }

  const enter = (press) => (possibleCodes(press).length > 0 ? scanOrSubmit(press) : submit(press));

  // Those that also edit text act only while the search box is empty. The newest line is on top, so up is later.
  function cartKeys() {
    const withLines = (dialog) => () => counter.activeLine() && act.open(dialog);
    const whileTyping = {
      Escape: () => finder.type(''),
      ...(!finder.panel()?.orderFor(finder.get().trim()) && {
        ArrowDown: () => finder.move(1),
        ArrowUp: () => finder.move(-1),
      }),
    };
    const whileEmpty = {
      'Ctrl+z': act.undo,
      '+': () => act.step(undefined, 1),
      '-': () => act.step(undefined, -1),
      Delete: act.remove,
      ...(counter.activeLine() && {
        ArrowUp: () => act.moveActive(undefined, 1),
        ArrowDown: () => act.moveActive(undefined, -1),
      }),
    };
    return {
      F2: act.edit,
      F3: act.nextPack,
      F4: withLines('discount'),
      F6: withLines('note'),
      F7: () => act.open('quickItem'),
      F8: act.hold,
      F9: () => act.open('held'),
      ...(finder.get() ? whileTyping : whileEmpty),
    };
  }

  const paymentKeys = () => ({
    ...Object.fromEntries(PAYMENT_MODES.map((mode, at) => [functionKey(at), () => act.setMode(mode)])),
    F6: () => act.open('note'),
    F7: act.pickCustomer,
    F8: act.hold,
    F9: act.toggleDues,
    Escape: act.closePayment,
    ...(picker.state.get() && { ArrowDown: () => picker.move(1), ArrowUp: () => picker.move(-1) }),
  });

  // Once Tab has been used, Enter belongs to whichever button it reached.
  function questionAction(press, { name, options, row, isTabbed }) {
    const { key, run } = press;
    const move = (step) => () =>
      prompts.change({ row: Math.max(0, Math.min(row + step, options.length - 1)), isTabbed: false });
    if (run) return () => readCode(press).then((scanned) => (scanned ? scan(scanned, press) : refuse()));
    if (key === 'Tab') prompts.change({ isTabbed: true });
    if (isTabbed && [' ', 'Enter'].includes(key)) return null;
    const numbered = name === 'whichItem' && options.find((_, at) => functionKey(at) === key);
    if (numbered) return () => act.answer(numbered);
    if (isText(key) || /^F[1-46-9]$/.test(key)) return NOTHING;
    return {
      ArrowDown: move(1),
      ArrowRight: move(1),
      ArrowUp: move(-1),
      ArrowLeft: move(-1),
      Escape: act.answer,
      Enter: () => (row < 0 ? refuse() : act.answer(options[row])),
    }[key];
  }

  // An order's quantities are edited in fields of their own.
  const isInOtherField = ({ inField, field }) => inField && !field?.startsWith(fieldId(''));
  const isUnderOtherDialog = ({ dialogs = 0 }) => dialogs > (prompts.dialog.get() ? 1 : 0);

  function stageAction(press) {
    const { key, run, onControl, isLate, shiftKey } = press;
    const shortcut = (stage() === 'payment' ? paymentKeys() : cartKeys())[key];
    if (shortcut || isInOtherField(press)) return shortcut;
    if (isText(key) || key === 'Backspace') return typing(press);
    if (key === 'Enter' && (run || !onControl)) return () => enter(press);
    const mayEndScan = run && (run.isQuick || run.isSteady || isLongNumber(run.code));
    return key === 'Tab' && !shiftKey && (mayEndScan || (isLate && nextField())) && (() => enter(press));
  }

  // Typing leaves Bill Done. If it came during the save, the owner has yet to see the change.
  function leavingDone(press, action) {
    return () => {
      const { changePaise } = counter.state.get().doneBill;
      const toast = {
        key: 'billing.done.giveChange',
        values: { amount: formatRupees(changePaise) },
        tone: 'success',
      };
      if (press.isLate && changePaise > 0) prompts.signal({ toast });
      counter.newBill();
      return action?.();
    };
  }

  // What to do for a key, or nothing if it is not the counter's.
  function actionFor(press) {
    const dialog = prompts.dialog.get();
    if (isUnderOtherDialog(press)) return null;
    if (dialog?.options) return questionAction(press, dialog);
    if (dialog) return press.key === 'Escape' && act.answer;
    const action = stageAction(press);
    if (stage() !== 'done') return action;
    if (press.key === 'Escape' || (press.key === 'Enter' && action)) return leavingDone(press);
    return action && leavingDone(press, action);
  }

  function readsRuns(press) {
    const dialog = prompts.dialog.get();
    if (press.isComposing || isUnderOtherDialog(press)) return false;
    return dialog ? Boolean(dialog.options) : !isInOtherField(press);
  }

  return { actionFor, readsRuns, enter };
}
