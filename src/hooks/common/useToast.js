import { useMemo } from 'react';
import { useToast as useToastList } from 'react-native-toast-notifications';
import { useTranslation } from '../../locales/useTranslation.js';
import { errorText } from '../../utils/errorText.js';

const BRIEF_MS = 2500;
const LONG_MS = 6000;

// show(message, { tone, action: { label, onPress } }), fail(error) and hide(). A new toast replaces the last.
export function useToast() {
  const toasts = useToastList();
  const { t } = useTranslation();
  return useMemo(() => {
    function show(message, data = {}) {
      toasts.hideAll?.();
      toasts.show?.(message, { data, duration: data.action || data.tone === 'danger' ? LONG_MS : BRIEF_MS });
    }
    return {
      show,
      hide: () => toasts.hideAll?.(),
      fail: (error, fallbackKey) => show(errorText(t, error, fallbackKey), { tone: 'danger' }),
    };
  }, [toasts, t]);
}
