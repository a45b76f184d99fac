import { cancelProblem, typedPaymentOf } from '../../core/bills/corrections.js';
import { formatRupees } from '../../core/money/format.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { createBillCorrections } from '../../services/bills/billCorrections.js';
import { useBillAgain } from '../billing/useBillAgain.js';
import { useCounter } from '../billing/useCounter.js';
import { useAttempt } from '../common/useAttempt.js';
import { useConfirm } from '../common/useConfirm.js';
import { useService } from '../common/useService.js';
import { useToday } from '../common/useToday.js';

// `problem` says why the bill can't be cancelled, and `refunds` what a cancel hands back.
export function useCancelBill(bill) {
  const { t } = useTranslation();
  const bills = useService(createBillCorrections);
  const billAgain = useBillAgain();
  const counter = useCounter();
  const confirm = useConfirm();
  const { attempt } = useAttempt();
  const problem = cancelProblem(bill, useToday());
  const { id, billNo, paidCashPaise, paidUpiPaise, creditPaise, duesPaidPaise } = bill;

  const sentences = (amounts) =>
    Object.entries({ ...amounts, creditReversed: creditPaise, duesStand: duesPaidPaise })
      .filter(([, paise]) => paise > 0)
      .map(([key, paise]) => t(`bills.${key}`, { amount: formatRupees(paise), name: bill.buyer?.name }));
  const refunds = sentences({ handBackCash: paidCashPaise, handBackUpi: paidUpiPaise });

  const cancelIfAgreed = async ({ lines, ...question }) =>
    (await confirm({ ...question, message: lines.join('\n'), cancelLabel: t('bills.keep') })) &&
    attempt(() => bills.cancel(id));

  const cancel = () =>
    cancelIfAgreed({
      title: t('bills.cancelTitle', { billNo }),
      lines: [...refunds, t('bills.stockReturns')],
      confirmLabel: t('bills.cancel'),
      tone: 'danger',
    });

  async function correct() {
    const isCancelled = await cancelIfAgreed({
      title: t('bills.correctTitle', { billNo }),
      lines: [t('bills.correctMessage'), ...sentences({ alreadyPaid: paidCashPaise + paidUpiPaise })],
      confirmLabel: t('bills.correct'),
    });
    if (!isCancelled) return;
    await billAgain(id, { asBilled: true });
    // Or a quick Confirm would turn a credit or UPI sale into cash.
    counter.setPayment(typedPaymentOf(bill));
  }

  return { refunds, cancel, correct, problem: problem && t(problem) };
}
