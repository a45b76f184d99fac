import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, shadow, size, space, tones } from '../../styles/theme.js';
import { Row } from './Layout.js';
import { View } from './primitives';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

// It covers the header, where it hides neither the Pay button nor the keyboard.
export function Toast({ message, tone = 'neutral', action, onHide }) {
  const { top } = useSafeAreaInsets();

  function act() {
    onHide();
    action.onPress();
  }

  return (
    <View style={[styles.lane, { top: top + space.xs }]}>
      <Row role="status" aria-live="polite" style={[styles.toast, { backgroundColor: tones[tone].solid }]}>
        <Text variant="caption" tone="onSolid" style={styles.message}>
          {message}
        </Text>
        {action ? (
          <Touchable label={action.label} onPress={act} style={styles.action}>
            <Text variant="strong" tone="onSolid">
              {action.label}
            </Text>
          </Touchable>
        ) : null}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: {
    position: 'absolute',
    left: 0,
    right: 0,
    zIndex: 100,
    alignItems: 'center',
    paddingHorizontal: space.md,
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: size.target,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    ...shadow.raised,
  },
  message: { flexShrink: 1, maxWidth: size.dialog, paddingVertical: space.sm },
  action: { minHeight: size.target, justifyContent: 'center', paddingLeft: space.sm },
});
