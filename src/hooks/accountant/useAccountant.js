import { createFiles } from '../../context/files.js';
import { hsnRules } from '../../core/accountant/items.js';
import { businessDay } from '../../core/calendar/businessDay.js';
import { periodCode, periodOf, shiftPeriod } from '../../core/calendar/periods.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { ACCOUNTANT_TOPICS, createAccountant } from '../../services/accountant/accountant.js';
import { useForm } from '../common/useForm.js';
import { useObservable } from '../common/useObservable.js';
import { useService } from '../common/useService.js';
import { useShop } from '../common/useShop.js';
import { useStoreQuery } from '../common/useStoreQuery.js';
import { useToast } from '../common/useToast.js';
import { useToday } from '../common/useToday.js';
import { usePeriod } from '../dates/usePeriod.js';
import { useProductActions } from '../products/useProductActions.js';

// Starts on the last period that has ended, unless the shop is newer than that.
export function useFilingPeriod() {
  const shop = useShop();
  const today = useToday();
  const present = periodOf(shop.composition ? 'quarter' : 'month', today);
  const isNew = businessDay(shop.createdAt) >= present.from;
  return usePeriod(periodCode(isNew ? present : shiftPeriod(present, -1), today));
}

export function useAccountant(period) {
  const { t } = useTranslation();
  const accountant = useService(createAccountant);
  const files = useService(createFiles);
  const toast = useToast();
  const percent = useObservable(accountant.percent);
  const query = useStoreQuery({
    key: ['accountant', period],
    watch: ACCOUNTANT_TOPICS,
    read: () => accountant.review(period),
  });

  const send = () =>
    accountant.send(t, period, files).catch((error) => toast.fail(error, 'imports.exportFailed'));
  const setKind = (productId, kind) => accountant.setSupplyKind(productId, kind).catch(toast.fail);
  return { query, send, percent, cancel: accountant.cancel, setKind };
}

export function useHsnForm(productId, onSaved) {
  const products = useProductActions();
  return useForm({ rules: hsnRules, onSave: (values) => products.update(productId, values).then(onSaved) });
}
