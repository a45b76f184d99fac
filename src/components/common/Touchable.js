import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { useGuardedPress } from './useGuardedPress.js';

// A click doesn't take the focus from the field in use, so typing goes on and a phone's keyboard stays up.
const keepFocus = (event) => event.preventDefault();

// Marks it for the :active rule in public/index.html.
const PRESS_SHOWN_BY_CSS = { touchable: true };

// The lightest thing that shows a press, for rows and cards that are drawn by the hundred.
// A browser's own button takes clicks and keys already, at a fraction of a Pressable's cost.
export function Touchable({ label, role = 'button', style, onPress, disabled, ...props }) {
  const press = useGuardedPress(onPress);
  const shared = { role, 'aria-label': label, onMouseDown: keepFocus, ...props };
  if (Platform.OS === 'web' && role === 'button') {
    return (
      <View
        {...shared}
        aria-disabled={disabled || undefined}
        dataSet={PRESS_SHOWN_BY_CSS}
        onClick={(event) => {
          event.stopPropagation();
          press(event);
        }}
        style={[styles.button, style, disabled && styles.disabled]}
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
  button: { cursor: 'pointer' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
