import { lineProblem } from '../../core/billing/cartLine.js';
import { readPayment } from '../../core/billing/counterRules.js';
import { overLimitPaise } from '../../core/billing/payment.js';
import { isDiscountTooLarge } from '../../core/billing/priceCart.js';
import { chargesGst } from '../../core/gst/rates.js';
import { InputError } from '../../core/InputError.js';
import { createObservable } from '../../utils/observable.js';
import { createLock } from '../lock/lock.js';
import { createInputStream } from '../scanner/inputStream.js';
import { createClockWatch } from '../sync/clockWatch.js';
import { createCounter } from './counter.js';
import { createCustomerPicker } from './customerPicker.js';
import { createProductFinder } from './productFinder.js';
import { createPrompts } from './prompts.js';

export const FIELDS_OF_MODE = {
  cash: ['cashPaise'],
  upi: ['upiRef'],
  credit: [],
  split: ['cashPaise', 'upiPaise', 'upiRef'],
};

// From Pay to a saved bill. `focus` is the field that keys go to: while it `isFresh`, the first replaces its text.
// `error` is why Confirm was refused.
export function createCheckout({ use }) {
  const counter = use(createCounter);
  const picker = use(createCustomerPicker);
  const prompts = use(createPrompts);
  const clockWatch = use(createClockWatch);
  const focus = createObservable({ field: 'cashPaise', isFresh: true });
  const error = createObservable(null);
  const cart = () => counter.state.get().cart;

  const focusOn = (field) => focus.set({ field, isFresh: true });

  function showMode() {
    const { mode } = cart().payment;
    error.set(null);
    focusOn(FIELDS_OF_MODE[mode][0]);
    return mode === 'credit' && !cart().customerId ? picker.open() : picker.close();
  }

  // Opens the dialog for the first thing that stands in the way of a bill, and says whether there was one.
  function askToSettle() {
    const { shop, priced } = counter.state.get();
    const isBelowTax = (at) => priced.lines[at].taxablePaise < 0;
    const line = cart().lines.find((each) => lineProblem(each, chargesGst(shop)));
    const belowTax = cart().lines.find((_, at) => isBelowTax(at));
    const hasDiscount = cart().discountPaise > 0 || cart().discountBp > 0;
    const refused = !line || lineProblem(line, chargesGst(shop)) === 'discount';
    if (line || (belowTax && !hasDiscount)) prompts.open('line', { line: line ?? belowTax, refused });
    else if (belowTax || isDiscountTooLarge(cart(), priced)) prompts.open('discount', { refused: true });
    else return false;
    return true;
  }

  function pay() {
    if (counter.state.get().stage !== 'cart' || cart().lines.length === 0 || askToSettle()) return undefined;
    // A half-typed name must not become the next bill's first item.
    use(createProductFinder).type('');
    counter.setPaying(true);
    return showMode();
  }

  function type(field, text) {
    if (error.get()) error.set(null);
    if (focus.get().isFresh || focus.get().field !== field) focus.set({ field, isFresh: false });
    counter.setPayment({ [field]: text });
  }

  function setMode(mode) {
    if (mode !== cart().payment.mode) counter.setPayment({ mode, withDues: false });
    return showMode();
  }

  async function chooseCustomer(customerId) {
    await counter.setCustomer(customerId);
    if (cart().isPaying) await showMode();
  }

  const addCustomer = () => prompts.open('newCustomer', { typed: picker.state.get()?.text.trim() ?? '' });

  function refuse(cause) {
    error.set(cause);
    prompts.signal({ feedback: 'refused' });
  }

  async function save(payment) {
    const { totalPaise } = counter.state.get().priced;
    try {
      await counter.confirm(cart(), payment);
      picker.close();
      prompts.signal({ feedback: 'succeeded' });
    } catch (cause) {
      // What was pressed meanwhile was meant for the next bill, and nothing more may be until the owner knows.
      const hasLostKeys = use(createInputStream).dropWaiting() > 0;
      prompts.signal({ feedback: 'refused' });
      prompts.ask('notSaved', { options: [true], scans: null, cause, totalPaise, hasLostKeys });
    }
  }

  function askFirst(name, props, goOn) {
    prompts.signal({ feedback: 'refused' });
    prompts.ask(name, { ...props, options: [false, true], onAnswer: (yes) => yes && goOn() });
  }

  async function saveIfClockIsRight(payment) {
    const doubt = await clockWatch.check();
    if (!doubt) return save(payment);
    askFirst('clock', { doubt }, () => {
      clockWatch.accept(doubt);
      return save(payment);
    });
  }

  async function saveOverLimit(payment) {
    const lock = use(createLock);
    if (!lock.holdsBack(counter.state.get().shop) || (await lock.approve()))
      await saveIfClockIsRight(payment);
  }

  async function confirm() {
    if (askToSettle()) return;
    if (!(await counter.followCustomer())) return showMode();
    const { priced, customer } = counter.state.get();
    const { payment, shares, problem } = readPayment(cart().payment, priced.totalPaise, customer);
    if (problem) {
      // The picker covers the amounts.
      picker.close();
      focusOn(problem.field);
      return refuse(problem);
    }
    if (shares.creditPaise > 0 && !customer) {
      refuse(new InputError('payment.selectCustomer'));
      return picker.state.get() ?? picker.open();
    }
    const overPaise = customer ? overLimitPaise(customer, shares.creditPaise) : 0;
    if (overPaise > 0) askFirst('overLimit', { customer, overPaise }, () => saveOverLimit(payment));
    else await saveIfClockIsRight(payment);
  }

  // Enter in the customer picker.
  function submitCustomer() {
    const { text, found, row } = picker.state.get();
    if (row >= 0) return found[row] ? chooseCustomer(found[row].id) : addCustomer();
    return text.trim() ? refuse(new InputError('payment.whichCustomer')) : confirm();
  }

  // A tap that waited for a save finds that its bill has gone.
  const whilePaying =
    (action) =>
    (...args) =>
      counter.state.get().stage === 'payment' ? action(...args) : undefined;

  return {
    focus,
    error,
    type,
    focusOn,
    showMode: whilePaying(showMode),
    actions: {
      pay,
      chooseCustomer,
      newBill: counter.newBill,
      addCustomer: whilePaying(addCustomer),
      confirm: whilePaying(confirm),
      submitPayment: whilePaying(() => (picker.state.get() ? submitCustomer() : confirm())),
      setMode: whilePaying(setMode),
      fill: whilePaying(type),
      pickCustomer: whilePaying(picker.open),
      toggleDues: whilePaying(() => counter.setPayment({ withDues: !cart().payment.withDues })),
      closePayment: whilePaying(() => counter.setPaying(false)),
    },
  };
}
