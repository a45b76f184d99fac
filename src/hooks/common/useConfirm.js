import { use, useCallback, useEffect } from 'react';
import { DeviceContext } from '../../context/DeviceProvider.js';
import { useObservable } from './useObservable.js';

// confirm({ title, message, confirmLabel, cancelLabel, tone }) resolves to true or false.
// With `cancelLabel: null` it only tells.
export function useConfirm() {
  const { question } = use(DeviceContext);
  return useCallback(
    (asked) =>
      new Promise((resolve) => {
        question.get()?.answer(false);
        question.set({
          ...asked,
          answer(yes) {
            question.set(null);
            resolve(yes);
          },
        });
      }),
    [question],
  );
}

// For a question that means nothing once its screen has gone: leaving answers no.
export function useConfirmWhileMounted() {
  const { question } = use(DeviceContext);
  useEffect(() => () => question.get()?.answer(false), [question]);
  return useConfirm();
}

export const useOpenQuestion = () => useObservable(use(DeviceContext).question);
