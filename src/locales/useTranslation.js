import { createContext, use, useMemo } from 'react';
import { useTranslation as useLibraryTranslation } from 'react-i18next';

const TranslationContext = createContext(null);

const MOST_REMEMBERED = 2000;

// Lists ask for the same few texts at every redraw.
function remembering(t) {
  const texts = new Map();
  return (key, values) => {
    const id = values ? `${key} ${JSON.stringify(values)}` : key;
    if (texts.size > MOST_REMEMBERED) texts.clear();
    // A text that has yet to load comes back as its key, and is asked for again.
    if ((texts.get(id) ?? key) === key) texts.set(id, t(key, values));
    return texts.get(id);
  };
}

// react-i18next's hook is slow to mount and to run, so the app calls it once, here, and shares the result.
export function TranslationProvider({ i18n, children }) {
  const { t } = useLibraryTranslation(undefined, { i18n });
  const translation = useMemo(() => ({ i18n, t: remembering(t) }), [t, i18n]);
  return <TranslationContext value={translation}>{children}</TranslationContext>;
}

export const useTranslation = () => use(TranslationContext);
