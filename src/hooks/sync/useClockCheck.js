import { useCallback } from 'react';
import { momentText } from '../../core/calendar/dateText.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { createClockWatch } from '../../services/sync/clockWatch.js';
import { useConfirm } from '../common/useConfirm.js';
import { useObservable } from '../common/useObservable.js';
import { useService } from '../common/useService.js';

const doubtText = (t, { kind, nowMs, otherMs }) =>
  t(`clock.${kind}`, { now: momentText(t, nowMs), other: momentText(t, otherMs) });

// Gives the check to run before a bill is dated. It resolves to true at once unless the clock is in doubt.
export function useClockCheck() {
  const { t } = useTranslation();
  const watch = useService(createClockWatch);
  const confirm = useConfirm();
  return useCallback(async () => {
    const doubt = await watch.check();
    if (!doubt) return true;
    const goesOn = await confirm({
      title: t('clock.title'),
      message: doubtText(t, doubt),
      confirmLabel: t('clock.goOn'),
    });
    if (goesOn) watch.accept(doubt);
    return goesOn;
  }, [t, watch, confirm]);
}

// { message, accept, trustDevice } while the clock is in doubt. Only a clock unlike the server's can be trusted.
export function useClockDoubt() {
  const { t } = useTranslation();
  const watch = useService(createClockWatch);
  const doubt = useObservable(watch.doubt);
  const confirm = useConfirm();

  // One stray tap must not misdate every later bill.
  async function trustDevice() {
    const question = {
      title: t('clock.title'),
      message: doubtText(t, { ...doubt, kind: 'trustMessage' }),
      confirmLabel: t('clock.deviceIsRight'),
      tone: 'warning',
    };
    if (await confirm(question)) watch.trustDevice();
  }

  return (
    doubt && {
      message: doubtText(t, doubt),
      accept: () => watch.accept(doubt),
      trustDevice: doubt.kind === 'wrong' ? trustDevice : null,
    }
  );
}
