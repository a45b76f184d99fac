import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppUpdateProvider } from './src/context/AppUpdateProvider.js';
import { DeviceProvider } from './src/context/DeviceProvider.js';
import { SessionProvider } from './src/context/SessionProvider.js';
import { RootNavigator } from './src/navigation/RootNavigator.js';
import { LookProvider } from './src/screens/common/LookProvider.js';

export function App() {
  return (
    <SafeAreaProvider>
      <StatusBar style="dark" />
      <DeviceProvider>
        <LookProvider>
          <AppUpdateProvider>
            <SessionProvider>
              <RootNavigator />
            </SessionProvider>
          </AppUpdateProvider>
        </LookProvider>
      </DeviceProvider>
    </SafeAreaProvider>
  );
}
