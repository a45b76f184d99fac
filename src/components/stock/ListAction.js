import { StyleSheet } from 'react-native';
import { colors, space } from '../../styles/theme.js';
import { Button } from '../common/Button.js';
import { View } from '../common/primitives';

// The main button of a list, which stays in view under it.
export const ListAction = (props) => (
  <View style={styles.bar}>
    <Button {...props} />
  </View>
);

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
});
