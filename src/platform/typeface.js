import { File } from 'expo-file-system';
import { fontAsset, loadEngine } from './printing/fontFiles.js';

// Every font is inside the app. This copies one to where it can be read.
const keep = (script) => fontAsset(script).downloadAsync();

export const fonts = {
  loadEngine,
  keep,
  read: async (script) => new File((await keep(script)).localUri).bytes(),
};
