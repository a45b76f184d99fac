import { formatRupees } from '../../core/money/format.js';
import { canVoid } from '../../core/returns/returned.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { BILL_TOPICS } from '../../services/bills/readBill.js';
import { createReturns } from '../../services/returns/returns.js';
import { useBill } from '../bills/useBill.js';
import { useConfirm } from '../common/useConfirm.js';
import { useService } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';
import { useToast } from '../common/useToast.js';
import { useToday } from '../common/useToday.js';

export function useReturn(returnId = '') {
  const returns = useService(createReturns);
  return useStoreQuery({ key: ['return', returnId], watch: BILL_TOPICS, read: () => returns.get(returnId) });
}

// The bills that two offline devices both refunded, as { billId, billNo }.
export function useClashes() {
  const returns = useService(createReturns);
  return useStoreQuery({ key: ['returnClashes'], watch: BILL_TOPICS, read: returns.clashes }).data ?? [];
}

// Null if the return can't be made void.
export function useVoidReturn(document) {
  const { t } = useTranslation();
  const returns = useService(createReturns);
  const bill = useBill(document.billId).data;
  const exchangeBill = useBill(document.exchangeBillId).data;
  const confirm = useConfirm();
  const toast = useToast();

  async function makeVoid() {
    const { totalPaise, exchangePaise, exchangeBillNo: billNo } = document;
    const lines = [
      t('returns.voidMessage', { amount: formatRupees(totalPaise) }),
      exchangeBill?.status === 'active' &&
        t('returns.exchangeStands', { billNo, amount: formatRupees(exchangePaise) }),
    ];
    const agreed = await confirm({
      title: t('returns.voidTitle', { returnNo: document.returnNo }),
      message: lines.filter(Boolean).join('\n'),
      confirmLabel: t('returns.makeVoid'),
      cancelLabel: t('returns.keep'),
      tone: 'danger',
    });
    if (agreed) await returns.makeVoid(document.id).catch(toast.fail);
  }

  return canVoid(document, bill, useToday()) ? makeVoid : null;
}
