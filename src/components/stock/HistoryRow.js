import { momentText } from '../../core/calendar/dateText.js';
import { formatRupeesShort } from '../../core/money/format.js';
import { historyKind } from '../../core/stock/history.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { quantityText } from '../../utils/quantityText.js';
import { Text } from '../common/Text.js';
import { CardRow } from './CardList.js';
import { QuantityChange } from './QuantityChange.js';
import { Trailing } from './Trailing.js';

// The route and params of the document behind a move.
function documentOf({ reason, refId }) {
  if (reason === 'purchase') return ['PurchaseDetail', { purchaseId: refId }];
  return ['sale', 'cancel'].includes(reason)
    ? ['BillDetail', { billId: refId }]
    : ['ReturnDetail', { returnId: refId }];
}

export function HistoryRow({ entry, unit, onOpen }) {
  const { t } = useTranslation();
  const details = [momentText(t, entry.createdAt), entry.supplierName, entry.billNo, entry.note]
    .filter(Boolean)
    .map((words, at) => (
      <Text key={at} variant="caption" tone={words === entry.billNo ? 'primary' : 'neutral'}>
        {words}
      </Text>
    ));
  const figures =
    entry.reason === 'cost' ? (
      <Text variant="strong">
        {entry.valuePaise === null ? t('stock.noCostPrice') : formatRupeesShort(entry.valuePaise)}
      </Text>
    ) : (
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
      onPress={entry.refId ? () => onOpen(...documentOf(entry)) : undefined}
    />
  );
}
