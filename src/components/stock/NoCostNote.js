import { useTranslation } from '../../locales/useTranslation.js';
import { Text } from '../common/Text.js';

// Under a figure at cost: how many items it had to leave out.
export function NoCostNote({ count }) {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <Text variant="caption" tone="warning">
      {t('stock.noCost', { count })}
    </Text>
  );
}
