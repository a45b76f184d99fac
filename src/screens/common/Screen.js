import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../components/common/IconButton.js';
import { Page } from '../../components/common/Page.js';
import { useTranslation } from '../../locales/useTranslation.js';

// A Page in the navigator: a tab gets the Settings button, and any other screen the Back button.
export function Screen({ actions, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (navigation.getState().type !== 'tab')
    return <Page onBack={navigation.goBack} actions={actions} {...props} />;
  const withSettings = (
    <>
      {actions}
      <IconButton
        icon="settings-outline"
        label={t('common.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
  return <Page aboveTabs actions={withSettings} {...props} />;
}
