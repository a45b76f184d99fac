import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, shadow, size, space, tones } from '../../styles/theme.js';
import { Row } from './Layout.js';
import { View } from './primitives';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

// It takes the title's place in the header, where it hides neither the Pay button nor the keyboard. The buttons in
// both corners stay in view, and a tap on its words reaches whatever lies below.
export function Toast({ message, tone = 'neutral', action, onHide }) {
  const { top } = useSafeAreaInsets();
  const alignItems = useWindowDimensions().width < size.form ? 'flex-start' : 'center';

  function act() {
    onHide();
    action.onPress();
  }

  return (
    <View style={[styles.lane, { top: top + space.xs, alignItems }]}>
      <Row role="status" aria-live="polite" style={[styles.toast, { backgroundColor: tones[tone].solid }]}>
        <View style={styles.message}>
          <Text variant="caption" tone="onSolid">
            {message}
          </Text>
        </View>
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
    paddingHorizontal: size.target + space.xs,
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: size.target,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    pointerEvents: 'box-none',
    ...shadow.raised,
  },
  message: { flexShrink: 1, maxWidth: size.dialog, paddingVertical: space.xs, pointerEvents: 'none' },
  action: { minHeight: size.target, minWidth: size.target, alignItems: 'flex-end', justifyContent: 'center' },
});
