import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useEffect, useState } from 'react';
import { appWindow } from '../platform/appWindow';
import { openDeviceSettings } from '../services/settings/deviceSettings.js';
import { DeviceProvider } from './DeviceProvider.js';
import { createDeviceSession, runSession, stopSession } from './deviceSession.js';

export const SessionContext = createContext(null);

// Needs nothing drawn, so it can be called before React starts.
export async function startSession() {
  const settings = await openDeviceSettings(AsyncStorage);
  let onOpening;
  const opening = new Promise((resolve) => (onOpening = resolve));
  const session = createDeviceSession(settings, { onOpening });
  if (appWindow.finishSignInPopUp()) return { settings, session };
  // Drawing would hold up the few steps before the database's thread has work, and then runs beside it.
  await Promise.race([runSession(session), opening]);
  const stopWatching = appWindow.watchOwnerLink(session.openedLink.set);
  function stop() {
    stopWatching();
    stopSession(session);
  }
  return { settings, session, stop };
}

// `starting` is the result of an earlier `startSession()`, if there was one.
export function SessionProvider({ starting, children }) {
  const [started, setStarted] = useState(null);
  useEffect(() => {
    const start = starting ?? startSession();
    start.then(setStarted);
    return () => void (starting || start.then(({ stop }) => stop?.()));
  }, [starting]);

  return (
    started && (
      <DeviceProvider settings={started.settings}>
        <SessionContext value={started.session}>{children}</SessionContext>
      </DeviceProvider>
    )
  );
}
