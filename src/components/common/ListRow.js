import { StyleSheet } from 'react-native';
import { colors, size, space, TEXT_SCALE } from '../../styles/theme.js';
import { Icon } from './Icon.js';
import { View } from './primitives';
import { ProductName } from './ProductName.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const TITLE_LENGTH = 70;

// `subtitle` is text or an element. `left` and `right` are elements; `icon` and `chevron` are short forms.
export function ListRow({ title, subtitle, icon, left, right, chevron, tone, style, ...props }) {
  const Container = props.onPress ? Touchable : View;
  // With large text, `right` goes below the words rather than squeeze them.
  const mayWrap = TEXT_SCALE > 1 && !chevron;
  return (
    <Container {...props} style={[styles.row, mayWrap && styles.wrapping, style]}>
      {icon ? <Icon name={icon} tone={tone ?? 'neutral'} /> : left}
      <View style={[styles.words, mayWrap && styles.roomyWords]}>
        {typeof title === 'string' ? (
          <ProductName name={title} most={TITLE_LENGTH} tone={tone} />
        ) : (
          <Text tone={tone}>{title}</Text>
        )}
        {typeof subtitle === 'string' ? (
          <Text variant="caption" tone="neutral" numberOfLines={3}>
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
    minHeight: size.target + space.sm,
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
  wrapping: { flexWrap: 'wrap', alignContent: 'center', justifyContent: 'flex-end', rowGap: space.xs },
  roomyWords: { minWidth: 100 * TEXT_SCALE },
});
