import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { createCartActions } from '../../services/billing/cartActions.js';
import { createCounter } from '../../services/billing/counter.js';
import { createCounterInput } from '../../services/billing/counterInput.js';
import { createPrompts } from '../../services/billing/prompts.js';
import { createCatalogue } from '../../services/products/catalogue.js';
import { afterFrame } from '../../utils/afterFrame.js';
import { useObservable } from '../common/useObservable.js';
import { useService } from '../common/useService.js';

export { fieldId, functionKey } from '../../services/billing/counterKeys.js';

// These don't redraw their caller.
export const useCounter = () => useService(createCounter);
export const useCounterInput = () => useService(createCounterInput);
export const useCounterActions = () => useCounterInput().actions;
// For work that has its turn in the input stream already.
export const useCartActions = () => useService(createCartActions).actions;

export const ALWAYS = () => true;
export const NEVER = () => false;
export const WHILE_SELLING = ({ stage }) => stage !== 'done';
export const WHILE_PAYING = ({ stage }) => stage === 'payment';

// The parts that can wait share one redraw.
function createLateRedraws() {
  const waiting = new Set();
  function redraw() {
    const listeners = [...waiting];
    waiting.clear();
    listeners.forEach((listener) => listener());
  }
  return (listener) => {
    if (waiting.size === 0) afterFrame(redraw);
    waiting.add(listener);
  };
}

const whole = (state) => state;

// The counter's state, or what `select` takes from it. Unless `isUrgent(state)`, the caller is redrawn after the
// frame, so that what the owner is waiting for never waits for a part that is out of sight.
export function useCounterState(isUrgent = ALWAYS, select = whole) {
  const { state } = useCounter();
  const redrawLater = useService(createLateRedraws);
  const subscribe = useCallback(
    (listener) => state.subscribe((now) => (isUrgent(now) ? listener() : redrawLater(listener))),
    [state, isUrgent, redrawLater],
  );
  return useSyncExternalStore(subscribe, () => select(state.get()));
}

export const useStage = () => useCounterState(ALWAYS, ({ stage }) => stage);

export const useCounterDialog = () => useObservable(useService(createPrompts).dialog);

// Whether the parts that Billing opens without have come.
export const useIsWhole = () => useObservable(useService(createPrompts).canDraw);

export function useDrawsDialogs() {
  const { canDraw } = useService(createPrompts);
  useEffect(() => canDraw.set(true), [canDraw]);
}

export function useActiveLineHasPacks() {
  const catalogue = useService(createCatalogue);
  const { activeLine } = useCounter();
  return useCounterState(NEVER, () => catalogue.get(activeLine()?.productId)?.packs.length > 0);
}

export function useIsGridOpen() {
  const gridCartId = useObservable(useService(createCartActions).gridCartId);
  return useCounterState(WHILE_SELLING, ({ cart }) => cart.lines.length === 0 || cart.id === gridCartId);
}
