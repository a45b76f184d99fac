import { momentText } from '../../core/calendar/dateText.js';
import { historyKind } from '../../core/stock/history.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { quantityText } from '../../utils/quantityText.js';
import { Text } from '../common/Text.js';
import { CardRow } from './CardList.js';
import { QuantityChange } from './QuantityChange.js';
import { Trailing } from './Trailing.js';

export function HistoryRow({ entry, unit, onOpenBill }) {
  const { t } = useTranslation();
  const details = [momentText(t, entry.createdAt), entry.billNo, entry.note]
    .filter(Boolean)
    .map((words, at) => (
      <Text key={at} variant="caption" tone={words === entry.billNo ? 'primary' : 'neutral'}>
        {words}
      </Text>
    ));
  const figures = (
    <Trailing>
      <QuantityChange changeMilli={entry.changeMilli} />
      <Text variant="caption" tone="neutral">
        {t('stock.detail.after', { quantity: quantityText(t, entry.afterMilli, unit) })}
      </Text>
    </Trailing>
  );
  return (
    <CardRow
      title={t(`stock.reasons.${historyKind(entry)}`)}
      subtitle={details}
      right={figures}
      onPress={entry.billNo ? () => onOpenBill(entry.refId) : undefined}
    />
  );
}
