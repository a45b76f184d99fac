import { createContext, use, useEffect, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, radius, shadow, size, space } from '../../styles/theme.js';
import { IconButton } from './IconButton.js';
import { Row } from './Layout.js';
import { Overlay } from './Overlay.js';
import { KeyboardAvoidingView, ScrollView, View } from './primitives';
import { Text } from './Text.js';
import { useBackGesture } from './useBackGesture.js';

// False in a screen that Back or a notice has left. Its dialog waits there, and doesn't cover the next one.
export const ScreenShownContext = createContext(true);

// Render it only while it is open. The children scroll between `header` and the row of `actions`.
// `tall` fixes the height, for a list that changes as one types. A stray tap outside never closes it.
export const Dialog = (props) => (use(ScreenShownContext) ? <ShownDialog {...props} /> : null);

// Gives a browser's focus back to what had it before a dialog opened. The Modal looks too late for that
// when a field inside has `autoFocus`.
function useFocusReturn() {
  const [opener] = useState(() => globalThis.document?.activeElement);
  useEffect(
    () => () => {
      if (opener && document.activeElement === document.body) opener.focus();
    },
    [opener],
  );
}

// With no `autoFocus` inside, a browser's Modal focuses the first thing that it can, which would put a ring on Close.
const FIRST_FOCUS = Platform.OS === 'web' && { tabIndex: -1, 'data-ringless': true };

function ShownDialog({ title, header, actions, tall, onClose, children }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  useBackGesture(onClose);
  useFocusReturn();
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.middle, { marginTop: top, marginBottom: bottom }]}>
          <View {...FIRST_FOCUS} style={[styles.dialog, tall && styles.tall]}>
            <Row style={styles.top}>
              <Text grow role="heading" aria-level={2} variant="section" numberOfLines={2}>
                {title}
              </Text>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </Row>
            {header ? <View style={styles.header}>{header}</View> : null}
            <ScrollView contentContainerStyle={[styles.body, actions && styles.aboveActions]}>
              {children}
            </ScrollView>
            {actions ? <Row style={styles.actions}>{actions}</Row> : null}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  middle: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.md },
  dialog: {
    width: '100%',
    maxWidth: size.dialog,
    maxHeight: '100%',
    borderRadius: radius.dialog,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
    ...shadow.raised,
  },
  tall: { height: 620 },
  top: { paddingLeft: space.lg, paddingRight: space.xs, paddingTop: space.sm },
  header: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  body: { gap: space.md, padding: space.lg, paddingTop: space.sm },
  aboveActions: { paddingBottom: space.sm },
  actions: { alignItems: 'stretch', padding: space.lg, paddingTop: space.sm },
});
