import { createContext, use, useMemo } from 'react';
import { useTranslation } from '../../locales/useTranslation.js';
import { errorText } from '../../utils/errorText.js';

// An observable of the toast last asked for, or null if there has been none.
export const ToastContext = createContext(null);

// show(message, { tone, action: { label, onPress } }), fail(error) and hide(). A new toast replaces the last.
export function useToast() {
  const wanted = use(ToastContext);
  const { t } = useTranslation();
  return useMemo(() => {
    const show = (message, options) => wanted.set({ ...options, message });
    return {
      show,
      hide: () => void (wanted.get()?.message && wanted.set({})),
      fail: (error, fallbackKey) => show(errorText(t, error, fallbackKey), { tone: 'danger' }),
    };
  }, [wanted, t]);
}
