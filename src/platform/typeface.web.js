import fontFile from '@expo-google-fonts/noto-sans-devanagari/500Medium/NotoSansDevanagari_500Medium.ttf';
import { Asset } from 'expo-asset';

export async function loadTypeface() {
  const [{ createTypeface }, response] = await Promise.all([
    import('../core/receipt/paper/typeface.js'),
    fetch(Asset.fromModule(fontFile).uri),
  ]);
  return createTypeface(new Uint8Array(await response.arrayBuffer()));
}
