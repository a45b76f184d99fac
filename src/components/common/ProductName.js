import { StyleSheet } from 'react-native';
import { type } from '../../styles/theme.js';
import { fitName } from '../../utils/fitName.js';
import { BareText } from './primitives';
import { Text } from './Text.js';

// A name of at most `most` characters, with its pack size whole and in bold.
export function ProductName({ name, most, ...props }) {
  const [before, size, after] = fitName(name, most);
  return (
    <Text {...props}>
      {before}
      {size ? <BareText style={styles.size}>{size}</BareText> : null}
      {after}
    </Text>
  );
}

const styles = StyleSheet.create({
  size: { fontWeight: type.price.fontWeight, whiteSpace: 'nowrap' },
});
