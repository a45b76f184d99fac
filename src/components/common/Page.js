import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, HAS_MOUSE, painting, size, space, TEXT_SCALE } from '../../styles/theme.js';
import { IconButton } from './IconButton.js';
import { Row } from './Layout.js';
import { KeyboardAvoidingView, ScrollView, View } from './primitives';
import { Text } from './Text.js';

const LARGE_TITLE_LENGTH = 14;

// A header, a body no wider than `width` (form, list or full) and a footer that stays above the keyboard.
// The body is padded and scrolls, unless `scroll` is false because it brings its own list.
// `inPane` is for a page inside another, which has already kept clear of the screen's edges.
export function Page({ title, actions, footer, onBack, children, ...layout }) {
  const { width = 'list', scroll = true, aboveTabs, inPane } = layout;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isLarge = !inPane && !onBack && title.length * TEXT_SCALE <= LARGE_TITLE_LENGTH;
  const column = [styles.column, { maxWidth: size[width] }];
  const isBroad = useWindowDimensions().width >= size.wide && width !== 'form' && !inPane;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[styles.header, !inPane && { paddingTop: insets.top }]}>
        <Row gap="none" style={[styles.bar, onBack && styles.barWithBack]}>
          {onBack ? <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} /> : null}
          <Text
            grow
            role="heading"
            aria-level={inPane ? 2 : 1}
            variant={isLarge ? 'title' : 'section'}
            numberOfLines={inPane || onBack ? 2 : 1}
            style={styles.title}
          >
            {title}
          </Text>
          {actions}
        </Row>
      </View>
      {scroll ? (
        <ScrollView tabIndex={0} contentContainerStyle={[column, styles.body]}>
          {children}
        </ScrollView>
      ) : (
        <View style={[column, styles.fill]}>{children}</View>
      )}
      {footer ? (
        <View style={styles.footer}>
          <View style={column}>
            <View style={[styles.footerBody, isBroad && styles.footerAtEnd]}>{footer}</View>
          </View>
        </View>
      ) : null}
      {aboveTabs || inPane ? null : <View style={[styles.homeBar, { height: insets.bottom }]} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  header: {
    ...painting.island,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  bar: {
    minHeight: 56,
    paddingLeft: space.lg,
    paddingRight: HAS_MOUSE ? space.md : space.xs,
    gap: HAS_MOUSE ? space.xs : 0,
  },
  title: { minWidth: 0 },
  barWithBack: { paddingLeft: space.xs },
  column: { width: '100%', alignSelf: 'center' },
  body: { gap: space.lg, padding: space.lg },
  fill: { flex: 1 },
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.hairline },
  footerBody: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  footerAtEnd: { width: '50%', minWidth: size.pane, alignSelf: 'flex-end', paddingLeft: space.sm },
  homeBar: { backgroundColor: colors.surface },
});
