import { formatRupeesShort } from '../../core/money/format.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { Button } from '../common/Button.js';
import { Column, Row } from '../common/Layout.js';
import { Text } from '../common/Text.js';

const rupees = (paise) => formatRupeesShort(Math.round(paise));

// What marginOf found. `onAccept` gets the price that it offers.
export function MarginNote({ margin, name, onAccept, style }) {
  const { t } = useTranslation();
  const { hasRisen, isLoss, isHeldByMrp, percent, lastPercent, offerPaise } = margin;
  const isThinner = hasRisen && percent < lastPercent;
  const tone = (isLoss && 'danger') || (isThinner ? 'warning' : 'neutral');
  const cost = rupees(margin.costPaise);
  const lines = hasRisen
    ? [
        t('purchases.margin.costRose', { last: rupees(margin.lastCostPaise), cost }),
        t('purchases.margin.changed', { lastPercent, percent }),
        isHeldByMrp && !offerPaise && t('purchases.margin.atMrp'),
      ]
    : [t('purchases.margin.plain', { cost, percent })];
  return (
    <Row style={style}>
      <Column grow gap="none">
        {lines.filter(Boolean).map((words) => (
          <Text key={words} variant="caption" tone={tone}>
            {words}
          </Text>
        ))}
      </Column>
      {offerPaise !== null && (
        <Button
          small
          kind="tinted"
          label={t('purchases.margin.offer', { price: rupees(offerPaise) })}
          aria-label={`${t('purchases.margin.offer', { price: rupees(offerPaise) })}: ${name}`}
          onPress={() => onAccept(offerPaise)}
        />
      )}
    </Row>
  );
}
