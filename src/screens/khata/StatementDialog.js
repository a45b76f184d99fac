import { AmountRow } from '../../components/common/AmountRow.js';
import { Button } from '../../components/common/Button.js';
import { Dialog } from '../../components/common/Dialog.js';
import { Column } from '../../components/common/Layout.js';
import { Loading } from '../../components/common/Loading.js';
import { PeriodPicker } from '../../components/dates/PeriodPicker.js';
import { BalanceRow } from '../../components/khata/BalanceBadge.js';
import { totalsByKind } from '../../core/khata/khataText.js';
import { usePeriod } from '../../hooks/dates/usePeriod.js';
import { useStatement } from '../../hooks/khata/useStatement.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { isCurrent } from '../../utils/isCurrent.js';

const KINDS = ['month', 'year', 'range'];

export function StatementDialog({ customer, onClose }) {
  const { t } = useTranslation();
  const picker = usePeriod('month');
  const { query, share, send, busy } = useStatement(customer, picker.period);
  const statement = query.data;
  return (
    <Dialog
      title={t('khata.statementTitle')}
      actions={
        <>
          <Button
            grow
            small
            kind="tinted"
            tone="success"
            icon="logo-whatsapp"
            label={t('khata.whatsApp')}
            disabled={!isCurrent(query)}
            onPress={send}
          />
          <Button
            small
            grow
            icon="share-outline"
            label={t('reports.sharePdf')}
            busy={busy}
            disabled={!isCurrent(query)}
            onPress={share}
          />
        </>
      }
      onClose={onClose}
    >
      <PeriodPicker {...picker} kinds={KINDS} />
      {statement ? (
        <Column gap="sm">
          <BalanceRow label={t('khata.opening')} balancePaise={statement.openingPaise} />
          {totalsByKind(t, statement.entries).map((total) => (
            <AmountRow key={total.label} {...total} />
          ))}
          <BalanceRow label={t('khata.closing')} balancePaise={statement.closingPaise} />
        </Column>
      ) : (
        <Loading query={query} />
      )}
    </Dialog>
  );
}
