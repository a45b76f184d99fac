import chunk from 'lodash/chunk.js';
import { StyleSheet } from 'react-native';
import { AmountRow } from '../../components/common/AmountRow.js';
import { FormDialog } from '../../components/common/FormDialog.js';
import { FormField } from '../../components/common/FormField.js';
import { Column, Row } from '../../components/common/Layout.js';
import { SwitchField } from '../../components/common/SwitchField.js';
import { resultTone } from '../../components/reports/SectionCard.js';
import { noteField, NOTES } from '../../core/drawer/drawerRules.js';
import { differenceLabel } from '../../core/drawer/drawerSections.js';
import { useCashForm, useCloseForm } from '../../hooks/drawer/useDrawer.js';
import { useTranslation } from '../../locales/useTranslation.js';

export function CashDialog({ kind, drawer, onClose }) {
  const { t } = useTranslation();
  const form = useCashForm(kind, drawer, onClose);
  return (
    <FormDialog form={form} title={t(`drawer.actions.${kind}`)} onClose={onClose}>
      <FormField
        autoFocus
        form={form}
        name="amountPaise"
        kind="amount"
        label={t('common.amount')}
        hint={t(`drawer.hints.${kind}`)}
      />
      {kind !== 'float' && <FormField form={form} name="note" label={t('common.note')} />}
    </FormDialog>
  );
}

const COUNT_FIELDS = [...NOTES.map(noteField), 'coinsPaise', 'keptPaise'];

// Enter goes on to the next pile, since it would otherwise close the day half counted.
function NoteFields({ form }) {
  const { t } = useTranslation();
  const field = (name) => ({
    form,
    name,
    enterKeyHint: 'next',
    onSubmitEditing: () => form.focus(COUNT_FIELDS[COUNT_FIELDS.indexOf(name) + 1]),
  });
  return (
    <>
      {chunk(NOTES, 3).map((notes) => (
        <Row key={notes[0]} style={styles.notes}>
          {notes.map((rupees) => (
            <FormField
              grow
              key={rupees}
              autoFocus={rupees === NOTES[0]}
              kind="number"
              inputMode="numeric"
              label={t('drawer.notesOf', { rupees })}
              {...field(noteField(rupees))}
            />
          ))}
        </Row>
      ))}
      <FormField kind="amount" label={t('drawer.coins')} {...field('coinsPaise')} />
    </>
  );
}

export function CloseDialog({ drawer, onClose }) {
  const { t } = useTranslation();
  const { form, byNote, countedPaise } = useCloseForm(drawer, onClose);
  const differencePaise = countedPaise - drawer.expectedPaise;
  const figures = (
    <Column gap="xs" aria-live="polite">
      {byNote && <AmountRow label={t('drawer.counted')} paise={countedPaise} />}
      <AmountRow label={t('drawer.expected')} paise={drawer.expectedPaise} />
      {countedPaise !== null && (
        <AmountRow
          variant="strong"
          label={differenceLabel(t, differencePaise)}
          paise={differencePaise}
          tone={resultTone(differencePaise)}
          testID="count-difference"
        />
      )}
    </Column>
  );
  return (
    <FormDialog form={form} title={t('drawer.countTitle')} saveLabel={t('drawer.closeDay')} onClose={onClose}>
      <FormField form={form} name="byNote" as={SwitchField} label={t('drawer.byNote')} />
      {byNote ? (
        <NoteFields form={form} />
      ) : (
        <FormField autoFocus form={form} name="countedPaise" kind="amount" label={t('drawer.counted')} />
      )}
      {figures}
      <FormField
        form={form}
        name="keptPaise"
        kind="amount"
        label={t('drawer.kept')}
        hint={t('drawer.keptHint')}
      />
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  notes: { alignItems: 'flex-start' },
});
