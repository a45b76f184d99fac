import { StyleSheet } from 'react-native';
import { radius, space, tones } from '../../styles/theme.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';

const ICONS = { success: 'checkmark-circle', warning: 'warning', danger: 'alert-circle' };

// `action` is { label, onPress }.
export function Banner({ message, tone = 'primary', action, style }) {
  const skin = { backgroundColor: tones[tone].tint, borderColor: tones[tone].border };
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, skin, style]}
    >
      <Icon name={ICONS[tone] ?? 'information-circle'} size={20} tone={tone} />
      <Text grow variant="caption" tone={tone} style={styles.message}>
        {message}
      </Text>
      {action ? <Button small kind="plain" tone={tone} {...action} style={styles.action} /> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.md, borderRadius: radius.input, borderWidth: 1 },
  message: { paddingVertical: space.sm },
  action: { maxWidth: '45%' },
});
