import { registerRootComponent } from 'expo';
// On the web this has SQLite's worker load its WebAssembly while the rest of the app starts.
import 'expo-sqlite';
import { Platform } from 'react-native';
import { App } from './App.js';
import './src/context/backgroundSync';
import { startSession } from './src/context/SessionProvider.js';

// Android may run this file for a background task alone, with no screen to follow.
const starting = Platform.OS === 'web' ? startSession() : undefined;

registerRootComponent(() => <App starting={starting} />);
