import { useEffect } from 'react';
import { OPEN_CART } from '../../services/billing/bills.js';
import { useServices } from '../common/useService.js';
import { useSession, useSessionState } from './useSession.js';

const LOOK_EVERY_MS = 400;

// Leaves the shop once the server has ended the session, but never during a sale or while `isBusy()`.
// It waits for two quiet looks in a row, since a sale's cart goes a moment before its Bill Done shows.
export function useSessionEnd(isBusy) {
  const session = useSession();
  const { store } = useServices();
  const { ended } = useSessionState();

  useEffect(() => {
    if (!ended) return;
    let quietLooks = 0;
    const timer = setInterval(async () => {
      const cart = await store.getLocal(OPEN_CART);
      quietLooks = cart?.lines.length > 0 || isBusy() ? 0 : quietLooks + 1;
      if (quietLooks !== 2) return;
      clearInterval(timer);
      await session.acceptEnd();
    }, LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [ended, isBusy, session, store]);

  return ended;
}
