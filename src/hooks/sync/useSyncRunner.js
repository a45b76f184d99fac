import { useEffect } from 'react';
import { background, sendPending } from '../../context/account.js';
import { createDeviceSync } from '../../context/sync.js';
import { useServices } from '../common/useService.js';
import { useSessionState } from '../session/useSession.js';

// Keeps sync going while its component is mounted and the session lasts.
export function useSyncRunner({ firstDelayMs = 0 } = {}) {
  const services = useServices();
  const isOn = !useSessionState().ended && !services.device.isLocal;
  useEffect(() => {
    // It stays on after the screen has gone, which is when it is needed.
    background.setTaskOn(isOn);
    if (!isOn) return;
    const schedule = services.use(createDeviceSync);
    schedule.start(firstDelayMs);
    // Android stops an app's timers as soon as the owner leaves it.
    const stopWatching = background.watchLeaving(() => sendPending(services));
    return () => {
      stopWatching();
      schedule.stop();
    };
  }, [services, isOn, firstDelayMs]);
}
