import Ionicons from '@expo/vector-icons/Ionicons';
import { inkOf } from './Text.js';

export function Icon({ name, size = 22, tone, color = inkOf(tone) }) {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}
