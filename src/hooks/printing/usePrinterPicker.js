import { useEffect, useState } from 'react';
import { createPrinting } from '../../context/printing.js';
import { rankPrinters } from '../../core/receipt/printers.js';
import { useObservable } from '../common/useObservable.js';
import { useService } from '../common/useService.js';
import { useToast } from '../common/useToast.js';

// Android's own search for Classic devices lasts about this long.
const SEARCH_MS = 13_000;

export function usePrinterPicker() {
  const queue = useService(createPrinting);
  const { links } = queue;
  const toast = useToast();
  const waiting = useObservable(queue.jobs).find(({ state }) => state === 'needsPrinter');
  const [found, setFound] = useState([]);
  const whyAsked = waiting?.reason === 'forgotten' ? waiting.reason : null;
  const [round, setRound] = useState({ number: 0, searching: links.canSearch, failure: whyAsked });

  useEffect(() => {
    if (!links.canSearch) return;
    let timer;
    let current = true;
    const end = (failure) => {
      links.stopSearch();
      if (current) setRound((last) => ({ ...last, searching: false, failure }));
    };
    // A BLE device is reported many times a second.
    const add = (device) =>
      setFound((all) => (all.some(({ id }) => id === device.id) ? all : [...all, device]));
    links.search(add).then(
      () => current && (timer = setTimeout(() => end(null), SEARCH_MS)),
      (error) => current && end(error.reason ?? 'other'),
    );
    return () => {
      current = false;
      clearTimeout(timer);
      links.stopSearch();
    };
  }, [links, round.number]);

  const setFailure = (failure) => setRound((last) => ({ ...last, failure }));

  function choose(device) {
    setFailure(null);
    queue.choose(device).catch(toast.fail);
  }

  return {
    canSearch: links.canSearch,
    choosers: links.choosers,
    waiting,
    devices: rankPrinters(found),
    searching: round.searching,
    failure: round.failure,
    searchAgain: () => setRound({ number: round.number + 1, searching: true, failure: null }),
    choose,
    openChooser: (link) => links.choose(link).then(choose, (error) => setFailure(error.reason)),
    close: queue.closeDialog,
  };
}
