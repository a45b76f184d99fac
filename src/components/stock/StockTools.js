import { StyleSheet } from 'react-native';
import { useTranslation } from '../../locales/useTranslation.js';
import { radius, space, tones } from '../../styles/theme.js';
import { Button } from '../common/Button.js';
import { Icon } from '../common/Icon.js';
import { Row } from '../common/Layout.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';

const ICONS = {
  LowStock: 'cart-outline',
  Delivery: 'download-outline',
  StockCount: 'clipboard-outline',
  StockValue: 'wallet-outline',
  Purchases: 'reader-outline',
};

// `unfinished` holds, by route, how many lines wait in a draft there. Purchases shows once there are any.
export function StockTools({ unfinished, inline, onOpen }) {
  const { t } = useTranslation();
  const tools = Object.entries(ICONS).filter(([route]) => route !== 'Purchases' || unfinished.hasPurchases);
  return (
    <Row gap={unfinished.hasPurchases ? 'xs' : 'sm'}>
      {tools.map(([route, icon]) => {
        const tone = unfinished[route] ? 'warning' : 'primary';
        const label = `${t(`stock.tools.${route}`)}${unfinished[route] ? ` (${unfinished[route]})` : ''}`;
        if (inline)
          return (
            <Button
              small
              key={route}
              kind="tinted"
              tone={tone}
              icon={icon}
              label={label}
              onPress={() => onOpen(route)}
            />
          );
        const skin = { backgroundColor: tones[tone].tint, borderColor: tones[tone].border };
        return (
          <Touchable key={route} label={label} onPress={() => onOpen(route)} style={[styles.tool, skin]}>
            <Icon name={icon} size={20} tone={tone} />
            <Text center variant="small" tone={tone}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tool: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 52,
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
  },
});
