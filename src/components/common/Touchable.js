import { Platform, Pressable, StyleSheet } from 'react-native';
import { View } from './primitives';
import { useGuardedPress } from './useGuardedPress.js';

// A click doesn't take the focus from the field in use, so typing goes on and a phone's keyboard stays up.
const keepFocus = (event) => event.preventDefault();

// The lightest thing that shows a press, for rows and cards that are drawn by the hundred.
// A browser's own button takes clicks and keys already, at a fraction of a Pressable's cost.
export function Touchable({ label, role = 'button', style, onPress, disabled, ...props }) {
  const press = useGuardedPress(onPress);
  const shared = { role, 'aria-label': label, onMouseDown: keepFocus, ...props };
  if (Platform.OS === 'web') {
    return (
      <View
        as="button"
        type="button"
        {...shared}
        disabled={disabled}
        onClick={(event) => {
          event.stopPropagation();
          press(event);
        }}
        style={[style, disabled && styles.disabled]}
      />
    );
  }
  return (
    <Pressable
      {...shared}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
