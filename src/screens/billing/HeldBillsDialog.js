import { StyleSheet } from 'react-native';
import { Dialog } from '../../components/common/Dialog.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Card, Row } from '../../components/common/Layout.js';
import { ListRow } from '../../components/common/ListRow.js';
import { Text } from '../../components/common/Text.js';
import { priceCart } from '../../core/billing/priceCart.js';
import { businessDay } from '../../core/calendar/businessDay.js';
import { momentText, timeText } from '../../core/calendar/dateText.js';
import { formatRupees } from '../../core/money/format.js';
import { useCounter, useCounterState } from '../../hooks/billing/useCounter.js';
import { useConfirm } from '../../hooks/common/useConfirm.js';
import { useShop } from '../../hooks/common/useShop.js';
import { useToday } from '../../hooks/common/useToday.js';
import { useCustomer } from '../../hooks/khata/useCustomer.js';
import { useListKeys } from '../../hooks/scanner/useListKeys.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { tones } from '../../styles/theme.js';

function HeldBill({ cart, highlighted, onResume }) {
  const { t } = useTranslation();
  const counter = useCounter();
  const confirm = useConfirm();
  const customer = useCustomer(cart.customerId);
  const priced = priceCart(cart, useShop(), customer);
  const today = useToday();
  const time = businessDay(cart.heldAt) === today ? timeText(t, cart.heldAt) : momentText(t, cart.heldAt);
  const names = cart.lines.map((line) => line.name).join(', ');

  async function discard() {
    const question = {
      title: t('billing.discardHeldTitle'),
      message: names,
      confirmLabel: t('common.remove'),
    };
    if (await confirm({ ...question, tone: 'danger' })) counter.discardHeld(cart.id);
  }

  return (
    <Row gap="none">
      <ListRow
        title={names}
        subtitle={[customer?.name, time].filter(Boolean).join(' · ')}
        right={<Text variant="strong">{formatRupees(priced.totalPaise)}</Text>}
        onPress={() => onResume(cart)}
        style={[styles.row, highlighted && styles.highlighted]}
      />
      <IconButton
        icon="trash-outline"
        tone="danger"
        label={t('billing.discardHeld', { time })}
        onPress={discard}
      />
    </Row>
  );
}

export function HeldBillsDialog({ actions, onClose }) {
  const { t } = useTranslation();
  const { held } = useCounterState();
  const resume = (cart) => actions.resume(cart.id);
  const highlighted = useListKeys(held, resume);
  return (
    <Dialog title={t('billing.heldBills')} onClose={onClose}>
      {held.length === 0 && <Text tone="neutral">{t('billing.noneHeld')}</Text>}
      {held.map((cart) => (
        <Card flush key={cart.id}>
          <HeldBill cart={cart} highlighted={cart === highlighted} onResume={resume} />
        </Card>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, borderBottomWidth: 0 },
  highlighted: { backgroundColor: tones.primary.tint },
});
