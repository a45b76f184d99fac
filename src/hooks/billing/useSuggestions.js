import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { isOnlyNear } from '../../core/search/typedOrder.js';
import { afterFrame } from '../../utils/afterFrame.js';
import { useCatalogue } from '../common/useCatalogue.js';
import { useSearchText } from './useCounter.js';

const PAGE = 8;
const MOST_NEAR = 3;
// Digits may be a scanner's, and drawing a list for each would hold up the scan.
const DIGITS_PAUSE_MS = 90;

// The box's text. Once the box is emptied its list stays one more frame, and leaves as the cart's new line comes.
function useListedText() {
  const searchText = useSearchText();
  const [listed, setListed] = useState(searchText.get);
  useLayoutEffect(() => {
    const follow = () => setListed(searchText.get());
    return searchText.subscribe((text) => (text ? follow() : afterFrame(follow)));
  }, [searchText]);
  return listed;
}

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

// `isNear` says that the shop has only something like the text.
function find(catalogue, text, limit) {
  const products = text ? catalogue.search(text, limit) : [];
  const isNear = products.length > 0 && isOnlyNear(text, products[0], catalogue);
  return { found: isNear ? products.slice(0, MOST_NEAR) : products, isNear };
}

export function useSuggestions() {
  const { catalogue, state } = useCatalogue();
  const text = useTextToSearch(useListedText().trim());
  const [chosen, setChosen] = useState({});
  // Or the same letters, typed for a later item, would start on the row chosen for this one.
  if (chosen.text && chosen.text !== text) setChosen({});
  const { row, limit } = chosen.text === text ? chosen : { limit: PAGE };
  const { found, isNear } = useMemo(
    () => state && find(catalogue, text, limit + 1),
    [catalogue, state, text, limit],
  );
  // Enter takes a near product only once the owner has moved onto it.
  const firstRow = isNear ? -1 : 0;
  const highlight = row ?? firstRow;

  return {
    text,
    loaded: state.loaded,
    loading: { error: state.error, refetch: catalogue.settled },
    products: isNear && !state.loaded ? [] : found.slice(0, limit),
    isNear,
    hasMore: found.length > limit,
    highlight,
    showMore: () => setChosen({ text, row, limit: limit + 3 * PAGE }),
    move(step) {
      const next = Math.max(firstRow, Math.min(highlight + step, found.length - 1));
      setChosen({ text, row: next, limit: next < limit ? limit : limit + PAGE });
    },
    // What Enter means for this text. Unless the owner has moved the highlight, it waits for a full index.
    async pick(wanted) {
      if (wanted === text && (state.loaded || highlight > 0)) return found[highlight];
      await catalogue.settled();
      const settled = find(catalogue, wanted, 1);
      return settled.isNear ? undefined : settled.found[0];
    },
  };
}
