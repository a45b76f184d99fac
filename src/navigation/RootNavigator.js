import { ShopProvider } from '../context/ShopProvider.js';
import { useShop } from '../hooks/common/useShop.js';
import { useSessionState } from '../hooks/session/useSession.js';
import { LaterScreen } from './LaterCode.js';
import { ShopNavigator } from './ShopNavigator.js';

const SCREEN_OF_STATUS = { elsewhere: 'OtherWindow', failed: 'OpenFailed', signedOut: 'SignIn' };

const Alone = ({ name }) => <LaterScreen route={{ name }} />;

function ShopRoot({ isDeleted }) {
  const shop = useShop();
  if (isDeleted) return <Alone name="ShopDeleted" />;
  return shop ? <ShopNavigator /> : <Alone name="NoShop" />;
}

export function RootNavigator() {
  const { status, services } = useSessionState();
  if (status === 'starting') return null;
  if (!services) return <Alone name={SCREEN_OF_STATUS[status]} />;
  return (
    <ShopProvider key={services.device.accountId} services={services}>
      <ShopRoot isDeleted={status === 'deleted'} />
    </ShopProvider>
  );
}
