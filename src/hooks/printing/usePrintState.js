import { useEffect, useState } from 'react';
import { readPrintState } from '../../services/printing/printStates.js';
import { useService } from '../common/useService.js';

const createStateReader = ({ store }) => ({
  read: (bill) => readPrintState(store, bill),
  subscribe: store.subscribe,
});

// Gives never, begun or sent, or null until it has been read. A bill that was `justSaved` starts as never,
// so that Confirm waits for no query.
export function usePrintState({ id }, justSaved) {
  const states = useService(createStateReader);
  const [known, setKnown] = useState(null);

  useEffect(() => {
    let current = true;
    const read = () =>
      states.read({ id }).then(
        (state) => current && setKnown({ id, state }),
        // Only a closing shop refuses a read.
        () => {},
      );
    if (!justSaved) read();
    const stop = states.subscribe((changes) => changes.printStates?.some((row) => row.id === id) && read());
    return () => {
      current = false;
      stop();
    };
  }, [states, id, justSaved]);

  const assumed = justSaved ? 'never' : null;
  return known?.id === id ? known.state : assumed;
}
