import { Button } from '../../components/common/Button.js';
import { FormFailure } from '../../components/common/FormField.js';
import { useLeaveGuard } from '../../hooks/common/useLeaveGuard.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { Screen } from './Screen.js';

export function FormFooter({ form, saveLabel }) {
  const { t } = useTranslation();
  return (
    <>
      <FormFailure form={form} />
      <Button label={saveLabel ?? t('common.save')} busy={form.busy} onPress={form.submit} />
    </>
  );
}

export function FormScreen({ form, saveLabel, ...props }) {
  useLeaveGuard(form);
  return <Screen width="form" footer={<FormFooter form={form} saveLabel={saveLabel} />} {...props} />;
}
