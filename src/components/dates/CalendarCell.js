import { StyleSheet } from 'react-native';
import { radius, size, tones } from '../../styles/theme.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';

// A day or a month to choose. `present` marks the one that holds today.
export function CalendarCell({ text, selected, present, style, ...props }) {
  return (
    <Touchable
      {...props}
      style={[styles.cell, present && styles.present, selected && styles.selected, style]}
    >
      <Text center variant={selected || present ? 'strong' : 'body'} tone={selected ? 'onSolid' : 'text'}>
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { width: '100%', minHeight: size.target, justifyContent: 'center', borderRadius: radius.input },
  present: { backgroundColor: tones.primary.tint },
  selected: { backgroundColor: tones.primary.solid },
});
