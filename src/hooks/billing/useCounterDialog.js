import { useState } from 'react';
import { createObservable } from '../../utils/observable.js';
import { useObservable } from '../common/useObservable.js';

function createSlot() {
  const current = createObservable(null);
  return {
    current,
    // False if one is open already: replacing it would lose what was typed there.
    open(dialog) {
      if (current.get()) return false;
      current.set(dialog);
      return true;
    },
    close: () => current.set(null),
  };
}

export function useCounterDialog() {
  const [{ current, open, close }] = useState(createSlot);
  return { dialog: useObservable(current), open, close };
}
