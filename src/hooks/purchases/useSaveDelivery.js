import { useState } from 'react';
import { dayText } from '../../core/calendar/dateText.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { createDelivery } from '../../services/purchases/delivery.js';
import { someNames } from '../../utils/noticeText.js';
import { useAttempt } from '../common/useAttempt.js';
import { useConfirm } from '../common/useConfirm.js';
import { useService } from '../common/useService.js';

// Saves the delivery after the questions that apply to it, and for most there are none.
// `step` is what the screen must ask next: { counted: names } or { payment: true }, with the `answers` so far.
export function useSaveDelivery(draft, onSaved) {
  const { t } = useTranslation();
  const delivery = useService(createDelivery);
  const confirm = useConfirm();
  const { attempt, busy } = useAttempt();
  const [step, setStep] = useState(null);

  const saveAnyway = (key, values) =>
    confirm({
      title: t(`stock.delivery.${key}Title`),
      message: t(`stock.delivery.${key}`, values),
      confirmLabel: t('stock.delivery.saveAnyway'),
      cancelLabel: t('common.keepEditing'),
    });

  async function finish(answers) {
    const purchase = await delivery.receive(answers);
    setStep(null);
    if (purchase) onSaved(purchase);
  }

  const goOn = (asksPayment, answers) =>
    asksPayment ? setStep({ payment: true, answers }) : finish(answers);

  const begin = (asksPayment) =>
    attempt(async () => {
      const { atLoss, counted, enteredOn } = await delivery.doubts();
      if (enteredOn && !(await saveAnyway('sameBill', { billNo: draft.billNo, day: dayText(t, enteredOn) })))
        return;
      if (atLoss.length > 0 && !(await saveAnyway('atLoss', { names: someNames(atLoss) }))) return;
      if (counted.length > 0) setStep({ counted: someNames(counted), asksPayment });
      else await goOn(asksPayment, {});
    });

  return {
    busy,
    step,
    save: () => begin(Boolean(draft.supplier || draft.paidMode)),
    saveWithPayment: () => begin(true),
    answerCounted: (wasCounted) => attempt(() => goOn(step.asksPayment, { wasCounted })),
    answerPayment: (payment) => finish({ ...step.answers, ...payment }),
    stop: () => setStep(null),
  };
}
