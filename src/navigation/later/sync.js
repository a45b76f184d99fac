import { NoShopScreen } from '../../screens/session/NoShopScreen.js';
import { ShopDeletedScreen } from '../../screens/session/ShopDeletedScreen.js';
import { SyncWork } from '../../screens/session/SyncWork.js';
import { SettingsScreen } from '../../screens/settings/SettingsScreen.js';

export const syncScreens = {
  Settings: () => SettingsScreen,
  // These two are shown by RootNavigator, and have no route.
  NoShop: () => NoShopScreen,
  ShopDeleted: () => ShopDeletedScreen,
};

export const syncBackground = [SyncWork];
