import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, size, space, tones } from '../../styles/theme.js';
import { Icon } from '../common/Icon.js';
import { Column } from '../common/Layout.js';
import { KeyboardAvoidingView, ScrollView, View } from '../common/primitives';
import { Text } from '../common/Text.js';

// A whole screen with one thing to say: a badge, a title, a sentence, and then its controls.
export function Notice({ icon, tone = 'primary', title, message, children }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: top }]}>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.middle}>
        <Column gap="lg" style={[styles.column, { marginBottom: bottom }]}>
          <View style={[styles.badge, { backgroundColor: tones[tone].solid }]}>
            <Icon name={icon} size={36} tone="onSolid" />
          </View>
          <Column gap="xs">
            <Text center role="heading" variant="title">
              {title}
            </Text>
            <Text center tone="neutral">
              {message}
            </Text>
          </Column>
          {children}
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  middle: { flexGrow: 1, justifyContent: 'center', padding: space.lg },
  column: { width: '100%', maxWidth: size.dialog, alignSelf: 'center' },
  badge: {
    alignSelf: 'center',
    width: 72,
    height: 72,
    borderRadius: radius.dialog,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
