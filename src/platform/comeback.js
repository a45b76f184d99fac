import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// Calls `listener` when the network returns, and when the owner returns to the app.
export function watchComeback(listener) {
  let wasConnected = true;
  const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected && !wasConnected) listener();
    wasConnected = isConnected;
  });
  const appState = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => {
    stopWatchingNetwork();
    appState.remove();
  };
}
