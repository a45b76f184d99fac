import bengali from '@expo-google-fonts/noto-sans-bengali/500Medium/NotoSansBengali_500Medium.ttf';
import devanagari from '@expo-google-fonts/noto-sans-devanagari/500Medium/NotoSansDevanagari_500Medium.ttf';
import gujarati from '@expo-google-fonts/noto-sans-gujarati/500Medium/NotoSansGujarati_500Medium.ttf';
import gurmukhi from '@expo-google-fonts/noto-sans-gurmukhi/500Medium/NotoSansGurmukhi_500Medium.ttf';
import kannada from '@expo-google-fonts/noto-sans-kannada/500Medium/NotoSansKannada_500Medium.ttf';
import malayalam from '@expo-google-fonts/noto-sans-malayalam/500Medium/NotoSansMalayalam_500Medium.ttf';
import oriya from '@expo-google-fonts/noto-sans-oriya/500Medium/NotoSansOriya_500Medium.ttf';
import tamil from '@expo-google-fonts/noto-sans-tamil/500Medium/NotoSansTamil_500Medium.ttf';
import telugu from '@expo-google-fonts/noto-sans-telugu/500Medium/NotoSansTelugu_500Medium.ttf';
import { Asset } from 'expo-asset';

const FILES = { bengali, devanagari, gujarati, gurmukhi, kannada, malayalam, oriya, tamil, telugu };

export const fontAsset = (script) => Asset.fromModule(FILES[script]);

export const loadEngine = async () => (await import('../../core/receipt/paper/typeface.js')).createTypeface();
