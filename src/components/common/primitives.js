// What every screen is made of. The web has lighter twins, so keep to the props that those take.
export { KeyboardAvoidingView, ScrollView, Text as BareText, View } from 'react-native';
