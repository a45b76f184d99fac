import { useEffect } from 'react';
import { createFeedback } from '../../context/counterDevices.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { createPrompts } from '../../services/billing/prompts.js';
import { useNewest } from '../common/useNewest.js';
import { useService } from '../common/useService.js';
import { useToast } from '../common/useToast.js';
import { useWhileShown } from '../common/useWhileShown.js';
import { useKeyRouter } from '../scanner/useKeys.js';
import { useCounter, useCounterInput, useStage } from './useCounter.js';

// While Billing is shown, the counter gets the keys, and its signals become toasts and beeps.
export function useOpenCounter() {
  const { t } = useTranslation();
  const toasts = useToast();
  const router = useKeyRouter();
  const feedback = useService(createFeedback);
  const prompts = useService(createPrompts);
  const { state } = useCounter();
  const { actions, keyHandler, isShown } = useCounterInput();

  useWhileShown(() => {
    const stop = router.listen(keyHandler);
    isShown.set(true);
    return () => {
      stop();
      isShown.set(false);
    };
  });

  // On a phone, a toast left over from the cart would cover the total to pay.
  const isPaying = useStage() === 'payment';
  useEffect(() => void (isPaying && toasts.hide()), [isPaying, toasts]);

  // Undo takes back the last change, so its offer ends with the next one.
  function offerUndo(message) {
    const { cart } = state.get();
    toasts.show(message, { action: { label: t('common.undo'), onPress: () => actions.undo() } });
    const stop = state.subscribe((now) => {
      if (now.cart === cart) return;
      stop();
      toasts.hide();
    });
  }

  const onSignal = useNewest(({ feedback: kind, toast }) => {
    if (kind) feedback[kind]();
    if (toast?.error) toasts.fail(toast.error);
    else if (toast?.canUndo) offerUndo(t(toast.key, toast.values));
    else if (toast) toasts.show(t(toast.key, toast.values), { tone: toast.tone });
  });
  useEffect(() => prompts.onSignal(onSignal), [prompts, onSignal]);
}
