import { dayAndMonthText } from '../../core/calendar/dateText.js';
import { categoryName } from '../../core/expenses/expenseRules.js';
import { formatRupees } from '../../core/money/format.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { ListCard } from '../common/ListCard.js';
import { Text } from '../common/Text.js';

const ICONS = {
  rent: 'home-outline',
  salary: 'people-outline',
  electricity: 'flash-outline',
  transport: 'car-outline',
  packaging: 'bag-outline',
  tea: 'cafe-outline',
  phone: 'wifi-outline',
  repairs: 'construct-outline',
};

export const categoryIcon = (category) => ICONS[category] ?? 'wallet-outline';

export function ExpenseRow({ expense: { category, day, mode, note, amountPaise }, onPress }) {
  const { t } = useTranslation();
  return (
    <ListCard
      icon={categoryIcon(category)}
      title={categoryName(category, t)}
      subtitle={[dayAndMonthText(t, day), t(`modes.${mode}`), note].filter(Boolean).join(' · ')}
      right={<Text variant="strong">{formatRupees(amountPaise)}</Text>}
      onPress={onPress}
    />
  );
}
