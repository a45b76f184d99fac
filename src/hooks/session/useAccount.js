import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { askGoogle, copyText } from '../../context/account.js';
import { DEVICE_LINK_MS, deviceLink } from '../../core/sync/protocol.js';
import { isLoopbackUrl } from '../../core/sync/serverAddress.js';
import { createAccountApi } from '../../services/api/accountApi.js';
import {
  askDeviceSecret,
  askServerBackups,
  deleteAllData,
  weighSignOut,
} from '../../services/session/accountActions.js';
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
    enabled: !services.device.isLocal,
    async queryFn() {
      const { google } = await session.signInApi().methods();
      return google && (await api.describe()).signIn === 'link' ? google : null;
    },
  });

  return {
    canAttachGoogle: Boolean(attachable.data),
    // Resolves to false if the owner backs out.
    async attachGoogle() {
      const idToken = await askGoogle(session, session.serverUrl(), attachable.data);
      if (!idToken) return false;
      await api.attachGoogle(idToken);
      await attachable.refetch();
      return true;
    },
    weighSignOut: () => weighSignOut(services),
    signOutOthers: api.signOutOthers,
    deleteAllData: () => deleteAllData(session),
  };
}

// A query of { isOn, hasFailed, madeAt, folder }.
export function useServerBackups() {
  const services = useServices();
  return useQuery({
    queryKey: ['serverBackups'],
    meta: { watch: [] },
    queryFn: () => askServerBackups(services),
  });
}

// A new link that signs in one more device. `onExpired` is called when it stops working.
export function useDeviceLink(onExpired) {
  const serverUrl = useSession().serverUrl();
  const services = useServices();
  const query = useQuery({
    queryKey: ['deviceLink'],
    meta: { watch: [] },
    queryFn: async () => deviceLink(serverUrl, await askDeviceSecret(services)),
  });
  const link = query.data;
  useEffect(() => {
    const timer = link && setTimeout(onExpired, DEVICE_LINK_MS);
    return () => clearTimeout(timer);
  }, [link, onExpired]);
  return { query, link, isThisPcOnly: isLoopbackUrl(serverUrl), copy: () => copyText(link) };
}
