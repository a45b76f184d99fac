import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { Row } from '../../components/common/Layout.js';
import { useTranslation } from '../../locales/useTranslation.js';

export const CartButtons = memo(function CartButtons({ wide, hasLines, heldCount, actions }) {
  const { t } = useTranslation();
  const buttons = [
    { label: t('billing.quickItem'), keys: 'F7', onPress: () => actions.open('quickItem') },
    hasLines && { label: t('billing.discount'), keys: 'F4', onPress: () => actions.open('discount') },
    hasLines && { label: t('billing.hold'), keys: 'F8', onPress: actions.hold },
    heldCount > 0 && {
      label: t('billing.heldCount', { count: heldCount }),
      keys: 'F9',
      onPress: () => actions.open('held'),
    },
    hasLines && { label: t('billing.clear'), tone: 'danger', onPress: actions.clear },
  ].filter(Boolean);
  return (
    <Row wrap>
      {buttons.map(({ keys, ...button }) => (
        <Button
          small
          key={button.label}
          kind="outlined"
          tone="neutral"
          keys={wide && keys}
          style={styles.button}
          {...button}
        />
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
