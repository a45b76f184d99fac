import fontFile from '@expo-google-fonts/noto-sans-devanagari/500Medium/NotoSansDevanagari_500Medium.ttf';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export async function loadTypeface() {
  // The font is inside the app. This copies it to where it can be read.
  const { localUri } = await Asset.fromModule(fontFile).downloadAsync();
  const { createTypeface } = await import('../core/receipt/paper/typeface.js');
  return createTypeface(await new File(localUri).bytes());
}
