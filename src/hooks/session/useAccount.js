import { useQuery } from '@tanstack/react-query';
import { createAccountApi } from '../../services/api/accountApi.js';
import { deleteAllData } from '../../services/session/accountActions.js';
import { countPending } from '../../services/sync/pending.js';
import { useServices } from '../common/useService.js';
import { useSession } from './useSession.js';

// Each action rejects with the reason if it fails.
export function useAccount() {
  const session = useSession();
  const services = useServices();
  const api = services.use(createAccountApi);

  // The server's Google settings, if this shop can still attach an account.
  const attachable = useQuery({
    queryKey: ['attachableGoogle'],
    meta: { watch: [] },
    async queryFn() {
      const { google } = await session.signInApi().methods();
      return google && (await api.describe()).signIn === 'link' ? google : null;
    },
  });

  return {
    deviceCode: services.device.deviceCode,
    canAttachGoogle: Boolean(attachable.data),
    // Resolves to false if the owner backs out.
    async attachGoogle() {
      const idToken = await session.askGoogle(session.serverUrl(), attachable.data);
      if (!idToken) return false;
      await api.attachGoogle(idToken);
      await attachable.refetch();
      return true;
    },
    countPending: () => countPending(services.store),
    signOutOthers: api.signOutOthers,
    deleteAllData: () => deleteAllData(session),
  };
}
