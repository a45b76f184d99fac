import { formatPhone } from '../../core/contacts/phone.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { AmountRow } from '../common/AmountRow.js';
import { Banner } from '../common/Banner.js';
import { Card } from '../common/Layout.js';
import { ListRow } from '../common/ListRow.js';
import { BalanceBadge } from '../khata/BalanceBadge.js';

export function CustomerItemRow({ item: { result, held, patch, openingPaise } }) {
  const { t } = useTranslation();
  const facts = [
    held && patch.name && t('imports.was', { before: held.name }),
    result.phone && formatPhone(result.phone),
  ];
  return (
    <ListRow
      title={result.name}
      subtitle={facts.filter(Boolean).join(' · ') || null}
      right={<BalanceBadge balancePaise={held?.balancePaise ?? openingPaise} />}
    />
  );
}

export function CustomerTotals({ plan: { counts, duesPaise, advancePaise, balancesLeftOut } }) {
  const { t } = useTranslation();
  return (
    <>
      {counts.added > 0 && (
        <Card>
          <AmountRow variant="price" tone="danger" label={t('imports.totalDues')} paise={duesPaise} />
          {advancePaise > 0 && <AmountRow label={t('imports.totalAdvance')} paise={advancePaise} />}
        </Card>
      )}
      {balancesLeftOut > 0 && (
        <Banner message={t('imports.notice.balancesLeftOut', { count: balancesLeftOut })} />
      )}
    </>
  );
}
