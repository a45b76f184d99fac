import { Chip } from '../../components/common/Chips.js';
import { FormDialog } from '../../components/common/FormDialog.js';
import { FormField } from '../../components/common/FormField.js';
import { Row } from '../../components/common/Layout.js';
import { noteRules } from '../../core/billing/counterRules.js';
import { useCounter } from '../../hooks/billing/useCounter.js';
import { useCounterForm } from '../../hooks/billing/useCounterForm.js';
import { useTranslation } from '../../locales/useTranslation.js';

export function NoteDialog({ onClose }) {
  const { t } = useTranslation();
  const counter = useCounter();
  const { cart, customer } = counter.state.get();
  const form = useCounterForm({
    rules: noteRules,
    initial: cart,
    onSave: ({ note }) => counter.setNote(note),
  });
  return (
    <FormDialog form={form} title={t('billing.noteTitle')} onClose={onClose}>
      <FormField autoFocus form={form} name="note" label={t('billing.note')} hint={t('billing.noteHint')} />
      {customer?.address && (
        <Row>
          <Chip
            icon="home-outline"
            label={t('billing.useAddress')}
            onPress={() => form.set('note', customer.address.replace(/\s*\n\s*/g, ', '))}
          />
        </Row>
      )}
    </FormDialog>
  );
}
