import { useEffect } from 'react';
import { createNotifier } from '../../context/stock.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { useObservable } from '../common/useObservable.js';
import { useService } from '../common/useService.js';

// `askIfNeverAsked` is for the moment that notices become useful: when the owner sets a level.
export function useNoticePermission() {
  const { t } = useTranslation();
  const notifier = useService(createNotifier);
  const wording = { channelName: t('stock.low.title') };
  useEffect(() => void notifier.refresh().catch(console.warn), [notifier]);
  return {
    permission: useObservable(notifier.permission),
    ask: () => notifier.ask(wording).catch(console.warn),
    askIfNeverAsked: () => notifier.askIfNeverAsked(wording).catch(console.warn),
  };
}
