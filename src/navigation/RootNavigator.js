import { ShopProvider } from '../context/ShopProvider.js';
import { useShop } from '../hooks/common/useShop.js';
import { useSessionState } from '../hooks/session/useSession.js';
import { OpenFailedScreen } from '../screens/session/OpenFailedScreen.js';
import { OtherWindowScreen } from '../screens/session/OtherWindowScreen.js';
import { SignInScreen } from '../screens/session/SignInScreen.js';
import { LaterCodeProvider, LaterScreen } from './LaterCode.js';
import { ShopNavigator } from './ShopNavigator.js';

function ShopRoot({ isDeleted }) {
  const shop = useShop();
  if (shop && !isDeleted) return <ShopNavigator />;
  return (
    <LaterCodeProvider>
      <LaterScreen route={{ name: isDeleted ? 'ShopDeleted' : 'NoShop' }} />
    </LaterCodeProvider>
  );
}

export function RootNavigator() {
  const { status, services, error } = useSessionState();
  if (status === 'starting') return null;
  if (status === 'elsewhere') return <OtherWindowScreen />;
  if (status === 'failed') return <OpenFailedScreen error={error} />;
  if (status === 'signedOut') return <SignInScreen />;
  return (
    <ShopProvider key={services.device.accountId} services={services}>
      <ShopRoot isDeleted={status === 'deleted'} />
    </ShopProvider>
  );
}
