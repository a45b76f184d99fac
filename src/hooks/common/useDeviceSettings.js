import { use, useCallback, useSyncExternalStore } from 'react';
import { DeviceContext } from '../../context/DeviceProvider.js';

// { get(name), set(changes), subscribe }
export const useDeviceSettings = () => use(DeviceContext).settings;

export function useDeviceSetting(name, fallback) {
  const settings = useDeviceSettings();
  const value = useSyncExternalStore(settings.subscribe, () => settings.get(name));
  const set = useCallback((next) => settings.set({ [name]: next }), [settings, name]);
  return [value ?? fallback, set];
}
