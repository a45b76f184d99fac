import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/common/Icon.js';
import { KeyHint } from '../../components/common/KeyHint.js';
import { View } from '../../components/common/primitives';
import { Text } from '../../components/common/Text.js';
import { Touchable } from '../../components/common/Touchable.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, size, space } from '../../styles/theme.js';

// One row that stays under the lines, however many there are.
export const CartButtons = memo(function CartButtons({ showsKeys, isEmpty, heldCount, actions }) {
  const { t } = useTranslation();
  const opens = (name) => () => actions.open(name);
  const disabled = isEmpty;
  const buttons = [
    { label: t('billing.quickItem'), icon: 'add-circle-outline', keys: 'F7', onPress: opens('quickItem') },
    {
      label: t('billing.discount'),
      icon: 'pricetag-outline',
      keys: 'F4',
      disabled,
      onPress: opens('discount'),
    },
    { label: t('billing.note'), icon: 'create-outline', keys: 'F6', disabled, onPress: opens('note') },
    { label: t('billing.hold'), icon: 'pause-circle-outline', keys: 'F8', disabled, onPress: actions.hold },
    heldCount > 0 && {
      label: t('billing.heldCount', { count: heldCount }),
      icon: 'albums-outline',
      tone: 'primary',
      keys: 'F9',
      onPress: opens('held'),
    },
    {
      label: t('billing.clear'),
      icon: 'close-circle-outline',
      tone: 'danger',
      disabled,
      onPress: actions.clear,
    },
  ].filter(Boolean);
  return (
    <View style={styles.row}>
      {buttons.map(({ icon, keys, tone = 'neutral', ...button }) => (
        <Touchable key={icon} {...button} style={styles.button}>
          <View style={styles.marks}>
            <Icon name={icon} size={20} tone={tone} />
            {showsKeys && keys && <KeyHint keys={keys} />}
          </View>
          <Text center variant="small" tone={tone}>
            {button.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  button: {
    flexGrow: 1,
    minWidth: size.target,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    paddingTop: space.xs,
  },
  marks: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
