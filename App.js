import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';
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
          <SessionProvider>
            <RootNavigator />
          </SessionProvider>
        </LookProvider>
      </DeviceProvider>
    </SafeAreaProvider>
  );
}
