import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/common/Button.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { FormFailure } from '../../components/common/FormField.js';
import { useIsShown } from '../../hooks/common/useIsShown.js';
import { usePinEntry } from '../../hooks/lock/usePinForms.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { Screen } from '../common/Screen.js';
import { PinField } from './PinField.js';

function Unlock() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = usePinEntry('unlock');
  return (
    <EmptyState icon="lock-closed-outline" message={t('lock.unlockHint')}>
      <PinField autoFocus form={form} name="pin" label={t('lock.title')} />
      <FormFailure form={form} />
      <Button label={t('lock.unlock')} busy={form.busy} onPress={form.submit} />
      <Button
        kind="plain"
        label={t('lock.steps.recover')}
        onPress={() => navigation.navigate('OwnerPin', { step: 'recover' })}
      />
    </EmptyState>
  );
}

// Stands in for any screen that a locked device may not show.
export function LockedScreen() {
  const { t } = useTranslation();
  return (
    <Screen width="form" title={t('lock.locked')}>
      {useIsShown() && <Unlock />}
    </Screen>
  );
}
