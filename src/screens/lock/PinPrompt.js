import { useEffect } from 'react';
import { FormDialog } from '../../components/common/FormDialog.js';
import { Text } from '../../components/common/Text.js';
import { usePinRequest } from '../../hooks/lock/useLock.js';
import { usePinEntry } from '../../hooks/lock/usePinForms.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { afterFrame } from '../../utils/afterFrame.js';
import { PinField } from './PinField.js';

function PinDialog({ purpose, answer }) {
  const { t } = useTranslation();
  const form = usePinEntry(purpose, () => answer(true));
  const { focus } = form;
  // The dialog that asked for this one holds on to the focus until this one is drawn.
  useEffect(() => void afterFrame(() => focus('pin')), [focus]);
  return (
    <FormDialog
      form={form}
      title={t('lock.askOwner')}
      saveLabel={t(`lock.${purpose}`)}
      onClose={() => answer(false)}
    >
      <Text tone="neutral">{t(`lock.${purpose}Hint`)}</Text>
      <PinField autoFocus form={form} name="pin" label={t('lock.title')} />
    </FormDialog>
  );
}

// Over any screen, while something waits for the owner.
export function PinPrompt() {
  const request = usePinRequest();
  return request && <PinDialog {...request} />;
}
