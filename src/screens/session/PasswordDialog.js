import { useState } from 'react';
import { FormDialog } from '../../components/common/FormDialog.js';
import { FormField } from '../../components/common/FormField.js';
import { Progress } from '../../components/common/Progress.js';
import { Text } from '../../components/common/Text.js';
import { openingRules, sealingRules } from '../../core/session/passwordRules.js';
import { useForm } from '../../hooks/common/useForm.js';
import { useTranslation } from '../../locales/useTranslation.js';

// Asks for a backup file's password, twice if it `isNew`, and stays while `onPassword({ password, onProgress })` works.
export function PasswordDialog({ isNew, message, onPassword, onClose, ...props }) {
  const { t } = useTranslation();
  const [share, setShare] = useState(0);
  const form = useForm({
    rules: isNew ? sealingRules : openingRules,
    onSave: ({ password }) => onPassword({ password, onProgress: setShare }),
  });
  const field = (name) => ({
    form,
    name,
    label: t(`backupFile.${name}`),
    secureTextEntry: true,
    autoCapitalize: 'none',
  });
  return (
    <FormDialog form={form} onClose={() => form.isSaving() || onClose()} {...props}>
      <Text>{message}</Text>
      <FormField
        autoFocus
        {...field('password')}
        {...(isNew && { onSubmitEditing: () => form.focus('again') })}
      />
      {isNew && <FormField {...field('again')} />}
      {form.busy && <Progress label={props.title} share={share} />}
    </FormDialog>
  );
}
