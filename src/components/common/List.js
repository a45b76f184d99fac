import { FlatList } from 'react-native';

// A FlatList whose rows take a tap while the keyboard is up, and which draws little beyond the screen.
export const List = (props) => <FlatList keyboardShouldPersistTaps="handled" windowSize={5} {...props} />;
