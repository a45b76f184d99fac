import { useState } from 'react';
import { Button } from '../../components/common/Button.js';
import { FormField } from '../../components/common/FormField.js';
import { Column, Row } from '../../components/common/Layout.js';
import { required, typed } from '../../core/forms/rules.js';
import { parseServerAddress } from '../../core/sync/serverAddress.js';
import { useForm } from '../../hooks/common/useForm.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { CameraScanner } from '../scanner/CameraScanner.js';

const QR_ONLY = ['qr'];
const RULES = { address: required(typed(parseServerAddress), 'signIn.badAddress') };

// On Android, where no page's address says which server to use. An owner link signs in at once.
export function ServerForm({ signIn }) {
  const { t } = useTranslation();
  const form = useForm({
    rules: RULES,
    initial: { address: signIn.serverUrl },
    onSave: ({ address }) => signIn.chooseServer(address),
  });
  const [isScanning, setScanning] = useState(false);

  function onCode(text) {
    setScanning(false);
    form.set('address', text);
    form.submit();
  }

  return (
    <Column>
      <FormField
        form={form}
        name="address"
        label={t('signIn.server')}
        hint={t('signIn.serverHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {isScanning && <CameraScanner types={QR_ONLY} onCode={onCode} onClose={() => setScanning(false)} />}
      <Row>
        <Button
          grow
          kind="outlined"
          icon="qr-code-outline"
          label={t('signIn.scan')}
          onPress={() => setScanning(true)}
        />
        <Button grow kind="tinted" label={t('signIn.connect')} busy={form.busy} onPress={form.submit} />
      </Row>
    </Column>
  );
}
