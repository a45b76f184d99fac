import { useNavigation } from '@react-navigation/native';
import { createContext, use } from 'react';
import { IconButton } from '../../components/common/IconButton.js';
import { Page } from '../../components/common/Page.js';
import { useIsWide } from '../../hooks/common/useIsWide.js';
import { useTranslation } from '../../locales/useTranslation.js';

// True beside a table, where a record's screen is drawn as a part of the list's.
export const PaneContext = createContext(false);

// A Page in the navigator: a phone's tab gets the Settings button, and any other screen the Back button.
export function Screen({ actions, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wide = useIsWide();
  if (use(PaneContext)) return <Page inPane actions={actions} {...props} />;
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
  return <Page aboveTabs={!wide} actions={wide ? actions : withSettings} {...props} />;
}
