import { formatPhone } from '../../core/contacts/phone.js';
import { balanceSide } from '../../core/khata/balance.js';
import { formatRupees, formatRupeesShort } from '../../core/money/format.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { Banner } from '../common/Banner.js';
import { Button } from '../common/Button.js';
import { Card, Column, Row } from '../common/Layout.js';
import { Text } from '../common/Text.js';
import { balanceTone } from './BalanceBadge.js';

export function BalanceCard({ customer, onRemind, onHandBack, onStatement }) {
  const { t } = useTranslation();
  const { phone, balancePaise, creditLimitPaise } = customer;
  const hasLimit = creditLimitPaise !== null;
  const facts = [
    phone && formatPhone(phone),
    hasLimit && t('khata.limit', { amount: formatRupeesShort(creditLimitPaise) }),
  ].filter(Boolean);
  return (
    <Card>
      <Column gap="none" testID="customerBalance">
        <Text variant="caption" tone="neutral">
          {t(`khata.sides.${balanceSide(balancePaise)}`)}
        </Text>
        <Text variant="hero" tone={balanceTone(balancePaise)}>
          {formatRupees(Math.abs(balancePaise))}
        </Text>
        {facts.length > 0 && (
          <Text variant="caption" tone="muted">
            {facts.join(' · ')}
          </Text>
        )}
      </Column>
      {hasLimit && balancePaise > creditLimitPaise && (
        <Banner
          tone="warning"
          message={t('khata.overLimit', { amount: formatRupees(balancePaise - creditLimitPaise) })}
        />
      )}
      <Row>
        {balancePaise < 0 && (
          <Button
            grow
            small
            kind="tinted"
            icon="cash-outline"
            label={t('khata.handBack')}
            onPress={onHandBack}
          />
        )}
        {balancePaise > 0 && (
          <Button
            grow
            small
            kind="tinted"
            tone="success"
            icon="logo-whatsapp"
            label={t('khata.remind')}
            onPress={onRemind}
          />
        )}
        <Button
          grow
          small
          kind="tinted"
          icon="document-text-outline"
          label={t('khata.statement')}
          onPress={onStatement}
        />
      </Row>
    </Card>
  );
}
