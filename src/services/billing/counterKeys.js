import { readPayment } from '../../core/billing/counterRules.js';
import { PAYMENT_MODES } from '../../core/billing/payment.js';
import { formatRupees } from '../../core/money/format.js';
import { toAsciiDigits } from '../../core/money/parse.js';
import { isLongNumber, looksScanned } from '../../core/scanner/keyRuns.js';
import { isText } from '../../core/scanner/latinKey.js';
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
// A UPI reference has 12 digits and a phone 10 to 12, so there a hand's number of those lengths is no scan.
const NOT_A_REFERENCE = /^(\d{8}|\d{13,})$/;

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
  const payment = () => counter.state.get().cart.payment;

  // Where typing goes.
  function currentField() {
    if (stage() !== 'payment') return { name: 'search', text: finder.get(), type: finder.type };
    if (picker.state.get()) return { name: 'customer', text: picker.state.get().text, type: picker.type };
    const { field: name, isFresh } = checkout.focus.get();
    if (!name) return { text: '', type: NOTHING };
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

  // What an Enter or Tab may have ended: the last run of keys, or all of the field. Each `isSure` to be a scan, or
  // is one only if a product has that code. `take` takes it out of the field.
  function possibleCodes({ run }) {
    const { name, text, type, expectsNumber } = currentField();
    const isLong = (code) =>
      expectsNumber || name === 'search' || !name ? isLongNumber(code) : NOT_A_REFERENCE.test(code);
    const whole = toAsciiDigits(text.trim());
    const isWhole = run?.code.length >= whole.length;
    return [
      // A hand's last word, as in "maggi 101", is part of a name.
      run &&
        (run.isQuick || isWhole || isLong(run.code) || expectsNumber) && {
          code: run.code,
          isSure:
            isLong(run.code) ||
            looksScanned(run, { expectsNumber: stage() === 'payment' && /^\d{0,7}$/.test(run.code) }),
          take: () => takeScan(run),
        },
      // An amount from a chip was not typed, and can't be a scan.
      whole &&
        (run || name === 'search' || isLong(whole)) && {
          code: whole,
          isSure: isLong(whole),
          take: () => type(''),
        },
    ].filter((possible) => possible && (name !== 'customer' || possible.isSure || run?.isQuick));
  }

  async function readCode(press) {
    const possible = possibleCodes(press);
    const sure = possible.find(({ isSure }) => isSure);
    if (sure) return sure;
    for (const each of possible) {
      const [match] = await catalogue.readCode(each.code);
      if (match) return { ...each, product: match.product };
    }
    return null;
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
    function scan() {
      scanned.take();
      return act.scan(scanned.code);
    }
    if (scanned.isSure || !couldBeMoney()) return scan();
    prompts.signal({ feedback: 'refused' });
    prompts.ask('moneyOrItem', {
      typed: currentField().text,
      product: scanned.product,
      options: ['money', 'item'],
      onAnswer: (meant) => meant && (meant === 'item' ? scan() : submit(press)),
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
  function questionAction({ key, run }, { name, options, row, isTabbed }) {
    const move = (step) => () =>
      prompts.change({ row: Math.max(0, Math.min(row + step, options.length - 1)), isTabbed: false });
    if (run && (isLongNumber(run.code) || looksScanned(run, { expectsNumber: true })))
      return () => act.scan(takeScan(run));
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
      Enter: () => (row < 0 || run ? prompts.signal({ feedback: 'refused' }) : act.answer(options[row])),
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
