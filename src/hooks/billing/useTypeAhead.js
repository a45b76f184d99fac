import { useSearchText } from './useCounter.js';

// For a screen over Billing: keeps a typed letter for Billing's search box, and says whether it did.
export function useTypeAhead() {
  const searchText = useSearchText();
  return ({ key }) => {
    if (key.length !== 1 || (key === ' ' && !searchText.get())) return false;
    searchText.set(searchText.get() + key);
    return true;
  };
}
