import { Pressable, StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { paperTheme } from '../../styles/paperTheme.js';
import { size, space } from '../../styles/theme.js';
import { Column } from './Layout.js';
import { Text } from './Text.js';

export function SwitchField({ label, hint, value, onChange }) {
  return (
    <Column style={styles.row}>
      {/* The words widen the target; the switch is the one control that a keyboard or screen reader meets. */}
      <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)} style={styles.words}>
        <Text>{label}</Text>
        {hint ? (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        ) : null}
      </Pressable>
      <Switch theme={paperTheme} aria-label={label} value={value} onValueChange={onChange} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  words: { flex: 1, minHeight: size.target, justifyContent: 'center' },
});
