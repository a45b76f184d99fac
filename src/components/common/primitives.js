import { ScrollView as NativeScrollView } from 'react-native';

// What every screen is made of. The web has lighter twins, so keep to the props that those take.
export { KeyboardAvoidingView, Text as BareText, View } from 'react-native';

// Left to itself, Android spends the first tap on closing the keyboard.
export const ScrollView = (props) => <NativeScrollView keyboardShouldPersistTaps="handled" {...props} />;
