import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useTranslation } from '../../locales/useTranslation.js';
import { useConfirm } from './useConfirm.js';

// The browser asks in its own words before a reload or a closed window.
function guardWindow() {
  const ask = (event) => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}

// Asks before a screen with unsaved typing is left, unless it is leaving from the form's own save.
export function useLeaveGuard({ dirty, isSaving }, otherWords) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const ask = () =>
    confirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      tone: 'danger',
      ...otherWords,
    });
  useEffect(() => (dirty && Platform.OS === 'web' ? guardWindow() : undefined), [dirty]);
  usePreventRemove(dirty, async ({ data }) => {
    if (isSaving?.() || (await ask())) navigation.dispatch(data.action);
  });
}
