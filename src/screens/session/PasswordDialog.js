import { useState } from 'react';
import { FormDialog } from '../../components/common/FormDialog.js';
import { FormField } from '../../components/common/FormField.js';
import { Column } from '../../components/common/Layout.js';
import { Progress } from '../../components/common/Progress.js';
import { Text } from '../../components/common/Text.js';
import { openingRules, sealingRules } from '../../core/session/passwordRules.js';
import { useForm } from '../../hooks/common/useForm.js';
import { useObservable } from '../../hooks/common/useObservable.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { createObservable } from '../../utils/observable.js';

const IDLE = { step: null, percent: 0 };

// It follows an observable, since a browser puts off a change of state for as long as scrypt has work.
function Message({ progress, whenIdle }) {
  const { t } = useTranslation();
  const { step, percent } = useObservable(progress);
  if (!step) return <Text>{whenIdle}</Text>;
  const label = t(`backupFile.steps.${step}`);
  return (
    <Column gap="sm">
      <Text role="status" variant="strong">
        {label}
      </Text>
      <Progress label={label} share={percent / 100} />
      <Text tone="neutral">{t('backupFile.wait')}</Text>
    </Column>
  );
}

// Asks for a backup file's password, twice if it `isNew`, and stays while `onPassword(options)` works.
export function PasswordDialog({ isNew, message, onPassword, onClose, ...props }) {
  const { t } = useTranslation();
  const [progress] = useState(() => createObservable(IDLE));
  const following = (step) => (share) => {
    const percent = Math.floor(share * 100);
    if (step !== progress.get().step || percent !== progress.get().percent) progress.set({ step, percent });
  };
  const form = useForm({
    rules: isNew ? sealingRules : openingRules,
    onSave({ password }) {
      const options = { password, onKeyProgress: following('password'), onProgress: following('shop') };
      options.onKeyProgress(0);
      return onPassword(options).finally(() => progress.set(IDLE));
    },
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
      <Message progress={progress} whenIdle={message} />
      <FormField
        autoFocus
        {...field('password')}
        {...(isNew && { onSubmitEditing: () => form.focus('again') })}
      />
      {isNew && <FormField {...field('again')} />}
    </FormDialog>
  );
}
