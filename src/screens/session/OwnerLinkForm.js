import { Button } from '../../components/common/Button.js';
import { FormField } from '../../components/common/FormField.js';
import { Column } from '../../components/common/Layout.js';
import { required, typed } from '../../core/forms/rules.js';
import { parseOwnerSecret } from '../../core/sync/serverAddress.js';
import { useForm } from '../../hooks/common/useForm.js';
import { useTranslation } from '../../locales/useTranslation.js';

const RULES = { secret: required(typed(parseOwnerSecret), 'signIn.badLink') };

export function OwnerLinkForm({ signIn }) {
  const { t } = useTranslation();
  const form = useForm({ rules: RULES, onSave: ({ secret }) => signIn.byLink(secret) });
  return (
    <Column>
      <FormField
        form={form}
        name="secret"
        label={t('signIn.ownerLink')}
        hint={t('signIn.ownerLinkHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button kind="outlined" label={t('signIn.withLink')} busy={signIn.busy} onPress={form.submit} />
    </Column>
  );
}
