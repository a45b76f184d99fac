import { registerRootComponent } from 'expo';
// On the web this starts SQLite's worker, which then loads while the rest of the app does.
import 'expo-sqlite';
import { App } from './App.js';
import './src/context/backgroundSync';

registerRootComponent(App);
