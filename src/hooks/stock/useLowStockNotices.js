import debounce from 'lodash/debounce.js';
import { useEffect } from 'react';
import { createNotifier } from '../../context/stock.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { createLowStock } from '../../services/stock/lowStock.js';
import { createLowStockNotices } from '../../services/stock/lowStockNotices.js';
import { noticeText } from '../../utils/noticeText.js';
import { useService } from '../common/useService.js';
import { useToday } from '../common/useToday.js';
import { useFilling } from '../sync/useFilling.js';

// Long enough for the pages of one sync to make one notice, and to keep the work out of a sale's way.
const QUIET_MS = 1500;

// Keeps watch while a shop is open. `onTap` is called when the owner taps a notice.
export function useLowStockNotices(onTap) {
  const { t } = useTranslation();
  const notifier = useService(createNotifier);
  const lowStock = useService(createLowStock);
  const lowStockNotices = useService(createLowStockNotices);
  const today = useToday();
  const isFilling = Boolean(useFilling());

  useEffect(() => notifier.onTap(onTap), [notifier, onTap]);

  useEffect(() => {
    async function notify() {
      if ((await notifier.refresh()) !== 'granted') return;
      await lowStockNotices.update(notifier, (concerns) => ({
        ...noticeText(t, concerns, lowStock.count()),
        channelName: t('stock.low.title'),
      }));
    }
    // The badges still show what a failed notice would have said.
    const notifySoon = debounce(() => notify().catch(console.warn), QUIET_MS);
    const stops = [
      lowStock.subscribe(notifySoon),
      notifier.permission.subscribe(notifySoon),
      notifySoon.cancel,
    ];
    notifySoon();
    return () => stops.forEach((stop) => stop());
  }, [notifier, lowStock, lowStockNotices, t, today, isFilling]);
}
