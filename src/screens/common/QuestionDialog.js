import { Button } from '../../components/common/Button.js';
import { Dialog } from '../../components/common/Dialog.js';
import { Text } from '../../components/common/Text.js';
import { useTranslation } from '../../locales/useTranslation.js';

export function QuestionDialog({ question }) {
  const { t } = useTranslation();
  const {
    title,
    message,
    tone,
    answer,
    confirmLabel = t('common.ok'),
    cancelLabel = t('common.cancel'),
  } = question;
  const actions = (
    <>
      {cancelLabel && (
        <Button grow kind="outlined" tone="neutral" label={cancelLabel} onPress={() => answer(false)} />
      )}
      <Button grow tone={tone} label={confirmLabel} onPress={() => answer(true)} />
    </>
  );
  return (
    <Dialog title={title} actions={actions} onClose={() => answer(false)}>
      <Text>{message}</Text>
    </Dialog>
  );
}
