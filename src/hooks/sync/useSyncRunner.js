import { useEffect } from 'react';
import { createDeviceSync } from '../../context/sync.js';
import { useService } from '../common/useService.js';
import { useSessionState } from '../session/useSession.js';

// Keeps sync going while its component is mounted and the session lasts.
export function useSyncRunner({ firstDelayMs = 0 } = {}) {
  const schedule = useService(createDeviceSync);
  const { ended } = useSessionState();
  useEffect(() => {
    if (ended) return;
    schedule.start(firstDelayMs);
    return schedule.stop;
  }, [schedule, ended, firstDelayMs]);
}
