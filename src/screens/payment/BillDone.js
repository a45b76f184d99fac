import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { Icon } from '../../components/common/Icon.js';
import { Column, Row } from '../../components/common/Layout.js';
import { Page } from '../../components/common/Page.js';
import { ScrollView, View } from '../../components/common/primitives';
import { Text } from '../../components/common/Text.js';
import { draftBill } from '../../core/billing/makeBill.js';
import { formatRupees } from '../../core/money/format.js';
import { NEVER, useCounter, useCounterActions, useCounterState } from '../../hooks/billing/useCounter.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, radius, size, space, tones } from '../../styles/theme.js';
import { BillActions } from '../printing/BillActions.js';
import { BillPreview } from '../printing/BillPreview.js';

const WHEN_DONE = ({ stage }) => stage === 'done';

function Outcome({ bill, wide }) {
  const { t } = useTranslation();
  const [key, paise] = [
    ['giveChange', bill.changePaise],
    ['owed', bill.creditPaise],
  ].find(([, amount]) => amount > 0) ?? ['paid', bill.totalPaise + bill.duesPaidPaise];
  return (
    <View role="status" style={[styles.outcome, wide && styles.wideOutcome]}>
      <Row>
        <Icon name="checkmark-circle" size={28} tone="success" />
        <Text testID="bill-outcome" variant={wide ? 'hero' : 'title'} tone="success" style={styles.words}>
          {t(`billing.done.${key}`, { amount: formatRupees(paise) })}
        </Text>
      </Row>
      {bill.duesPaidPaise > 0 && (
        <Text tone="success">{t('billing.done.duesPaid', { amount: formatRupees(bill.duesPaidPaise) })}</Text>
      )}
    </View>
  );
}

// While the customer pays, the paper is drawn out of sight from the cart, so that Confirm has only to correct it.
function useDraft() {
  const { state } = useCounter();
  const priced = useCounterState(NEVER, (now) => now.stage === 'payment' && now.priced);
  return useMemo(() => priced && draftBill(state.get()), [state, priced]);
}

export const BillDone = memo(function BillDone({ wide }) {
  const { t } = useTranslation();
  const { newBill } = useCounterActions();
  const bill = useCounterState(WHEN_DONE, ({ doneBill }) => doneBill);
  const draft = useDraft();
  const outcome = bill && <Outcome bill={bill} wide={wide} />;
  const paper = (bill || draft) && <BillPreview justSaved bill={bill ?? draft} />;
  const buttons = (
    <>
      {bill && <BillActions justSaved bill={bill} />}
      <Button icon="add" label={t('billing.done.newBill')} keys={wide && 'Enter'} onPress={newBill} />
    </>
  );
  const page = { title: t('billing.done.title'), onBack: newBill };
  if (!wide) {
    return (
      <Page {...page} width="form" footer={buttons}>
        {outcome}
        {paper}
      </Page>
    );
  }
  return (
    <Page {...page} width="full" scroll={false}>
      <View style={styles.columns}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.paper}>
          {paper}
        </ScrollView>
        <Column style={styles.side}>
          {outcome}
          {buttons}
        </Column>
      </View>
    </Page>
  );
});

const styles = StyleSheet.create({
  outcome: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.sm,
    borderRadius: radius.card,
    backgroundColor: tones.success.tint,
  },
  wideOutcome: { flex: 1 },
  words: { flexShrink: 1 },
  columns: { flex: 1, flexDirection: 'row' },
  paper: { padding: space.lg },
  side: {
    width: size.cart,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderLeftWidth: 1,
    borderLeftColor: colors.hairline,
    backgroundColor: colors.surface,
  },
});
