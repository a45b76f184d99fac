import font from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
import { useFonts } from 'expo-font';

// Whether icons may be drawn.
export function useIconFont() {
  const [loaded, error] = useFonts({ ionicons: font });
  return loaded || error !== null;
}
