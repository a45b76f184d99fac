// The whole app on Android's adapters, with the server's answers given by hand.
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { getItemAsync } from 'expo-secure-store';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';
import { App } from '../../App.js';
import { PROTOCOL_VERSION, VERSION_HEADER } from '../../src/core/sync/protocol.js';
import { openDatabase } from '../../src/platform/database.js';
import { openTestShop } from '../support/testShop.js';
import { fill, press } from './support/renderShop.js';

jest.mock('axios', () => ({ __esModule: true, default: { request: jest.fn() } }));
// Other areas' screens have tests, and native stand-ins, of their own.
jest.mock('../../src/navigation/later.js', () => ({
  ...jest.requireActual('../../src/navigation/later.js'),
  background: [require('../../src/screens/session/SyncWork.js').SyncWork],
}));
jest.setTimeout(60_000);

const SLOW = { timeout: 10_000 };
const SERVER = 'https://shop.example.com';
const DATABASE = 'shop-account-1.db';
const SIGNED_IN = {
  token: 't1',
  refreshToken: 'r1',
  deviceCode: 'A1',
  account: { id: 'account-1', hasShop: false },
};
const POSITION = { mark: 'm', cursor: 'c' };

let answers;
const callsTo = (url) => axios.request.mock.calls.map(([call]) => call).filter((call) => call.url === url);

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  await deleteDatabaseAsync(DATABASE);
  answers = {
    '/auth/methods': () => ({ data: { ownerLink: true, google: { clientId: 'web-client' } } }),
    '/auth/nonce': () => ({ data: { nonce: 'n1' } }),
    '/auth/link': () => ({ data: SIGNED_IN }),
    '/auth/google': () => ({ data: SIGNED_IN }),
    '/sync/pull': () => ({ data: { ...POSITION, tables: {}, more: false } }),
  };
  axios.request.mockImplementation(async (call) => ({
    status: 200,
    headers: { [VERSION_HEADER]: PROTOCOL_VERSION },
    config: call,
    ...answers[call.url](call),
  }));
});

async function saveSession(account) {
  const session = {
    serverUrl: SERVER,
    account: { accountId: 'account-1', deviceCode: 'A1', token: 't1', ...account },
  };
  await AsyncStorage.setItem('session', JSON.stringify(session));
}

async function saveShopWithBill(account) {
  await saveSession(account);
  const shop = await openTestShop({ database: await openDatabase(DATABASE) });
  await shop.sell([
    { product: await shop.addProduct({ name: 'Sugar', salePricePaise: 4800 }), qtyMilli: 1000 },
  ]);
}

test('a typed address leads to Google, whose token carries the nonce, and on to Shop Setup', async () => {
  await render(<App />);
  await press('Sign in with a QR or link');
  await fill('Server address', 'http://shop.example.com');
  await press('Connect');
  await screen.findByText('The address must start with https://');
  expect(axios.request).not.toHaveBeenCalled();

  await fill('Server address', 'shop.example.com');
  await press('Connect');
  GoogleOneTapSignIn.presentExplicitSignIn.mockResolvedValueOnce({ type: 'cancelled', data: null });
  await press('Sign in with Google');
  expect(callsTo('/auth/google')).toEqual([]);

  GoogleOneTapSignIn.presentExplicitSignIn.mockRejectedValueOnce(new Error('No Play services'));
  await press('Sign in with Google');
  await screen.findByText(/Sign-in failed, try again/);

  GoogleOneTapSignIn.presentExplicitSignIn.mockResolvedValueOnce({
    type: 'success',
    data: { idToken: 'id-token' },
  });
  await press('Sign in with Google');
  await screen.findByText('Set up your shop', {}, SLOW);
  expect(GoogleOneTapSignIn.configure).toHaveBeenLastCalledWith({ webClientId: 'web-client', nonce: 'n1' });
  expect(callsTo('/auth/google')).toMatchObject([{ baseURL: SERVER, data: { idToken: 'id-token' } }]);
  expect(await getItemAsync('refreshToken')).toBe('r1');
  expect(await AsyncStorage.getItem('session')).not.toContain('r1');
});

test('a shop with no account signs in with Google, and uploads nothing before the owner agrees', async () => {
  await saveShopWithBill({ isLocal: true });
  answers['/auth/google'] = () => ({ data: { ...SIGNED_IN, email: 'asha@example.com' } });
  GoogleOneTapSignIn.presentExplicitSignIn.mockResolvedValueOnce({
    type: 'success',
    data: { idToken: 'id' },
  });
  await render(<App />);
  await screen.findByText('Ganesh Kirana', {}, SLOW);
  await press('Only on this device');
  await press(/Sign in to sync/);
  await press('Sign in with Google');
  await screen.findByText('asha@example.com');
  expect(screen.getByRole('button', { name: 'Upload my shop' })).toBeTruthy();
  expect([callsTo('/account/origin'), callsTo('/sync/push')]).toEqual([[], []]);
});

test('an owner link gives the address and signs in, and a second device waits for its shop', async () => {
  answers['/auth/link'] = () => ({ data: { ...SIGNED_IN, account: { id: 'account-1', hasShop: true } } });
  delete answers['/sync/pull'];
  await render(<App />);
  await press('Sign in with a QR or link');
  await fill('Server address', `${SERVER}/#owner=secret`);
  await press('Connect');
  await screen.findByText('Getting your shop', {}, SLOW);
  await screen.findByText(/The server cannot be reached/);
  expect(callsTo('/auth/link')).toMatchObject([{ baseURL: SERVER, data: { secret: 'secret' } }]);
});

test('Settings counts what is pending, and it is sent when the network returns', async () => {
  await saveShopWithBill();
  await render(<App />);
  await screen.findByText('Ganesh Kirana', {}, SLOW);
  await press('Settings');
  await screen.findByText(/The server cannot be reached/, {}, SLOW);
  expect(screen.getByTestId('pending-count')).toHaveTextContent('3');

  answers['/sync/push'] = ({ data }) => ({
    data: { ...POSITION, groups: JSON.parse(data).groups.map(() => ({ accepted: true })) },
  });
  const [onNetwork] = NetInfo.addEventListener.mock.calls.at(-1);
  await act(async () => [false, true].forEach((isConnected) => onNetwork({ isConnected })));
  await waitFor(() => expect(screen.getByTestId('pending-count')).toHaveTextContent('0'));

  await press(/Delete all data/);
  expect(await screen.findByLabelText('Type DELETE to confirm')).toBeTruthy();
});

test('a deleted shop offers its unsent bill, and asks before removing it unsaved', async () => {
  await saveShopWithBill({ ended: 'deleted' });
  await render(<App />);
  await screen.findByText(/work that was never sent/, {}, SLOW);
  await press('Remove from this device');
  await press('Remove');
  await screen.findByText('This shop’s data has been deleted.');
  expect(await (await openDatabase(DATABASE)).all('SELECT name FROM sqlite_master', [])).toEqual([]);
});

test('a database from a newer app is not opened, and the screen says why', async () => {
  await saveSession();
  await (await openDatabaseAsync(DATABASE)).execAsync('PRAGMA user_version = 999');
  await render(<App />);
  await screen.findByText('Could not open your shop');
  expect(screen.getByText(/saved by a newer version/)).toBeTruthy();
});
