import { createObservable } from '../../utils/observable.js';
import { createInputStream } from '../scanner/inputStream.js';
import { createCartActions } from './cartActions.js';
import { createCheckout } from './checkout.js';
import { createCounter } from './counter.js';
import { createCounterKeys } from './counterKeys.js';
import { createPrompts } from './prompts.js';

// The one way in to the counter. Every tap, key and scan takes its turn in the input stream, and acts on the state
// that the earlier ones left, whatever the screen shows by then. `keyHandler` is for the key router.
export function createCounterInput({ use }) {
  const stream = use(createInputStream);
  const prompts = use(createPrompts);
  const checkout = use(createCheckout);
  const keys = use(createCounterKeys);

  const refuse = (error) => prompts.signal({ feedback: 'refused', toast: { error } });

  const inTurn =
    (action) =>
    (...args) =>
      stream.run(() => {
        try {
          return action(...args)?.catch?.(refuse);
        } catch (error) {
          return refuse(error);
        }
      });

  const direct = {
    ...use(createCartActions).actions,
    ...checkout.actions,
    enter: () => keys.enter({ key: 'Enter' }),
  };
  let taps = 0;
  const asTap = (action) =>
    inTurn((...args) => {
      taps += 1;
      return action(...args);
    });
  const actions = Object.fromEntries(Object.entries(direct).map(([name, action]) => [name, asTap(action)]));

  function onKey(press) {
    // A tap uses up what was typed before it, unless it fell in the middle of a scan.
    press.tapsBefore = taps;
    if (press.run && !press.run.isSteady && press.run.first.tapsBefore !== taps) press.run = null;
    const action = keys.actionFor(press);
    if (action) inTurn(action)();
    return Boolean(action);
  }

  inTurn(() => use(createCounter).ready().then(checkout.showMode))();
  return {
    actions,
    inTurn: stream.run,
    // Whether Billing is the screen in front.
    isShown: createObservable(false),
    keyHandler: { onKey, onCode: actions.scan, readsRuns: keys.readsRuns },
  };
}
