import { Banner } from '../../components/common/Banner.js';
import { Button } from '../../components/common/Button.js';
import { Text } from '../../components/common/Text.js';
import { useBill } from '../../hooks/bills/useBill.js';
import { useCancelBill } from '../../hooks/bills/useCancelBill.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { Screen } from '../common/Screen.js';
import { BillActions } from '../printing/BillActions.js';
import { BillPreview } from '../printing/BillPreview.js';
import { NoBill } from './NoBill.js';

function BillDetail({ bill }) {
  const { t } = useTranslation();
  const { refunds, cancel, canCancel } = useCancelBill(bill);
  const cancelled = bill.status === 'cancelled';
  return (
    <Screen
      width="form"
      title={bill.billNo}
      actions={
        canCancel && <Button small kind="plain" tone="danger" label={t('bills.cancel')} onPress={cancel} />
      }
      footer={<BillActions reprint bill={bill} />}
    >
      {cancelled && <Banner tone="warning" message={[t('bills.wasCancelled'), ...refunds].join(' ')} />}
      <BillPreview reprint bill={bill} />
      {!cancelled && !canCancel && (
        <Text center variant="caption" tone="muted">
          {t('bills.tooLateToCancel')}
        </Text>
      )}
    </Screen>
  );
}

export function BillDetailScreen({ route }) {
  const query = useBill(route.params?.billId);
  return query.data ? <BillDetail bill={query.data} /> : <NoBill query={query} />;
}
