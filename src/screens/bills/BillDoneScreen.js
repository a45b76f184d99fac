import { useDeferredValue, useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { Icon } from '../../components/common/Icon.js';
import { Row } from '../../components/common/Layout.js';
import { Text } from '../../components/common/Text.js';
import { formatRupees } from '../../core/money/format.js';
import { useBackToBilling } from '../../hooks/billing/useBackToBilling.js';
import { useCounterState } from '../../hooks/billing/useCounter.js';
import { useTypeAhead } from '../../hooks/billing/useTypeAhead.js';
import { useBill } from '../../hooks/bills/useBill.js';
import { useIsWide } from '../../hooks/common/useIsWide.js';
import { useToast } from '../../hooks/common/useToast.js';
import { useKeys } from '../../hooks/scanner/useKeys.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { radius, space, tones } from '../../styles/theme.js';
import { Screen } from '../common/Screen.js';
import { BillActions } from '../printing/BillActions.js';
import { BillPreview } from '../printing/BillPreview.js';
import { NoBill } from './NoBill.js';

function outcomeText(t, bill) {
  const [key, paise] = [
    ['giveChange', bill.changePaise],
    ['owed', bill.creditPaise],
  ].find(([, amount]) => amount > 0) ?? ['paid', bill.totalPaise];
  return t(`bills.${key}`, { amount: formatRupees(paise) });
}

function Outcome({ bill }) {
  const { t } = useTranslation();
  return (
    <Row role="status" style={styles.outcome}>
      <Icon name="checkmark-circle" size={28} tone="success" />
      <Text testID="bill-outcome" variant="title" tone="success" style={styles.words}>
        {outcomeText(t, bill)}
      </Text>
    </Row>
  );
}

// A bill that was saved before a reload is a reprint, and must not print by itself again.
function BillDone({ bill, justSaved, nextBegun }) {
  const { t } = useTranslation();
  const wide = useIsWide();
  const toast = useToast();
  const typeAhead = useTypeAhead();
  const toBilling = useBackToBilling();
  // The change to give is what the owner waits for, so the paper follows a frame later.
  const drawn = useDeferredValue(true, false);

  // An item scanned while this bill was being saved has begun the next, and the change is still to be given.
  const leaveAtOnce = useEffectEvent(() => {
    if (bill.changePaise > 0) toast.show(outcomeText(t, bill), { tone: 'success' });
    toBilling();
  });
  useEffect(() => {
    if (nextBegun) leaveAtOnce();
  }, [nextBegun]);

  useKeys((press) => {
    const leaves = typeAhead(press) || (press.key === 'Enter' && !press.onControl);
    if (leaves) toBilling();
    return leaves;
  });

  const footer = (
    <>
      <BillActions bill={bill} justSaved={justSaved} reprint={!justSaved} />
      <Button icon="add" label={t('bills.newBill')} keys={wide && 'Enter'} onPress={toBilling} />
    </>
  );
  return (
    <Screen width="form" title={t('bills.saved')} footer={footer}>
      <Outcome bill={bill} />
      {drawn && <BillPreview bill={bill} reprint={!justSaved} />}
    </Screen>
  );
}

function ReopenedBill({ billId }) {
  const query = useBill(billId);
  return query.data ? <BillDone bill={query.data} justSaved={false} /> : <NoBill query={query} />;
}

export function BillDoneScreen({ route }) {
  const { lastBill, cart } = useCounterState();
  const billId = route.params?.billId;
  return lastBill && lastBill.id === billId ? (
    <BillDone justSaved bill={lastBill} nextBegun={cart.lines.length > 0} />
  ) : (
    <ReopenedBill billId={billId} />
  );
}

const styles = StyleSheet.create({
  outcome: {
    justifyContent: 'center',
    padding: space.sm,
    borderRadius: radius.card,
    backgroundColor: tones.success.tint,
  },
  words: { flexShrink: 1 },
});
