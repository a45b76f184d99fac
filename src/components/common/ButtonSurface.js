import { TouchableRipple } from 'react-native-paper';
import { colors } from '../../styles/theme.js';
import { useGuardedPress } from './useGuardedPress.js';

export function ButtonSurface({ label, onPress, ...props }) {
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      rippleColor={colors.ripple}
      {...props}
      onPress={useGuardedPress(onPress)}
    />
  );
}
