import { createLock, isLockedWith } from '../../services/lock/lock.js';
import { useObservable } from '../common/useObservable.js';
import { useService } from '../common/useService.js';
import { useShop } from '../common/useShop.js';

export const useLock = () => useService(createLock);

export const useIsLocked = () => isLockedWith(useObservable(useLock().opened), useShop());

export const usePinRequest = () => useObservable(useLock().request);
