import { AmountRow } from '../../components/common/AmountRow.js';
import { Banner } from '../../components/common/Banner.js';
import { Field } from '../../components/common/Field.js';
import { Card } from '../../components/common/Layout.js';
import { Segments } from '../../components/common/Segments.js';
import { SwitchField } from '../../components/common/SwitchField.js';
import { UpiQr } from '../../components/payment/UpiQr.js';
import { overLimitPaise } from '../../core/billing/payment.js';
import { formatRupees } from '../../core/money/format.js';
import { useShop } from '../../hooks/common/useShop.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { CustomerField } from '../khata/CustomerChooser.js';

// The sums of a return, and how its difference changes hands.
export function Settlement({ draft, canChooseCustomer }) {
  const { t } = useTranslation();
  const shop = useShop();
  const { goods, takenPaise, customer, mode, moves } = draft;
  const differencePaise = (goods?.totalPaise ?? 0) - (takenPaise ?? 0);
  const paiseOf = (way, by) => moves.find((move) => move.way === way && move.mode === by)?.paise ?? 0;
  const overPaise = customer ? overLimitPaise(customer, paiseOf('collect', 'khata')) : 0;
  const label = t(differencePaise < 0 ? 'returns.collectBy' : 'returns.refundBy');
  const offDuesPaise = mode === 'khata' ? 0 : paiseOf('refund', 'khata');
  const duesTakeAll = offDuesPaise > 0 && offDuesPaise === differencePaise;
  const modes = customer ? ['cash', 'upi', 'khata'] : ['cash', 'upi'];
  return (
    <Card>
      {goods && (
        <AmountRow
          variant="strong"
          label={t('returns.value')}
          paise={goods.totalPaise}
          testID="returnValue"
        />
      )}
      {takenPaise > 0 && <AmountRow label={t('returns.taking')} paise={-takenPaise} />}
      {offDuesPaise > 0 && <AmountRow label={t('returns.offKhata')} paise={-offDuesPaise} />}
      {!duesTakeAll && (
        <Field label={label}>
          <Segments
            label={label}
            options={modes.map((value) => ({ value, label: t(`returns.modes.${value}`) }))}
            value={mode}
            onChange={draft.setMode}
          />
        </Field>
      )}
      {shop.upiId && paiseOf('collect', 'upi') > 0 ? (
        <UpiQr shop={shop} amountPaise={paiseOf('collect', 'upi')} />
      ) : null}
      <CustomerField
        optional
        locked={!canChooseCustomer}
        value={customer?.id}
        onChange={draft.chooseCustomer}
      />
      {customer?.balancePaise > 0 && mode !== 'khata' && differencePaise > 0 && (
        <SwitchField label={t('returns.clearDues')} value={draft.clearsDues} onChange={draft.setClearsDues} />
      )}
      {overPaise > 0 && (
        <Banner tone="warning" message={t('khata.overLimit', { amount: formatRupees(overPaise) })} />
      )}
    </Card>
  );
}
