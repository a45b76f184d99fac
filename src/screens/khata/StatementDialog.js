import { AmountRow } from '../../components/common/AmountRow.js';
import { Button } from '../../components/common/Button.js';
import { Dialog } from '../../components/common/Dialog.js';
import { Column, Row } from '../../components/common/Layout.js';
import { Loading } from '../../components/common/Loading.js';
import { Text } from '../../components/common/Text.js';
import { PeriodPicker } from '../../components/dates/PeriodPicker.js';
import { BalanceBadge } from '../../components/khata/BalanceBadge.js';
import { usePeriod } from '../../hooks/dates/usePeriod.js';
import { useStatement } from '../../hooks/khata/useStatement.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { isCurrent } from '../../utils/isCurrent.js';

const KINDS = ['month', 'range'];

function BalanceRow({ label, balancePaise }) {
  return (
    <Row>
      <Text grow>{label}</Text>
      <BalanceBadge balancePaise={balancePaise} />
    </Row>
  );
}

export function StatementDialog({ customer, onClose }) {
  const { t } = useTranslation();
  const picker = usePeriod('month');
  const { query, share, busy } = useStatement(customer, picker.period);
  const statement = query.data;
  return (
    <Dialog
      title={t('khata.statementTitle')}
      actions={
        <Button
          grow
          icon="share-outline"
          label={t('reports.sharePdf')}
          busy={busy}
          disabled={!isCurrent(query)}
          onPress={share}
        />
      }
      onClose={onClose}
    >
      <PeriodPicker {...picker} kinds={KINDS} />
      {statement ? (
        <Column gap="sm">
          <BalanceRow label={t('khata.opening')} balancePaise={statement.openingPaise} />
          <AmountRow label={t('khata.added')} paise={statement.upPaise} />
          <AmountRow label={t('khata.taken')} paise={statement.downPaise} />
          <BalanceRow label={t('khata.closing')} balancePaise={statement.closingPaise} />
        </Column>
      ) : (
        <Loading query={query} />
      )}
    </Dialog>
  );
}
