import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BillFigures } from '../../components/bills/BillRow.js';
import { Banner } from '../../components/common/Banner.js';
import { Button } from '../../components/common/Button.js';
import { Chip } from '../../components/common/Chips.js';
import { Card, Row } from '../../components/common/Layout.js';
import { ListRow } from '../../components/common/ListRow.js';
import { Text } from '../../components/common/Text.js';
import { momentText } from '../../core/calendar/dateText.js';
import { formatRupees } from '../../core/money/format.js';
import { canReturn, clashOf } from '../../core/returns/returned.js';
import { useBillAgain } from '../../hooks/billing/useBillAgain.js';
import { useBill } from '../../hooks/bills/useBill.js';
import { useCancelBill } from '../../hooks/bills/useCancelBill.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { space } from '../../styles/theme.js';
import { MainButton } from '../common/MainButton.js';
import { RecordGate } from '../common/RecordGate.js';
import { Screen } from '../common/Screen.js';
import { BillActions } from '../printing/BillActions.js';
import { BillPreview } from '../printing/BillPreview.js';
import { ChangePaymentDialog } from './ChangePaymentDialog.js';

function Returns({ returns, onOpen }) {
  const { t } = useTranslation();
  return (
    <Card flush>
      {returns.map(({ id, returnNo, createdAt, totalPaise, status }) => (
        <ListRow
          chevron
          key={id}
          title={returnNo}
          subtitle={momentText(t, createdAt)}
          right={<BillFigures row={{ kind: 'return', totalPaise: -totalPaise, undone: status === 'void' }} />}
          onPress={() => onOpen(id)}
        />
      ))}
    </Card>
  );
}

function SavedBill({ bill }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const billAgain = useBillAgain();
  const { refunds, cancel, correct, problem } = useCancelBill(bill);
  const [isChanging, setChanging] = useState(false);
  const { id: billId, exchange, returns } = bill;
  const isActive = bill.status === 'active';
  const canCancel = isActive && !problem;
  const clash = clashOf(bill);
  const openReturn = (returnId) => navigation.push('ReturnDetail', { returnId });
  const footer = (
    <>
      <BillActions bill={bill} />
      {canReturn(bill) && (
        <MainButton
          icon="return-up-back"
          label={t('returns.orExchange')}
          onPress={() => navigation.push('Return', { billId })}
        />
      )}
    </>
  );
  return (
    <Screen
      width="form"
      title={bill.billNo}
      actions={
        canCancel && <Button small kind="plain" tone="danger" label={t('bills.cancel')} onPress={cancel} />
      }
      footer={footer}
    >
      {!isActive && <Banner tone="warning" message={[t('bills.wasCancelled'), ...refunds].join(' ')} />}
      {clash ? <Banner tone="danger" message={t(`returns.clash.${clash}`)} /> : null}
      <Row wrap style={styles.actions}>
        <Chip icon="repeat" label={t('billing.billAgain')} onPress={() => billAgain(billId)} />
        {canCancel && <Chip icon="create-outline" label={t('bills.correct')} onPress={correct} />}
        {isActive && (
          <Chip icon="wallet-outline" label={t('bills.change')} onPress={() => setChanging(true)} />
        )}
      </Row>
      {exchange && (
        <Banner
          message={t('bills.fromExchange', {
            returnNo: exchange.returnNo,
            amount: formatRupees(exchange.paise),
          })}
          action={{ label: t('bills.open'), onPress: () => openReturn(exchange.returnId) }}
        />
      )}
      {returns.length > 0 && <Returns returns={returns} onOpen={openReturn} />}
      <BillPreview bill={bill} />
      {isActive && !canCancel && (
        <Text center variant="caption" tone="muted">
          {problem}
        </Text>
      )}
      {isChanging && <ChangePaymentDialog bill={bill} onClose={() => setChanging(false)} />}
    </Screen>
  );
}

export function BillDetail({ billId }) {
  const { t } = useTranslation();
  return (
    <RecordGate query={useBill(billId)} title={t('bills.bill')} missing={t('bills.notFound')}>
      {(bill) => <SavedBill bill={bill} />}
    </RecordGate>
  );
}

export const BillDetailScreen = ({ route }) => <BillDetail billId={route.params?.billId} />;

const styles = StyleSheet.create({
  actions: { rowGap: 0, marginVertical: -space.sm },
});
