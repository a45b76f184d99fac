import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { radius, size, tones } from '../../styles/theme.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

export const IconButton = memo(function IconButton({ icon, tone = 'neutral', tinted, style, ...props }) {
  return (
    <Touchable {...props} style={[styles.button, tinted && { backgroundColor: tones[tone].tint }, style]}>
      <Icon name={icon} size={24} tone={tone} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
});
