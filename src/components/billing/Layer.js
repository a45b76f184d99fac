import { Platform, StyleSheet } from 'react-native';
import { View } from '../common/primitives';

// Android would otherwise rebuild the views under one that it had flattened away.
const NATIVE = Platform.OS === 'web' ? null : { collapsable: false };

// Fills its parent. Unless `shown` it is out of sight and reach, yet stays built and laid out, so showing it is quick.
export const Layer = ({ shown, style, ...props }) => (
  <View {...NATIVE} aria-hidden={!shown} {...props} style={[styles.layer, style, !shown && styles.hidden]} />
);

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, contain: 'strict' },
  hidden: Platform.select({ web: { visibility: 'hidden' }, default: { opacity: 0, pointerEvents: 'none' } }),
});
