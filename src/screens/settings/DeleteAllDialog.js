import { Banner } from '../../components/common/Banner.js';
import { Button } from '../../components/common/Button.js';
import { Dialog } from '../../components/common/Dialog.js';
import { FormField } from '../../components/common/FormField.js';
import { Text } from '../../components/common/Text.js';
import { ExportProgress } from '../../components/imports/ExportProgress.js';
import { checked, typed } from '../../core/forms/rules.js';
import { InputError } from '../../core/InputError.js';
import { useForm } from '../../hooks/common/useForm.js';
import { useShopExport } from '../../hooks/imports/useShopExport.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { serverProblemText } from '../../utils/serverProblemText.js';

const RULES = {
  word: checked(typed(String), (word) => {
    if (word?.toUpperCase() !== 'DELETE') throw new InputError('account.deleteMismatch');
  }),
};

export function DeleteAllDialog({ isLocal, onDelete, onClose }) {
  const { t } = useTranslation();
  const form = useForm({ rules: RULES, onSave: onDelete });
  const exporting = useShopExport();
  const actions = (
    <>
      <Button grow kind="outlined" tone="neutral" label={t('common.cancel')} onPress={onClose} />
      <Button
        grow
        tone="danger"
        label={t('common.delete')}
        busy={form.busy}
        disabled={exporting.busy}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Dialog title={t('account.delete')} actions={actions} onClose={onClose}>
      <Text>{t(isLocal ? 'localShop.deleteMessage' : 'account.deleteMessage')}</Text>
      {exporting.busy ? (
        <ExportProgress {...exporting} />
      ) : (
        <Button kind="tinted" icon="download-outline" label={t('account.export')} onPress={exporting.start} />
      )}
      <FormField form={form} name="word" kind="code" label={t('account.deleteLabel')} />
      {form.failure && <Banner tone="danger" message={serverProblemText(t, form.failure)} />}
    </Dialog>
  );
}
