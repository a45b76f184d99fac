import memoize from 'lodash/memoize.js';
import { createContext, use, useMemo } from 'react';
import { useTranslation as useLibraryTranslation } from 'react-i18next';

const TranslationContext = createContext(null);

// react-i18next's hook is slow to mount and to run, so the app calls it once, here, and shares the result.
export function TranslationProvider({ i18n, children }) {
  const { t } = useLibraryTranslation(undefined, { i18n });
  const translation = useMemo(() => {
    const plain = memoize((key) => t(key));
    return { i18n, t: (key, values) => (values ? t(key, values) : plain(key)) };
  }, [t, i18n]);
  return <TranslationContext value={translation}>{children}</TranslationContext>;
}

export const useTranslation = () => use(TranslationContext);
