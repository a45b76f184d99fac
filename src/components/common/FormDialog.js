import { useTranslation } from '../../locales/useTranslation.js';
import { Button } from './Button.js';
import { Dialog } from './Dialog.js';
import { FormFailure } from './FormField.js';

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
    </Dialog>
  );
}
