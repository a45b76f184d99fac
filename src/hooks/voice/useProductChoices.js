import { useMemo } from 'react';
import { useCatalogue } from '../common/useCatalogue.js';

const MOST_CHOICES = 12;

/** Products that could replace an order's line: those that fit what was said, or else what is typed. */
export function useProductChoices(line, text) {
  const { catalogue, state } = useCatalogue();
  const found = useMemo(() => state && catalogue.search(text, MOST_CHOICES), [catalogue, state, text]);
  return { products: text.trim() ? found : line.choices, isLoading: !state.loaded };
}
