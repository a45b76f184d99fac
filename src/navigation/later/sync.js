import { NoShopScreen } from '../../screens/session/NoShopScreen.js';
import { SyncWork } from '../../screens/session/SyncWork.js';

export const syncScreens = { NoShop: () => NoShopScreen };

export const syncBackground = [SyncWork];
