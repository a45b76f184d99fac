import { StyleSheet } from 'react-native';
import { colors, space } from '../../styles/theme.js';
import { Icon } from './Icon.js';
import { View } from './primitives';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

// `subtitle` is text or an element. `left` and `right` are elements; `icon` and `chevron` are short forms.
export function ListRow({ title, subtitle, icon, left, right, chevron, tone, style, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container {...props} style={[styles.row, style]}>
      {icon ? <Icon name={icon} tone={tone ?? 'neutral'} /> : left}
      <View style={styles.words}>
        <Text tone={tone} numberOfLines={2}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="caption" tone="neutral" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {right}
      {chevron ? <Icon name="chevron-forward" size={18} tone="muted" /> : null}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
    backgroundColor: colors.surface,
    outlineOffset: -2,
  },
  words: { flex: 1 },
});
