import { closeRules, countOf, floatRules, moveRules, valuesOf } from '../../core/drawer/drawerRules.js';
import { readForm } from '../../core/forms/rules.js';
import { formatRupees } from '../../core/money/format.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { createDrawer, DRAWER_TOPICS } from '../../services/drawer/drawer.js';
import { useAttempt } from '../common/useAttempt.js';
import { useConfirm } from '../common/useConfirm.js';
import { useForm, useFormValue } from '../common/useForm.js';
import { useService } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';
import { useScanGuard } from '../scanner/useScanGuard.js';

export function useDrawer(day) {
  const drawer = useService(createDrawer);
  return useStoreQuery({ key: ['drawer', day], watch: DRAWER_TOPICS, read: () => drawer.read(day) });
}

// `kind` is float, putIn or takenOut.
export function useCashForm(kind, { day, floatPaise }, onSaved) {
  const drawer = useService(createDrawer);
  const isFloat = kind === 'float';
  useScanGuard();
  return useForm({
    rules: isFloat ? floatRules : moveRules,
    initial: { amountPaise: (isFloat && floatPaise) || null },
    async onSave({ amountPaise, note }) {
      if (isFloat) await drawer.setFloat(day, amountPaise);
      else await drawer.move(day, { amountPaise: kind === 'putIn' ? amountPaise : -amountPaise, note });
      onSaved();
    },
  });
}

export function useCloseForm({ day, close }, onSaved) {
  const drawer = useService(createDrawer);
  useScanGuard();
  const form = useForm({
    rules: closeRules,
    initial: close ? valuesOf(close) : {},
    async onSave(values) {
      await drawer.close(day, { ...countOf(values), keptPaise: values.keptPaise });
      onSaved();
    },
  });
  const { values } = readForm(closeRules, useFormValue(form));
  return { form, byNote: values.byNote, countedPaise: countOf(values).countedPaise };
}

export function useUndoMove() {
  const { t } = useTranslation();
  const drawer = useService(createDrawer);
  const confirm = useConfirm();
  const { attempt } = useAttempt();
  return async (move) =>
    (await confirm({
      title: t('drawer.removeTitle', { amount: formatRupees(Math.abs(move.amountPaise)) }),
      message: t('drawer.removeMessage'),
      confirmLabel: t('common.remove'),
      tone: 'danger',
    })) && attempt(() => drawer.undoMove(move));
}
