import { signOut } from '../../services/session/accountActions.js';
import { useSession } from './useSession.js';

export function useSignOut() {
  const session = useSession();
  return () => signOut(session);
}
