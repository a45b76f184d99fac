import { StyleSheet } from 'react-native';
import { useTranslation } from '../../locales/useTranslation.js';
import { radius, space, tones } from '../../styles/theme.js';
import { Icon } from '../common/Icon.js';
import { Row } from '../common/Layout.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';

const ICONS = {
  LowStock: 'cart-outline',
  Delivery: 'download-outline',
  StockCount: 'clipboard-outline',
  StockValue: 'wallet-outline',
};

// `unfinished` holds, by route, how many lines wait in a draft there.
export function StockTools({ unfinished, onOpen }) {
  const { t } = useTranslation();
  return (
    <Row>
      {Object.entries(ICONS).map(([route, icon]) => {
        const tone = unfinished[route] ? 'warning' : 'primary';
        const label = `${t(`stock.tools.${route}`)}${unfinished[route] ? ` (${unfinished[route]})` : ''}`;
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
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
  },
});
