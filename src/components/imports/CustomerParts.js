import { formatPhone } from '../../core/contacts/phone.js';
import { stateByCode } from '../../core/gst/states.js';
import { balanceText } from '../../core/khata/khataText.js';
import { formatRupeesShort } from '../../core/money/format.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { AmountRow } from '../common/AmountRow.js';
import { Banner } from '../common/Banner.js';
import { Card } from '../common/Layout.js';
import { ListRow } from '../common/ListRow.js';
import { BalanceBadge } from '../khata/BalanceBadge.js';
import { ChangedRow } from './PlannedRows.js';

// Everything that an import can change, with its label and how it is shown.
const SHOWN = {
  name: ['name'],
  phone: ['phone', (phone) => formatPhone(phone)],
  openingPaise: ['balance', (paise, { balancePaise }, t) => balanceText(t, balancePaise)],
  creditLimitPaise: ['creditLimit', formatRupeesShort],
  stateCode: ['state', (code) => stateByCode(code)?.en],
  gstin: ['gstin'],
  address: ['address'],
};

// What tells one customer, or one row, from another.
export const customerFacts = (t, { phone, balancePaise, openingBalancePaise }) => [
  phone && formatPhone(phone),
  balanceText(t, balancePaise ?? openingBalancePaise),
];

export function CustomerItemRow({ item }) {
  const { name, phone, balancePaise } = item.result;
  if (item.status === 'changed') return <ChangedRow item={item} shown={SHOWN} />;
  return (
    <ListRow
      title={name}
      subtitle={phone ? formatPhone(phone) : null}
      right={<BalanceBadge balancePaise={balancePaise} />}
    />
  );
}

export function CustomerTotals({ plan: { duesPaise, advancePaise, balancesLeftOut } }) {
  const { t } = useTranslation();
  return (
    <>
      {duesPaise + advancePaise > 0 && (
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
