import BottomSheet from '@gorhom/bottom-sheet';
import { memo, useRef } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ReduceMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, radius, size, space } from '../../styles/theme.js';
import { Layer } from '../billing/Layer.js';
import { KeyboardAvoidingView, View } from '../common/primitives';

// Not 100%: the library takes a position of 0 for none, and would leave the sheet off the screen.
const SNAP_POINTS = ['99%'];
const TALLEST = 680;

// The library's own background and handle announce themselves as sliders, in English.
const Background = ({ style }) => <View style={[style, styles.background]} />;
const Handle = () => <View style={styles.handle} />;

const Frame = memo(function Frame({ Content, onClose }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const sheet = useRef(null);

  // Once dragged away, it goes back up out of sight.
  function onDraggedAway() {
    onClose();
    sheet.current.snapToIndex(0);
  }

  return (
    <GestureHandlerRootView style={styles.scrim}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Pressable
          role="button"
          tabIndex={-1}
          aria-label={t('common.back')}
          onPress={onClose}
          style={[styles.above, { minHeight: top + space.sm }]}
        />
        <View style={styles.frame}>
          <BottomSheet
            ref={sheet}
            // Attached, it clips its content, and a field that takes the focus early scrolls it askew.
            detached
            enablePanDownToClose
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animateOnMount={false}
            overrideReduceMotion={ReduceMotion.Always}
            enableDynamicSizing={false}
            enableContentPanningGesture={false}
            enableOverDrag={false}
            android_keyboardInputMode="adjustResize"
            snapPoints={SNAP_POINTS}
            backgroundComponent={Background}
            handleComponent={Handle}
            onClose={onDraggedAway}
          >
            <View style={[styles.fill, { paddingBottom: bottom }]}>
              <Content />
            </View>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
});

// Tab must not reach the page behind.
function keepFocusInside({ currentTarget, relatedTarget }) {
  if (relatedTarget?.closest('[aria-hidden=true]')) currentTarget.focus();
}

const MODAL = Platform.OS === 'web' && {
  role: 'dialog',
  'aria-modal': true,
  'data-counter': true,
  tabIndex: -1,
  onBlur: keepFocusInside,
};

// A bottom sheet that shrinks with the keyboard, so its foot stays in view. It is kept built while it is closed,
// and opens with no animation: there is a queue.
export const Sheet = ({ isOpen, label, ...props }) => (
  <Layer shown={isOpen} aria-label={label} {...(isOpen && MODAL)}>
    <Frame {...props} />
  </Layer>
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  above: { flexGrow: 1, opacity: 0 },
  frame: {
    position: 'relative',
    flexShrink: 1,
    height: TALLEST,
    width: '100%',
    maxWidth: size.form,
    alignSelf: 'center',
  },
  background: {
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: space.sm,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
});
