import { StyleSheet } from 'react-native';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, space } from '../../styles/theme.js';
import { Chips } from '../common/Chips.js';
import { View } from '../common/primitives';
import { Text } from '../common/Text.js';

/** Whose khata an order said that it goes in. */
export function KhataOffer({ khata: { name, customers, customerId }, onChange }) {
  const { t } = useTranslation();
  const labelOf = (customer) =>
    customers.length > 1 && customer.phone ? `${customer.name} · ${customer.phone.slice(-4)}` : customer.name;
  const options = [
    ...customers.map((customer) => ({ value: customer.id, label: labelOf(customer) })),
    { value: null, label: t('order.noKhata') },
  ];
  return (
    <View style={styles.offer}>
      <Text variant="label" tone={customerId ? 'neutral' : 'warning'}>
        {t(customerId ? 'order.khata' : customers.length > 0 ? 'order.whoseKhata' : 'order.noCustomer', {
          name,
        })}
      </Text>
      {customers.length > 0 && (
        <Chips scroll label={t('order.khata')} options={options} value={customerId} onChange={onChange} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  offer: {
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
});
