// Imported for its effect: Android may start the app with no screen, just to run this task.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { background } from '../platform/background';
import { openDeviceSettings } from '../services/settings/deviceSettings.js';
import { sendPending } from './account.js';
import { createDeviceSession, runningSession, runSession, stopSession } from './deviceSession.js';

async function send(session) {
  const { status, services, ended } = session.state.get();
  return status !== 'open' || Boolean(ended) || services.device.isLocal || sendPending(services);
}

background.defineTask(async () => {
  const settings = await openDeviceSettings(AsyncStorage);
  if (runningSession()) return send(runningSession());
  const session = createDeviceSession(settings);
  try {
    await runSession(session);
    return await send(session);
  } finally {
    await stopSession(session);
  }
});
