import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/common/Banner.js';
import { Button } from '../../components/common/Button.js';
import { Chip } from '../../components/common/Chips.js';
import { Column, Row } from '../../components/common/Layout.js';
import { Text } from '../../components/common/Text.js';
import { formatRupees } from '../../core/money/format.js';
import { movements, movementText } from '../../core/returns/movement.js';
import { useBill } from '../../hooks/bills/useBill.js';
import { useIsWide } from '../../hooks/common/useIsWide.js';
import { useReturn, useVoidReturn } from '../../hooks/returns/useReturns.js';
import { runShortcut, useKeys } from '../../hooks/scanner/useKeys.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { radius, space, tones } from '../../styles/theme.js';
import { RecordGate } from '../common/RecordGate.js';
import { Screen } from '../common/Screen.js';
import { ReturnActions } from '../printing/BillActions.js';
import { ReturnPreview } from '../printing/BillPreview.js';

function outcomeLines(t, document, exchangeBill) {
  const lines = movements(document, exchangeBill).map((move) => {
    const amount = formatRupees(move.paise);
    if (move.way === 'collect') return t(`returns.collected.${move.mode}`, { amount });
    return move.mode === 'khata' ? t('returns.khataLowered', { amount }) : movementText(t, move);
  });
  return lines.length > 0 ? lines : [t('returns.even')];
}

function Outcome({ document }) {
  const { t } = useTranslation();
  const exchange = useBill(document.exchangeBillId);
  if (exchange.isPending) return null;
  return (
    <Column gap="none" role="status" testID="returnOutcome" style={styles.outcome}>
      {outcomeLines(t, document, exchange.data).map((words, at) => (
        <Text center key={words} variant={at === 0 ? 'section' : 'body'} tone="success">
          {words}
        </Text>
      ))}
    </Column>
  );
}

function SavedReturn({ document, justSaved }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const makeVoid = useVoidReturn(document);
  const wide = useIsWide();
  const toBilling = () => navigation.popTo('Tabs', { screen: 'Billing' });
  useKeys((press) => justSaved && !press.onControl && runShortcut({ Enter: toBilling }, press));
  const isVoid = document.status === 'void';
  const bills = [
    ['returns.firstBill', document.billId],
    ['returns.newBill', document.exchangeBillId],
  ].filter(([, billId]) => billId);
  const footer = (
    <>
      <ReturnActions document={document} justSaved={justSaved} />
      {justSaved && (
        <Button icon="add" label={t('bills.newBill')} keys={wide && 'Enter'} onPress={toBilling} />
      )}
    </>
  );
  return (
    <Screen
      width="form"
      title={justSaved && !isVoid ? t('returns.saved') : document.returnNo}
      footer={footer}
    >
      {isVoid ? (
        <Banner tone="warning" message={t('returns.wasVoided')} />
      ) : (
        justSaved && <Outcome document={document} />
      )}
      <Row wrap style={styles.links}>
        {bills.map(([key, billId]) => (
          <Chip
            key={key}
            icon="receipt-outline"
            label={t(key)}
            onPress={() => navigation.push('BillDetail', { billId })}
          />
        ))}
        {makeVoid && <Chip icon="close-circle-outline" label={t('returns.makeVoid')} onPress={makeVoid} />}
      </Row>
      <ReturnPreview document={document} justSaved={justSaved} />
    </Screen>
  );
}

export function ReturnDetail({ returnId, justSaved = false }) {
  const { t } = useTranslation();
  return (
    <RecordGate query={useReturn(returnId)} title={t('returns.one')} missing={t('returns.notFound')}>
      {(document) => <SavedReturn document={document} justSaved={justSaved} />}
    </RecordGate>
  );
}

export function ReturnDetailScreen({ route: { params } }) {
  return <ReturnDetail returnId={params?.returnId} justSaved={Boolean(params?.saved)} />;
}

const styles = StyleSheet.create({
  outcome: { padding: space.md, borderRadius: radius.card, backgroundColor: tones.success.tint },
  links: { rowGap: 0, marginVertical: -space.sm },
});
