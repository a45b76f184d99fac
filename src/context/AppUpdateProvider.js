import { createContext, useEffect, useState } from 'react';
import { watchForUpdate } from '../platform/appUpdate';

// Null, or { install } once a new version is on the device.
export const AppUpdateContext = createContext(null);

export function AppUpdateProvider({ children }) {
  const [update, setUpdate] = useState(null);
  useEffect(() => watchForUpdate((install) => setUpdate({ install })), []);
  return <AppUpdateContext value={update}>{children}</AppUpdateContext>;
}
