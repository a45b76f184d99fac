import { NavigationContext } from '@react-navigation/native';
import { use, useCallback } from 'react';
import { DeviceContext } from '../../context/DeviceProvider.js';
import { useObservable } from './useObservable.js';

// confirm({ title, message, confirmLabel, cancelLabel, tone }) resolves to true or false.
// With `cancelLabel: null` it only tells. Leaving the screen that asked answers no.
export function useConfirm() {
  const { question } = use(DeviceContext);
  const navigation = use(NavigationContext);
  return useCallback(
    (asked) =>
      new Promise((resolve) => {
        const stopWatching = navigation?.addListener('blur', () => answer(false));
        function answer(yes) {
          stopWatching?.();
          question.set(null);
          resolve(yes);
        }
        question.get()?.answer(false);
        question.set({ ...asked, answer });
      }),
    [question, navigation],
  );
}

export const useOpenQuestion = () => useObservable(use(DeviceContext).question);
