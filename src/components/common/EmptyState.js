import { StyleSheet } from 'react-native';
import { radius, space, tones } from '../../styles/theme.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Column } from './Layout.js';
import { View } from './primitives';
import { Text } from './Text.js';

// One sentence and one action, { label, onPress }. Children are any lesser actions.
export function EmptyState({ icon, message, action, children }) {
  return (
    <Column style={styles.state}>
      <View style={styles.badge}>
        <Icon name={icon} size={30} tone="primary" />
      </View>
      <Text center tone="neutral">
        {message}
      </Text>
      {action ? <Button {...action} /> : null}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { width: '100%', maxWidth: 340, alignSelf: 'center', padding: space.xl },
  badge: {
    width: 64,
    height: 64,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: tones.primary.tint,
  },
});
