import { useSearchText } from './useCounter.js';

// For a screen over Billing: gives a key to Billing's search box, and says whether it did.
export function useTypeAhead() {
  const searchText = useSearchText();
  return ({ key }) => {
    const text = searchText.get();
    if (key.length === 1 && (key !== ' ' || text)) searchText.set(text + key);
    else if (key === 'Backspace' && text) searchText.set(text.slice(0, -1));
    else if (key === 'Enter' && text) searchText.enter();
    else return false;
    return true;
  };
}
