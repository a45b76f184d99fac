import { useEffect } from 'react';
import { useTranslation } from '../../locales/useTranslation.js';
import { HAS_MOUSE } from '../../styles/theme.js';
import { Button } from './Button.js';
import { Dialog } from './Dialog.js';
import { FormFailure } from './FormField.js';

// On a PC the focus would otherwise start on Close, where typing is lost and Enter throws the form away.
function FirstFieldFocus() {
  useEffect(() => {
    const dialog = [...document.querySelectorAll('[aria-modal]')].at(-1);
    if (dialog.contains(document.activeElement)) return;
    const field = dialog.querySelector('input, textarea, [role=radio]:not([tabindex="-1"])');
    field?.focus();
    field?.select?.();
  }, []);
  return null;
}

// A short form in a dialog. `action` is a second button, before Save.
export function FormDialog({ form, saveLabel, action, children, ...props }) {
  const { t } = useTranslation();
  const actions = (
    <>
      {action}
      <Button grow label={saveLabel ?? t('common.save')} busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    <Dialog actions={actions} {...props}>
      {children}
      <FormFailure form={form} />
      {HAS_MOUSE && <FirstFieldFocus />}
    </Dialog>
  );
}
