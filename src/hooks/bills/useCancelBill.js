import { formatRupees } from '../../core/money/format.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { createBills } from '../../services/billing/bills.js';
import { useConfirm } from '../common/useConfirm.js';
import { useService } from '../common/useService.js';
import { useToast } from '../common/useToast.js';

export function useCancelBill(bill) {
  const { t } = useTranslation();
  const bills = useService(createBills);
  const confirm = useConfirm();
  const toast = useToast();

  const refunds = [
    ['handBackCash', bill.paidCashPaise],
    ['handBackUpi', bill.paidUpiPaise],
    ['creditReversed', bill.creditPaise],
  ]
    .filter(([, paise]) => paise > 0)
    .map(([key, paise]) => t(`bills.${key}`, { amount: formatRupees(paise), name: bill.buyer?.name }));

  async function cancel() {
    const agreed = await confirm({
      title: t('bills.cancelTitle', { billNo: bill.billNo }),
      message: [...refunds, t('bills.stockReturns')].join('\n'),
      confirmLabel: t('bills.cancel'),
      cancelLabel: t('bills.keep'),
      tone: 'danger',
    });
    if (agreed) await bills.cancel(bill.id).catch(toast.fail);
  }

  return { refunds, cancel, canCancel: bills.canCancel(bill) };
}
