import { useState } from 'react';
import { Banner } from '../../components/common/Banner.js';
import { Button } from '../../components/common/Button.js';
import { FormDialog } from '../../components/common/FormDialog.js';
import { FormField } from '../../components/common/FormField.js';
import { Card } from '../../components/common/Layout.js';
import { ListRow } from '../../components/common/ListRow.js';
import { Text } from '../../components/common/Text.js';
import { formatRecoveryCode } from '../../core/lock/secrets.js';
import { useLeaveGuard } from '../../hooks/common/useLeaveGuard.js';
import { useShop } from '../../hooks/common/useShop.js';
import { useIsLocked, useLock } from '../../hooks/lock/useLock.js';
import { usePinChange } from '../../hooks/lock/usePinForms.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { Screen } from '../common/Screen.js';
import { PinField } from './PinField.js';

const FIELDS = {
  set: ['newPin', 'again'],
  change: ['pin', 'newPin', 'again'],
  recover: ['recoveryCode', 'newPin', 'again'],
  turnOff: ['pin'],
};
const ICONS = { change: 'keypad-outline', recover: 'help-buoy-outline', turnOff: 'lock-open-outline' };

const CodeField = (props) => <FormField kind="code" maxLength={30} {...props} />;

function StepDialog({ step, onSaved, onClose }) {
  const { t } = useTranslation();
  const form = usePinChange(FIELDS[step], onSaved);
  const title = t(`lock.steps.${step}`);
  return (
    <FormDialog
      form={form}
      title={title}
      saveLabel={step === 'turnOff' ? title : undefined}
      onClose={onClose}
    >
      {FIELDS[step].map((name, at) => {
        const Field = name === 'recoveryCode' ? CodeField : PinField;
        const next = FIELDS[step][at + 1];
        return (
          <Field
            onSubmitEditing={next ? () => form.focus(next) : form.submit}
            key={name}
            autoFocus={at === 0}
            form={form}
            name={name}
            label={t(`lock.fields.${name}`)}
          />
        );
      })}
    </FormDialog>
  );
}

function RecoveryCode({ code, onDone }) {
  const { t } = useTranslation();
  useLeaveGuard(
    { dirty: true },
    {
      title: t('lock.fields.recoveryCode'),
      message: t('lock.shownOnce'),
      confirmLabel: t('lock.written'),
      cancelLabel: t('common.cancel'),
    },
  );
  return (
    <Screen
      width="form"
      title={t('lock.fields.recoveryCode')}
      footer={<Button label={t('lock.written')} onPress={onDone} />}
    >
      <Card>
        <Text tone="neutral">{t('lock.codeHint')}</Text>
        <Text center selectable variant="title" testID="recovery-code">
          {formatRecoveryCode(code)}
        </Text>
      </Card>
      <Banner tone="warning" message={t('lock.shownOnce')} />
    </Screen>
  );
}

export function OwnerPinScreen({ navigation, route }) {
  const { t } = useTranslation();
  const hasPin = Boolean(useShop().pinHash);
  const lock = useLock();
  const isLocked = useIsLocked();
  const [step, setStep] = useState(hasPin && route.params?.step === 'recover' ? 'recover' : null);
  const [code, setCode] = useState(null);

  function saved(newCode) {
    setStep(null);
    setCode(newCode);
  }

  function lockNow() {
    navigation.navigate('Tabs', { screen: 'Billing' }, { pop: true });
    lock.close();
  }

  if (code) return <RecoveryCode code={code} onDone={() => setCode(null)} />;
  const footer = hasPin ? (
    !isLocked && <Button icon="lock-closed" label={t('lock.lockNow')} onPress={lockNow} />
  ) : (
    <Button label={t('lock.steps.set')} onPress={() => setStep('set')} />
  );
  return (
    <Screen width="form" title={t('lock.title')} footer={footer}>
      <Card>
        <Text variant="section">{t(hasPin ? 'lock.isOn' : 'lock.offer')}</Text>
        <Text tone="neutral">{t('lock.about')}</Text>
        <Text variant="caption" tone="muted">
          {t('lock.notEncryption')}
        </Text>
      </Card>
      {hasPin && (
        <Card flush>
          {Object.entries(ICONS).map(([name, icon]) => (
            <ListRow
              chevron
              key={name}
              icon={icon}
              title={t(`lock.steps.${name}`)}
              onPress={() => setStep(name)}
            />
          ))}
        </Card>
      )}
      {step ? <StepDialog step={step} onSaved={saved} onClose={() => setStep(null)} /> : null}
    </Screen>
  );
}
