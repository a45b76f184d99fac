import { createContext, use, useEffect, useState } from 'react';
import { appWindow } from '../platform/appWindow';
import { DeviceContext } from './DeviceProvider.js';
import { createDeviceSession, runSession, stopSession } from './deviceSession.js';

export const SessionContext = createContext(null);

export function SessionProvider({ children }) {
  const { settings } = use(DeviceContext);
  const [session] = useState(() => createDeviceSession(settings));

  useEffect(() => {
    if (appWindow.finishSignInPopUp()) return;
    runSession(session);
    const stopWatching = appWindow.watchOwnerLink(session.openedLink.set);
    return () => {
      stopWatching();
      stopSession(session);
    };
  }, [session]);

  return <SessionContext value={session}>{children}</SessionContext>;
}
