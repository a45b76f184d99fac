// The two things that every screen is made of. The web has lighter twins, so keep to the props that those take.
export { Text as BareText, View } from 'react-native';
