import { ScrollView as NativeScrollView } from 'react-native';

// What every screen is made of. The web has lighter twins, so keep to the props that those take.
export { KeyboardAvoidingView, Text as BareText, View } from 'react-native';

// Left to itself, Android spends the first tap on closing the keyboard.
// `onNearEnd` is called when scrolling leaves less than a screenful below.
export function ScrollView({ onNearEnd, ...props }) {
  const onScroll = ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) =>
    contentSize.height - contentOffset.y < 2 * layoutMeasurement.height && onNearEnd();
  return <NativeScrollView keyboardShouldPersistTaps="handled" onScroll={onNearEnd && onScroll} {...props} />;
}
