import { useEffect, useState } from 'react';
import { createProductFinder } from '../../services/billing/productFinder.js';
import { createLearnedWords } from '../../services/voice/learnedWords.js';
import { useCatalogue } from '../common/useCatalogue.js';
import { useObservable } from '../common/useObservable.js';
import { useService } from '../common/useService.js';

// Digits may be a scanner's, and drawing a list for each would hold up the scan.
const DIGITS_PAUSE_MS = 150;

export const useFinder = () => useService(createProductFinder);

function useTextToSearch(text) {
  const [pausedOn, setPausedOn] = useState('');
  const mayBeScan = /^\d+$/.test(text);
  useEffect(() => {
    if (!mayBeScan) return undefined;
    const timer = setTimeout(() => setPausedOn(text), DIGITS_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, mayBeScan]);
  if (!mayBeScan) return text;
  return text.startsWith(pausedOn) ? pausedOn : '';
}

export function useSuggestions() {
  const { catalogue, state } = useCatalogue();
  const finder = useFinder();
  useObservable(useService(createLearnedWords).state);
  const found = finder.suggestions(useTextToSearch(useObservable(finder.state).text.trim()));
  return {
    ...found,
    products: found.isNear && !state.loaded ? [] : found.products,
    loaded: state.loaded,
    loading: { error: state.error, refetch: catalogue.settled },
    showMore: finder.showMore,
  };
}
