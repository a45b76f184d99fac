import { StyleSheet } from 'react-native';
import { colors, type } from '../../styles/theme.js';
import { fitName } from '../../utils/fitName.js';
import { BareText } from './primitives';
import { Text } from './Text.js';

// A name of at most `most` characters, with its pack size whole and in bold.
export function ProductName({ name, most, ...props }) {
  const [before, size, after] = fitName(name, most);
  return (
    <Text {...props}>
      {before}
      <BareText style={styles.size}>{size}</BareText>
      {after}
    </Text>
  );
}

const styles = StyleSheet.create({
  size: { color: colors.text, fontWeight: type.price.fontWeight, whiteSpace: 'nowrap' },
});
