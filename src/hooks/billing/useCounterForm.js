import { useEffect, useEffectEvent } from 'react';
import { createPrompts } from '../../services/billing/prompts.js';
import { useForm } from '../common/useForm.js';
import { useService } from '../common/useService.js';
import { useCounterInput } from './useCounter.js';

// The form of one of the counter's dialogs. Later keys wait for its save, which closes the dialog.
// `refused` says that Pay found something wrong here, so it opens with the reason showing.
export function useCounterForm({ refused, onSave, ...options }) {
  const prompts = useService(createPrompts);
  const { inTurn } = useCounterInput();
  const form = useForm({
    ...options,
    async onSave(values, edited) {
      await onSave(values, edited);
      prompts.close();
    },
  });
  const showReason = useEffectEvent(form.submit);
  useEffect(() => {
    if (refused) showReason();
  }, [refused]);
  // A copy would read the form's getters, and so redraw it for each.
  return Object.assign(Object.create(form), { submit: () => inTurn(form.submit) });
}
