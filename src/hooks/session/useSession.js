import { use } from 'react';
import { SessionContext } from '../../context/SessionProvider.js';
import { useObservable } from '../common/useObservable.js';

export const useSession = () => use(SessionContext);

export const useSessionState = () => useObservable(useSession().state);
